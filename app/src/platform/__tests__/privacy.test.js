import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { biometrics } from "../biometrics";
import { screenPrivacy } from "../screenPrivacy";

jest.mock("expo-local-authentication");
jest.mock("expo-screen-capture");

test("biometrics are unavailable when nothing is enrolled", async () => {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);

  expect(await biometrics.isAvailable()).toBe(false);
});

test.each([true, false])(
  "a biometric prompt excludes the device passcode and resolves to success=%s",
  async (success) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success });

    expect(await biometrics.authenticate("Unlock")).toBe(success);
    expect(LocalAuthentication.authenticateAsync.mock.lastCall[0]).toMatchObject({
      promptMessage: "Unlock",
      disableDeviceFallback: true,
    });
  },
);

test.each([
  [true, Platform.select({ ios: "enableAppSwitcherProtectionAsync", android: "preventScreenCaptureAsync" })],
  [false, Platform.select({ ios: "disableAppSwitcherProtectionAsync", android: "allowScreenCaptureAsync" })],
])("screenPrivacy.setEnabled(%s) calls %s", async (isEnabled, method) => {
  await screenPrivacy.setEnabled(isEnabled);

  expect(ScreenCapture[method]).toHaveBeenCalledTimes(1);
});
