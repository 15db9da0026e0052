import Coffee from "lucide-react-native/icons/coffee";
import Ear from "lucide-react-native/icons/ear";
import Eye from "lucide-react-native/icons/eye";
import Flower2 from "lucide-react-native/icons/flower-2";
import Hand from "lucide-react-native/icons/hand";

export const GROUNDING_SENSES = [
  {
    count: 5,
    icon: Eye,
    title: "5 things you can see",
    hint: "Look for small ones: a shadow, a mark on the wall, a colour you like.",
    avatar: { shape: "ghost", colour: "sky", eyes: "dots", mouth: "smile" },
  },
  {
    count: 4,
    icon: Hand,
    title: "4 things you can feel",
    hint: "Your feet on the floor, your sleeve, the cool edge of your phone.",
    avatar: { shape: "fuzzy", colour: "apricot", eyes: "dots", mouth: "smile" },
  },
  {
    count: 3,
    icon: Ear,
    title: "3 things you can hear",
    hint: "Try one far away, one close by and one that you’re making.",
    avatar: { shape: "horned", colour: "lilac", eyes: "calm", mouth: "flat" },
  },
  {
    count: 2,
    icon: Flower2,
    title: "2 things you can smell",
    hint: "Your top, your hands, the air. Or think of two smells you love.",
    avatar: { shape: "cloud", colour: "rose", eyes: "calm", mouth: "smile" },
  },
  {
    count: 1,
    icon: Coffee,
    title: "1 thing you can taste",
    hint: "A sip of water, a trace of toothpaste, or a flavour you remember.",
    avatar: { shape: "drop", colour: "mint", eyes: "calm", mouth: "open" },
  },
];
