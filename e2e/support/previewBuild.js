const { createHash } = require("node:crypto");
const fs = require("node:fs");
const http = require("node:http");
const serveStatic = require("serve-static");
const { exportPreview } = require("../../dev/stack/expo");
const { LOOPBACK_HOST, closeServer, listenOnLoopback } = require("../../dev/stack/network");
const { ROOT_DIRECTORY, resolveFromRoot } = require("../../dev/stack/paths");
const { runCommand } = require("../../dev/stack/processes");

const OUTPUT_DIRECTORY = resolveFromRoot("dev/build/preview");
const SOURCE_HASH_PATH = resolveFromRoot("dev/build/preview/source-hash");

async function hashSources() {
  const args = [
    "ls-files",
    "-z",
    "--cached",
    "--others",
    "--exclude-standard",
    "app",
    "dev",
    "package-lock.json",
    ":!*.test.js",
  ];
  const paths = (await runCommand("git", args, { cwd: ROOT_DIRECTORY })).split("\0").filter(Boolean).sort();
  const hash = createHash("sha256");
  for (const filePath of paths.map((relativePath) => resolveFromRoot(relativePath)).filter(fs.existsSync)) {
    hash.update(filePath).update(fs.readFileSync(filePath));
  }
  return hash.digest("hex");
}

/** Exports the browser preview, unless the existing export was built from the same sources. */
async function buildPreview() {
  const sourceHash = await hashSources();
  if (fs.existsSync(SOURCE_HASH_PATH) && fs.readFileSync(SOURCE_HASH_PATH, "utf8") === sourceHash) return;
  console.log("Exporting the browser preview.");
  await exportPreview(OUTPUT_DIRECTORY);
  fs.writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/** Serves the directory that `buildPreview` writes on a free port. */
async function servePreview() {
  const serveFile = serveStatic(OUTPUT_DIRECTORY, { dotfiles: "allow" });
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  const port = await listenOnLoopback(server, 0);
  return { previewUrl: `http://${LOOPBACK_HOST}:${port}`, stop: () => closeServer(server) };
}

module.exports = { buildPreview, servePreview };
