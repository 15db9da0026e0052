import "@expo/metro-runtime";
import "../app/global.css";

import { registerRootComponent } from "expo";

import { App } from "../app/src/App";
import { createBrowserPlatform } from "./standIns";
import { createFontScaleSetter } from "./standIns/fontScale";

// Playwright sets `fretlessApiUrl`, so that one static export serves any port.
const apiUrl = window.fretlessApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
const platform = createBrowserPlatform({ apiUrl });
window.fretlessSetFontScale = createFontScaleSetter();

registerRootComponent(function BrowserPreview() {
  return <App platform={platform} apiUrl={apiUrl} />;
});
