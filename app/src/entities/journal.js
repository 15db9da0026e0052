import dayjs from "dayjs";

import { foldText, parseQuery } from "./searchTerms";

export const JOURNAL_DRAFT_PREFIX = "journal/";
export const THOUGHT_CHECK_DRAFT_KEY = `${JOURNAL_DRAFT_PREFIX}thought-check`;

/** A new page takes a random `entryId` for its draft, so several can be unfinished at once. */
export const getEntryDraftKey = (entryId) => JOURNAL_DRAFT_PREFIX + entryId;

// Rows are immutable, so each is folded once, at the first search that reads it.
const foldedTextByEntry = new WeakMap();

function getFoldedText(entry) {
  if (!foldedTextByEntry.has(entry)) foldedTextByEntry.set(entry, foldText(entry.prompt ?? "", entry.body));
  return foldedTextByEntry.get(entry);
}

/** Returns the `entries` whose prompt and body together match every term of `query`, in their given order. */
export function searchEntries(entries, query) {
  const terms = parseQuery(query);
  return entries.filter((entry) => terms.every((term) => getFoldedText(entry).includes(term)));
}

/** Returns the start of `body` on one line, or the text from the first sentence that matches a term of `query`. */
export function createExcerpt(body, { query = "", maxLength = 160 } = {}) {
  const terms = parseQuery(query);
  const sentences = body.match(/[^.!?\n]*[.!?\n]*/g);
  const matchIndex = sentences.findIndex((sentence) => terms.some((term) => foldText(sentence).includes(term)));
  const text = sentences.slice(Math.max(0, matchIndex)).join("").replace(/\s+/g, " ").trim();
  const codePoints = Array.from(text.slice(0, maxLength * 2)).slice(0, maxLength);
  const excerpt = codePoints.join("");
  return `${matchIndex > 0 ? "…" : ""}${excerpt}${excerpt.length < text.length ? "…" : ""}`;
}

/** Returns `{key, month}` before the first entry of each local month, and `{key, entry}` for each of `entries`. */
export function insertMonthHeadings(entries) {
  const months = entries.map((entry) => dayjs(entry.created_at).format("MMMM YYYY"));
  return entries.flatMap((entry, index) => {
    const row = { key: entry.id, entry };
    return months[index] === months[index - 1] ? [row] : [{ key: months[index], month: months[index] }, row];
  });
}

/** Returns, for example, "Sunday 10 January 2027, 9:38 pm". */
export function formatEntryTime(timestamp) {
  return dayjs(timestamp).format("dddd D MMMM YYYY, h:mm a");
}
