const fs = require("node:fs");
const path = require("node:path");
const { SetupError } = require("../../dev/stack/SetupError");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath)
    throw new SetupError("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.");
  return executablePath;
}

/** Returns Playwright launch options for the installed Chromium, which can then reach only this machine. */
function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    ],
  };
}

module.exports = { getLaunchOptions };
