const { setTimeout: sleep } = require("node:timers/promises");

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first truthy result. Throws after `timeoutMs`, naming `description`. */
async function waitUntil(description, getValue, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}

module.exports = { waitUntil };
