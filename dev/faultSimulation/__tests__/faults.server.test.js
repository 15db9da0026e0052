import { START_TIMEOUT_MS, startTestBackend } from "../../stack/testBackend";
import { SERVER_ENVIRONMENT, runSimulation } from "../simulation";

const SIMULATION_TIMEOUT_MS = 600_000;

let backend;

beforeAll(async () => {
  backend = await startTestBackend({ environment: SERVER_ENVIRONMENT });
}, START_TIMEOUT_MS);
afterAll(() => backend?.stop());

test(
  "three devices converge, lose no edit and never double XP under faults",
  async () => {
    await expect(runSimulation(backend, { scheduleCount: 100, seed: 1 })).resolves.toMatchObject({
      scheduleCount: 100,
    });
  },
  SIMULATION_TIMEOUT_MS,
);
