import { View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { tileColours } from "../../styles/tokens";

/** A decorative Lucide icon. `tone` names a colour token. */
export function Icon({ icon: Glyph, tone = "ink", size = 20, isFilled = false }) {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colours[tone]} fill={isFilled ? colours[tone] : "none"} size={size} strokeWidth={2} />
    </View>
  );
}

/** An icon on a pastel square. `colour` is a key of `tileColours`. */
export function IconTile({ icon, colour = "sky" }) {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{ backgroundColor: tileColours[colour] }}
    >
      <Icon icon={icon} tone="outline" size={22} />
    </View>
  );
}
