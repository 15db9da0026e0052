import { View } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** @param {{label: string, options: {value: unknown, label: string}[]}} props */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-panel bg-track px-1">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="flex-1 py-1"
        >
          <View
            className={`min-h-9 grow items-center justify-center rounded-xl px-1 ${option.value === value ? "bg-card" : "bg-transparent"}`}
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
