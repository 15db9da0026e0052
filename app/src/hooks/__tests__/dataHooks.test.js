import { act, renderHook } from "@testing-library/react-native";
import { createWorryFields, launchSignedInDevice } from "../../../../dev/testing/testDevice";
import { ServicesProvider } from "../../context/ServicesContext";
import { useAuth } from "../useAuth";
import { useDraft, useDrafts } from "../useDraft";
import { usePreference } from "../usePreference";
import { useAreTablesLoaded, useProfile, useRow, useRows } from "../useRows";
import { useSyncStatus } from "../useSyncStatus";
import { useToday } from "../useToday";

function renderDataHook({ services }, useHook) {
  const wrapper = ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>;
  return renderHook(useHook, { wrapper });
}

async function launchOfflineDevice(options) {
  const device = await launchSignedInDevice(options);
  device.platform.network.setOnline(false);
  return device;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T23:59:00Z") }));
afterEach(() => jest.useRealTimers());

describe("row hooks", () => {
  test("useRows shows a saved row", async () => {
    const device = await launchOfflineDevice();
    const { result } = renderDataHook(device, () => useRows("worries"));

    await act(() => device.services.store.saveRow("worries", createWorryFields()));

    expect(result.current).toMatchObject([{ title: "Exam stress" }]);
  });

  test("useRows keeps its array when another table changes", async () => {
    const device = await launchOfflineDevice({ rows: { mood_entries: [{ mood: 3, logged_for: "2026-12-01" }] } });
    const { result, rerender } = renderDataHook(device, () => useRows("mood_entries"));
    const firstRows = result.current;

    await act(() => device.services.store.saveRow("worries", createWorryFields()));
    rerender();

    expect(result.current).toBe(firstRows);
  });

  test("useRow becomes null when the row is deleted", async () => {
    const device = await launchOfflineDevice({ rows: { worries: [createWorryFields()] } });
    const [{ id }] = device.services.store.getRows("worries");
    const { result } = renderDataHook(device, () => useRow("worries", id));
    expect(result.current.title).toBe("Exam stress");

    await act(() => device.services.store.deleteRow("worries", id));

    expect(result.current).toBeNull();
  });

  test("useAreTablesLoaded becomes true when the rest of the history has loaded", async () => {
    const firstLaunch = await launchOfflineDevice({ rows: { journal_entries: [{ body: "Hello" }] } });
    const { result } = renderDataHook(await firstLaunch.restart(), () => useAreTablesLoaded("journal_entries"));
    expect(result.current).toBe(false);

    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(result.current).toBe(true);
  });
});

test("useAuth and useProfile follow a log-out", async () => {
  const device = await launchOfflineDevice();
  const { result } = renderDataHook(device, () => ({ ...useAuth(), profile: useProfile() }));
  expect(result.current).toMatchObject({ status: "signedIn", profile: { nickname: "Sam" } });

  await act(() => device.services.auth.logOut());

  expect(result.current).toEqual({ status: "signedOut", signedOutReason: "logged_out", userId: null, profile: null });
});

test("useSyncStatus counts the rows saved offline", async () => {
  const device = await launchOfflineDevice();
  const { result } = renderDataHook(device, useSyncStatus);

  await act(() => device.services.store.saveRow("worries", createWorryFields()));

  expect(result.current).toEqual({
    isOnline: false,
    hasSynced: true,
    errorCode: null,
    pendingCount: 1,
    flaggedItems: [],
  });
});

describe("useToday", () => {
  test("rolls over at midnight", async () => {
    const { result } = renderDataHook(await launchOfflineDevice(), useToday);
    expect(result.current).toBe("2027-01-10");

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(result.current).toBe("2027-01-11");
  });

  test("catches up on foreground when timers did not run", async () => {
    const device = await launchOfflineDevice();
    const { result } = renderDataHook(device, useToday);

    await act(async () => {
      device.platform.appState.setActive(false);
      jest.setSystemTime(new Date("2027-01-13T08:00:00Z"));
      device.platform.appState.setActive(true);
    });

    expect(result.current).toBe("2027-01-13");
  });
});

describe("useDraft", () => {
  const useJournalDraft = () => useDraft("journal/new", { body: "" });

  test("restores the text after a kill", async () => {
    const device = await launchOfflineDevice();
    const { result } = renderDataHook(device, useJournalDraft);
    await act(() => result.current.setValue({ body: "Half a thought" }));

    const nextLaunch = renderDataHook(await device.restart(), useJournalDraft);

    expect(nextLaunch.result.current).toMatchObject({ value: { body: "Half a thought" }, hasDraft: true });
  });

  test("keeps the stored text when the screen opens and closes at once while storage is slow", async () => {
    const firstLaunch = await launchOfflineDevice();
    await firstLaunch.services.drafts.setValue("journal/new", { body: "Half a thought" });
    const device = await firstLaunch.restart();

    const resumeStorage = device.platform.keyValueStorage.pause();
    renderDataHook(device, useJournalDraft).unmount();
    resumeStorage();
    await jest.advanceTimersByTimeAsync(0);

    expect((await device.restart()).services.drafts.getValue("journal/new")).toEqual({ body: "Half a thought" });
  });

  test("reports a failed write and keeps the text", async () => {
    const device = await launchOfflineDevice();
    const { result } = renderDataHook(device, useJournalDraft);
    device.platform.keyValueStorage.failWrites();

    await act(() => result.current.setValue({ body: "Still here" }));

    expect(result.current).toMatchObject({ value: { body: "Still here" }, error: { code: "storage_failed" } });
  });

  test("applies consecutive updater functions in order", async () => {
    const { result } = renderDataHook(await launchOfflineDevice(), useJournalDraft);

    await act(async () => {
      result.current.setValue(({ body }) => ({ body: `${body}a` }));
      result.current.setValue(({ body }) => ({ body: `${body}b` }));
    });

    expect(result.current.value).toEqual({ body: "ab" });
  });

  test("returns to the initial value when cleared", async () => {
    const { result } = renderDataHook(await launchOfflineDevice(), useJournalDraft);
    await act(() => result.current.setValue({ body: "Done" }));

    await act(() => result.current.clearDraft());

    expect(result.current).toMatchObject({ value: { body: "" }, hasDraft: false });
  });

  test("useDrafts lists the drafts under a prefix", async () => {
    const device = await launchOfflineDevice();
    await device.services.drafts.setValue("journal/new", "One");
    await device.services.drafts.setValue("worry/new", "Two");

    const { result } = renderDataHook(device, () => useDrafts("journal/"));

    expect(result.current).toEqual([{ key: "journal/new", value: "One" }]);
  });
});

test("usePreference keeps its value after a log-out and a restart", async () => {
  const useAppearance = () => usePreference("appearance", "system");
  const device = await launchOfflineDevice();
  const { result } = renderDataHook(device, useAppearance);
  expect(result.current[0]).toBe("system");

  await act(() => result.current[1]("dark"));
  await act(() => device.services.auth.logOut());

  expect(renderDataHook(await device.restart(), useAppearance).result.current[0]).toBe("dark");
});
