import { View } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** @param {{label: string, options: {value: unknown, label: string}[]}} props */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-panel bg-track px-1">
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="flex-1 py-1"
        >
          {index > 0 && option.value !== value && options[index - 1].value !== value && (
            <View className="absolute bottom-3 left-0 top-3 w-px bg-inputBorder opacity-40" />
          )}
          <View
            className={`min-h-9 grow items-center justify-center rounded-xl px-1 ${option.value === value ? "bg-selectedSegment" : "bg-transparent"}`}
          >
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} className="text-center">
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
