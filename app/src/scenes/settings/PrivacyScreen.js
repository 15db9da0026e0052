import { View } from "react-native";

import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/Icon";
import { Intro } from "../../components/ui/Intro";
import { Screen } from "../../components/ui/Screen";
import { Heading, Text } from "../../components/ui/Text";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { listPrivacyTopics } from "./privacyTopics";

const AVATAR = { shape: "ghost", colour: "lilac", eyes: "calm", mouth: "smile" };

export function PrivacyScreen() {
  const { service } = useServiceInfo();
  return (
    <Screen title="Your privacy">
      <Intro avatar={AVATAR} title="In plain words" message="What we keep, who can see it, and what’s up to you." />
      {listPrivacyTopics(service).map(({ icon, colour, title, paragraphs }) => (
        <Card key={title} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} colour={colour} />
            <Heading variant="cardTitle" className="flex-1">
              {title}
            </Heading>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
