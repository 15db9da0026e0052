import * as LocalAuthentication from "expo-local-authentication";

export const biometrics = {
  /** Resolves to whether the device has a biometric sensor with an enrolled face or fingerprint. */
  isAvailable: async () => (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),

  /**
   * Shows the system prompt with `promptMessage`, and resolves to whether it succeeded. The device passcode is never
   * accepted, because other people in the household may know it.
   */
  async authenticate(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel: "Use PIN",
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    return success;
  },
};
