import { createTextSchema } from "./text";

export const THOUGHT_CHECK_TITLE = "Check a thought";
export const ANSWER_LENGTH_LIMIT = 2000;
export const MAX_BELIEF = 10;

/** Common thinking traps: a short name, and how each sounds. */
const THINKING_TRAPS = {
  "Mind reading": "“They all think I’m weird.”",
  "Fortune telling": "“I just know it’ll go wrong.”",
  "Worst case": "“If this goes badly, everything’s ruined.”",
  "All or nothing": "“If it’s not perfect, it’s rubbish.”",
  "Taking all the blame": "“It must be my fault.”",
  "Feeling as fact": "“I feel silly, so I must be.”",
};

/**
 * A step fills the draft's `field` with text, or with a list if it has `options`. `heading` precedes the answer in the
 * journal, and `beliefField` adds a rating of the original thought.
 */
export const THOUGHT_CHECK_STEPS = [
  {
    field: "thought",
    isRequired: true,
    question: "What’s the thought?",
    hint: "Write it just as it sounds in your head.",
    placeholder: "Like “Everyone thinks I’m annoying”",
    heading: "The thought",
    beliefField: "beliefBefore",
    beliefLabel: "How true does it feel?",
    avatar: { shape: "spiky", colour: "apricot", eyes: "wide", mouth: "wavy" },
  },
  {
    field: "evidenceFor",
    question: "What backs it up?",
    hint: "Stick to things a camera could have seen.",
    placeholder: "Like “Two people didn’t reply”",
    heading: "What backs it up",
    avatar: { shape: "block", colour: "sun", eyes: "wide", mouth: "flat" },
  },
  {
    field: "evidenceAgainst",
    question: "What doesn’t fit?",
    hint: "Any other reasons, or times it wasn’t true?",
    placeholder: "Like “They might be busy, and Jo saved me a seat”",
    heading: "What doesn’t fit",
    avatar: { shape: "ghost", colour: "sky", eyes: "dots", mouth: "open" },
  },
  {
    field: "traps",
    options: THINKING_TRAPS,
    question: "Spot any traps?",
    hint: "Every brain falls into these. Pick any, or none.",
    heading: "Traps I spotted",
    avatar: { shape: "horned", colour: "lilac", eyes: "tired", mouth: "smile" },
  },
  {
    field: "fairerThought",
    question: "What’s a fairer way to say it?",
    hint: "Try what you’d tell a friend. True beats cheerful.",
    placeholder: "Like “A slow reply doesn’t tell me what they think”",
    heading: "A fairer way to say it",
    beliefField: "beliefAfter",
    beliefLabel: "How true does the first thought feel now?",
    avatar: { shape: "blob", colour: "mint", eyes: "calm", mouth: "smile" },
  },
];

/** `beliefAfter` is null until it is rated, and until then reads as `beliefBefore`. */
export const EMPTY_THOUGHT_CHECK = {
  stepIndex: 0,
  thought: "",
  evidenceFor: "",
  evidenceAgainst: "",
  traps: [],
  fairerThought: "",
  beliefBefore: 5,
  beliefAfter: null,
};

/** Returns "required", "too_long" or undefined for the answer to `step` in `answers`. */
export function getAnswerError(step, answers) {
  if (step.options) return undefined;
  const schema = createTextSchema({ minLength: step.isRequired ? 1 : 0, maxLength: ANSWER_LENGTH_LIMIT });
  return schema.safeParse(answers[step.field]).error?.issues[0].message;
}

/** Returns the body of the journal entry. Skipped steps are omitted. */
export function formatThoughtCheck(answers) {
  const sections = THOUGHT_CHECK_STEPS.flatMap(({ field, heading, options }) => {
    const text = options ? answers[field].join(", ") : answers[field].trim();
    return text ? [`${heading}:\n${text}`] : [];
  });
  const { beliefBefore, beliefAfter } = answers;
  const ratings = `${beliefBefore} out of ${MAX_BELIEF} before, ${beliefAfter ?? beliefBefore} after`;
  return [...sections, `How true it felt:\n${ratings}`].join("\n\n");
}
