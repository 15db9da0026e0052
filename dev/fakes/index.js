import { randomBytes, randomUUID } from "node:crypto";

import { createObservableValue } from "../../app/src/platform/observableValue";
import { createFakeHaptics } from "./haptics";
import { createFakeKeyValueStorage } from "./keyValueStorage";
import { createFakeLinking } from "./linking";
import { createFakeSecureStore } from "./secureStore";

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

  const platform = {
    appState: { isActive: active.getValue, subscribe: active.subscribe, setActive: active.setValue },
    device: { getRegionCode: () => "AU", getName: () => "Test phone" },
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeKeyValueStorage(),
    linking: createFakeLinking(),
    network: { isOnline: online.getValue, subscribe: online.subscribe, setOnline: online.setValue },
    openSocket: rejectSocket,
    random: { createUuid: () => randomUUID(), getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
    secureStore: createFakeSecureStore(),
    ...overrides,

    restart() {
      // The stores are copied, so that pending writes of the previous launch cannot reach the next one.
      const nextPlatform = createFakePlatform({
        ...overrides,
        keyValueStorage: createFakeKeyValueStorage(new Map(platform.keyValueStorage.values)),
        secureStore: createFakeSecureStore(new Map(platform.secureStore.values)),
      });
      nextPlatform.network.setOnline(platform.network.isOnline());
      return nextPlatform;
    },
  };
  return platform;
}
