// These modules import only each other, with file extensions, so that plain Node can run them.
import { ABUSE_CUES } from "./riskWords/abuseCues.js";
import { ABUSE_PHRASES } from "./riskWords/abusePhrases.js";
import { createCueDetector } from "./riskWords/cueDetector.js";
import { DISTRESS_PHRASES } from "./riskWords/distressPhrases.js";
import { EATING_CUES } from "./riskWords/eatingCues.js";
import { EATING_PHRASES } from "./riskWords/eatingPhrases.js";
import { HARMLESS_PHRASES } from "./riskWords/harmlessPhrases.js";
import { HOPELESSNESS_PHRASES } from "./riskWords/hopelessnessPhrases.js";
import { normaliseRiskText } from "./riskWords/normalisation.js";
import { createPhraseFinder } from "./riskWords/phraseFinder.js";
import { SELF_HARM_CUES } from "./riskWords/selfHarmCues.js";
import { SELF_HARM_PHRASES } from "./riskWords/selfHarmPhrases.js";
import { SUICIDE_CUES } from "./riskWords/suicideCues.js";
import { SUICIDE_PHRASES } from "./riskWords/suicidePhrases.js";

/** @typedef {"suicide" | "abuse" | "self_harm" | "eating_disorder"} RiskCategory */

/** In order of priority. General distress comes after any phrase that names a specific risk. */
const PHRASE_FINDERS = [
  { category: "suicide", findPhrases: createPhraseFinder([...SUICIDE_PHRASES, ...HOPELESSNESS_PHRASES]) },
  { category: "abuse", findPhrases: createPhraseFinder(ABUSE_PHRASES) },
  { category: "self_harm", findPhrases: createPhraseFinder(SELF_HARM_PHRASES) },
  { category: "eating_disorder", findPhrases: createPhraseFinder(EATING_PHRASES) },
  { category: "suicide", findPhrases: createPhraseFinder(DISTRESS_PHRASES) },
];

/** In order of priority. The suicide cues are the most general, so they come last. */
const CUE_DETECTORS = [
  { category: "abuse", hasCueCluster: createCueDetector(ABUSE_CUES) },
  { category: "self_harm", hasCueCluster: createCueDetector(SELF_HARM_CUES) },
  { category: "eating_disorder", hasCueCluster: createCueDetector(EATING_CUES) },
  { category: "suicide", hasCueCluster: createCueDetector(SUICIDE_CUES) },
];

const findHarmlessPhrases = createPhraseFinder(HARMLESS_PHRASES);

/** Puts a placeholder word in place of each harmless phrase, so that its neighbours do not join up. */
function maskHarmlessPhrases(words) {
  const keptParts = [];
  let startIndex = 0;
  for (const { index, phrase } of findHarmlessPhrases(words)) {
    keptParts.push(words.slice(startIndex, index));
    startIndex = index + phrase.length;
  }
  return [...keptParts, words.slice(startIndex)].join(" _");
}

/**
 * Takes time linear in the length of `text`. A missing `text` has no matches.
 * @returns {{category: RiskCategory, phrase: string | null}[]} every matched phrase, normalised and highest priority
 *   first, and then, with a null `phrase`, each other category that only cues point to
 */
export function findRiskMatches(text) {
  const words = maskHarmlessPhrases(normaliseRiskText(text ?? ""));
  const phraseMatches = PHRASE_FINDERS.flatMap(({ category, findPhrases }) =>
    findPhrases(words).map(({ phrase }) => ({ category, phrase: phrase.trim() })),
  );
  const matchedCategories = new Set(phraseMatches.map(({ category }) => category));
  const cueMatches = CUE_DETECTORS.filter(
    ({ category, hasCueCluster }) => !matchedCategories.has(category) && hasCueCluster(words),
  ).map(({ category }) => ({ category, phrase: null }));
  return [...phraseMatches, ...cueMatches];
}

/** @returns {RiskCategory | null} the category of the highest-priority match in `text` */
export function findRiskCategory(text) {
  return findRiskMatches(text)[0]?.category ?? null;
}
