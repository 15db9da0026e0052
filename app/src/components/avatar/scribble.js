const CENTRE_X = 60;
const BASELINE_Y = 34;
const POINTS_PER_LOOP = 24;
const MAX_WAVE_INTENSITY = 3;

/** Uneven loops make a cloud; even ones would resemble a coil. Fixed, so that an avatar looks the same on every render. */
const LOOPS = [
  { scale: 0.5, lift: 0.25 },
  { scale: 0.62, lift: 0 },
  { scale: 1.15, lift: 0.05 },
  { scale: 0.65, lift: -0.1 },
  { scale: 1, lift: 0 },
  { scale: 0.55, lift: 0.4 },
  { scale: 0.95, lift: -0.05 },
  { scale: 0.4, lift: 0.3 },
];

function interpolateSmoothly(from, to, fraction) {
  return from + ((to - from) * (1 - Math.cos(fraction * Math.PI))) / 2;
}

function createWavePath(intensity) {
  const halfWaveCount = 2 + intensity * 2;
  const startX = CENTRE_X - halfWaveCount * 2.5;
  return `M${startX} ${BASELINE_Y - 4}q2.5-8 5 0${"t5 0".repeat(halfWaveCount - 1)}`;
}

function createLoopPath(intensity) {
  const loopCount = Math.round(2.2 + intensity * 0.45);
  const radius = 4 + intensity * 0.85;
  const width = 14 + intensity * 3.6;
  const pointCount = loopCount * POINTS_PER_LOOP;
  const points = Array.from({ length: pointCount + 1 }, (_, index) => {
    const position = index / POINTS_PER_LOOP;
    const [from, to] = [LOOPS[Math.floor(position)], LOOPS[Math.ceil(position)]];
    const loopRadius = radius * interpolateSmoothly(from.scale, to.scale, position % 1);
    const lift = radius * interpolateSmoothly(from.lift, to.lift, position % 1);
    const angle = position * 2 * Math.PI;
    const x = CENTRE_X + (index / pointCount - 0.5) * width - Math.sin(angle) * loopRadius;
    const y = BASELINE_Y - lift - loopRadius * (1 + Math.cos(angle));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join("L")}`;
}

/** SVG path of the scribble above a worry: a small wave up to intensity 3, then a cloud of loops that grows. */
export function createScribblePath(intensity) {
  return intensity <= MAX_WAVE_INTENSITY ? createWavePath(intensity) : createLoopPath(intensity);
}
