import fc from "fast-check";
import { FAULTS } from "./faultyConnection";

export const DEVICE_COUNT = 3;

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 2000, -2000, HOUR_MS, -HOUR_MS, 48 * HOUR_MS, 8760 * HOUR_MS, -8760 * HOUR_MS];
const DELETABLE_TABLES = [
  "worries",
  "journal_entries",
  "mood_entries",
  "goals",
  "goal_checks",
  "quests",
  "safety_plans",
];
const TABLES = [...DELETABLE_TABLES, "profiles", "worry_ratings"];

const bit = fc.nat({ max: 1 });

function createStep(weight, action, fields = {}) {
  const common = {
    action: fc.constant(action),
    deviceIndex: fc.nat({ max: DEVICE_COUNT - 1 }),
    /** The fault of the device's next request. */
    fault: fc.oneof(fc.constant(null), fc.constantFrom(...FAULTS)),
    /** Storage fails after `writeCount` more writes. The app is then killed, or else space becomes free again. */
    storageFailure: fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.record({ writeCount: fc.nat({ max: 5 }), isKilled: fc.boolean() }) },
    ),
  };
  return { weight, arbitrary: fc.record({ ...common, ...fields }, { noNullPrototype: true }) };
}

function createSteps(tables) {
  const deletableTables = tables.filter((table) => DELETABLE_TABLES.includes(table));
  const isRejected = fc.nat({ max: 9 }).map((value) => value === 9);
  return fc.array(
    fc.oneof(
      createStep(10, "save", { table: fc.constantFrom(...tables), rowIndex: bit, variant: bit, isRejected }),
      createStep(3, "delete", { table: fc.constantFrom(...deletableTables), rowIndex: bit }),
      createStep(1, "generateQuests"),
      createStep(4, "sync"),
      createStep(3, "setOnline", { isOnline: fc.boolean() }),
      createStep(3, "releaseMessage"),
      createStep(2, "skewClock", { skewMs: fc.constantFrom(...CLOCK_SKEWS_MS) }),
      createStep(1, "kill"),
    ),
    { maxLength: 40, size: "max" },
  );
}

/** A list of steps. Each schedule uses a subset of the tables, so that some concentrate their edits on a few rows. */
export const scheduleArbitrary = fc
  .subarray(TABLES, { minLength: 1 })
  .filter((tables) => tables.some((table) => DELETABLE_TABLES.includes(table)))
  .chain(createSteps);
