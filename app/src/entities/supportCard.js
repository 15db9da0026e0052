import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { JOURNAL_DRAFT_PREFIX } from "./journal";
import { MOOD_DRAFT_PREFIX } from "./moods";
import { findRiskMatches } from "./riskWords";
import { WORRY_DRAFT_PREFIX } from "./worries";

/** The text that the support card covers. The rest of a draft's key is the row's `keyField`, once there is a row. */
const SOURCES = [
  { table: "worries", fields: ["title", "notes"], draftPrefix: WORRY_DRAFT_PREFIX, keyField: "id" },
  { table: "mood_entries", fields: ["note", "emotions"], draftPrefix: MOOD_DRAFT_PREFIX, keyField: "logged_for" },
  { table: "journal_entries", fields: ["body"], draftPrefix: JOURNAL_DRAFT_PREFIX, keyField: "id" },
];

const FINGERPRINT_LENGTH = 16;

export const getTableSource = (table) => SOURCES.find((source) => source.table === table);

export const getDraftSource = (draftKey) => SOURCES.find(({ draftPrefix }) => draftKey.startsWith(draftPrefix));

function listStrings(value) {
  if (typeof value === "string") return [value];
  return Object.values(value ?? {}).flatMap(listStrings);
}

const getFingerprint = (key) => bytesToHex(sha256(utf8ToBytes(key))).slice(0, FINGERPRINT_LENGTH);

/**
 * Returns `{category, fingerprint}` for each risk phrase in the strings of the JSON `value`, and once more for each
 * matched category. A phrase's fingerprint depends only on the phrase and on how often it occurred before, so it is
 * stable while other words are edited. Cues have only their category's, so they raise no card after any earlier match
 * of that category.
 */
export function findRisks(value) {
  const matches = listStrings(value).flatMap(findRiskMatches);
  const countByPhrase = new Map();
  const phraseRisks = matches
    .filter(({ phrase }) => phrase !== null)
    .map(({ category, phrase }) => {
      countByPhrase.set(phrase, (countByPhrase.get(phrase) ?? 0) + 1);
      return { category, fingerprint: getFingerprint(`${phrase}/${countByPhrase.get(phrase)}`) };
    });
  const categories = new Set(matches.map(({ category }) => category));
  return [...phraseRisks, ...[...categories].map((category) => ({ category, fingerprint: getFingerprint(category) }))];
}

/** As `findRisks`, for the covered fields of `row`, which may be absent. */
export function findRowRisks(source, row) {
  return findRisks(source.fields.map((field) => row?.[field]));
}

/** Returns the card's wording, "safety" or "support". Someone who may not be safe is never told to calm down. */
export function getCardKind(risks, pendingKind) {
  return pendingKind === "safety" || risks.some(({ category }) => category === "abuse") ? "safety" : "support";
}
