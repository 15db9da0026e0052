import { v5 as createUuidV5 } from "uuid";

import { addDays } from "./days";

const SLOT_INDEXES = [0, 1, 2];
const GOAL_AREA_WEIGHT = 3;

/** Returns the quests of `day` in slot order. */
export function selectQuests(quests, day) {
  return quests.filter((quest) => quest.day === day).sort((first, second) => first.slot_index - second.slot_index);
}

/** Returns a number from 0 to 1 that depends only on the arguments. */
function getSeededFraction(userId, day, templateId) {
  return parseInt(createUuidV5(`${day}:${templateId}`, userId).slice(0, 8), 16) / 2 ** 32;
}

/**
 * Returns a quest for each empty slot of `day`. The draw is seeded, so devices with the same rows draw the same quests.
 * A template of the previous day is used only if the stage has no others left.
 *
 * @param {object} input
 * @param {{id: string, stage: string}} input.profile
 * @returns {{day: string, slot_index: number, template_id: string, xp: number}[]}
 */
export function generateQuests({ profile, day, templates, goals, quests }) {
  const existingQuests = selectQuests(quests, day);
  const emptySlotIndexes = SLOT_INDEXES.filter((index) => !existingQuests.some((quest) => quest.slot_index === index));
  if (emptySlotIndexes.length === 0) return [];

  const usedIds = new Set(existingQuests.map((quest) => quest.template_id));
  const previousIds = new Set(selectQuests(quests, addDays(day, -1)).map((quest) => quest.template_id));
  const goalAreas = new Set(goals.filter(({ status }) => status === "active").map(({ area }) => area));

  // Weighted sampling without replacement (Efraimidis and Spirakis): take the largest fraction ** (1 / weight).
  function getSortKey({ id, area }) {
    const weight = goalAreas.has(area) ? GOAL_AREA_WEIGHT : 1;
    return getSeededFraction(profile.id, day, id) ** (1 / weight) - (previousIds.has(id) ? 1 : 0);
  }

  return templates
    .filter(({ id, stage }) => stage === profile.stage && !usedIds.has(id))
    .map((template) => ({ template, sortKey: getSortKey(template) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .slice(0, emptySlotIndexes.length)
    .map(({ template }, index) => ({
      day,
      slot_index: emptySlotIndexes[index],
      template_id: template.id,
      xp: template.xp,
    }));
}
