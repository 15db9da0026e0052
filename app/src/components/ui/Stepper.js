import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { IconButton } from "./Button";
import { Text } from "./Text";

/** A value between two buttons. `previous` and `next` are props for each `IconButton`, with at least its `label`. */
export function Stepper({ valueText, previous, next }) {
  useAnnouncement(valueText, { isSilentOnMount: true });
  return (
    <View className="flex-row items-center gap-1">
      <IconButton icon={ChevronLeft} {...previous} />
      <Text variant="cardTitle" className="flex-1 text-center">
        {valueText}
      </Text>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
