import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";

const AVATAR = { shape: "blob", colour: "mint", eyes: "calm", mouth: "smile" };

/** The end of the exercise named `title`. It promises no effect, since the member may feel no better. */
export function FinishedScreen({ title, onRepeat }) {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button label="Done" onPress={() => navigation.goBack()} />
      <Button variant="secondary" label="Go again" onPress={onRepeat} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <View className="grow justify-center">
        <EmptyState
          avatar={AVATAR}
          title="You made some space"
          message="Notice how you feel. Calmer, the same or not sure are all okay."
        />
      </View>
    </Screen>
  );
}
