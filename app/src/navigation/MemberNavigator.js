import { CelebrationHost } from "../components/plan/CelebrationHost";
import { SupportCard } from "../components/support/SupportCard";
import { DeleteAccountScreen } from "../scenes/accountData/DeleteAccountScreen";
import { ExportScreen } from "../scenes/accountData/ExportScreen";
import { SummaryScreen } from "../scenes/accountData/SummaryScreen";
import { MindfulnessScreen } from "../scenes/activities/MindfulnessScreen";
import { BeforeChatScreen } from "../scenes/chat/BeforeChatScreen";
import { ConversationScreen } from "../scenes/chat/ConversationScreen";
import { MemberChatAlerts } from "../scenes/chat/MemberChatAlerts";
import { EntryEditorScreen } from "../scenes/journal/EntryEditorScreen";
import { EntryScreen } from "../scenes/journal/EntryScreen";
import { JournalScreen } from "../scenes/journal/JournalScreen";
import { PromptsScreen } from "../scenes/journal/PromptsScreen";
import { ThoughtCheckScreen } from "../scenes/journal/ThoughtCheckScreen";
import { GoalDetailScreen } from "../scenes/goals/GoalDetailScreen";
import { GoalEditorScreen } from "../scenes/goals/GoalEditorScreen";
import { GoalsScreen } from "../scenes/goals/GoalsScreen";
import { FavouritesScreen } from "../scenes/library/FavouritesScreen";
import { ItemScreen } from "../scenes/library/ItemScreen";
import { TopicScreen } from "../scenes/library/TopicScreen";
import { MoodCheckInScreen } from "../scenes/mood/MoodCheckInScreen";
import { ReadinessQuizScreen } from "../scenes/onboarding/ReadinessQuizScreen";
import { StageScreen } from "../scenes/onboarding/StageScreen";
import { SafetyPlanEditorScreen } from "../scenes/safetyPlan/SafetyPlanEditorScreen";
import { SafetyPlanScreen } from "../scenes/safetyPlan/SafetyPlanScreen";
import { PrivacyScreen } from "../scenes/settings/PrivacyScreen";
import { ProfileScreen } from "../scenes/settings/ProfileScreen";
import { HelpfulStrategiesScreen } from "../scenes/strategies/HelpfulStrategiesScreen";
import { StrategyScreen } from "../scenes/strategies/StrategyScreen";
import { FlaggedItemsScreen } from "../scenes/sync/FlaggedItemsScreen";
import { WorryDetailScreen } from "../scenes/worries/WorryDetailScreen";
import { WorryEditorScreen } from "../scenes/worries/WorryEditorScreen";
import { WorrySavedScreen } from "../scenes/worries/WorrySavedScreen";
import { ACCOUNT_SCREENS } from "./accountScreens";
import { AppStack } from "./AppStack";
import { MemberTabs } from "./MemberTabs";

const SCREENS = {
  Tabs: MemberTabs,
  WorryEditor: WorryEditorScreen,
  WorrySaved: WorrySavedScreen,
  WorryDetail: WorryDetailScreen,
  Strategy: StrategyScreen,
  HelpfulStrategies: HelpfulStrategiesScreen,
  MoodCheckIn: MoodCheckInScreen,
  Goals: GoalsScreen,
  GoalEditor: GoalEditorScreen,
  GoalDetail: GoalDetailScreen,
  Stage: StageScreen,
  ReadinessQuiz: ReadinessQuizScreen,
  LibraryItem: ItemScreen,
  LibraryTopic: TopicScreen,
  LibraryFavourites: FavouritesScreen,
  Mindfulness: MindfulnessScreen,
  ThoughtCheck: ThoughtCheckScreen,
  Journal: JournalScreen,
  JournalPrompts: PromptsScreen,
  JournalEntry: EntryScreen,
  JournalEditor: EntryEditorScreen,
  BeforeChat: BeforeChatScreen,
  Conversation: ConversationScreen,
  SafetyPlan: SafetyPlanScreen,
  SafetyPlanEditor: SafetyPlanEditorScreen,
  FlaggedItems: FlaggedItemsScreen,
  ...ACCOUNT_SCREENS,
  Profile: ProfileScreen,
  Privacy: PrivacyScreen,
  Summary: SummaryScreen,
  Export: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
};

export function MemberNavigator() {
  return (
    <>
      <CelebrationHost>
        <AppStack screens={SCREENS} />
      </CelebrationHost>
      <MemberChatAlerts />
      <SupportCard />
    </>
  );
}
