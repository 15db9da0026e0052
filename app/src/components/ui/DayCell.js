import { Touchable } from "./Touchable";

/** One of seven equal controls in a week row. Seven 44 pt widths do not fit at 320 pt, so only the height is fixed. */
export function DayCell(touchableProps) {
  return <Touchable className="flex-1 items-center justify-center" style={{ minWidth: 0 }} {...touchableProps} />;
}
