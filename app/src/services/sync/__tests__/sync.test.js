import { randomUUID } from "node:crypto";
import { createWorryFields } from "../../../../../dev/testing/testDevice";
import { leaveUnanswered } from "../../../../../dev/testing/unansweredRequest";
import {
  TODAY,
  WORRY_ID,
  server,
  launchMember,
  launchMemberWithWorry,
  advanceTime,
  listSentOps,
  listServerRows,
  reconnect,
} from "./syncFixture";

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;
const QUEST = { day: TODAY, slot_index: 0, template_id: randomUUID(), xp: 10 };

/** The server handles the device's next request at once. Its response arrives when the returned function is called. */
function delayNextResponse({ fetch }) {
  let releaseResponse;
  const barrier = new Promise((resolve) => (releaseResponse = resolve));
  fetch.mockImplementationOnce(async (request) => (await Promise.all([server.fetch(request), barrier]))[0]);
  return releaseResponse;
}

describe("triggers", () => {
  test("a worry made offline reaches a second device within 10 s of reconnecting", async () => {
    const [phone, tablet] = [await launchMember(), await launchMember()];
    phone.network.setOnline(false);
    await phone.store.saveRow("worries", createWorryFields());

    phone.network.setOnline(true);
    await advanceTime(10_000);

    expect(tablet.store.getRows("worries")).toMatchObject([{ title: "Exam stress" }]);
  });

  test("syncs after a save", async () => {
    const { store } = await launchMember();

    await store.saveRow("worries", createWorryFields());
    await advanceTime(0);

    expect(listServerRows("worries")).toHaveLength(1);
  });

  test("does not poll in the background, and syncs on foreground", async () => {
    const { platform, fetch } = await launchMember();
    platform.appState.setActive(false);
    await advanceTime(MINUTE_MS);
    expect(fetch).not.toHaveBeenCalled();

    platform.appState.setActive(true);
    await advanceTime(0);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test("writes nothing for a poll without changes", async () => {
    const { platform, sync } = await launchMemberWithWorry();
    platform.keyValueStorage.writes.length = 0;

    await sync.syncNow();

    expect(platform.keyValueStorage.writes).toEqual([]);
  });
});

describe("the queue", () => {
  test("holds two ops for a row that is edited 100 times while responses are lost", async () => {
    const { store, sync, fetch } = await launchMember();
    fetch.mockImplementation((request) => server.fetch(request).then(() => Promise.reject(new TypeError("reset"))));
    for (let count = 1; count <= 100; count += 1) {
      await store.saveRow("safety_plans", { reasons: [`Reason ${count}`] });
      await sync.syncNow();
    }

    fetch.mockImplementation(server.fetch);
    await sync.syncNow();

    expect(new Set(listSentOps().map(({ id }) => id)).size).toBe(2);
    expect(listServerRows("safety_plans")).toMatchObject([{ reasons: ["Reason 100"] }]);
  });

  test("never uploads the text of an entry that was written and deleted offline", async () => {
    const phone = await launchMember();
    phone.network.setOnline(false);
    const { id } = await phone.store.saveRow("journal_entries", { body: "Private" });
    await phone.store.deleteRow("journal_entries", id);

    await reconnect(phone);

    expect(listSentOps().map(({ op }) => op)).toEqual(["delete"]);
  });

  test.each([
    ["count", 450, 1, [200, 200, 50]],
    ["size", 9, 20_000, [4, 4, 1]],
  ])("is sent in batches limited by %s", async (_limit, entryCount, bodyLength, expectedBatchSizes) => {
    const phone = await launchMember();
    phone.network.setOnline(false);
    for (let index = 0; index < entryCount; index += 1) {
      await phone.store.saveRow("journal_entries", { body: "x".repeat(bodyLength) });
    }

    await reconnect(phone);

    expect(server.requests.map(({ body }) => body.ops?.length).filter(Boolean)).toEqual(expectedBatchSizes);
  });

  test.each([
    ["a 429", () => Response.json({ error: { code: "rate_limited" } }, { status: 429 }), "rate_limited"],
    ["a 500", () => Response.json({ error: { code: "internal_error" } }, { status: 500 }), "internal_error"],
    ["a captive portal's page", () => new Response("<html></html>"), "invalid_response"],
    ["JSON from another service", () => Response.json({ status: "ok" }), "invalid_response"],
  ])("is kept after %s and sent after a backoff", async (_name, createResponse, expectedCode) => {
    const { store, sync, fetch } = await launchMember();
    fetch.mockImplementationOnce(async () => createResponse());

    await store.saveRow("worries", createWorryFields());
    await advanceTime(0);
    expect(sync.state.getState().errorCode).toBe(expectedCode);
    await advanceTime(1000);

    expect(listServerRows("worries")).toHaveLength(1);
  });

  test("doubles the backoff while the server fails", async () => {
    const { sync, fetch } = await launchMember();
    fetch.mockRejectedValue(new TypeError("Network request failed"));

    await sync.syncNow();
    await advanceTime(15_000);

    expect(fetch).toHaveBeenCalledTimes(5);
  });

  test("gets through on a connection that needs 15 s for a response", async () => {
    const { store, fetch } = await launchMember();
    const respondSlowly = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(server.fetch(request)), 15_000));
    fetch.mockImplementation((request) => Promise.race([respondSlowly(request), leaveUnanswered(request)]));

    await store.saveRow("worries", createWorryFields());
    await advanceTime(26_000);

    expect(store.getQueueSummary().pendingCount).toBe(0);
  });
});

