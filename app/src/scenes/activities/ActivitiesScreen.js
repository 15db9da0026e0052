import { View } from "react-native";

import { PromptCard } from "../../components/journal/PromptCard";
import { TabScreen } from "../../components/ui/TabScreen";
import { formatCount } from "../../entities/formatting";
import { JOURNAL_DRAFT_PREFIX, THOUGHT_CHECK_DRAFT_KEY } from "../../entities/journal";
import { THOUGHT_CHECK_TITLE } from "../../entities/thoughtCheck";
import { useDrafts } from "../../hooks/useDraft";
import { ActivityTile, FeaturedActivityCard } from "./ActivityCards";

export function ActivitiesScreen({ navigation }) {
  const drafts = useDrafts(JOURNAL_DRAFT_PREFIX);
  const hasThoughtCheckDraft = drafts.some(({ key }) => key === THOUGHT_CHECK_DRAFT_KEY);
  return (
    <TabScreen title="Activities" subtitle="Small resets, even offline">
      <View className="gap-2.5">
        <FeaturedActivityCard
          title="Breathe"
          description="Slow things down when it all feels too fast"
          durationText="1 to 5 min"
          avatar={{ shape: "blob", colour: "mint", eyes: "calm", mouth: "open" }}
          onPress={() => navigation.navigate("Breathing")}
        />
        <View className="flex-row flex-wrap gap-2.5">
          <ActivityTile
            title="Mindfulness"
            description="A few quiet minutes"
            avatar={{ shape: "drop", colour: "sky", eyes: "calm", mouth: "smile" }}
            onPress={() => navigation.navigate("Mindfulness")}
          />
          <ActivityTile
            title="Grounding"
            description="Use your five senses"
            avatar={{ shape: "fuzzy", colour: "apricot", eyes: "dots", mouth: "smile" }}
            onPress={() => navigation.navigate("Grounding")}
          />
          <ActivityTile
            title="Journal"
            description={
              drafts.length > 0 ? `${formatCount(drafts.length, "draft")} to finish` : "Get it out of your head"
            }
            avatar={{ shape: "block", colour: "sun", eyes: "dots", mouth: "smile" }}
            onPress={() => navigation.navigate("Journal")}
          />
          <ActivityTile
            title={THOUGHT_CHECK_TITLE}
            description={hasThoughtCheckDraft ? "Pick up where you were" : "Is it the whole story?"}
            avatar={{ shape: "cloud", colour: "lilac", eyes: "dots", mouth: "open" }}
            onPress={() => navigation.navigate("ThoughtCheck")}
          />
        </View>
      </View>
      <PromptCard />
    </TabScreen>
  );
}
