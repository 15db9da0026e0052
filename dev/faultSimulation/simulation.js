import fc from "fast-check";
import { runSchedule } from "./runSchedule";
import { scheduleArbitrary } from "./schedule";

const CONCURRENCY = 10;

/** The server settings that `runSimulation` needs. */
export const SERVER_ENVIRONMENT = { TRUSTED_PROXIES: "127.0.0.1/32" };

/**
 * Runs `scheduleCount` random schedules, rounded up to a multiple of 10, and resolves with totals. Rejects with the
 * shortest failing schedule that it can find. `seed` decides the steps; ids and millisecond timings vary between runs.
 */
export async function runSimulation(backend, { scheduleCount, seed, onProgress }) {
  const totals = { scheduleCount: 0, stepCount: 0, editCount: 0, opCount: 0, rejectedOpCount: 0 };
  const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
    const { edits, arrivals } = await runSchedule(backend, steps);
    totals.scheduleCount += 1;
    totals.stepCount += steps.length;
    totals.editCount += edits.filter(({ isAcknowledged }) => isAcknowledged).length;
    totals.opCount += arrivals.length;
    totals.rejectedOpCount += arrivals.filter(({ isRejected }) => isRejected).length;
    onProgress?.(totals);
  });

  const options = { numRuns: Math.ceil(scheduleCount / CONCURRENCY), unbiased: true, includeErrorInReport: true };
  await Promise.all(
    Array.from({ length: CONCURRENCY }, (_, index) =>
      fc.assert(property, { ...options, seed: seed * CONCURRENCY + index }),
    ),
  );
  return totals;
}
