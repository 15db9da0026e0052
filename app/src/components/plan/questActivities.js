/** By a quest template's `activity`: its name, the button that opens it, and its route. */
export const QUEST_ACTIVITIES = {
  breathing: { name: "Breathing", actionLabel: "Start breathing", routeName: "Breathing" },
  mindfulness: { name: "Mindfulness", actionLabel: "Start mindfulness", routeName: "Mindfulness" },
  grounding: { name: "Grounding", actionLabel: "Start grounding", routeName: "Grounding" },
  thought_check: { name: "Thought check", actionLabel: "Check a thought", routeName: "ThoughtCheck" },
  journal: { name: "Journal", actionLabel: "Start writing", routeName: "JournalEditor" },
  mood_check_in: { name: "Check-in", actionLabel: "Check in now", routeName: "MoodCheckIn" },
  library: { name: "Library", actionLabel: "Open the library", routeName: "Library", isTab: true },
  new_worry: { name: "Worries", actionLabel: "Make a worry", routeName: "WorryEditor" },
  safety_plan: { name: "Safety plan", actionLabel: "Open my safety plan", routeName: "SafetyPlan" },
  goals: { name: "Goals", actionLabel: "Go to my goals", routeName: "Goals" },
};

export function openActivity(navigation, { routeName, isTab }) {
  if (isTab) navigation.popTo("Tabs", { screen: routeName });
  else navigation.navigate(routeName);
}
