import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Badge } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Heading, Text } from "../../components/ui/Text";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { useRow } from "../../hooks/useRows";
import { getTint } from "../../styles/tokens";
import { MatchedStrategies } from "./MatchedStrategies";
import { MissingWorryScreen } from "./MissingWorryScreen";

export function WorrySavedScreen({ navigation, route }) {
  const worry = useRow("worries", route.params.worryId);
  const hasLargeText = useHasLargeText();
  if (!worry) return <MissingWorryScreen />;
  return (
    <Screen title="Your worry" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <View
        className="items-center gap-1 rounded-card p-5 pt-3"
        style={{ backgroundColor: getTint(worry.avatar.colour) }}
      >
        <View className={hasLargeText ? "self-start" : "absolute left-3 top-3"}>
          <Badge kind="plain" icon={Check} label="Saved" />
        </View>
        <WorryAvatar worry={worry} size={156} isAnimated />
        <Heading variant="title" className="max-w-full text-center">
          {worry.title}
        </Heading>
        <Text className="text-center">Now it has a name and a face. It’s a thing you have, not a thing you are.</Text>
      </View>
      <MatchedStrategies worry={worry} />
    </Screen>
  );
}
