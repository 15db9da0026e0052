import { createAppState } from "./appState";
import { biometrics } from "./biometrics";
import { DateTimePicker } from "./DateTimePicker";
import { device } from "./device";
import { files } from "./files";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { keyValueStorage } from "./keyValueStorage";
import { linking } from "./linking";
import { media } from "./media";
import { createNetwork } from "./network";
import { notifier } from "./notifier";
import { openSocket } from "./openSocket";
import { printer } from "./printer";
import { random } from "./random";
import { screenPrivacy } from "./screenPrivacy";
import { secureStore } from "./secureStore";
import { sharing } from "./sharing";
import { createSound } from "./sound";
import { uncaughtErrors } from "./uncaughtErrors";

/** Returns the phone's adapters. Each adapter's file documents its interface. */
export function createPlatform({ apiUrl }) {
  return {
    appState: createAppState(),
    biometrics,
    DateTimePicker,
    device,
    files,
    haptics,
    keepAwake,
    keyValueStorage,
    linking,
    media,
    network: createNetwork({ apiUrl }),
    notifier,
    openSocket,
    printer,
    random,
    screenPrivacy,
    secureStore,
    sharing,
    sound: createSound(),
    uncaughtErrors,
  };
}
