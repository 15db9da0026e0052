import { selectRatings } from "../../entities/worries";

/**
 * Saves `fields`, which include the worry's `id`, and adds a rating for a new worry or a changed intensity.
 * With `isRerating`, an unchanged intensity is recorded too. Resolves with the worry.
 */
export async function saveWorry({ store, clock }, fields, { isRerating = false } = {}) {
  const previousWorry = store.getRow("worries", fields.id);
  const worry = await store.saveRow("worries", fields);
  if (worry.intensity === previousWorry?.intensity && !isRerating) return worry;

  const saveRating = (intensity, at) => store.saveRow("worry_ratings", { worry_id: worry.id, intensity, at });
  await store.loadTable("worry_ratings");
  const hasRatings = selectRatings(store.getRows("worry_ratings"), worry.id).length > 0;
  // A worry created through the REST API, or interrupted between its two writes, lacks its first rating.
  if (previousWorry && !hasRatings) await saveRating(previousWorry.intensity, previousWorry.created_at);
  await saveRating(worry.intensity, clock.getTimestamp());
  return worry;
}
