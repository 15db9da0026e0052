const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Returns the absolute path of a location relative to the repository root. */
function resolveFromRoot(...segments) {
  return path.join(ROOT_DIRECTORY, ...segments);
}

module.exports = { ROOT_DIRECTORY, resolveFromRoot };
