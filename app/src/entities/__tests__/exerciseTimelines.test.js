import { createBreathingTimeline, getBreathLevel } from "../breathing";
import { getDurationMs, getNextChangeDelayMs, getStepAt } from "../exerciseTimeline";
import { createMindfulnessTimeline } from "../mindfulness";

describe("breathing", () => {
  const createTimeline = (settings) =>
    createBreathingTimeline({ pattern: "longExhale", pace: "steady", minutes: 1, ...settings });

  it.each([
    ["longExhale", "steady", ["Breathe in 4000", "Breathe out 6000"]],
    ["longExhale", "slow", ["Breathe in 5000", "Breathe out 7500"]],
    ["box", "quick", ["Breathe in 3000", "Hold 3000", "Breathe out 3000", "Rest 3000"]],
    ["windDown", "steady", ["Breathe in 4000", "Hold 4000", "Breathe out 8000"]],
  ])("times the phases of %s at a %s pace", (pattern, pace, expectedPhases) => {
    const phases = createTimeline({ pattern, pace }).slice(0, expectedPhases.length);
    expect(phases.map(({ title, durationMs }) => `${title} ${durationMs}`)).toEqual(expectedPhases);
  });

  it("ends after a whole breath", () => {
    expect(getDurationMs(createTimeline({ pattern: "box" }))).toBe(64_000);
  });

  it.each([
    [3999, "Breathe in"],
    [4000, "Breathe out"],
    [10_000, "Breathe in"],
    [60_000, "Breathe out"],
  ])("at %i ms says %s", (elapsedMs, expectedTitle) => {
    expect(getStepAt(createTimeline(), elapsedMs).title).toBe(expectedTitle);
  });

  it.each([
    [1000, 0.25],
    [4000, 1],
    [7000, 0.5],
  ])("at %i ms has level %d", (elapsedMs, expectedLevel) => {
    expect(getBreathLevel(getStepAt(createTimeline(), elapsedMs), elapsedMs)).toBe(expectedLevel);
  });

  it.each([
    [0, 1000],
    [2040, 960],
    [7000, 500],
  ])("at %i ms next changes after %i ms", (elapsedMs, expectedDelayMs) => {
    expect(getNextChangeDelayMs(createTimeline({ pace: "quick" }), elapsedMs)).toBe(expectedDelayMs);
  });
});

describe.each(["breath", "body", "thoughts"])("mindfulness on %s", (focus) => {
  const timelines = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((minutes) => createMindfulnessTimeline({ focus, minutes }));

  it("lasts exactly the chosen minutes", () => {
    expect(timelines.map((timeline) => getDurationMs(timeline) / 60_000)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it("adds one distinct line for each minute", () => {
    const lineCounts = timelines.map((timeline) => new Set(timeline.map(({ text }) => text)).size);
    expect(lineCounts).toEqual([5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
  });
});
