import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsScreenVisible } from "../../hooks/useIsScreenVisible";
import { Icon } from "../ui/Icon";
import { ContentColumn } from "../ui/ScreenBody";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const DOT_CLASS_NAMES = { live: "bg-positive", pending: "bg-highlight", ended: "bg-inputBorder" };

// Larger text here would leave no room for the conversation above the keyboard.
const MAX_FONT_SCALE = 1.1;

/** @param {{kind: keyof typeof DOT_CLASS_NAMES, label: string}} props */
export function StatusLabel({ kind, label }) {
  return (
    <View className="shrink flex-row items-center gap-2">
      <View className={`h-2.5 w-2.5 rounded-full ${DOT_CLASS_NAMES[kind]}`} />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The line below a conversation's header. `children` are `StripAction`s. */
export function StatusStrip({ status, children }) {
  useAnnouncement(useIsScreenVisible() && status.label, { isSilentOnMount: true });
  return (
    <View className="border-b border-border">
      <ContentColumn className="min-h-12 flex-row items-center gap-3">
        <View className="flex-1 py-1">
          <StatusLabel {...status} />
        </View>
        {children}
      </ContentColumn>
    </View>
  );
}

export function StripAction({ label, icon, tone = "link", ...touchableProps }) {
  return (
    <Touchable label={label} className="flex-row items-center justify-center gap-1" {...touchableProps}>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A centred note inside a transcript. */
export function TranscriptNote({ children }) {
  return (
    <View className="rounded-panel bg-panel px-4 py-2.5">
      <Text variant="caption" tone="muted" className="text-center">
        {children}
      </Text>
    </View>
  );
}
