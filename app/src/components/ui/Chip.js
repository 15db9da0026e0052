import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** @param {{role?: "checkbox" | "radio" | "button"}} props */
export function Chip({ label, icon, role = "checkbox", isSelected = false, ...touchableProps }) {
  const tone = isSelected ? "onPrimary" : "ink";
  const stateClassName = isSelected ? "border-primary bg-primary" : "border-inputBorder bg-card";
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      className="max-w-full justify-center py-0.5"
      {...touchableProps}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${stateClassName}`}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="captionStrong" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ label, role = "group", children }) {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-1">
      {children}
    </View>
  );
}
