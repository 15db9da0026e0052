import { getItemTopics } from "./libraryTopics";
import { foldText, parseQuery } from "./searchTerms";

const TITLE_SCORE = 4;
const SUMMARY_SCORE = 2;
const KEYWORD_SCORE = 1;

/** Normalises each item's text once, so that a keystroke only compares strings. */
export function createSearchIndex(items) {
  const keywordsByTopic = new Map();
  function getKeywords(topic) {
    if (!keywordsByTopic.has(topic)) keywordsByTopic.set(topic, foldText(topic.label, topic.keywords));
    return keywordsByTopic.get(topic);
  }
  return items.map((item) => ({
    item,
    title: foldText(item.title),
    summary: foldText(item.summary),
    keywords: foldText(item.type, item.content_note, ...item.tags) + getItemTopics(item).map(getKeywords).join(""),
  }));
}

/** Returns how well an index `entry` matches one `term` of `parseQuery`; 0 if it does not. */
export function scoreTerm(entry, term) {
  return (
    (entry.title.includes(term) ? TITLE_SCORE : 0) +
    (entry.summary.includes(term) ? SUMMARY_SCORE : 0) +
    (entry.keywords.includes(term) ? KEYWORD_SCORE : 0)
  );
}

function scoreAllTerms(entry, terms) {
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(entry, term);
    if (score === 0) return 0;
    totalScore += score;
  }
  return totalScore;
}

/** Returns the values that score above 0, the highest first. */
export function rankByScore(values, getScore) {
  return values
    .map((value) => ({ value, score: getScore(value) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ value }) => value);
}

/** Returns the items that match every term of `query`, the best first. A blank query matches every item. */
export function searchItems(index, query) {
  if (query.trim() === "") return index.map(({ item }) => item);
  const terms = parseQuery(query);
  return rankByScore(index, (entry) => scoreAllTerms(entry, terms)).map(({ item }) => item);
}
