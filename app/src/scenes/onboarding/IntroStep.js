import Cloud from "lucide-react-native/icons/cloud";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Sprout from "lucide-react-native/icons/sprout";
import { View } from "react-native";

import { LogOutRow } from "../../components/account/LogOutRow";
import { Avatar } from "../../components/avatar/Avatar";
import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Heading, Text } from "../../components/ui/Text";
import { useProfile } from "../../hooks/useRows";

const AVATAR = { shape: "fuzzy", colour: "sun", eyes: "dots", mouth: "smile" };

export function IntroStep({ onNext }) {
  const profile = useProfile();
  return (
    <Screen title="Welcome" footer={<Button label="Let’s start" onPress={onNext} />}>
      <View className="items-center gap-2 py-4">
        <Avatar avatar={AVATAR} size={140} isAnimated />
        <Heading variant="title" className="text-center">
          Hi, {profile?.nickname}
        </Heading>
        <Text tone="muted" className="text-center">
          Five quick questions help us fit your plan to where you are. There are no wrong answers.
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon={Cloud}
          colour="lilac"
          title="Give worries a face"
          subtitle="And get things to try for each one"
        />
        <ListRow icon={Sprout} colour="mint" title="Take small steps" subtitle="At your pace, and days off are fine" />
        <ListRow
          icon={MessageCircle}
          colour="apricot"
          title="Talk to a counsellor"
          subtitle="By chat, when you want to"
        />
      </ListGroup>
      <ListGroup>
        <LogOutRow isMember />
      </ListGroup>
    </Screen>
  );
}
