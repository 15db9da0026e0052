import "./global.css";

import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { createPlatform } from "./src/platform";

// app.config.js validates the variable, and the bundler inlines it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL.trim().replace(/\/+$/, "");
const platform = createPlatform({ apiUrl });

function PhoneApp() {
  return <App platform={platform} apiUrl={apiUrl} />;
}

registerRootComponent(PhoneApp);
