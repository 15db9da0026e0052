import Compass from "lucide-react-native/icons/compass";

import { NewDeviceNotice } from "../../components/account/NewDeviceNotice";
import { TwoStepOffer } from "../../components/account/TwoStepOffer";
import { MoodTrendNotice } from "../../components/mood/MoodTrendNotice";
import { LevelBar } from "../../components/plan/LevelBar";
import { SyncStatus } from "../../components/sync/SyncStatus";
import { ListRow } from "../../components/ui/ListRow";
import { TabScreen } from "../../components/ui/TabScreen";
import { isReassessmentDue } from "../../entities/reassessment";
import { useProfile } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { GoalsSection } from "./GoalsSection";
import { QuestsSection } from "./QuestsSection";
import { StageLink } from "./StageLink";
import { TodayMoodCard } from "./TodayMoodCard";
import { useGreeting } from "./useGreeting";
import { useReminderTaps } from "./useReminderTaps";
import { WorriesSection } from "./WorriesSection";

export function HomeScreen({ navigation }) {
  const profile = useProfile();
  const today = useToday();
  const greeting = useGreeting();
  useReminderTaps();

  const headerContent = (
    <>
      <StageLink stage={profile.stage} />
      <LevelBar isOnHeader />
    </>
  );
  return (
    <TabScreen title={`${greeting}, ${profile.nickname}`} headerContent={headerContent}>
      <SyncStatus />
      <NewDeviceNotice />
      <TodayMoodCard />
      <MoodTrendNotice />
      {isReassessmentDue(profile, today) && (
        <ListRow
          isCard
          icon={Compass}
          colour="mint"
          title="Does your plan still fit?"
          subtitle="Five quick questions, once a month"
          onPress={() => navigation.navigate("ReadinessQuiz")}
        />
      )}
      <WorriesSection />
      <TwoStepOffer />
      <QuestsSection />
      <GoalsSection />
    </TabScreen>
  );
}
