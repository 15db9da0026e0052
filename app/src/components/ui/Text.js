import { Text as NativeText } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { typeStyles } from "../../styles/tokens";

// As in the platforms' own type scales, a large style grows less. Each still ends at least as large as body text.
const MAX_MULTIPLIERS = { display: 1.4, title: 1.5, section: 1.7, cardTitle: 1.8 };

/**
 * @param {object} props
 * @param {keyof typeof typeStyles} [props.variant]
 * @param {string} [props.tone] name of a colour token
 */
export function Text({
  variant = "body",
  tone = "ink",
  maxFontSizeMultiplier = MAX_MULTIPLIERS[variant] ?? 2,
  style,
  ...textProps
}) {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[typeStyles[variant], { color: colours[tone] }, style]}
      {...textProps}
    />
  );
}

export function Heading({ variant = "section", ...textProps }) {
  return <Text role="heading" variant={variant} {...textProps} />;
}
