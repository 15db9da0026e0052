import { useState } from "react";
import { TextInput, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { countCodePoints } from "../../entities/text";
import { typeStyles } from "../../styles/tokens";
import { Field } from "./Field";
import { Text } from "./Text";

function getBorderClassName(hasError, isFocused) {
  if (hasError) return "border-danger";
  return isFocused ? "border-link" : "border-inputBorder";
}

/**
 * @param {object} props remaining props go to `TextInput`
 * @param {number} [props.lengthLimit] shows a code point counter; text past the limit is kept, never truncated
 * @param {import("react").ReactNode} [props.trailing] a control at the end of the input
 * @param {import("react").ElementType} [props.inputComponent] `BottomSheetTextInput` inside a sheet
 */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  hint,
  error,
  lengthLimit,
  multiline = false,
  trailing,
  inputComponent: Input = TextInput,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colours, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = lengthLimit ? countCodePoints(value.trim()) : 0;
  const isTooLong = length > lengthLimit;
  const borderClassName = getBorderClassName(Boolean(error) || isTooLong, isFocused);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View className={`rounded-panel border bg-card ${borderClassName} ${multiline ? "" : "flex-row items-center"}`}>
        <Input
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colours.muted}
          keyboardAppearance={isDark ? "dark" : "light"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            { fontFamily: typeStyles.body.fontFamily, fontSize: typeStyles.body.fontSize, color: colours.ink },
            { paddingHorizontal: 14, paddingVertical: 13, outlineWidth: 0, outlineStyle: "solid" },
            multiline ? { minHeight: 104, textAlignVertical: "top" } : { flex: 1, minWidth: 0, minHeight: 50 },
            style,
          ]}
          {...inputProps}
        />
        {lengthLimit ? (
          <Text
            variant="caption"
            tone={isTooLong ? "danger" : "muted"}
            maxFontSizeMultiplier={1.3}
            className={multiline ? "self-end px-3.5 pb-2" : "pr-3.5"}
          >
            {length} / {lengthLimit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