describe("conflicts", () => {
  test("regression case 14: a normal edit wins over an earlier one that was timestamped a year ahead", async () => {
    let skewMs = 0;
    const phone = await launchMemberWithWorry({ getDeviceTime: () => Date.now() + skewMs });
    const tablet = await launchMember();
    skewMs = YEAR_MS;
    await phone.store.saveRow("worries", { id: WORRY_ID, title: "From the future" });
    await advanceTime(1000);

    await tablet.store.saveRow("worries", { id: WORRY_ID, title: "Normal" });
    await advanceTime(10_000);

    expect(phone.store.getRow("worries", WORRY_ID).title).toBe("Normal");
  });

  test("an edit on a device whose clock is a year behind wins over an older one", async () => {
    const phone = await launchMemberWithWorry();
    const tablet = await launchMember({ getDeviceTime: () => Date.now() - YEAR_MS });
    await advanceTime(1000);
    await phone.store.saveRow("worries", { id: WORRY_ID, title: "Older" });
    await advanceTime(1000);

    await tablet.store.saveRow("worries", { id: WORRY_ID, title: "Newer" });
    await advanceTime(0);

    expect(listServerRows("worries")).toMatchObject([{ title: "Newer" }]);
  });

  test("a row written again after the clock is set back wins over the device's own delete", async () => {
    let skewMs = 0;
    const { store } = await launchMember({ getDeviceTime: () => Date.now() + skewMs });
    const { id } = await store.saveRow("mood_entries", { mood: 2, logged_for: TODAY });
    await store.deleteRow("mood_entries", id);
    await advanceTime(1000);
    skewMs = -MINUTE_MS;

    await store.saveRow("mood_entries", { mood: 4, logged_for: TODAY });
    await advanceTime(0);

    expect(listServerRows("mood_entries")).toMatchObject([{ mood: 4 }]);
  });

  test("regression case 15: a device gets an entry that was made before its last pull and uploaded after it", async () => {
    const [phone, tablet] = [await launchMember(), await launchMember()];
    phone.network.setOnline(false);
    await phone.store.saveRow("journal_entries", { body: "Made at 09:00" });
    jest.setSystemTime(new Date(`${TODAY}T10:00:00Z`));
    await tablet.sync.syncNow();
    jest.setSystemTime(new Date(`${TODAY}T10:05:00Z`));
    await reconnect(phone);

    await tablet.sync.syncNow();

    expect(tablet.store.getRows("journal_entries")).toMatchObject([{ body: "Made at 09:00" }]);
  });

  test("a generated quest does not undo one that another device has done", async () => {
    const [phone, tablet] = [await launchMember(), await launchMember()];
    await phone.store.saveRow("quests", { ...QUEST, status: "done" });
    await advanceTime(1000);

    await tablet.store.saveGeneratedQuests([QUEST]);
    await advanceTime(0);

    expect(tablet.store.getRows("quests")).toMatchObject([{ status: "done" }]);
  });

  test("a pulled row does not replace an edit made during the request", async () => {
    const phone = await launchMemberWithWorry();
    const releaseResponse = delayNextResponse(phone);
    await phone.store.saveRow("worries", { id: WORRY_ID, title: "First" });
    await advanceTime(0);
    await phone.store.saveRow("worries", { id: WORRY_ID, title: "Second" });
    phone.fetch.mockImplementation(leaveUnanswered);

    releaseResponse();
    await advanceTime(0);

    expect(phone.store.getRow("worries", WORRY_ID).title).toBe("Second");
  });

  test("a response that was abandoned on reconnect is ignored", async () => {
    const phone = await launchMemberWithWorry();
    const releaseResponse = delayNextResponse(phone);
    await phone.store.saveRow("worries", { id: WORRY_ID, title: "First" });
    await advanceTime(0);
    phone.network.setOnline(false);
    await phone.store.saveRow("worries", { id: WORRY_ID, title: "Second" });
    await reconnect(phone);

    releaseResponse();
    await advanceTime(0);

    expect(phone.store.getRow("worries", WORRY_ID).title).toBe("Second");
  });
});
