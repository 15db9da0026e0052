const MAX_BYTECODE_BYTES = 7_000_000;

// Every test login is in this domain, and the preview's platform is exposed under this name.
const DEVELOPMENT_STRINGS = ["@fretless.test", "fretlessPlatform"];
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|e2e|bench|__tests__)\//;

function isDevelopmentSource(sourcePath) {
  if (sourcePath.includes("node_modules/")) return sourcePath.includes("node_modules/react-native-web/");
  return DEVELOPMENT_SOURCE_PATTERN.test(sourcePath);
}

/**
 * Returns one message for each reason not to release a bundle. `bytecode` is the Hermes file as a Buffer, whose string
 * table keeps ASCII literals readable, and `sourcePaths` is its source map's `sources`.
 */
function findBundleProblems({ bytecode, sourcePaths }) {
  const isOversized = bytecode.length >= MAX_BYTECODE_BYTES;
  return [
    ...(isOversized ? [`bytecode is ${bytecode.length} bytes, expected under ${MAX_BYTECODE_BYTES}`] : []),
    ...sourcePaths.filter(isDevelopmentSource).map((sourcePath) => `contains development module ${sourcePath}`),
    ...DEVELOPMENT_STRINGS.filter((text) => bytecode.includes(text)).map(
      (text) => `contains development string "${text}"`,
    ),
  ];
}

module.exports = { findBundleProblems };
