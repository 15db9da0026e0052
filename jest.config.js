// Workers inherit this value, so a test sees the same time zone on every machine.
process.env.TZ = "UTC";

const TIME_ZONES = ["America/Los_Angeles", "Europe/Berlin", "Australia/Lord_Howe", "Pacific/Kiritimati"];
const ES_MODULE_PACKAGES = ["uuid", "@noble"];
const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
];

const NODE_TEST_DIRECTORIES = ["/app/src/entities/", "/app/src/services/", "<rootDir>/dev/"];
const SUFFIX_ROUTED_TESTS = ["\\.server\\.test\\.js$", "\\.timeZones\\.test\\.js$", "\\.styles\\.test\\.js$"];

/** By default NativeWind's preset is omitted, so `className` produces no styles. */
function createTransform(platform, babelOptions = { presets: ["babel-preset-expo"], configFile: false }) {
  const caller = { name: "metro", bundler: "jest", platform };
  return { "\\.[jt]sx?$": ["babel-jest", { ...babelOptions, caller }] };
}

function createTransformIgnorePattern(packagePrefixes) {
  return `/node_modules/(?!${packagePrefixes.join("|")})`;
}

const nodeProject = {
  roots: ["<rootDir>/app", "<rootDir>/dev"],
  modulePathIgnorePatterns: ["/build/"],
  transform: createTransform("ios"),
  transformIgnorePatterns: [createTransformIgnorePattern(ES_MODULE_PACKAGES)],
};

function createNativeProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/app"],
    modulePathIgnorePatterns: ["/build/"],
    testMatch: ["**/*.test.js"],
    testPathIgnorePatterns: [...NODE_TEST_DIRECTORIES, ...SUFFIX_ROUTED_TESTS],
    transform: { ...preset.transform, ...createTransform(platform) },
    transformIgnorePatterns: [
      createTransformIgnorePattern([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    setupFilesAfterEnv: ["<rootDir>/dev/jest/setUpNativeMocks.js"],
  };
}

/** Renders with the app's own Babel configuration and compiled stylesheet. */
function createStylesProject(platform) {
  const project = createNativeProject(platform);
  const babelOptions = { configFile: require.resolve("./app/babel.config.js") };
  return {
    ...project,
    displayName: "styles",
    testMatch: ["**/*.styles.test.js"],
    testPathIgnorePatterns: [],
    transform: { ...project.transform, ...createTransform(platform, babelOptions) },
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, "<rootDir>/dev/jest/setUpStyles.js"],
  };
}

function createTimeZoneProject(timeZone) {
  return {
    ...nodeProject,
    displayName: timeZone,
    testMatch: ["**/*.timeZones.test.js"],
    testEnvironment: "<rootDir>/dev/jest/TimeZoneEnvironment.js",
    testEnvironmentOptions: { timeZone },
  };
}

module.exports = {
  // The first test of a file also pays for transforming the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/app/src/{entities,services}/**/*.test.js", "<rootDir>/dev/**/*.test.js"],
      testPathIgnorePatterns: SUFFIX_ROUTED_TESTS,
    },
    { ...nodeProject, displayName: "server", testMatch: ["**/*.server.test.js"] },
    ...TIME_ZONES.map(createTimeZoneProject),
    createNativeProject("ios"),
    createNativeProject("android"),
    createStylesProject("ios"),
  ],
};
