import { countDaysBetween } from "./days";

/** Model-written prompts. None asks the member to relive something painful, since nobody is there to support them. */
export const PROMPT_THEMES = {
  imagine: {
    label: "Imagine",
    avatar: { shape: "ghost", colour: "lilac", eyes: "dots", mouth: "open" },
    prompts: [
      "A door appears in your room, and only you can see it. Where does it lead?",
      "You run a museum of tiny good moments. Write the labels for three exhibits.",
      "Invent a public holiday that you need this week. How does everyone celebrate?",
      "A vending machine sells feelings. What do you buy, and what gets stuck on the way down?",
      "Everyone else freezes for one hour. How do you spend it?",
      "Design an island with exactly three rules. Who gets a ferry ticket?",
      "You find a shop that mends things that aren’t objects. What do you bring in?",
      "You’re given a superpower that only works on Tuesdays, and only a bit. What is it?",
    ],
  },
  feelings: {
    label: "Feelings",
    avatar: { shape: "cloud", colour: "sky", eyes: "calm", mouth: "flat" },
    prompts: [
      "Give the weather forecast for inside your head, with an outlook for tomorrow.",
      "Your mind has too many tabs open. List them. Which one is playing music?",
      "Today’s mood is an animal. What is it, where is it hiding and what does it need?",
      "Your feelings have a group chat. Write today’s messages.",
      "Invent a word for a feeling that doesn’t have one. Write its dictionary entry.",
      "Write the recipe for today: ingredients, method and what you’d leave out next time.",
      "You said “I’m fine”. Now turn on the subtitles.",
      "Draw a map of your week in words. Where are the swamps, and where is the good view?",
    ],
  },
  worries: {
    label: "Worries",
    avatar: { shape: "spiky", colour: "apricot", eyes: "wide", mouth: "wavy" },
    prompts: [
      "Your worry is applying for the job of keeping you safe. Interview it.",
      "Write a one-star review of something that’s been bugging you.",
      "Your inner critic is going on holiday. Write its out-of-office reply.",
      "You can leave one thing in a locker overnight and not think about it. What goes in?",
      "A wildlife presenter is whispering about you on a stressful day. What do they say?",
      "Your worry has shrunk to the size of a pea and has a squeaky voice. Have a chat.",
      "The thing you’re dreading is a level in a game. What’s in your bag, and who’s on your team?",
      "Write the most boring way that the thing on your mind could turn out.",
    ],
  },
  me: {
    label: "Being me",
    avatar: { shape: "horned", colour: "sun", eyes: "dots", mouth: "smile" },
    prompts: [
      "Write your own care label, like the one on a jumper. What should people never do?",
      "A new version of you is out. Write the update notes: new features, fixes and known quirks.",
      "Your shoes are telling another pair about you. What have they noticed?",
      "Accept an award for something you did that nobody saw. Give the speech.",
      "Pick three songs for the soundtrack of this year. Which scene does each play over?",
      "An archaeologist digs up your bag in 1,000 years. What do they decide about you?",
      "Give this chapter of your life a title, then write its first line.",
      "Tell the story of today in six words. Now try six different ones.",
    ],
  },
  people: {
    label: "People",
    avatar: { shape: "fuzzy", colour: "rose", eyes: "dots", mouth: "smile" },
    prompts: [
      "Write the message you’d love to wake up to. Who is it from?",
      "Describe someone you like as if they were a place.",
      "Choose a crew of four for a long space trip, real or made up. What does each one bring?",
      "Thank a stranger who made one day slightly better and has no idea.",
      "A pet, real or imagined, can talk for five minutes. What do they want you to know?",
      "Write a message that you’ll never send. It can say anything.",
      "Roll the end credits for this week. Who gets a special thanks, and what for?",
      "Put up an advert for the kind of friend you’d like to meet. No experience needed.",
    ],
  },
  time: {
    label: "Time travel",
    avatar: { shape: "drop", colour: "mint", eyes: "calm", mouth: "smile" },
    prompts: [
      "You, aged 80, have left yourself a voice note. What does it say?",
      "You can keep one moment in a jar. What do you hear and smell when you lift the lid?",
      "Send a postcard from an ordinary, good day five years from now.",
      "Seven-year-old you is visiting for the afternoon. What are they most impressed by?",
      "Write three fortune cookies for next week. Make one oddly specific.",
      "Bury five things from your life right now in a time capsule. Why those?",
      "Leave a note on the fridge for the you who has a rough day next month.",
      "Write tomorrow’s front page, where the big news is one small thing going right.",
    ],
  },
};

const THEMES = Object.values(PROMPT_THEMES);

/** Every prompt as `{text, avatar}`, ordered so that neighbours have different themes. */
export const JOURNAL_PROMPTS = THEMES.flatMap(({ avatar, prompts }) =>
  prompts.map((text, index) => ({ text, avatar, index })),
)
  .sort((first, second) => first.index - second.index)
  .map(({ text, avatar }) => ({ text, avatar }));

/** Returns the prompt of `day`, or the one `skipCount` prompts after it. */
export function getDailyPrompt(day, skipCount = 0) {
  return JOURNAL_PROMPTS[(countDaysBetween("1970-01-01", day) + skipCount) % JOURNAL_PROMPTS.length];
}
