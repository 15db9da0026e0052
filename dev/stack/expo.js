const { resolveFromRoot } = require("./paths");
const { runCommand, startProcess } = require("./processes");

const EXPO_CLI = require.resolve("expo/bin/cli");
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: "1", BROWSER: "none" };

/** Starts Metro for the Expo project in `directory`, which reads `apiUrl` as `EXPO_PUBLIC_API_URL`. */
function startExpo({ name, directory, hostType, port, apiUrl, onLine }) {
  return startProcess({
    name,
    command: process.execPath,
    args: [EXPO_CLI, "start", "--port", String(port), "--host", hostType],
    cwd: resolveFromRoot(directory),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    readyUrl: `http://localhost:${port}/status`,
    onLine,
  });
}

/** Writes a static production build of the browser preview to `outputDirectory`. */
function exportPreview(outputDirectory) {
  const args = [EXPO_CLI, "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory];
  return runCommand(process.execPath, args, { cwd: resolveFromRoot("dev"), env: EXPO_ENVIRONMENT });
}

module.exports = { exportPreview, startExpo };
