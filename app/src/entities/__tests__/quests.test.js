import { createQuestTemplate } from "../../../../dev/testing/questTemplates";
import { listDaysEnding } from "../days";
import { generateQuests } from "../quests";

const PROFILE = { id: "3f2b8c1e-6a4d-4e9b-8c57-1d2e3f4a5b6c", stage: "preparation" };
const DAY = "2027-01-10";

/** Each template's id is its area and a number, such as "sleep-0". */
function createTemplates(area, count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    createQuestTemplate("Quest", { id: `${area}-${index}`, area, ...overrides }),
  );
}

function generate(overrides) {
  const templates = [...createTemplates("sleep", 10), ...createTemplates("social", 10)];
  return generateQuests({ profile: PROFILE, day: DAY, templates, goals: [], quests: [], ...overrides });
}

const generateIds = (overrides) => generate(overrides).map((quest) => quest.template_id);

function getSleepShare(goals) {
  const ids = listDaysEnding(DAY, 300).flatMap((day) => generateIds({ day, goals }));
  return ids.filter((id) => id.startsWith("sleep")).length / ids.length;
}

test("fills the three slots from the member's stage, and records each template's XP", () => {
  const templates = [...createTemplates("sleep", 3, { xp: 15 }), ...createTemplates("social", 9, { stage: "action" })];

  const quests = generate({ templates });

  expect(quests).toMatchObject([0, 1, 2].map((slot_index) => ({ day: "2027-01-10", slot_index, xp: 15 })));
  expect(quests.map((quest) => quest.template_id).sort()).toEqual(["sleep-0", "sleep-1", "sleep-2"]);
});

test("draws the same quests whatever the order of the templates", () => {
  const templates = createTemplates("sleep", 20);

  expect(generateIds({ templates: [...templates].reverse() })).toEqual(generateIds({ templates }));
});

test("draws other quests for another day or member", () => {
  expect(generateIds({ day: "2027-01-11" })).not.toEqual(generateIds());
  expect(generateIds({ profile: { ...PROFILE, id: "9a8b7c6d-5e4f-4a3b-9c2d-1e0f9a8b7c6d" } })).not.toEqual(
    generateIds(),
  );
});

test("never repeats a quest of the previous day, even in a goal's area", () => {
  const templates = [...createTemplates("sleep", 3), ...createTemplates("social", 3)];
  const quests = [0, 1, 2].map((index) => ({ day: "2027-01-09", slot_index: index, template_id: `sleep-${index}` }));

  const ids = generateIds({ templates, quests, goals: [{ area: "sleep", status: "active" }] });

  expect(ids.sort()).toEqual(["social-0", "social-1", "social-2"]);
});

test("repeats a quest of the previous day rather than leave a slot empty", () => {
  const quests = [{ day: "2027-01-09", slot_index: 0, template_id: "sleep-1" }];

  expect(generateIds({ templates: createTemplates("sleep", 3), quests })[2]).toBe("sleep-1");
});

test("fills only the empty slot, with a template that the day does not have yet", () => {
  const quests = [0, 2].map((index) => ({ day: DAY, slot_index: index, template_id: `sleep-${index}` }));

  expect(generate({ templates: createTemplates("sleep", 3), quests })).toEqual([
    { day: "2027-01-10", slot_index: 1, template_id: "sleep-1", xp: 10 },
  ]);
});

test("draws about three in four quests from an active goal's area, when it has half of the templates", () => {
  expect(getSleepShare([{ area: "sleep", status: "active" }])).toBeCloseTo(0.74, 1);
});

test("gives no weight to the area of an archived goal", () => {
  expect(getSleepShare([{ area: "sleep", status: "archived" }])).toBeCloseTo(0.5, 1);
});
