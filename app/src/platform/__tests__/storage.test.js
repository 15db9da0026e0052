import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { keyValueStorage } from "../keyValueStorage";
import { secureStore } from "../secureStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "device-only", setItemAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("reads back the values that remain after a removal", async () => {
  await keyValueStorage.multiSet(Object.entries({ a: "1", b: "2" }));
  await keyValueStorage.multiRemove(["a"]);

  expect(Object.fromEntries(await keyValueStorage.multiGet(["a", "b"]))).toEqual({ a: null, b: "2" });
});

test.each(["multiGet", "multiSet", "multiRemove"])(
  "%s does not pass an empty batch to AsyncStorage",
  async (method) => {
    await keyValueStorage[method]([]);

    expect(AsyncStorage[method]).not.toHaveBeenCalled();
  },
);

test("stores a secret for this device only", async () => {
  await secureStore.setItem("token", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", { keychainAccessible: "device-only" });
});
