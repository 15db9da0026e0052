import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import BookOpen from "lucide-react-native/icons/book-open";
import Cloud from "lucide-react-native/icons/cloud";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Wind from "lucide-react-native/icons/wind";
import { View } from "react-native";

import { ActivitiesScreen } from "../scenes/activities/ActivitiesScreen";
import { ChatScreen } from "../scenes/chat/ChatScreen";
import { useChatBadgeLabel } from "../scenes/chat/useMemberChat";
import { HomeScreen } from "../scenes/home/HomeScreen";
import { LibraryScreen } from "../scenes/library/LibraryScreen";
import { MoodScreen } from "../scenes/mood/MoodScreen";
import { WorriesScreen } from "../scenes/worries/WorriesScreen";
import { TabBar } from "./TabBar";

const Tab = createMaterialTopTabNavigator();

// Swiping is off because tabs hold horizontal lists and charts.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false };

export function MemberTabs() {
  const chatBadgeLabel = useChatBadgeLabel();
  return (
    <View className="flex-1 bg-background">
      <Tab.Navigator tabBarPosition="bottom" tabBar={(props) => <TabBar {...props} />} screenOptions={SCREEN_OPTIONS}>
        <Tab.Screen name="Home" component={HomeScreen} options={{ icon: House }} />
        <Tab.Screen name="Worries" component={WorriesScreen} options={{ icon: Cloud }} />
        <Tab.Screen name="Mood" component={MoodScreen} options={{ icon: FaceSlightlySmiling }} />
        <Tab.Screen name="Library" component={LibraryScreen} options={{ icon: BookOpen }} />
        <Tab.Screen name="Activities" component={ActivitiesScreen} options={{ icon: Wind }} />
        <Tab.Screen name="Chat" component={ChatScreen} options={{ icon: MessageCircle, badgeLabel: chatBadgeLabel }} />
      </Tab.Navigator>
    </View>
  );
}
