import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { formatStage } from "../../entities/stages";

/** The header's subtitle. Negative margins keep its 44 pt target from adding height to the header. */
export function StageLink({ stage }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={formatStage(stage)}
      onPress={() => navigation.navigate("Stage")}
      className="-mb-3.5 -mt-6 mr-11 flex-row items-center gap-0.5 self-start"
    >
      <Text tone="onHeaderMuted" maxFontSizeMultiplier={1.4} className="shrink">
        {formatStage(stage)}
      </Text>
      <Icon icon={ChevronRight} tone="onHeaderMuted" size={16} />
    </Touchable>
  );
}
