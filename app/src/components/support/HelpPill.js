import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useState } from "react";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { HelpSheet } from "./HelpSheet";

export function HelpPill({ hasIcon = true }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label="Need help now"
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-1.5 rounded-full bg-help px-3"
      >
        {hasIcon && <Icon icon={LifeBuoy} tone="onHelp" size={18} />}
        <Text variant="captionStrong" tone="onHelp" maxFontSizeMultiplier={1.2}>
          Need help now
        </Text>
      </Touchable>
      {isOpen && <HelpSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
