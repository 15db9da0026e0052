import { createFakePlatform } from "..";

test("keeps stored values, files and the reminder across a restart", async () => {
  const platform = createFakePlatform();
  await platform.keyValueStorage.setItem("draft", "text");
  await platform.secureStore.setItem("token", "secret");
  await platform.files.downloadToCache("https://api.example.org/a.m4a", "a.m4a");
  await platform.notifier.scheduleDaily("20:00");

  const { keyValueStorage, secureStore, files, notifier } = platform.restart();

  expect(await keyValueStorage.getItem("draft")).toBe("text");
  expect(await secureStore.getItem("token")).toBe("secret");
  expect(await files.listCachedFiles()).toMatchObject([{ name: "a.m4a" }]);
  expect(notifier.scheduledTime).toBe("20:00");
});

test("loses a write that was still pending at the restart", async () => {
  const platform = createFakePlatform();
  const resume = platform.keyValueStorage.pause();
  const pendingWrite = platform.keyValueStorage.setItem("draft", "text");

  const { keyValueStorage } = platform.restart();
  resume();
  await pendingWrite;

  expect(await keyValueStorage.getItem("draft")).toBeNull();
});

test("rejects the read of a value above 2 MB", async () => {
  const { keyValueStorage } = createFakePlatform();
  await keyValueStorage.setItem("rows", "é".repeat(1024 * 1024 + 1));

  await expect(keyValueStorage.getItem("rows")).rejects.toThrow("Row too big");
});

test("stores the first entries of a multiSet that fails midway", async () => {
  const { keyValueStorage } = createFakePlatform();
  keyValueStorage.failWrites({ afterCount: 1 });

  await expect(keyValueStorage.multiSet(Object.entries({ a: "1", b: "2" }))).rejects.toThrow("disk is full");
  expect(await keyValueStorage.getAllKeys()).toEqual(["a"]);
});

test("delivers a tap that had no subscriber to the next subscriber only", () => {
  const { notifier } = createFakePlatform();
  const listener = jest.fn();
  notifier.tap();

  notifier.subscribeToTaps(listener)();
  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
