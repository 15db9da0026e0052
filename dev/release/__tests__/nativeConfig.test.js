import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { dependencies } from "../../../app/package.json";
import { resolveFromRoot } from "../../stack/paths";

function readConfig(type, nodeEnvironment, apiUrl) {
  const output = execFileSync("npx", ["expo", "config", "--type", type, "--json"], {
    cwd: resolveFromRoot("app"),
    env: {
      ...process.env,
      NODE_ENV: nodeEnvironment,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
    },
    stdio: "pipe",
  });
  return JSON.parse(output);
}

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
    ({ android, ios } = readConfig("introspect", "production", "https://api.example.org")._internal.modResults);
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
  test.each(["http://api.example.org", ""])("is rejected in production when it is %j", (apiUrl) => {
    expect(() => readConfig("public", "production", apiUrl)).toThrow(
      `EXPO_PUBLIC_API_URL must be an https: URL, got "${apiUrl}"`,
    );
  });

  test("may be HTTP in development", () => {
    expect(readConfig("public", "development", "http://localhost:8080").name).toBe("Fretless");
  });
});
