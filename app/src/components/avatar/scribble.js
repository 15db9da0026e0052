const CENTRE_X = 60;
const BASELINE_Y = 35;
const POINTS_PER_LOOP = 20;
const MAX_WAVE_INTENSITY = 3;

/** Relative loop sizes, fixed so that an avatar looks the same on every render. */
const LOOP_SCALES = [0.6, 0.8, 1.15, 0.75, 1, 0.85, 0.95, 0.7, 0.6];

function createWavePath(intensity) {
  const halfWaveCount = 2 + intensity * 2;
  const startX = CENTRE_X - halfWaveCount * 2.5;
  return `M${startX} ${BASELINE_Y - 5}q2.5-8 5 0${"t5 0".repeat(halfWaveCount - 1)}`;
}

function createLoopPath(intensity) {
  const loopCount = Math.round(2.6 + intensity * 0.5);
  const radius = 3.6 + intensity;
  const width = 12 + intensity * 3.4;
  const pointCount = loopCount * POINTS_PER_LOOP;
  const points = Array.from({ length: pointCount + 1 }, (_, index) => {
    const loopPosition = index / POINTS_PER_LOOP;
    const loopIndex = Math.floor(loopPosition);
    const blend = loopPosition - loopIndex;
    const scale = LOOP_SCALES[loopIndex] * (1 - blend) + LOOP_SCALES[Math.min(loopIndex + 1, loopCount)] * blend;
    const angle = loopPosition * 2 * Math.PI;
    const x = CENTRE_X + (index / pointCount - 0.5) * width - Math.sin(angle) * radius * scale;
    const y = BASELINE_Y - radius * scale * (1 - Math.cos(angle));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join("L")}`;
}

/** SVG path of the scribble above a worry: a small wave up to intensity 3, then a cloud of loops that grows. */
export function createScribblePath(intensity) {
  return intensity <= MAX_WAVE_INTENSITY ? createWavePath(intensity) : createLoopPath(intensity);
}
