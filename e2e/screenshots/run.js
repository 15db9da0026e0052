// `npm run screenshots [filter] [-- --variant light-390]`. The filter matches scenario file names and titles.
const { spawn } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const { parseArgs } = require("node:util");
const { ROOT_DIRECTORY } = require("../../dev/stack/paths");
const { runScript } = require("../../dev/stack/runScript");
const { writeContactSheets } = require("./contactSheets");
const { OUTPUT_DIRECTORY, selectVariants } = require("./variants");

async function captureScreenshots() {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { variant: { type: "string" } } });
  const variants = selectVariants(values.variant);
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const args = ["test", "--config", "e2e", "--project", "screenshots", "--grep", positionals.join("|") || "."];
  const playwright = spawn(process.execPath, [require.resolve("@playwright/test/cli"), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, SCREENSHOT_VARIANTS: values.variant ?? "" },
    stdio: "inherit",
  });
  const [exitCode] = await once(playwright, "exit");
  process.exitCode = exitCode ?? 1;

  for (const sheetPath of await writeContactSheets(variants)) console.log(sheetPath);
}

runScript(captureScreenshots);
