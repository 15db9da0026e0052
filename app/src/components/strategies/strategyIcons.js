import Brain from "lucide-react-native/icons/brain";
import Clock from "lucide-react-native/icons/clock";
import Compass from "lucide-react-native/icons/compass";
import Eye from "lucide-react-native/icons/eye";
import Footprints from "lucide-react-native/icons/footprints";
import Hand from "lucide-react-native/icons/hand";
import Heart from "lucide-react-native/icons/heart";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Moon from "lucide-react-native/icons/moon";
import Music from "lucide-react-native/icons/music";
import Pencil from "lucide-react-native/icons/pencil";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sun from "lucide-react-native/icons/sun";
import Users from "lucide-react-native/icons/users";
import Wind from "lucide-react-native/icons/wind";

const TILES = {
  wind: { icon: Wind, colour: "sky" },
  eye: { icon: Eye, colour: "mint" },
  "list-checks": { icon: ListChecks, colour: "lilac" },
  footprints: { icon: Footprints, colour: "lime" },
  heart: { icon: Heart, colour: "rose" },
  users: { icon: Users, colour: "apricot" },
  moon: { icon: Moon, colour: "lilac" },
  pencil: { icon: Pencil, colour: "sun" },
  sun: { icon: Sun, colour: "sun" },
  brain: { icon: Brain, colour: "rose" },
  hand: { icon: Hand, colour: "apricot" },
  snowflake: { icon: Snowflake, colour: "sky" },
  music: { icon: Music, colour: "lilac" },
  "message-circle": { icon: MessageCircle, colour: "mint" },
  compass: { icon: Compass, colour: "lime" },
  clock: { icon: Clock, colour: "slate" },
};

/** The icon and colour of a strategy. A newer server can name an icon that this release lacks. */
export function getStrategyTile(strategy) {
  return TILES[strategy.icon] ?? TILES.compass;
}
