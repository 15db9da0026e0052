import { randomBytes, randomUUID } from "node:crypto";

import { createObservableValue } from "../../app/src/platform/observableValue";
import { createFakeBiometrics } from "./biometrics";
import { DateTimePicker } from "./DateTimePicker";
import { createFakeFiles } from "./files";
import { createFakeHaptics } from "./haptics";
import { createFakeKeepAwake } from "./keepAwake";
import { createFakeKeyValueStorage } from "./keyValueStorage";
import { createFakeLinking } from "./linking";
import { createFakeMedia } from "./media";
import { createFakeNotifier } from "./notifier";
import { createFakeScreenPrivacy } from "./screenPrivacy";
import { createFakeSecureStore } from "./secureStore";
import { createFakeSharing } from "./sharing";
import { createFakeSound } from "./sound";
import { createFakeUncaughtErrors } from "./uncaughtErrors";

function rejectSocket(url) {
  throw new Error(`no socket server for url "${url}": pass openSocket to createFakePlatform`);
}

/**
 * Returns a platform for Jest; `overrides` replaces whole keys. Each fake's file documents its controls.
 * `network.setOnline(isOnline)` and `appState.setActive(isActive)` notify subscribers.
 * `restart()` returns the platform of the next launch: it keeps what a phone persists, and drops every subscriber.
 */
export function createFakePlatform(overrides = {}) {
  const online = createObservableValue(true);
  const active = createObservableValue(true);
  const files = overrides.files ?? createFakeFiles();

  const platform = {
    appState: { isActive: active.getValue, subscribe: active.subscribe, setActive: active.setValue },
    biometrics: createFakeBiometrics(),
    DateTimePicker,
    device: { getRegionCode: () => "AU", getName: () => "Test phone" },
    files,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(),
    linking: createFakeLinking(),
    media: createFakeMedia(),
    network: { isOnline: online.getValue, subscribe: online.subscribe, setOnline: online.setValue },
    notifier: createFakeNotifier(),
    openSocket: rejectSocket,
    printer: { printToFile: (name, html) => files.writeTemporaryFile(name, html) },
    random: { createUuid: () => randomUUID(), getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(files),
    sound: createFakeSound(),
    uncaughtErrors: createFakeUncaughtErrors(),
    ...overrides,

    restart() {
      // The stores are copied, so that pending writes of the previous launch cannot reach the next one.
      const nextPlatform = createFakePlatform({
        ...overrides,
        files: createFakeFiles(new Map(files.entries)),
        keyValueStorage: createFakeKeyValueStorage(new Map(platform.keyValueStorage.values)),
        notifier: createFakeNotifier(platform.notifier),
        secureStore: createFakeSecureStore(new Map(platform.secureStore.values)),
      });
      nextPlatform.network.setOnline(platform.network.isOnline());
      return nextPlatform;
    },
  };
  return platform;
}
