import { SAMPLE_RATE } from "./ffmpeg.mjs";

export const getSine = (frequency, seconds) => Math.sin(2 * Math.PI * frequency * seconds);

export const getSampleCount = (seconds) => Math.round(seconds * SAMPLE_RATE);

/** Evaluates `getSample(seconds)` once per sample. */
export function renderSamples(durationSeconds, getSample) {
  return Float32Array.from({ length: getSampleCount(durationSeconds) }, (_, index) => getSample(index / SAMPLE_RATE));
}

/** Scales `samples` so that the largest absolute value equals `peak`. */
export function normalisePeak(samples, peak) {
  const currentPeak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / currentPeak);
}

/** Sums `clips` ({samples, startSeconds}) into one track, truncated at `durationSeconds`. */
export function mixClips(durationSeconds, clips) {
  const track = new Float32Array(getSampleCount(durationSeconds));
  for (const { samples, startSeconds } of clips) {
    const offset = getSampleCount(startSeconds);
    samples.subarray(0, track.length - offset).forEach((sample, index) => (track[offset + index] += sample));
  }
  return track;
}

/** Renders `frequencies` as decaying notes whose onsets are `intervalSeconds` apart. */
export function renderChime({ frequencies, intervalSeconds = 0, noteSeconds, attackSeconds = 0.02, peak }) {
  const clips = frequencies.map((frequency, index) => ({
    startSeconds: index * intervalSeconds,
    samples: renderSamples(noteSeconds, (seconds) => {
      const envelope = Math.min(1, seconds / attackSeconds) * (1 - seconds / noteSeconds) ** 3;
      const overtone = 0.25 * Math.exp(-3 * seconds) * getSine(2 * frequency, seconds);
      return envelope * (getSine(frequency, seconds) + overtone);
    }),
  }));
  return normalisePeak(mixClips(clips.at(-1).startSeconds + noteSeconds, clips), peak);
}
