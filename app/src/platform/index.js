import { createAppState } from "./appState";
import { device } from "./device";
import { haptics } from "./haptics";
import { keyValueStorage } from "./keyValueStorage";
import { linking } from "./linking";
import { createNetwork } from "./network";
import { openSocket } from "./openSocket";
import { random } from "./random";
import { secureStore } from "./secureStore";

/** Returns the phone's adapters. Each adapter's file documents its interface. */
export function createPlatform({ apiUrl }) {
  return {
    appState: createAppState(),
    device,
    haptics,
    keyValueStorage,
    linking,
    network: createNetwork({ apiUrl }),
    openSocket,
    random,
    secureStore,
  };
}
