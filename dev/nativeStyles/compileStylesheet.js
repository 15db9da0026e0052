const { execFileSync } = require("node:child_process");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");
const { resolveFromRoot } = require("../stack/paths");

/** Returns the app's stylesheet as Metro compiles it for `platform`: `rules` by class name, each with its `warnings`. */
function compileStylesheet(platform) {
  const args = [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"];
  const css = execFileSync(process.execPath, args, {
    cwd: resolveFromRoot("app"),
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: "pipe",
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16 });
}

module.exports = { compileStylesheet };
