import { View } from "react-native";

import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

/** The position in a guided sequence, such as "Step 2 of 5", after an optional `title`. */
export function StepProgress({ title, noun = "Step", stepIndex, stepCount }) {
  const positionText = `${noun} ${stepIndex + 1} of ${stepCount}`;
  return (
    <View className="gap-2">
      <Text variant="captionStrong" tone="muted">
        {title ? `${title} · ${positionText}` : positionText}
      </Text>
      <ProgressBar label={positionText} fraction={(stepIndex + 1) / stepCount} />
    </View>
  );
}
