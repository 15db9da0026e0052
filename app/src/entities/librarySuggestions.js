import { rankByScore, scoreTerm } from "./librarySearch";
import { parseQuery } from "./searchTerms";

const SUGGESTION_COUNT = 5;
const RELATED_ITEM_COUNT = 3;
const SHARED_TAG_SCORE = 2;
const STAGE_SCORE = 1;

const countShared = (values, otherValues) => values.filter((value) => otherValues.includes(value)).length;

/** An item with a content note is there for members who look for it, and is never put in front of them. */
const isSuggestible = (item, profile) => !item.content_note && item.age_bands.includes(profile.age_band);

function rankForWorry(entries, worry, stage) {
  const titleTerms = parseQuery(worry.title);
  return rankByScore(entries, (entry) => {
    const tagScore = countShared(entry.item.tags, worry.tags) * SHARED_TAG_SCORE;
    if (tagScore === 0) return 0;
    const titleScore = titleTerms.reduce((total, term) => total + scoreTerm(entry, term), 0);
    return tagScore + titleScore + (entry.item.stages.includes(stage) ? STAGE_SCORE : 0);
  });
}

/**
 * Returns the "for you" row as `{item, worry}`. The active worries take turns, the most intense first, and items for the
 * member's stage (with a null `worry`) fill what is left. Strategies are left out, since a worry lists its own.
 *
 * @param {object[]} index from `createSearchIndex`
 */
export function suggestItems(index, { worries, profile }) {
  const entries = index.filter(({ item }) => item.type !== "strategy" && isSuggestible(item, profile));
  const rankings = worries
    .filter(({ status }) => status === "active")
    .sort((first, second) => second.intensity - first.intensity)
    .slice(0, SUGGESTION_COUNT)
    .map((worry) => ({ worry, rankedEntries: rankForWorry(entries, worry, profile.stage) }));

  const suggestions = new Map();
  function suggestFirstUnused(rankedEntries, worry) {
    const item = rankedEntries.find((entry) => !suggestions.has(entry.item.id))?.item;
    if (item && suggestions.size < SUGGESTION_COUNT) suggestions.set(item.id, { item, worry });
  }
  for (let turnIndex = 0; turnIndex < SUGGESTION_COUNT; turnIndex += 1) {
    for (const { worry, rankedEntries } of rankings) suggestFirstUnused(rankedEntries, worry);
  }
  // Without a worry to go by, an item that speaks to many feelings is the most likely to be useful.
  const stageEntries = rankByScore(entries, ({ item }) =>
    item.stages.includes(profile.stage) ? 1 + item.tags.length : 0,
  );
  for (let turnIndex = 0; turnIndex < SUGGESTION_COUNT; turnIndex += 1) suggestFirstUnused(stageEntries, null);
  return [...suggestions.values()];
}

/** Returns the items to offer after `currentItem`: those that share a topic with it, its first topic above all. */
export function selectRelatedItems(items, currentItem, profile) {
  const candidates = items.filter((item) => item.id !== currentItem.id && isSuggestible(item, profile));
  const getScore = ({ topic }) => countShared(topic, currentItem.topic) + (topic[0] === currentItem.topic[0] ? 2 : 0);
  return rankByScore(candidates, getScore).slice(0, RELATED_ITEM_COUNT);
}
