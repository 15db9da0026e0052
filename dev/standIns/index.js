import { createAppState } from "../../app/src/platform/appState";
import { device } from "../../app/src/platform/device";
import { keyValueStorage } from "../../app/src/platform/keyValueStorage";
import { random } from "../../app/src/platform/random";
import { createFakeHaptics } from "../fakes/haptics";
import { createFakeLinking } from "../fakes/linking";
import { createBrowserNetwork } from "./network";
import { excludeSecureKeys, secureStore } from "./secureStore";

/** Returns the browser preview's platform, and exposes it to Playwright as `window.fretlessPlatform`. */
export function createBrowserPlatform() {
  window.fretlessPlatform = {
    appState: createAppState(),
    device: { ...device, getName: () => "Browser preview" },
    haptics: createFakeHaptics(),
    keyValueStorage: excludeSecureKeys(keyValueStorage),
    linking: createFakeLinking(),
    network: createBrowserNetwork(),
    // A browser cannot set the Authorization header on a WebSocket, so the token travels as a subprotocol.
    openSocket: (url, token) => new WebSocket(url, ["bearer", token]),
    random,
    secureStore,
  };
  return window.fretlessPlatform;
}
