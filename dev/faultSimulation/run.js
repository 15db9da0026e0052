// Usage: npm run test:faults -- [--count 10000] [--seed 2]
const { parseArgs } = require("node:util");
const { createJiti } = require("jiti");
const { SetupError } = require("../stack/SetupError");
const { runScript } = require("../stack/runScript");
const { startTestBackend } = require("../stack/testBackend");

const PROGRESS_INTERVAL = 500;

let backend;

function logProgress({ scheduleCount }) {
  if (scheduleCount % PROGRESS_INTERVAL === 0) console.error(`${scheduleCount} schedules run`);
}

async function runLongSimulation() {
  const options = { count: { type: "string", default: "10000" }, seed: { type: "string", default: "2" } };
  const { values } = parseArgs({ options });
  const [scheduleCount, seed] = [Number(values.count), Number(values.seed)];
  if (!Number.isInteger(scheduleCount) || scheduleCount < 1 || !Number.isInteger(seed)) {
    throw new SetupError("--count must be a positive integer, and --seed an integer.");
  }

  const { SERVER_ENVIRONMENT, runSimulation } = await createJiti(__filename).import("./simulation.js");
  backend = await startTestBackend({ environment: SERVER_ENVIRONMENT });
  console.log("No violation.", await runSimulation(backend, { scheduleCount, seed, onProgress: logProgress }));
}

runScript(runLongSimulation, () => backend?.stop());
