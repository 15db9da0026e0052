// The model-written text of the sample member's history.

const WORRIES = [
  {
    title: "Maths mock exam",
    tags: ["anxiety", "stress"],
    notes: "I go blank as soon as I turn the paper over, even when I knew it the night before.",
    avatar: { shape: "spiky", colour: "apricot", eyes: "wide", mouth: "wavy" },
  },
  {
    title: "Left out of the group chat",
    tags: ["loneliness", "sadness"],
    notes: "They made plans for Saturday and I only found out from the photos.",
    avatar: { shape: "ghost", colour: "lilac", eyes: "teary", mouth: "frown" },
  },
  {
    title: "Too much to do this term",
    tags: ["overwhelm"],
    notes: null,
    avatar: { shape: "cloud", colour: "sky", eyes: "tired", mouth: "flat" },
  },
  {
    title: "Arguing with my brother",
    tags: ["anger"],
    notes: "It starts over something tiny and then I say things I don't mean.",
    avatar: { shape: "horned", colour: "rose", eyes: "angry", mouth: "gritted" },
  },
  {
    title: "Can't switch off at night",
    tags: ["stress", "anxiety"],
    notes: "My head replays the whole day as soon as the light is off.",
    avatar: { shape: "fuzzy", colour: "slate", eyes: "tired", mouth: "wavy" },
  },
  {
    title: "Speaking in front of the class",
    tags: ["anxiety"],
    notes: null,
    avatar: { shape: "drop", colour: "mint", eyes: "wide", mouth: "open" },
  },
  {
    title: "Missing Nan",
    tags: ["sadness"],
    notes: "Sundays are the hardest.",
    avatar: { shape: "blob", colour: "sun", eyes: "teary", mouth: "flat" },
  },
  {
    title: "What to do after school ends",
    tags: ["overwhelm", "other"],
    notes: "Everyone else seems to have a plan.",
    avatar: { shape: "block", colour: "lime", eyes: "dots", mouth: "wavy" },
  },
];

const GOALS = [
  { title: "Phone away by 10 pm", area: "sleep", target_per_week: 5 },
  { title: "Walk the long way home", area: "movement", target_per_week: 3 },
  { title: "Message a friend first", area: "social", target_per_week: 2 },
  { title: "Ten minutes of drawing", area: "stress", target_per_week: 4 },
  { title: "Eat breakfast before school", area: "habits", target_per_week: 5 },
];

/** Element N belongs to mood N + 1. */
const MOOD_TEXT = [
  {
    emotions: ["Overwhelmed", "Sad", "Lonely", "Drained"],
    notes: ["Didn't want to talk to anyone today.", "Everything went wrong at once."],
  },
  {
    emotions: ["Anxious", "Tired", "Stressed", "Annoyed"],
    notes: ["Slept badly and it showed.", "Couldn't stop thinking about tomorrow."],
  },
  { emotions: ["Okay", "Tired", "Bored", "Calm"], notes: ["An ordinary day.", "Slow start, better after lunch."] },
  {
    emotions: ["Calm", "Hopeful", "Relaxed", "Grateful"],
    notes: ["Got my homework done early for once.", "Good chat with Priya on the bus."],
  },
  {
    emotions: ["Happy", "Proud", "Excited", "Grateful"],
    notes: ["Laughed until my face hurt.", "We won, and I set up the goal."],
  },
];

const JOURNAL_ENTRIES = [
  {
    prompt: "What went better than you expected today?",
    body: "I put my hand up in chemistry. My answer was only half right and nobody cared. I had spent ten minutes working up to it.",
  },
  {
    prompt: null,
    body: "Long day. I kept checking my phone to see if anyone had replied, which made it worse.\n\nLeft it in the kitchen and took the dog out. The sky was pink over the park and I felt more like myself by the time I got back.",
  },
  {
    prompt: "What would you say to a friend who felt like you do?",
    body: "That one bad mark is not the whole story, and that being tired is not the same as being lazy.",
  },
  {
    prompt: "Name three small good things.",
    body: "Toast with too much butter.\nThe bus was on time.\nA song I had forgotten about.",
  },
  {
    prompt: null,
    body: "Told Mum how much the exams are getting to me. She didn't try to fix it, she just listened. We made a list and it is shorter than it was in my head.",
  },
  {
    prompt: "Describe a place where you feel calm.",
    body: "The top field behind the sports hall, after everyone has gone home. You can hear the trains but you can't see them.",
  },
];

const SAFETY_PLAN = {
  warning_signs: ["I stop replying to messages", "I stay up very late scrolling"],
  coping_steps: ["Cold water on my face", "Take the dog round the block", "Put on my calm playlist"],
  people_and_places: ["The library after school", "Priya's house"],
  safer_space: ["Stay downstairs with everyone else"],
  reasons: ["My dog", "Seeing Japan one day"],
  // These numbers are from the range that the UK reserves for fiction.
  contacts: [
    { name: "Mum", phone: "07700 900123" },
    { name: "Auntie Jo", phone: "07700 900456" },
  ],
};

module.exports = { GOALS, JOURNAL_ENTRIES, MOOD_TEXT, SAFETY_PLAN, WORRIES };
