import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";

import { device } from "../device";
import { haptics } from "../haptics";
import { keepAwake } from "../keepAwake";
import { linking } from "../linking";
import { openSocket } from "../openSocket";
import { random } from "../random";

jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "NZ" }] }));

afterEach(() => jest.restoreAllMocks());

test("openUrl resolves to true when an app opens the URL", async () => {
  Linking.openURL.mockResolvedValue();

  expect(await linking.openUrl("tel:000")).toBe(true);
});

test("openUrl resolves to false on a device that cannot dial", async () => {
  Linking.openURL.mockRejectedValue(new Error("no activity found"));

  expect(await linking.openUrl("tel:000")).toBe(false);
});

test("haptics resolve on a device without a haptic engine", async () => {
  Haptics.notificationAsync.mockRejectedValue(new Error("unavailable"));

  await expect(haptics.playSuccess()).resolves.toBeUndefined();
});

test("releasing one keep-awake lock leaves the other active", async () => {
  activateKeepAwakeAsync.mockResolvedValue();
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();
  await Promise.resolve();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([["keep-awake-1"], ["keep-awake-2"]]);
  expect(deactivateKeepAwake.mock.calls).toEqual([["keep-awake-1"]]);
});

test("openSocket sends the token in a header and not in the URL", () => {
  globalThis.WebSocket = jest.fn();

  openSocket("wss://api.example.org/chat/socket", "secret");

  expect(WebSocket).toHaveBeenCalledWith("wss://api.example.org/chat/socket", undefined, {
    headers: { Authorization: "Bearer secret" },
  });
});

test("getRandomBytes fills the requested number of bytes from the secure generator", () => {
  expect([...random.getRandomBytes(3)]).toEqual([7, 7, 7]);
});

test("the region code comes from the first locale", () => {
  expect(device.getRegionCode()).toBe("NZ");
});

test("the device name is its model", () => {
  jest.spyOn(Platform, "constants", "get").mockReturnValue({ Model: "Pixel 8", interfaceIdiom: "pad" });

  expect(device.getName()).toBe(Platform.select({ ios: "iPad", android: "Pixel 8" }));
});
