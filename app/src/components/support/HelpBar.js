import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Phone from "lucide-react-native/icons/phone";
import { useState } from "react";
import { View } from "react-native";

import { useHelplines } from "../../hooks/useHelplines";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { HelpSheet } from "./HelpSheet";
import { useContactActions } from "./useContactActions";

/** The strip on the tab bar. "Call" dials the first helpline, or opens the sheet when no number is known. */
export function HelpBar() {
  const [isOpen, setIsOpen] = useState(false);
  const { primaryLine } = useHelplines();
  const { startCall } = useContactActions();
  return (
    <View className="flex-row items-center rounded-t-card bg-help">
      <Touchable
        label="Need help now"
        onPress={() => setIsOpen(true)}
        className="flex-1 flex-row items-center gap-2 pl-4"
      >
        <Icon icon={LifeBuoy} tone="onHelp" />
        <Text variant="bodyStrong" tone="onHelp" maxFontSizeMultiplier={1.4} className="shrink">
          Need help now
        </Text>
      </Touchable>
      <Touchable
        label={primaryLine ? `Call ${primaryLine.name}, ${primaryLine.number}` : "Call a helpline"}
        onPress={() => (primaryLine ? startCall(primaryLine.number) : setIsOpen(true))}
        className="justify-center px-2"
      >
        <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-onHelp px-3">
          <Icon icon={Phone} tone="help" size={15} />
          <Text variant="captionStrong" tone="help" maxFontSizeMultiplier={1.4}>
            Call
          </Text>
        </View>
      </Touchable>
      {isOpen && <HelpSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}
