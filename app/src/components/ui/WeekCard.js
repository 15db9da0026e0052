import { useWindowDimensions, View } from "react-native";

import { GUTTER } from "../../styles/tokens";
import { CARD_CLASS_NAME } from "./Card";
import { Touchable } from "./Touchable";

/** Seven 44 pt cells, plus the row's 6 pt padding, the card's border and the gutter on each side. */
const MIN_INSET_WINDOW_WIDTH = 7 * 44 + 2 * (6 + 1 + GUTTER);

/** A card that holds rows of seven `DayCell`s. In a narrow window it spans the gutters, so that each cell keeps 44 pt. */
export function WeekCard({ className = "", children }) {
  const isInset = useWindowDimensions().width >= MIN_INSET_WINDOW_WIDTH;
  const frameClassName = isInset ? CARD_CLASS_NAME : "-mx-4 border-y border-border bg-card";
  return <View className={`${frameClassName} ${className}`}>{children}</View>;
}

export function DayCell(touchableProps) {
  return <Touchable className="flex-1 items-center justify-center" {...touchableProps} />;
}
