import { STAGES } from "./stages";

/** @returns {Map<string, {helpfulCount: number, unhelpfulCount: number}>} by item id */
function countRatings(ratings) {
  const countsByItemId = new Map();
  for (const { item_id: itemId, is_helpful: isHelpful } of ratings) {
    const counts = countsByItemId.get(itemId) ?? { helpfulCount: 0, unhelpfulCount: 0 };
    counts[isHelpful ? "helpfulCount" : "unhelpfulCount"] += 1;
    countsByItemId.set(itemId, counts);
  }
  return countsByItemId;
}

function attachRatingCounts(strategies, ratings) {
  const countsByItemId = countRatings(ratings);
  return strategies.map((strategy) => ({
    ...strategy,
    helpfulCount: 0,
    unhelpfulCount: 0,
    ...countsByItemId.get(strategy.id),
  }));
}

function getNetHelpfulCount(strategy) {
  return strategy.helpfulCount - strategy.unhelpfulCount;
}

/** Number of stages between `stage` and the nearest of `itemStages`. An item without stages suits all of them. */
function getStageDistance(itemStages, stage) {
  if (itemStages.length === 0) return 0;
  return Math.min(...itemStages.map((itemStage) => Math.abs(STAGES.indexOf(itemStage) - STAGES.indexOf(stage))));
}

/**
 * The strategies that share a tag with `tags`, each with its `helpfulCount`. They are ordered by stage fit, then by
 * what has helped this member, then by the number of shared tags.
 */
export function matchStrategies({ strategies, ratings, tags, stage }) {
  const countSharedTags = (strategy) => strategy.tags.filter((tag) => tags.includes(tag)).length;
  return attachRatingCounts(strategies, ratings)
    .filter((strategy) => countSharedTags(strategy) > 0)
    .sort(
      (first, second) =>
        getStageDistance(first.stages, stage) - getStageDistance(second.stages, stage) ||
        getNetHelpfulCount(second) - getNetHelpfulCount(first) ||
        countSharedTags(second) - countSharedTags(first),
    );
}

/** The strategies that have helped at least once, each with its `helpfulCount`, the most helpful first. */
export function selectHelpfulStrategies(strategies, ratings) {
  return attachRatingCounts(strategies, ratings)
    .filter((strategy) => strategy.helpfulCount > 0)
    .sort((first, second) => getNetHelpfulCount(second) - getNetHelpfulCount(first));
}
