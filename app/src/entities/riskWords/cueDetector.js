import { createPhraseFinder } from "./phraseFinder.js";

const WEIGHT_BY_STRENGTH = { strong: 3, moderate: 2, weak: 1, opposing: -1 };

// Lengths are in characters of normalised text.
const CLUSTER_RADIUS = 200;
const MAX_SHORT_TEXT_LENGTH = 400;

/** In a long text more cues meet by chance, so it needs a higher score. */
const MIN_SCORE = { shortText: 4, longText: 7 };

/** Returns the elements of `cues`, which is sorted by `index`, within `CLUSTER_RADIUS` of `cues[centreIndex]`. */
function getCluster(cues, centreIndex) {
  const isNear = (cue) => cue !== undefined && Math.abs(cue.index - cues[centreIndex].index) <= CLUSTER_RADIUS;
  let startIndex = centreIndex;
  let endIndex = centreIndex + 1;
  while (isNear(cues[startIndex - 1])) startIndex -= 1;
  while (isNear(cues[endIndex])) endIndex += 1;
  return cues.slice(startIndex, endIndex);
}

/**
 * A cue is a phrase that is too ambiguous to match alone, such as "give up". Returns a function that tells whether the
 * output of `normaliseRiskText` has a strong or moderate cue that reaches `MIN_SCORE` together with the cues near it.
 * Each element of a list counts once per cluster, whichever of its alternatives occur.
 *
 * @param {{strong: string[], moderate: string[], weak: string[], opposing: string[]}} cuesByStrength
 *   in the notation of phraseFinder.js. Where two cues start at the same word, the one listed first is taken.
 */
export function createCueDetector(cuesByStrength) {
  const weightBySource = new Map(
    Object.entries(WEIGHT_BY_STRENGTH).flatMap(([strength, weight]) =>
      cuesByStrength[strength].map((source) => [source, weight]),
    ),
  );
  const findCues = createPhraseFinder([...weightBySource.keys()]);

  function getScore(cluster) {
    const sources = new Set(cluster.map(({ source }) => source));
    return [...sources].reduce((score, source) => score + weightBySource.get(source), 0);
  }

  return function hasCueCluster(text) {
    const minScore = text.length <= MAX_SHORT_TEXT_LENGTH ? MIN_SCORE.shortText : MIN_SCORE.longText;
    const cues = findCues(text);
    return cues.some(
      ({ source }, index) =>
        weightBySource.get(source) > WEIGHT_BY_STRENGTH.weak && getScore(getCluster(cues, index)) >= minScore,
    );
  };
}
