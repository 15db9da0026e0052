import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Icon } from "../../components/ui/Icon";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { WorryTile } from "../../components/worries/WorryTile";
import { selectWorries } from "../../entities/worries";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useRows } from "../../hooks/useRows";

const TILE_COUNT = 3;
/** Tiles shrink to make room for the gaps, so a full row ends at the gutter. */
const TILE_WIDTH = "33%";
const AVATAR = { shape: "cloud", colour: "lilac", eyes: "dots", mouth: "open" };

export function WorriesSection() {
  const navigation = useNavigation();
  const worries = selectWorries(useRows("worries"), "active");
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  const openEditor = () => navigation.navigate("WorryEditor");

  if (worries.length === 0 && isAwaitingFirstPull) {
    return (
      <Section title="Your worries">
        <Skeleton heights={[120]} />
      </Section>
    );
  }
  if (worries.length === 0) {
    return (
      <Section title="Your worries">
        <ListRow
          isCard
          leading={<Avatar avatar={AVATAR} size={60} isAnimated />}
          title="Something bugging you?"
          subtitle="Give it a face and get things to try"
          onPress={openEditor}
        />
      </Section>
    );
  }
  return (
    <Section title="Your worries" actionLabel="See all" onAction={() => navigation.navigate("Worries")}>
      <View className="flex-row" style={{ columnGap: 10 }}>
        {worries.slice(0, TILE_COUNT).map((worry) => (
          <WorryTile
            key={worry.id}
            worry={worry}
            width={TILE_WIDTH}
            onPress={() => navigation.navigate("WorryDetail", { worryId: worry.id })}
          />
        ))}
        {worries.length < TILE_COUNT && (
          <Touchable
            label="New worry"
            onPress={openEditor}
            className="shrink items-center justify-center gap-1 rounded-card border border-dashed border-inputBorder p-2"
            style={{ width: TILE_WIDTH }}
          >
            <Icon icon={Plus} tone="link" size={24} />
            <Text variant="captionStrong" tone="link" className="text-center">
              New worry
            </Text>
          </Touchable>
        )}
      </View>
    </Section>
  );
}
