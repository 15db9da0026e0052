import { flushPromises } from "../../../../../dev/testing/flushPromises";
import { createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const RISK_TEXT = "Long day. I want to die.";
const CUE_TEXT = "So alone, nothing helps.";

async function getPendingKind({ services }) {
  await flushPromises();
  return services.supportCard.state.getState().values.pending ?? null;
}

async function acknowledgeCard(device) {
  await flushPromises();
  await device.services.supportCard.acknowledge();
}

async function restartDevice(device) {
  await flushPromises();
  return device.restart();
}

const saveEntry = ({ services }, fields) => services.store.saveRow("journal_entries", fields);

/** Returns the function that closes the editor. */
function typeDraft({ services }, draftKey, body) {
  const closeEditor = services.supportCard.watchDraft(draftKey);
  services.drafts.setValue(draftKey, { body });
  return closeEditor;
}

let device;
beforeEach(async () => {
  device = await launchSignedInDevice();
});

describe("saved rows", () => {
  test.each([
    ["a worry's title", "worries", createWorryFields({ title: RISK_TEXT })],
    ["a worry's notes", "worries", createWorryFields({ notes: RISK_TEXT })],
    ["a mood note", "mood_entries", { mood: 1, note: RISK_TEXT }],
    ["an emotion word", "mood_entries", { mood: 1, emotions: ["suicidal"] }],
    ["a journal entry", "journal_entries", { body: RISK_TEXT }],
  ])("raises the card for %s", async (_name, table, fields) => {
    await device.services.store.saveRow(table, { ...fields, logged_for: device.services.clock.getToday() });
    expect(await getPendingKind(device)).toBe("support");
  });

  test("raises no card for ordinary text", async () => {
    await saveEntry(device, { body: "Homework is killing me." });
    expect(await getPendingKind(device)).toBeNull();
  });

  test("raises no card for the safety plan", async () => {
    await device.services.store.saveRow("safety_plans", { warning_signs: [RISK_TEXT] });
    expect(await getPendingKind(device)).toBeNull();
  });

  test("uses the safety wording when any new phrase is about abuse", async () => {
    await saveEntry(device, { body: `${RISK_TEXT} Dad hits me.` });
    expect(await getPendingKind(device)).toBe("safety");
  });

  test("keeps the card through a restart", async () => {
    await saveEntry(device, { body: RISK_TEXT });
    expect(await getPendingKind(await restartDevice(device))).toBe("support");
  });

  test("does not restore an acknowledged card", async () => {
    await saveEntry(device, { body: RISK_TEXT });
    await acknowledgeCard(device);
    expect(await getPendingKind(await restartDevice(device))).toBeNull();
  });

  test.each([
    ["other words change", "Very long day. I really want to die today. Pasta for tea.", null],
    ["cues of the same kind are added", `${RISK_TEXT} ${CUE_TEXT}`, null],
    ["a new risk sentence is added", `${RISK_TEXT} I cut myself.`, "support"],
    ["the same phrase is written again", `${RISK_TEXT} Still, I want to die.`, "support"],
  ])("when %s in an acknowledged entry", async (_name, body, expectedKind) => {
    const { id } = await saveEntry(device, { body: RISK_TEXT });
    await acknowledgeCard(device);
    await saveEntry(device, { id, body });
    expect(await getPendingKind(device)).toBe(expectedKind);
  });

  test("raises the card for cues with no phrase", async () => {
    await saveEntry(device, { body: CUE_TEXT });
    expect(await getPendingKind(device)).toBe("support");
  });

  test.each([
    ["more cues are added", `${CUE_TEXT} Tired of pretending.`, null],
    ["a phrase is added", `${CUE_TEXT} ${RISK_TEXT}`, "support"],
    ["cues of abuse are added", `${CUE_TEXT} We walk on eggshells when dad drinks.`, "safety"],
  ])("when %s after cues were acknowledged", async (_name, body, expectedKind) => {
    const { id } = await saveEntry(device, { body: CUE_TEXT });
    await acknowledgeCard(device);
    await saveEntry(device, { id, body });
    expect(await getPendingKind(device)).toBe(expectedKind);
  });

  test("raises the card for the same words in another entry", async () => {
    await saveEntry(device, { body: RISK_TEXT });
    await acknowledgeCard(device);
    await saveEntry(device, { body: RISK_TEXT });
    expect(await getPendingKind(device)).toBe("support");
  });

  test("raises no card for history that arrives by sync", async () => {
    const rows = { journal_entries: [{ body: RISK_TEXT }, { body: "I cut myself." }] };
    const secondDevice = await launchSignedInDevice({ server: device.server, rows });
    expect(secondDevice.services.store.getRows("journal_entries")).toHaveLength(2);
    expect(await getPendingKind(secondDevice)).toBeNull();
  });
});

describe("drafts", () => {
  test("raises no card while the editor is open", async () => {
    typeDraft(device, "journal/new", RISK_TEXT);
    expect(await getPendingKind(device)).toBeNull();
  });

  test.each(["worry/new", "mood/2027-01-10", "journal/new"])("raises the card when %s is left", async (draftKey) => {
    typeDraft(device, draftKey, RISK_TEXT)();
    expect(await getPendingKind(device)).toBe("support");
  });

  test("raises the card for a discarded draft", async () => {
    const closeEditor = typeDraft(device, "journal/new", RISK_TEXT);
    device.services.drafts.removeValue("journal/new");
    closeEditor();
    expect(await getPendingKind(device)).toBe("support");
  });

  test("raises the card when the disk is full", async () => {
    device.platform.keyValueStorage.failWrites({ afterCount: 0 });
    typeDraft(device, "journal/new", RISK_TEXT)();
    expect(await getPendingKind(device)).toBe("support");
  });

  test("raises the card at the next launch after a kill", async () => {
    typeDraft(device, "journal/new", RISK_TEXT);
    expect(await getPendingKind(await restartDevice(device))).toBe("support");
  });

  test("does not raise it again at the next launch for an acknowledged draft", async () => {
    typeDraft(device, "journal/new", RISK_TEXT)();
    await acknowledgeCard(device);
    expect(await getPendingKind(await restartDevice(device))).toBeNull();
  });

  test("does not raise it again when an acknowledged draft is saved", async () => {
    typeDraft(device, "journal/new", RISK_TEXT)();
    await acknowledgeCard(device);
    const closeEditor = typeDraft(device, "journal/new", `${RISK_TEXT} Goodnight.`);
    await saveEntry(device, { body: `${RISK_TEXT} Goodnight.` });
    await device.services.drafts.removeValue("journal/new");
    closeEditor();
    expect(await getPendingKind(device)).toBeNull();
  });

  test("raises it for the same words in a later draft with the same key", async () => {
    const closeEditor = typeDraft(device, "journal/new", RISK_TEXT);
    await saveEntry(device, { body: RISK_TEXT });
    await device.services.drafts.removeValue("journal/new");
    closeEditor();
    await acknowledgeCard(device);
    typeDraft(device, "journal/new", RISK_TEXT)();
    expect(await getPendingKind(device)).toBe("support");
  });

  test("does not raise it for an unfinished edit of an acknowledged entry", async () => {
    const { id } = await saveEntry(device, { body: RISK_TEXT });
    await acknowledgeCard(device);
    typeDraft(device, `journal/${id}`, `${RISK_TEXT} Goodnight.`);
    expect(await getPendingKind(await restartDevice(device))).toBeNull();
  });

  test("does not raise it when an acknowledged entry is deleted from its editor", async () => {
    const { id } = await saveEntry(device, { body: RISK_TEXT });
    await acknowledgeCard(device);
    const closeEditor = typeDraft(device, `journal/${id}`, `${RISK_TEXT} Goodnight.`);
    await device.services.store.deleteRow("journal_entries", id);
    closeEditor();
    expect(await getPendingKind(device)).toBeNull();
  });
});

describe("privacy", () => {
  async function listRequestsForEntry(body) {
    await device.services.sync.syncNow();
    const startIndex = device.server.requests.length;
    await saveEntry(device, { body });
    await acknowledgeCard(device);
    await device.services.sync.syncNow();
    return device.server.requests.slice(startIndex).map(({ method, path, body: { ops } }) => ({
      method,
      path,
      payloadFields: ops.map(({ payload }) => Object.keys(payload)),
    }));
  }

  test("sends the same requests with a match as without one", async () => {
    const ordinaryRequests = await listRequestsForEntry("Long day.");
    expect(ordinaryRequests[0]).toMatchObject({ method: "POST", path: "/sync" });
    expect(await listRequestsForEntry(RISK_TEXT)).toEqual(ordinaryRequests);
  });

  test("sends no request and writes no log line for a match in a draft", async () => {
    const spies = ["debug", "info", "log", "warn", "error"].map((method) => jest.spyOn(console, method));
    await flushPromises();
    const requestCount = device.server.requests.length;

    typeDraft(device, "journal/new", RISK_TEXT)();
    expect(await getPendingKind(device)).toBe("support");
    await acknowledgeCard(device);
    await device.services.crashLog.load();

    expect(device.server.requests).toHaveLength(requestCount);
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    expect(device.services.crashLog.state.getState().entries).toEqual([]);
    jest.restoreAllMocks();
  });

  test("stores no copy of the text", async () => {
    typeDraft(device, "journal/new", RISK_TEXT)();
    await flushPromises();
    const keysWithText = [...device.platform.keyValueStorage.values].filter(([, value]) => /\bdie\b/.test(value));
    expect(keysWithText.map(([key]) => key)).toEqual(["account/drafts/journal/new"]);
  });

  test("removes a pending card at log-out", async () => {
    await saveEntry(device, { body: RISK_TEXT });
    await device.services.auth.logOut();
    expect(await getPendingKind(device)).toBeNull();
    expect([...device.platform.keyValueStorage.values.keys()].filter((key) => key.includes("support"))).toEqual([]);
  });
});
