import { useNavigation } from "@react-navigation/native";

import { QuestList } from "../../components/plan/QuestList";
import { Section } from "../../components/ui/Section";
import { useDailyQuests } from "../../hooks/useDailyQuests";

export function QuestsSection() {
  const navigation = useNavigation();
  const dailyQuests = useDailyQuests();
  return (
    <Section title="Today’s quests" actionLabel="Goals" onAction={() => navigation.navigate("Goals")}>
      <QuestList {...dailyQuests} />
    </Section>
  );
}
