const { execFile, spawn } = require("node:child_process");
const { once } = require("node:events");
const { createInterface } = require("node:readline");
const { promisify } = require("node:util");
const { SetupError } = require("./SetupError");
const { waitUntil } = require("./waitUntil");

const READY_TIMEOUT_MS = 120_000;
const RECENT_LINE_COUNT = 20;

/** Runs a command to completion and returns its standard output. */
async function runCommand(command, args, { cwd, env } = {}) {
  try {
    const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
    return (await promisify(execFile)(command, args, options)).stdout;
  } catch (error) {
    if (error.code === "ENOENT") throw new SetupError(`${command} is not on PATH. Install it and try again.`);
    throw new SetupError(error.message.trim());
  }
}

/**
 * Starts a long-running process and resolves once `readyUrl` answers with a success status.
 * `onLine` receives each line of its output. The result's `exited` resolves when the process ends.
 */
async function startProcess({ name, command, args, cwd, env, readyUrl, onLine }) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: ["ignore", "pipe", "pipe"] });
  const exited = once(child, "exit");
  const killChild = () => child.kill();
  process.once("exit", killChild);

  let recentLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on("line", (line) => {
      recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
      onLine?.(line);
    });
  }

  async function stop() {
    process.off("exit", killChild);
    killChild();
    await exited;
  }

  async function isReady() {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new SetupError(`${name} exited during start-up:\n${recentLines.join("\n")}`);
    }
    return fetch(readyUrl).then(
      (response) => response.ok,
      () => false,
    );
  }

  try {
    await waitUntil(`${name} at ${readyUrl}`, isReady, READY_TIMEOUT_MS);
  } catch (error) {
    await stop();
    throw error;
  }
  return { name, pid: child.pid, exited, stop };
}

module.exports = { runCommand, startProcess };
