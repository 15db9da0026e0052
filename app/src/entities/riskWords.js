// These modules import only each other, with file extensions, so that plain Node can run them.
import { compilePhrases } from "./riskPattern.js";
import { ABUSE_PHRASES } from "./riskPhrasesAbuse.js";
import { EATING_PHRASES } from "./riskPhrasesEating.js";
import { HARMLESS_PHRASES } from "./riskPhrasesHarmless.js";
import { HOPELESSNESS_PHRASES } from "./riskPhrasesHopelessness.js";
import { SELF_HARM_PHRASES } from "./riskPhrasesSelfHarm.js";
import { SUICIDE_PHRASES } from "./riskPhrasesSuicide.js";
import { normaliseRiskText } from "./riskText.js";

/** @typedef {"suicide" | "abuse" | "self_harm" | "eating_disorder"} RiskCategory */

/** In order of priority. */
const PATTERNS = {
  suicide: compilePhrases([...SUICIDE_PHRASES, ...HOPELESSNESS_PHRASES]),
  abuse: compilePhrases(ABUSE_PHRASES),
  self_harm: compilePhrases(SELF_HARM_PHRASES),
  eating_disorder: compilePhrases(EATING_PHRASES),
};

const HARMLESS_PATTERN = compilePhrases(HARMLESS_PHRASES);

/**
 * Takes time linear in the length of `text`. A missing `text` has no matches.
 * @returns {{category: RiskCategory, phrase: string}[]} every match, highest priority first; `phrase` is normalised
 */
export function findRiskMatches(text) {
  const words = normaliseRiskText(text ?? "").replace(HARMLESS_PATTERN, " _");
  return Object.entries(PATTERNS).flatMap(([category, pattern]) =>
    (words.match(pattern) ?? []).map((phrase) => ({ category, phrase: phrase.trim() })),
  );
}

/** @returns {RiskCategory | null} the category of the highest-priority match in `text` */
export function findRiskCategory(text) {
  return findRiskMatches(text)[0]?.category ?? null;
}
