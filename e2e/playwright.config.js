import { defineConfig } from "@playwright/test";
import { resolveFromRoot } from "../dev/stack/paths";
import { getLaunchOptions } from "./support/chromium";

const screenScenarios = { testDir: "screens", testMatch: "*.js", timeout: 180_000 };

export default defineConfig({
  globalSetup: "./support/globalSetup.js",
  outputDir: resolveFromRoot("test-results"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.E2E_USE_DEV ? 1 : 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-AU",
    // Playwright waits for an element to stop moving before it acts, and avatars sway without end.
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "acceptance", testDir: "tests" },
    { name: "accessibility", ...screenScenarios },
    { name: "screenshots", ...screenScenarios, use: { deviceScaleFactor: 2 } },
  ],
});
