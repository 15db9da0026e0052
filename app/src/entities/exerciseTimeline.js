/** Returns `steps`, each of which has a `durationMs`, laid end to end with `startMs` and `endMs`. */
export function createTimeline(steps) {
  let endMs = 0;
  return steps.map((step) => {
    const startMs = endMs;
    endMs += step.durationMs;
    return { ...step, startMs, endMs };
  });
}

export function getDurationMs(timeline) {
  return timeline.at(-1).endMs;
}

/** Returns the step that contains `elapsedMs`, or the last step once the timeline has ended. */
export function getStepAt(timeline, elapsedMs) {
  return timeline.find(({ endMs }) => elapsedMs < endMs) ?? timeline.at(-1);
}

/** Returns the delay from `elapsedMs` until the step or the number of whole seconds left next changes. */
export function getNextChangeDelayMs(timeline, elapsedMs) {
  const secondDelayMs = (getDurationMs(timeline) - elapsedMs) % 1000 || 1000;
  return Math.min(secondDelayMs, getStepAt(timeline, elapsedMs).endMs - elapsedMs);
}
