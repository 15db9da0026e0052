const createSuggestion = (title, targetPerWeek) => ({ title, target_per_week: targetPerWeek });

/** Starting points by area. Each is small enough for a hard week. */
export const GOAL_SUGGESTIONS = {
  sleep: [
    createSuggestion("In bed by 10:30", 4),
    createSuggestion("Phone away before bed", 4),
    createSuggestion("Get up at the same time", 5),
  ],
  stress: [
    createSuggestion("Two minutes of slow breathing", 4),
    createSuggestion("Take a proper break", 5),
    createSuggestion("Write down what’s on my mind", 3),
  ],
  habits: [
    createSuggestion("Drink more water", 5),
    createSuggestion("An hour without scrolling", 3),
    createSuggestion("Tidy one small thing", 3),
  ],
  social: [
    createSuggestion("Message a friend", 3),
    createSuggestion("Spend time with someone I like", 2),
    createSuggestion("Say hi to someone new", 1),
  ],
  movement: [
    createSuggestion("Go for a short walk", 3),
    createSuggestion("Stretch for five minutes", 4),
    createSuggestion("Dance to one song", 3),
  ],
  other: [
    createSuggestion("Do something just for fun", 3),
    createSuggestion("Spend time outside", 4),
    createSuggestion("Make or draw something", 2),
  ],
};
