import Archive from "lucide-react-native/icons/archive";
import BookOpen from "lucide-react-native/icons/book-open";
import Eye from "lucide-react-native/icons/eye";
import HandHeart from "lucide-react-native/icons/hand-heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";

import { formatTranscriptPolicy } from "../../entities/transcriptPolicy";

/** Each sentence is a promise to the member: change it with the behaviour that it describes. `service` can be null. */
export function listPrivacyTopics(service) {
  return [
    {
      icon: Archive,
      colour: "apricot",
      title: "What we keep",
      paragraphs: [
        "Your e-mail, nickname and age band, which devices are signed in, and what you save: worries, moods, goals, quests, journal, favourites, what helped and your safety plan.",
        "It’s on this phone and on our server, so that you don’t lose it with your phone.",
      ],
    },
    {
      icon: Eye,
      colour: "lilac",
      title: "Who can see it",
      paragraphs: [
        "Counsellors can’t open your worries, moods, journal or safety plan. Other people who use Fretless can’t see you at all.",
        "What you write is encrypted on our server. Your e-mail, nickname, scores, dates and picked feelings aren’t. The people who run the server hold the key, so it isn’t end-to-end encrypted.",
      ],
    },
    {
      icon: MessageCircle,
      colour: "sky",
      title: "When you chat",
      paragraphs: [
        "A counsellor sees your nickname, your age band and that chat.",
        ...(service
          ? [service.confidentiality_limits, formatTranscriptPolicy(service)]
          : ["Connect to see when a counsellor may need to tell someone, and how long chats are kept."]),
      ],
    },
    {
      icon: HandHeart,
      colour: "rose",
      title: "If you write something worrying",
      paragraphs: [
        "Your phone checks worries, mood notes and journal entries for certain words, and shows you ways to get help. Nobody is told. Nobody is watching what you write either, so if you need someone, call or chat.",
      ],
    },
    {
      icon: Users,
      colour: "sun",
      title: "If you share a phone or inbox",
      paragraphs: [
        "Anyone who can open this phone can open Fretless, unless you turn on the app lock. Anyone who can read your e-mail can sign in as you, unless you turn on two-step sign-in.",
        "Our e-mails and reminders show the name Fretless, but nothing about feelings. Calls and texts to a helpline can show in your phone’s history.",
      ],
    },
    {
      icon: Smartphone,
      colour: "mint",
      title: "No ads, no tracking",
      paragraphs: [
        "The app talks only to our server. We don’t sell your data. The company that delivers our e-mails handles your address and codes.",
        "Library searches, drafts and crash details stay on this phone. Links to other apps and websites have their own rules.",
      ],
    },
    {
      icon: BookOpen,
      colour: "lime",
      title: "Who made the library",
      paragraphs: [
        "The starter library was written by an AI model, and its voices are computer-made. The stories are made up. An item says “Reviewed by” only if a person has checked it.",
        "Counsellors in chat are real people, and Fretless doesn’t give what you write to an AI.",
      ],
    },
    {
      icon: Trash,
      colour: "slate",
      title: "Leaving",
      paragraphs: [
        "You can export your data or delete your account in Settings. Deleting removes everything straight away, except chats and a marker that tells your other devices to clear themselves. Server backups can hold an older copy until they’re replaced.",
      ],
    },
  ];
}
