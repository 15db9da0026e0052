const fs = require("node:fs");
const path = require("node:path");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

/** Directories of app/src from the top layer down. A layer may import its own group and the groups after it. */
const LAYERS = [["navigation"], ["scenes"], ["components"], ["hooks", "context"], ["services"], ["entities"]];

/** Browser globals that React Native with Expo also provides. */
const NATIVE_GLOBALS = [
  "AbortController",
  "AbortSignal",
  "Blob",
  "FormData",
  "Headers",
  "Request",
  "Response",
  "TextDecoder",
  "TextEncoder",
  "URL",
  "URLSearchParams",
  "WebSocket",
  "atob",
  "btoa",
  "cancelAnimationFrame",
  "clearInterval",
  "clearTimeout",
  "console",
  "fetch",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "setInterval",
  "setTimeout",
  "structuredClone",
];

const TEST_FILES = ["**/__tests__/**", "**/*.test.js"];

const getSourcePath = (directory) => `app/src/${directory}`;

function listSceneNames() {
  return fs
    .readdirSync(path.join(__dirname, "app/src"), { recursive: true })
    .map((entry) => entry.split(path.sep))
    .filter((segments) => segments.length === 2 && segments[0] === "scenes")
    .map((segments) => segments[1]);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
  message: `Imports point one way: ${LAYERS.map((group) => group.join(" and ")).join(" -> ")}.`,
}));

const sceneZones = listSceneNames().map((sceneName) => ({
  target: `app/src/scenes/${sceneName}`,
  from: "app/src/scenes",
  except: [sceneName],
  message: "A scene does not import another scene. Move the shared code to components/ or hooks/.",
}));

const boundaryZones = [
  { target: "app", from: ["dev", "e2e"], message: "The app does not import development code." },
  {
    target: ["app/src/*.js", "app/src/!(platform)/**"],
    from: "app/src/platform",
    message: "Only the entry points import platform/. Use the adapter from the services.",
  },
];

const lucideRootImport = {
  name: "lucide-react-native",
  message: "Import lucide-react-native/icons/<name>. The package root adds every icon to the bundle.",
};

const concurrentRenderingImport = {
  name: "react",
  importNames: ["startTransition", "useDeferredValue", "useTransition"],
  message: "FlashList mutates its layouts during render, and throws when a render with new data is interrupted.",
};

module.exports = defineConfig([
  globalIgnores([
    "**/build/",
    "**/.expo/",
    "**/generated/",
    "coverage/",
    "playwright-report/",
    "test-results/",
    "server/",
  ]),
  expoConfig,
  {
    // Nothing type-checks imports, so an unknown export name must fail here.
    rules: { "import/named": "error", "import/no-named-as-default": "off", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["*.js", "{app,dev}/*.config.js", "app/plugins/**", "dev/**", "e2e/**", "bench/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  { files: ["dev/jest/**", ...TEST_FILES], languageOptions: { globals: globals.jest } },
  {
    // Playwright fixtures take a `use` callback, and one without dependencies must destructure an empty object.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  {
    files: ["app/index.js", "app/src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...sceneZones, ...boundaryZones] },
      ],
      "no-restricted-imports": ["error", { paths: [lucideRootImport, concurrentRenderingImport] }],
      "no-restricted-globals": [
        "error",
        ...Object.keys(globals.browser)
          .filter((name) => !NATIVE_GLOBALS.includes(name))
          .map((name) => ({ name, message: "This browser global does not exist on a phone." })),
      ],
      "no-restricted-syntax": [
        "error",
        ...[
          "BinaryExpression[left.property.name='OS'][right.value='web']",
          "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
        ].map((selector) => ({
          selector,
          message: "The app has no browser branch. Pass a stand-in from dev/index.js.",
        })),
      ],
    },
  },
  {
    files: ["app/src/{entities,services}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(react|expo|@react-)", message: "Entities and services import no React or native module." },
          ],
        },
      ],
    },
  },
]);
