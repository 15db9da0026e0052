import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The drawing of a round tick box. The enclosing control carries the role and state. */
export function CheckIndicator({ isChecked }) {
  const stateClassName = isChecked ? "border-primary bg-primary" : "border-inputBorder bg-transparent";
  return (
    <View className={`h-[30px] w-[30px] items-center justify-center rounded-full border-2 ${stateClassName}`}>
      {isChecked && <Icon icon={Check} tone="onPrimary" size={17} />}
    </View>
  );
}

/** A single choice. @param {{label: string, options: {value: unknown, label: string, description?: string}[]}} props */
export function OptionList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateClassName = isSelected ? "border-primary bg-panel" : "border-border bg-card";
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`flex-row items-center gap-3 rounded-panel border px-4 py-3 ${stateClassName}`}
          >
            <View className="flex-1">
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description ? (
                <Text variant="caption" tone="muted">
                  {option.description}
                </Text>
              ) : null}
            </View>
            <CheckIndicator isChecked={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}
