import { ActivityIndicator } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { className: "bg-primary", tone: "onPrimary" },
  secondary: { className: "border border-primary bg-card", tone: "ink" },
  accent: { className: "bg-accent", tone: "onAccent" },
  help: { className: "bg-help", tone: "onHelp" },
  danger: { className: "bg-error", tone: "onError" },
  link: { className: "", tone: "link" },
};

/**
 * @param {object} props
 * @param {string} props.label visible text
 * @param {string} [props.accessibilityLabel] accessible name, where `label` is ambiguous out of context
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {boolean} [props.isCompact] 44 pt high instead of 52 pt, for use inside a row or card
 * @param {boolean} [props.isLoading] shows a spinner and ignores presses
 */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  maxFontSizeMultiplier,
  onPress,
  className = "",
  ...touchableProps
}) {
  const { colours } = useTheme();
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-card px-4 py-2 ${variantClassName} ${className}`}
      style={!isCompact && { minHeight: 52 }}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colours[tone]} /> : icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={isCompact ? "bodyStrong" : "cardTitle"}
        tone={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const ICON_BUTTON_VARIANTS = {
  plain: { className: "", tone: "ink" },
  card: { className: "bg-card", tone: "ink" },
  primary: { className: "bg-primary", tone: "onPrimary" },
  header: { className: "bg-headerControl", tone: "onHeader" },
};

export function IconButton({ icon, variant = "plain", size = 44, isFilled, className = "", ...touchableProps }) {
  const { className: variantClassName, tone } = ICON_BUTTON_VARIANTS[variant];
  return (
    <Touchable
      className={`items-center justify-center rounded-full ${variantClassName} ${className}`}
      style={{ width: size, height: size }}
      {...touchableProps}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.46)} isFilled={isFilled} />
    </Touchable>
  );
}
