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

test("enabling screen privacy blurs the iOS snapshot or secures the Android window", async () => {
  await screenPrivacy.setEnabled(true);

  expect(
    Platform.select({
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});

test("disabling screen privacy reverses it", async () => {
  await screenPrivacy.setEnabled(false);

  expect(
    Platform.select({
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
      android: ScreenCapture.allowScreenCaptureAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});
