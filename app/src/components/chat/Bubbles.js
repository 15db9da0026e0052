import dayjs from "dayjs";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const OTHER_BUBBLE_CLASS_NAME = "self-start rounded-bl-md border-border bg-card";
const OWN_BUBBLE_CLASS_NAME = "self-end rounded-br-md border-primary bg-primary";
const UNSENT_BUBBLE_CLASS_NAME = "self-end rounded-br-md border-danger bg-card";

function DeliveryStatus({ status, sentAt, onRetry }) {
  if (status === "failed") {
    return (
      <Touchable
        label="Not sent yet. Retry"
        onPress={onRetry}
        className="flex-row items-center justify-end gap-1.5 self-end"
      >
        <Icon icon={RotateCw} tone="danger" size={16} />
        <Text variant="captionStrong" tone="danger" className="shrink">
          Not sent yet · Retry
        </Text>
      </Touchable>
    );
  }
  const labels = { sending: "Sending…", refused: "Not sent", sent: `Sent ${dayjs(sentAt).format("h:mm a")}` };
  return (
    <Text variant="caption" tone={status === "refused" ? "danger" : "muted"} className="self-end pb-1 pt-1.5">
      {labels[status]}
    </Text>
  );
}

/** `message` is a stored message or an outbox message, which has a `status`. */
export function MessageBubble({ message, senderName, isOwn, hasStatus, onRetry }) {
  const { body, sent_at, status = "sent" } = message;
  const isUnsent = status === "failed" || status === "refused";
  const ownClassName = isUnsent ? UNSENT_BUBBLE_CLASS_NAME : OWN_BUBBLE_CLASS_NAME;
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={`${senderName}: ${body}`}
        className={`max-w-[82%] rounded-card border px-3.5 py-2 ${isOwn ? ownClassName : OTHER_BUBBLE_CLASS_NAME}`}
      >
        <Text selectable tone={isOwn && !isUnsent ? "onPrimary" : "ink"}>
          {body}
        </Text>
      </View>
      {hasStatus && <DeliveryStatus status={status} sentAt={sent_at} onRetry={onRetry} />}
    </View>
  );
}

export function TypingBubble({ senderName }) {
  const opacity = useSharedValue(0.4);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.9, { duration: 600 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View
      accessible
      role="img"
      aria-label={`${senderName} is typing`}
      className={`rounded-card border px-4 py-4 ${OTHER_BUBBLE_CLASS_NAME}`}
    >
      <Animated.View style={[{ flexDirection: "row", gap: 5 }, pulseStyle]}>
        {[0, 1, 2].map((index) => (
          <View key={index} className="h-2 w-2 rounded-full bg-chart" />
        ))}
      </Animated.View>
    </View>
  );
}
