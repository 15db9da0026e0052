import { ENUMS } from "./generated/contract";

const SCORE_BAND_WIDTH = 4;

/** The stages of change, in order. */
export const STAGES = ENUMS.Stage;

/** What members see for each stage. */
export const STAGE_TEXTS = {
  precontemplation: {
    name: "Just looking",
    description:
      "You’re having a look around, and that’s plenty. Your plan is about noticing how things are, with no pressure.",
    nextStep: "When you’re curious, you might start to wonder what you’d like to be different.",
  },
  contemplation: {
    name: "Thinking it over",
    description:
      "Part of you would like things to change, and part of you isn’t sure. Your plan helps you work out what matters to you.",
    nextStep: "Once something feels worth a go, you can pick one small thing to try.",
  },
  preparation: {
    name: "Getting ready",
    description:
      "You want to try something. Your plan is about picking one small step and finding someone to back you.",
    nextStep: "When you’re ready, you can try your step for real and see what happens.",
  },
  action: {
    name: "Making moves",
    description: "You’re already doing things differently. Your plan helps you swap old habits for ones that suit you.",
    nextStep: "With practice, the things that help start to feel like normal life.",
  },
  maintenance: {
    name: "Keeping it going",
    description:
      "You know some things that work for you. Your plan helps you keep them up and be ready for rough patches.",
    nextStep: "Wobbles are part of it. You can come back to any step, any time.",
  },
};

/** Each statement is answered from 0 to 4. */
export const READINESS_STATEMENTS = [
  "There’s something about how I feel that I’d like to be different.",
  "I’ve thought about what might help me feel better.",
  "I’m ready to try something small this week.",
  "I’m already doing things to look after how I feel.",
  "I keep doing what helps, even on hard days.",
];

export const READINESS_ANSWERS = [
  { value: 0, label: "Not me at all" },
  { value: 1, label: "Not really" },
  { value: 2, label: "Sort of" },
  { value: 3, label: "Mostly me" },
  { value: 4, label: "That’s so me" },
];

/** Maps the sum of `answers` (0 to 20) to a stage, in bands of four. The last band also takes 20. */
export function getStageForAnswers(answers) {
  const score = answers.reduce((sum, answer) => sum + answer, 0);
  return STAGES[Math.min(Math.floor(score / SCORE_BAND_WIDTH), STAGES.length - 1)];
}

/** Returns, for example, "Getting ready · stage 3 of 5". */
export function formatStage(stage) {
  return `${STAGE_TEXTS[stage].name} · stage ${STAGES.indexOf(stage) + 1} of ${STAGES.length}`;
}
