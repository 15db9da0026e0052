import Footprints from "lucide-react-native/icons/footprints";
import Moon from "lucide-react-native/icons/moon";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sprout from "lucide-react-native/icons/sprout";
import Users from "lucide-react-native/icons/users";
import Wind from "lucide-react-native/icons/wind";

/** `IconTile` props by the area of a quest or goal. */
export const AREA_TILES = {
  sleep: { icon: Moon, colour: "lilac" },
  stress: { icon: Wind, colour: "sky" },
  habits: { icon: Sprout, colour: "mint" },
  social: { icon: Users, colour: "apricot" },
  movement: { icon: Footprints, colour: "lime" },
  other: { icon: Sparkles, colour: "sun" },
};
