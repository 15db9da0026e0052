const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// dev/ is not a workspace, so Metro does not watch the app's sources or the root dependencies by default.
config.watchFolders = [path.join(__dirname, "../app"), path.join(__dirname, "../node_modules")];

module.exports = withNativeWind(config, {
  input: "../app/global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
