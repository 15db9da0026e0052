import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
const URL_PATTERN = /\b(?:https?|wss?):\/\/[\w.-]+/g;

/** Returns `{filePath, text}` for the files under `directory` that match `namePattern`, without tests. */
function readFiles(directory, namePattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((name) => namePattern.test(name) && !name.includes("__tests__"))
    .map((name) => path.posix.join(directory, name))
    .map((filePath) => ({ filePath, text: readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8") }));
}

function listMatches(files, pattern) {
  return files.flatMap(({ filePath, text }) => (text.match(pattern) ?? []).map((match) => `${filePath}: ${match}`));
}

const sourceFiles = readFiles("app/src", /\.js$/);

it("names one host in the app's source, a link that opens in the browser", () => {
  expect(listMatches(sourceFiles, URL_PATTERN)).toEqual(["app/src/entities/helplines.js: https://findahelpline.com"]);
});

it("opens connections only in the modules that are given the API's address", () => {
  const connectionPattern =
    /\b(?:fetch|createClient|WebSocket|XMLHttpRequest|EventSource|downloadFileAsync|NetInfo\.configure)\(|<(?:Image|WebView)\b/g;

  expect(listMatches(sourceFiles, connectionPattern).sort()).toEqual([
    "app/src/platform/files.js: downloadFileAsync(",
    "app/src/platform/network.js: NetInfo.configure(",
    "app/src/platform/openSocket.js: WebSocket(",
    "app/src/services/api/apiClient.js: createClient(",
  ]);
});

it("names a host in the content only as the link of an app suggestion", () => {
  const contentFiles = readFiles("server/content", /\.(md|yaml|vtt)$/).map(({ filePath, text }) => ({
    filePath,
    text: /^type: app_suggestion$/m.test(text) ? text.replace(/^url: .*$/m, "") : text,
  }));

  expect(contentFiles.length).toBeGreaterThan(0);
  expect(listMatches(contentFiles, URL_PATTERN)).toEqual([]);
});
