import { View } from "react-native";

import { Heading, Text } from "./Text";
import { Touchable } from "./Touchable";

/** A heading with an optional text link at its end. */
export function SectionHeader({ title, variant, actionLabel, onAction }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Heading variant={variant} className="shrink">
        {title}
      </Heading>
      {actionLabel ? (
        <Touchable label={actionLabel} onPress={onAction} className="-my-2.5 max-w-[50%] items-end justify-center">
          <Text variant="bodyStrong" tone="link" className="text-right">
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

export function Section({ children, ...headerProps }) {
  return (
    <View className="gap-2.5">
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
