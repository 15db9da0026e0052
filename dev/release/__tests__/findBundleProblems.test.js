import { findBundleProblems } from "../findBundleProblems";

const CLEAN_BUNDLE = {
  bytecode: Buffer.alloc(6_999_999),
  sourcePaths: ["/app/src/App.js", "/node_modules/expo/src/dev/logging.js"],
};

test("accepts a bundle of app and library modules under the size limit", () => {
  expect(findBundleProblems(CLEAN_BUNDLE)).toEqual([]);
});

test("reports a bundle at the size limit", () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, bytecode: Buffer.alloc(7_000_000) })).toEqual([
    "bytecode is 7000000 bytes, expected under 7000000",
  ]);
});

test.each(["/dev/fakes/notifier.js", "/app/src/__tests__/fixtures.js", "/node_modules/react-native-web/dist/index.js"])(
  "reports the module %s",
  (sourcePath) => {
    expect(findBundleProblems({ ...CLEAN_BUNDLE, sourcePaths: [sourcePath] })).toEqual([
      `contains development module ${sourcePath}`,
    ]);
  },
);

test("reports a test login", () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, bytecode: Buffer.from("\0sam@fretless.test\0") })).toEqual([
    'contains development string "@fretless.test"',
  ]);
});
