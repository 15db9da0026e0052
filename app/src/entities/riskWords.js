// These modules import only each other, with file extensions, so that plain Node can run them.
import { ABUSE_PHRASES } from "./riskWords/abusePhrases.js";
import { EATING_PHRASES } from "./riskWords/eatingPhrases.js";
import { HARMLESS_PHRASES } from "./riskWords/harmlessPhrases.js";
import { HOPELESSNESS_PHRASES } from "./riskWords/hopelessnessPhrases.js";
import { normaliseRiskText } from "./riskWords/normalisation.js";
import { createPhraseFinder } from "./riskWords/phraseFinder.js";
import { SELF_HARM_PHRASES } from "./riskWords/selfHarmPhrases.js";
import { SUICIDE_PHRASES } from "./riskWords/suicidePhrases.js";

/** @typedef {"suicide" | "abuse" | "self_harm" | "eating_disorder"} RiskCategory */

/** In order of priority. */
const FINDERS = {
  suicide: createPhraseFinder([...SUICIDE_PHRASES, ...HOPELESSNESS_PHRASES]),
  abuse: createPhraseFinder(ABUSE_PHRASES),
  self_harm: createPhraseFinder(SELF_HARM_PHRASES),
  eating_disorder: createPhraseFinder(EATING_PHRASES),
};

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
 * @returns {{category: RiskCategory, phrase: string}[]} every match, highest priority first; `phrase` is normalised
 */
export function findRiskMatches(text) {
  const words = maskHarmlessPhrases(normaliseRiskText(text ?? ""));
  return Object.entries(FINDERS).flatMap(([category, findPhrases]) =>
    findPhrases(words).map(({ phrase }) => ({ category, phrase: phrase.trim() })),
  );
}

/** @returns {RiskCategory | null} the category of the highest-priority match in `text` */
export function findRiskCategory(text) {
  return findRiskMatches(text)[0]?.category ?? null;
}
