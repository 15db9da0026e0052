import BookOpen from "lucide-react-native/icons/book-open";
import Feather from "lucide-react-native/icons/feather";
import Footprints from "lucide-react-native/icons/footprints";
import Headphones from "lucide-react-native/icons/headphones";
import ListChecks from "lucide-react-native/icons/list-checks";
import Play from "lucide-react-native/icons/play";
import Smartphone from "lucide-react-native/icons/smartphone";

import { formatMinutes } from "../../entities/formatting";

/** Each content type in the order of the filters. */
export const ITEM_TYPES = {
  article: { label: "Article", pluralLabel: "Articles", verb: "Read", icon: BookOpen },
  video: { label: "Video", pluralLabel: "Videos", verb: "Watch", icon: Play },
  podcast: { label: "Podcast", pluralLabel: "Podcasts", verb: "Listen", icon: Headphones },
  story: { label: "Story", pluralLabel: "Stories", verb: "Read", icon: Feather },
  quiz: { label: "Quiz", pluralLabel: "Quizzes", verb: "Take the quiz", icon: ListChecks },
  app_suggestion: { label: "App", pluralLabel: "Apps", verb: "See the app", icon: Smartphone },
  strategy: { label: "Thing to try", pluralLabel: "Things to try", verb: "Try it", icon: Footprints },
};

/** Returns null for an app, where the time to read about it would be mistaken for the time to use it. */
export const formatItemDuration = (item) => (item.type === "app_suggestion" ? null : formatMinutes(item.duration_s));

export const joinDetails = (details) => details.filter(Boolean).join(" · ");
