import CloudRain from "lucide-react-native/icons/cloud-rain";
import Heart from "lucide-react-native/icons/heart";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import Sun from "lucide-react-native/icons/sun";

/**
 * The parts of a plan in reading order. `field` names a column of `safety_plans`. `question` and `ideas` are shown
 * while writing, and `reminder` while reading.
 */
export const PLAN_SECTIONS = [
  {
    field: "warning_signs",
    title: "My warning signs",
    icon: CloudRain,
    colour: "slate",
    question: "What tells you that things are getting hard?",
    reminder: "If you notice these, it’s time to use this plan.",
    ideas: ["I stop replying to people", "I can’t sleep", "My thoughts race", "I feel numb"],
  },
  {
    field: "coping_steps",
    title: "What helps me",
    icon: Sun,
    colour: "sun",
    question: "What can you do on your own to get through the next ten minutes?",
    reminder: "Pick one and try it now.",
    ideas: ["Slow breathing", "A playlist I love", "A shower", "Drawing", "Time with a pet"],
  },
  {
    field: "people_and_places",
    title: "People and places",
    icon: MapPin,
    colour: "lime",
    question: "Who or where takes your mind off things?",
    reminder: "You don’t have to explain. Just being there can help.",
    ideas: ["A friend’s place", "The library", "A room with other people in it"],
  },
  {
    field: "contacts",
    title: "Who I can call",
    icon: Phone,
    colour: "mint",
    question: "Who could you tell? Try to include an adult you trust.",
    reminder: "You could say: “I’m not okay. Can you stay with me?”",
  },
  {
    field: "safer_space",
    title: "Making my space safer",
    icon: House,
    colour: "sky",
    question: "What would make it easier to stay safe until the feeling passes?",
    reminder: "A bit of distance gives the feeling time to pass.",
    ideas: ["Ask someone to look after anything unsafe", "Keep my phone charged", "Log off for the night"],
  },
  {
    field: "reasons",
    title: "Reasons to keep going",
    icon: Heart,
    colour: "rose",
    question: "Who or what matters to you? Small things count.",
    reminder: "You wrote these, and they’re still true.",
    ideas: ["My best friend", "My pet", "Places I want to see", "Finding out who I’ll be"],
  },
];
