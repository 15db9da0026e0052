// `npm run dev` records its addresses here while it runs, so that Playwright can use it.
const fs = require("node:fs");
const { resolveFromRoot } = require("./paths");
const { SetupError } = require("./SetupError");

const STATE_PATH = resolveFromRoot("build/development.json");

/** @param {import("./backend").Backend & {previewUrl: string}} state */
function writeDevelopmentState(state) {
  fs.writeFileSync(STATE_PATH, JSON.stringify(state), { mode: 0o600 });
  process.once("exit", () => fs.rmSync(STATE_PATH, { force: true }));
}

function readDevelopmentState() {
  if (!fs.existsSync(STATE_PATH)) throw new SetupError("`npm run dev` is not running. Start it, or unset E2E_USE_DEV.");
  return JSON.parse(fs.readFileSync(STATE_PATH, "utf8"));
}

module.exports = { readDevelopmentState, writeDevelopmentState };
