import { Text as NativeText } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { typeStyles } from "../../styles/tokens";

/**
 * @param {object} props
 * @param {keyof typeof typeStyles} [props.variant]
 * @param {string} [props.tone] name of a colour token
 */
export function Text({ variant = "body", tone = "ink", style, ...textProps }) {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeStyles[variant], { color: colours[tone] }, style]}
      {...textProps}
    />
  );
}

export function Heading({ variant = "section", ...textProps }) {
  return <Text role="heading" variant={variant} {...textProps} />;
}
