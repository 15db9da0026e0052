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

/**
 * Returns `{category, fingerprint}` for each risk phrase in the strings of the JSON `value`. A fingerprint depends only
 * on the phrase and on how often it occurred before, so it is stable while other words are edited.
 */
export function findRisks(value) {
  const countByPhrase = new Map();
  return listStrings(value)
    .flatMap(findRiskMatches)
    .map(({ category, phrase }) => {
      countByPhrase.set(phrase, (countByPhrase.get(phrase) ?? 0) + 1);
      const digest = sha256(utf8ToBytes(`${phrase}/${countByPhrase.get(phrase)}`));
      return { category, fingerprint: bytesToHex(digest).slice(0, FINGERPRINT_LENGTH) };
    });
}

/** As `findRisks`, for the covered fields of `row`, which may be absent. */
export function findRowRisks(source, row) {
  return findRisks(source.fields.map((field) => row?.[field]));
}

/** Returns the card's wording, "safety" or "support". Someone who may not be safe is never told to calm down. */
export function getCardKind(risks, pendingKind) {
  return pendingKind === "safety" || risks.some(({ category }) => category === "abuse") ? "safety" : "support";
}
