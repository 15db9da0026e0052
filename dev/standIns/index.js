import { createAppState } from "../../app/src/platform/appState";
import { device } from "../../app/src/platform/device";
import { keyValueStorage } from "../../app/src/platform/keyValueStorage";
import { media } from "../../app/src/platform/media";
import { random } from "../../app/src/platform/random";
import { createSound } from "../../app/src/platform/sound";
import { createFakeBiometrics } from "../fakes/biometrics";
import { createFakeHaptics } from "../fakes/haptics";
import { createFakeKeepAwake } from "../fakes/keepAwake";
import { createFakeLinking } from "../fakes/linking";
import { createFakeScreenPrivacy } from "../fakes/screenPrivacy";
import { createFakeUncaughtErrors } from "../fakes/uncaughtErrors";
import { DateTimePicker } from "./DateTimePicker";
import { createBrowserFiles } from "./files";
import { createBrowserNetwork } from "./network";
import { createBrowserNotifier } from "./notifier";
import { excludeSecureKeys, secureStore } from "./secureStore";
import { createBrowserSharing } from "./sharing";

/**
 * Returns the browser preview's platform: the phone's adapter where it works in a browser, else a stand-in or a
 * recording fake. Playwright reads and drives the fakes through `window.fretlessPlatform`.
 */
export function createBrowserPlatform() {
  const files = createBrowserFiles();

  window.fretlessPlatform = {
    appState: createAppState(),
    biometrics: createFakeBiometrics(),
    DateTimePicker,
    device: { ...device, getName: () => "Browser preview" },
    files,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: excludeSecureKeys(keyValueStorage),
    linking: createFakeLinking(),
    media,
    network: createBrowserNetwork(),
    notifier: createBrowserNotifier(),
    // A browser cannot set the Authorization header on a WebSocket, so the token travels as a subprotocol.
    openSocket: (url, token) => new WebSocket(url, ["bearer", token]),
    // A page cannot write a PDF, so the preview shares the HTML that a phone would print.
    printer: { printToFile: (name, html) => files.writeTemporaryFile(name.replace(/\.pdf$/, ".html"), html) },
    random,
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore,
    sharing: createBrowserSharing(files),
    sound: createSound(),
    uncaughtErrors: createFakeUncaughtErrors(),
  };
  return window.fretlessPlatform;
}
