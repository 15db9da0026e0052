import Compass from "lucide-react-native/icons/compass";
import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { STAGE_AVATARS, StageSummary } from "../../components/stage/StageSummary";
import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Badge, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { formatDay } from "../../entities/days";
import { getReassessmentDay, isReassessmentDue } from "../../entities/reassessment";
import { STAGE_TEXTS, STAGES } from "../../entities/stages";
import { useProfile } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";

export function StageScreen({ navigation }) {
  const profile = useProfile();
  const isDue = isReassessmentDue(profile, useToday());
  const footer = (
    <Button
      variant={isDue ? "primary" : "secondary"}
      label="Check where I am now"
      onPress={() => navigation.navigate("ReadinessQuiz")}
    />
  );
  return (
    <Screen title="Your stage" footer={footer}>
      <StageSummary stage={profile.stage} />
      <Notice icon={Compass} title="What comes next" message={STAGE_TEXTS[profile.stage].nextStep} />
      <Section title="The five stages">
        <Text tone="muted">Most people move back and forth between them. None is better than another.</Text>
        <ListGroup>
          {STAGES.map((stage) => (
            <ListRow
              key={stage}
              leading={<Avatar avatar={STAGE_AVATARS[stage]} size={40} />}
              title={STAGE_TEXTS[stage].name}
              trailing={
                stage === profile.stage && (
                  <View>
                    <Badge label="You’re here" />
                  </View>
                )
              }
            />
          ))}
        </ListGroup>
      </Section>
      <Text variant="caption" tone="muted" className="text-center">
        {isDue
          ? "It’s been a month or more since you last answered the five questions."
          : `We’ll offer the five questions again on ${formatDay(getReassessmentDay(profile), "D MMMM")}. You can answer them sooner.`}
      </Text>
    </Screen>
  );
}
