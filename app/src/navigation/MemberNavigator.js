import { FavouritesScreen } from "../scenes/library/FavouritesScreen";
import { ItemScreen } from "../scenes/library/ItemScreen";
import { TopicScreen } from "../scenes/library/TopicScreen";
import { SettingsScreen } from "../scenes/settings/SettingsScreen";
import { HelpfulStrategiesScreen } from "../scenes/strategies/HelpfulStrategiesScreen";
import { StrategyScreen } from "../scenes/strategies/StrategyScreen";
import { FlaggedItemsScreen } from "../scenes/sync/FlaggedItemsScreen";
import { WorryDetailScreen } from "../scenes/worries/WorryDetailScreen";
import { WorryEditorScreen } from "../scenes/worries/WorryEditorScreen";
import { WorrySavedScreen } from "../scenes/worries/WorrySavedScreen";
import { AppStack } from "./AppStack";
import { MemberTabs } from "./MemberTabs";

const SCREENS = {
  Tabs: MemberTabs,
  WorryEditor: WorryEditorScreen,
  WorrySaved: WorrySavedScreen,
  WorryDetail: WorryDetailScreen,
  Strategy: StrategyScreen,
  HelpfulStrategies: HelpfulStrategiesScreen,
  LibraryItem: ItemScreen,
  LibraryTopic: TopicScreen,
  LibraryFavourites: FavouritesScreen,
  FlaggedItems: FlaggedItemsScreen,
  Settings: SettingsScreen,
};

export function MemberNavigator() {
  return <AppStack screens={SCREENS} />;
}
