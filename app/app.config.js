const { version } = require("./package.json");

const APPLICATION_ID = "org.fretless.app";
const BUILD_NUMBER = 1;
const BRAND_COLOUR = "#3D6874";
const DARK_BRAND_COLOUR = "#1F4049";

/** Permissions that the Expo template or a library's manifest declares and that no feature uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-notifications depends on Firebase Messaging and ShortcutBadger; the app uses neither push nor badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Expo sets NODE_ENV to "production" whenever it bundles a release. */
function assertValidApiUrl(apiUrl = "") {
  const allowedProtocols = process.env.NODE_ENV === "production" ? ["https:"] : ["https:", "http:"];
  if (!URL.canParse(apiUrl) || !allowedProtocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${allowedProtocols.join(" or ")} URL, got "${apiUrl}"`);
  }
}

module.exports = function createConfig() {
  assertValidApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: "Fretless",
    slug: "fretless",
    version,
    scheme: "fretless",
    platforms: ["ios", "android"],
    // No screen is laid out for a phone's landscape height or side insets. An iPad still rotates.
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icons/icon.png",
    primaryColor: BRAND_COLOUR,
    // The root view is visible between the splash screen and the first render.
    backgroundColor: BRAND_COLOUR,
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Local networking lets a debug build reach Metro and a development server over HTTP.
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/icons/adaptiveForeground.png",
        monochromeImage: "./assets/icons/adaptiveMonochrome.png",
        backgroundColor: BRAND_COLOUR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ["./plugins/withAsyncStorageLimit", { megabytes: 200 }],
      "./plugins/withoutPushEntitlement",
      ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ["expo-local-authentication", { faceIDPermission: "Fretless uses Face ID so that only you can unlock it." }],
      ["expo-notifications", { icon: "./assets/icons/notification.png", color: BRAND_COLOUR }],
      // Its backup rules also keep app data out of device-to-device transfers, which `allowBackup` does not cover.
      "expo-secure-store",
      [
        "expo-splash-screen",
        {
          image: "./assets/icons/splash.png",
          imageWidth: 160,
          backgroundColor: BRAND_COLOUR,
          dark: { image: "./assets/icons/splash.png", backgroundColor: DARK_BRAND_COLOUR },
        },
      ],
    ],
  };
};
