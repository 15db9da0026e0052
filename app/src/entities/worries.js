import { sortNewestFirst } from "./collections";
import { NEW_ROW_DRAFT_ID } from "./drafts";

export const FEELING_TAG_LABELS = {
  anxiety: "Anxiety",
  sadness: "Sadness",
  overwhelm: "Overwhelm",
  anger: "Anger",
  loneliness: "Loneliness",
  stress: "Stress",
  other: "Other",
};

export function formatTags(tags) {
  return tags.map((tag) => FEELING_TAG_LABELS[tag]).join(" · ");
}

/** The worries with `status`, newest first. */
export function selectWorries(worries, status) {
  const matchingWorries = worries.filter((worry) => worry.status === status);
  return sortNewestFirst(matchingWorries, (worry) => worry.created_at);
}

/** The ratings of one worry, oldest first. */
export function selectRatings(ratings, worryId) {
  return ratings
    .filter((rating) => rating.worry_id === worryId)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** The intensities of `worry` over time. A worry whose ratings have not arrived has its own intensity as its history. */
export function getIntensityHistory(worry, ratings) {
  const history = selectRatings(ratings, worry.id);
  return history.length > 0 ? history : [{ intensity: worry.intensity, at: worry.created_at }];
}

export const WORRY_DRAFT_PREFIX = "worry/";

export function getWorryDraftKey(worryId = NEW_ROW_DRAFT_ID) {
  return WORRY_DRAFT_PREFIX + worryId;
}
