import { join } from "node:path";
import { encodeAudio, SAMPLE_RATE } from "./ffmpeg.mjs";
import { getSampleCount, getSine, normalisePeak, renderChime, renderSamples } from "./synthesis.mjs";

// 32 s is exactly 1,000 AAC frames at SAMPLE_RATE, so the encoder appends no padding at the loop boundary.
const LOOP_SECONDS = 32;
const CROSSFADE_SECONDS = 2;

/** Returns a seeded Lehmer generator of values in (-1, 1), so that the output is reproducible. */
function createNoise(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return (2 * state) / 2147483647 - 1;
  };
}

function createLowPassFilter() {
  let firstPole = 0;
  let secondPole = 0;
  return (sample, cutoffFrequency) => {
    const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffFrequency) / SAMPLE_RATE);
    firstPole += coefficient * (sample - firstPole);
    secondPole += coefficient * (firstPole - secondPole);
    return secondPole;
  };
}

/** Renders past LOOP_SECONDS and crossfades the excess into the start, at equal power. */
function renderNoiseLoop(getSample) {
  const samples = renderSamples(LOOP_SECONDS + CROSSFADE_SECONDS, getSample);
  const loopLength = getSampleCount(LOOP_SECONDS);
  const fadeLength = getSampleCount(CROSSFADE_SECONDS);
  for (let index = 0; index < fadeLength; index += 1) {
    const angle = (Math.PI / 2) * (index / fadeLength);
    samples[index] = samples[index] * Math.sin(angle) + samples[loopLength + index] * Math.cos(angle);
  }
  return normalisePeak(samples.subarray(0, loopLength), 0.45);
}

function renderRain() {
  const getNoise = createNoise(11);
  const [filterHigh, filterLow, filterDrops] = Array.from({ length: 3 }, createLowPassFilter);
  let dropLevel = 0;
  return renderNoiseLoop((seconds) => {
    dropLevel = getNoise() > 0.997 ? Math.abs(getNoise()) ** 3 : dropLevel * 0.992;
    const background = 0.3 * filterHigh(getNoise(), 4200) + filterLow(getNoise(), 500);
    return background * (1 + 0.1 * getSine(1 / 16, seconds)) + filterDrops(dropLevel * getNoise(), 3600);
  });
}

function renderWaves() {
  const getNoise = createNoise(23);
  const filterNoise = createLowPassFilter();
  return renderNoiseLoop((seconds) => {
    const phaseShiftedSeconds = seconds + 0.7 * getSine(1 / 8, seconds - 2);
    const amplitude = getSine(1 / 16, phaseShiftedSeconds) ** 2 * (0.85 + 0.15 * getSine(1 / 32, seconds));
    return filterNoise(getNoise(), 380 + 1500 * amplitude ** 2) * (0.3 + 0.7 * amplitude);
  });
}

/** Every oscillator completes a whole number of cycles in LOOP_SECONDS, so no crossfade is needed. */
export function renderDrone() {
  const samples = renderSamples(LOOP_SECONDS, (seconds) =>
    [131, 196.5, 262, 327.5, 393, 589.5].reduce((sum, frequency, index) => {
      const gain = (0.7 + 0.3 * getSine((1 + (index % 3)) / LOOP_SECONDS, seconds + 5 * index)) / (1 + index / 2);
      return sum + gain * (getSine(frequency, seconds) + 0.3 * getSine(frequency + 0.25, seconds));
    }, 0),
  );
  return normalisePeak(samples, 0.3);
}

function renderBell() {
  const samples = renderSamples(5, (seconds) => {
    const partials = [1, 1.004, 2.71, 5.15].map(
      (ratio) => (getSine(392 * ratio, seconds) * Math.exp(-0.55 * ratio * seconds)) / ratio ** 1.3,
    );
    return Math.min(1, seconds / 0.008, (5 - seconds) / 1.5) * partials.reduce((sum, partial) => sum + partial);
  });
  return normalisePeak(samples, 0.5);
}

const BREATHING_CUE = { intervalSeconds: 0.22, noteSeconds: 1.1, attackSeconds: 0.08, peak: 0.35 };

const SOUND_RENDERERS = {
  breatheIn: () => renderChime({ ...BREATHING_CUE, frequencies: [392, 523.25] }),
  hold: () => renderChime({ ...BREATHING_CUE, frequencies: [440], peak: 0.22 }),
  breatheOut: () => renderChime({ ...BREATHING_CUE, frequencies: [392, 261.63] }),
  chatAlert: () =>
    renderChime({ frequencies: [659.25, 784, 1046.5], intervalSeconds: 0.12, noteSeconds: 0.7, peak: 0.6 }),
  bell: renderBell,
  rain: renderRain,
  waves: renderWaves,
  drone: renderDrone,
};

export function writeSounds(outputDirectory) {
  for (const [name, renderSound] of Object.entries(SOUND_RENDERERS)) {
    encodeAudio(renderSound(), join(outputDirectory, `${name}.m4a`), "56k");
  }
}
