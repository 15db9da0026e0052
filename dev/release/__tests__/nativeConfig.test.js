import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import createConfig from "../../../app/app.config";
import { dependencies } from "../../../app/package.json";
import { resolveFromRoot } from "../../stack/paths";

/** Returns the permissions that Gradle merges in from the manifests of the app's direct dependencies. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(resolveFromRoot("node_modules"), name, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

describe("the generated native configuration", () => {
  let android;
  let ios;

  beforeAll(() => {
    const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
      cwd: resolveFromRoot("app"),
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: "https://api.example.org",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
      },
    });
    ({ android, ios } = JSON.parse(output)._internal.modResults);
  });

  test("raises the AsyncStorage limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "200",
    });
  });

  test("turns Android backup off", () => {
    expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("leaves only the Android permissions that the app needs", () => {
    const entries = android.manifest.manifest["uses-permission"].map((entry) => entry.$);
    const permissions = new Set([...listLibraryPermissions(), ...entries.map((entry) => entry["android:name"])]);
    for (const entry of entries) {
      if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"]);
    }

    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.DETECT_SCREEN_CAPTURE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ]);
  });

  test("declares Face ID as the only iOS usage description", () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSFaceIDUsageDescription",
    ]);
  });

  test("declares no iOS entitlement or background mode", () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test("keeps App Transport Security on", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe("EXPO_PUBLIC_API_URL", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each(["http://api.example.org", "api.example.org", ""])("is rejected in production when it is %j", (apiUrl) => {
    jest.replaceProperty(process, "env", { NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl });

    expect(createConfig).toThrow(`EXPO_PUBLIC_API_URL must be an https: URL, got "${apiUrl}"`);
  });

  test("may be HTTP in development", () => {
    jest.replaceProperty(process, "env", { NODE_ENV: "development", EXPO_PUBLIC_API_URL: "http://localhost:8080" });

    expect(createConfig().name).toBe("Fretless");
  });
});
