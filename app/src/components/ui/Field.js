import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "./Text";

/** A form control with its visible label, and its error or hint below. `valueText` is shown opposite the label. */
export function Field({ label, valueText, hint, error, children }) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {label ? (
        <View className="flex-row items-baseline justify-between gap-3">
          <Text variant="bodyStrong" className="shrink">
            {label}
          </Text>
          {valueText ? <Text variant="cardTitle">{valueText}</Text> : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="captionStrong" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
