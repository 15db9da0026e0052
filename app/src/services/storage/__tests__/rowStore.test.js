import { randomUUID } from "node:crypto";
import { createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";
import { listDaysEnding } from "../../../entities/days";

const TODAY = "2027-01-10";
const QUEST = { day: TODAY, slot_index: 0, template_id: randomUUID(), xp: 10 };

async function launchOfflineDevice(options) {
  const device = await launchSignedInDevice(options);
  device.platform.network.setOnline(false);
  return { ...device, store: device.services.store };
}

async function restartAndLoad(device) {
  const { store } = (await device.restart()).services;
  await store.loadAllTables();
  return store;
}

const createJournalEntries = (count) =>
  Array.from({ length: count }, (_, index) => ({ body: String(index).padEnd(2000, "é") }));

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00Z`) }));
afterEach(() => jest.useRealTimers());

describe("saveRow", () => {
  test("resolves with the whole row", async () => {
    const { store } = await launchOfflineDevice();

    expect(await store.saveRow("journal_entries", { body: " Hello " })).toEqual({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      body: "Hello",
      prompt: null,
      created_at: "2027-01-10T09:00:00.000+00:00",
      updated_at: "2027-01-10T09:00:00.000+00:00",
    });
  });

  test("is durable when it resolves", async () => {
    const device = await launchOfflineDevice();

    await device.store.saveRow("worries", createWorryFields());

    expect((await restartAndLoad(device)).getRows("worries")).toMatchObject([{ title: "Exam stress" }]);
  });

  test("merges concurrent edits of different fields", async () => {
    const { store } = await launchOfflineDevice();
    const { id } = await store.saveRow("worries", createWorryFields());

    await Promise.all([
      store.saveRow("worries", { id, intensity: 4 }),
      store.saveRow("worries", { id, notes: "Maths" }),
    ]);

    expect(store.getRows("worries")).toMatchObject([{ title: "Exam stress", intensity: 4, notes: "Maths" }]);
  });

  test("replaces the entry when the same day is logged again", async () => {
    const { store } = await launchOfflineDevice();
    await store.saveRow("mood_entries", { mood: 4, logged_for: TODAY });

    await store.saveRow("mood_entries", { mood: 2, logged_for: TODAY });

    expect(store.getRows("mood_entries")).toMatchObject([{ mood: 2 }]);
  });

  test("keeps a profile's read-only fields", async () => {
    const { store } = await launchOfflineDevice();

    await store.saveRow("profiles", { nickname: "Sammy", role: "counsellor", xp: 900 });

    expect(store.getProfile()).toMatchObject({ nickname: "Sammy", role: "member", xp: 0, stage: "preparation" });
  });

  test("rejects invalid input and stores nothing", async () => {
    const { store } = await launchOfflineDevice();

    await expect(store.saveRow("worries", createWorryFields({ title: " " }))).rejects.toMatchObject({
      code: "validation_failed",
      field: "title",
    });
    expect(store.getRows("worries")).toEqual([]);
  });

  test("rejects when the disk is full, and succeeds once there is space", async () => {
    const { store, platform } = await launchOfflineDevice();
    platform.keyValueStorage.failWrites();

    await expect(store.saveRow("journal_entries", { body: "Hello" })).rejects.toMatchObject({ code: "storage_failed" });
    platform.keyValueStorage.clearFailures();
    await store.saveRow("journal_entries", { body: "Hello" });

    expect(store.getRows("journal_entries")).toMatchObject([{ body: "Hello" }]);
  });

  test("waits for a table that is still loading instead of overwriting its row", async () => {
    const id = randomUUID();
    const firstLaunch = await launchOfflineDevice({ rows: { journal_entries: [{ id, body: "Keep me" }] } });
    const { services, platform } = await firstLaunch.restart();

    const resumeStorage = platform.keyValueStorage.pause();
    const save = services.store.saveRow("journal_entries", { id, prompt: "Today" });
    resumeStorage();

    expect(await save).toMatchObject({ body: "Keep me", prompt: "Today" });
  });

  test("refuses a row that was deleted", async () => {
    const { store } = await launchOfflineDevice();
    const worry = await store.saveRow("worries", createWorryFields());
    await store.deleteRow("worries", worry.id);

    await expect(store.saveRow("worries", worry)).rejects.toMatchObject({ code: "row_deleted" });
  });
});

describe("deleteRow", () => {
  test("deletes a worry's ratings and unlinks its moods", async () => {
    const device = await launchOfflineDevice();
    const { id: worry_id } = await device.store.saveRow("worries", createWorryFields());
    await device.store.saveRow("worry_ratings", { worry_id, intensity: 7 });
    await device.store.saveRow("mood_entries", { worry_id, mood: 2, logged_for: TODAY });

    await device.store.deleteRow("worries", worry_id);

    for (const store of [device.store, await restartAndLoad(device)]) {
      expect(store.getRows("worry_ratings")).toEqual([]);
      expect(store.getRows("mood_entries")).toMatchObject([
        { worry_id: null, updated_at: "2027-01-10T09:00:00.000+00:00" },
      ]);
    }
  });

  test("deletes a goal's checks", async () => {
    const { store } = await launchOfflineDevice();
    const goal = await store.saveRow("goals", { title: "Walk", area: "movement", target_per_week: 3 });
    await store.saveRow("goal_checks", { goal_id: goal.id, day: TODAY });
    expect(store.getRows("goal_checks")).toHaveLength(1);

    await store.deleteRow("goals", goal.id);

    expect(store.getRows("goal_checks")).toEqual([]);
  });

  test("refuses the profile", async () => {
    const { store, userId } = await launchOfflineDevice();

    await expect(store.deleteRow("profiles", userId)).rejects.toMatchObject({ code: "validation_failed" });
  });
});

describe("saveGeneratedQuests", () => {
  test("leaves a slot that is taken", async () => {
    const { store } = await launchOfflineDevice();
    await store.saveRow("quests", { ...QUEST, status: "done" });

    await store.saveGeneratedQuests([QUEST, { ...QUEST, slot_index: 1 }]);

    expect(store.getRows("quests").map(({ status }) => status)).toEqual(["done", "open"]);
  });

  test("does not count as an unsynced change", async () => {
    const { store } = await launchOfflineDevice();

    await store.saveGeneratedQuests([QUEST]);

    expect(store.getQueueSummary().pendingCount).toBe(0);
  });
});

describe("with a long history", () => {
  test("reloads 1,500 journal entries of 2,000 characters that were saved offline", async () => {
    const device = await launchOfflineDevice();
    for (const fields of createJournalEntries(1500)) await device.store.saveRow("journal_entries", fields);

    expect((await restartAndLoad(device)).getRows("journal_entries")).toHaveLength(1500);
  });

  test("reloads 1,500 journal entries of 2,000 characters that were pulled", async () => {
    const device = await launchOfflineDevice({ rows: { journal_entries: createJournalEntries(1500) } });

    expect((await restartAndLoad(device)).getRows("journal_entries")).toHaveLength(1500);
  });

  test("writes one small value for a save", async () => {
    const { store, platform } = await launchOfflineDevice({ rows: { journal_entries: createJournalEntries(200) } });
    platform.keyValueStorage.writes.length = 0;

    await store.saveRow("journal_entries", { body: "Hello" });

    expect(platform.keyValueStorage.writes).toHaveLength(1);
    expect(platform.keyValueStorage.writes[0].byteCount).toBeLessThan(1000);
  });

  test("has today's mood at start-up, before the older ones load", async () => {
    const mood_entries = listDaysEnding(TODAY, 600).map((logged_for) => ({ mood: 3, logged_for }));
    const { store } = (await (await launchOfflineDevice({ rows: { mood_entries } })).restart()).services;

    expect(store.isTableLoaded("mood_entries")).toBe(false);
    expect(store.getRows("mood_entries").at(-1).logged_for).toBe(TODAY);
  });
});
