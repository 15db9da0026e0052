// Each sprite renders SVG around its own origin. Sprites that stand on the ground have the origin at their base.
import { readFileSync } from "node:fs";
import { getSine } from "./synthesis.mjs";

const { colours, shapes, eyes, mouths } = JSON.parse(readFileSync(new URL("avatarParts.json", import.meta.url)));

export const OUTLINE_COLOUR = "#134449";

const renderRepeated = (count, renderItem) => Array.from({ length: count }, (_, index) => renderItem(index)).join("");

export function renderText(text, { y, size }) {
  const escapedText = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<text y="${y}" font-size="${size}" fill="${OUTLINE_COLOUR}" stroke="none">${escapedText}</text>`;
}

/** Unlike the app's static scribble, this one moves and accepts a fractional `intensity` (0 to 10). */
function renderScribble(intensity, seconds) {
  // Below intensity 4 the loops open into a wave, since small loops resemble a knot.
  const loopRatio = Math.max(0, Math.min(1, (intensity - 3) / 2));
  const points = Array.from({ length: 141 }, (_, index) => {
    const progress = index / 140;
    const angle = progress * 14 * Math.PI + seconds * 2;
    const radius = (2 + intensity) * (0.45 + 0.55 * Math.sin(progress * Math.PI)) * (1 + 0.2 * Math.sin(angle * 0.37));
    const x = 60 + (progress - 0.5) * (36 + intensity * 1.8) + loopRatio * radius * Math.cos(angle);
    return `${x.toFixed(2)},${(31 - intensity + radius * Math.sin(angle)).toFixed(2)}`;
  });
  return `<polyline points="${points.join(" ")}" stroke-width="1.7" opacity="${Math.min(1, intensity)}"/>`;
}

function renderAvatar({ shape, colour, face, intensity = 0, tremor = 0, bounce = 0, phase = 0 }, seconds) {
  const [eyeName, mouthName] = face;
  const localSeconds = seconds + phase;
  const isBlinking = localSeconds % 3.7 > 3.56;
  const stretch = 0.018 * getSine(0.35, localSeconds);
  const offsetX = tremor * getSine(5, localSeconds);
  const offsetY = -bounce * Math.abs(getSine(0.9, localSeconds));
  const transform = `translate(${offsetX} ${offsetY}) rotate(${1.6 * getSine(0.22, localSeconds)})
    scale(${1 - stretch} ${1 + stretch}) translate(-60 -117)`;
  return `<ellipse rx="33" ry="4" fill="${OUTLINE_COLOUR}" stroke="none" opacity="0.13"/>
    <g transform="${transform}" stroke-width="2.6">
      ${renderScribble(intensity, localSeconds)}
      <path d="${shapes[shape]}" fill="${colours[colour]}"/>
      <g fill="#E8707A" stroke="none" opacity="0.38">
        <ellipse cx="38" cy="91" rx="5" ry="3"/><ellipse cx="82" cy="91" rx="5" ry="3"/>
      </g>
      ${eyes[isBlinking ? "calm" : eyeName]}${mouths[mouthName]}
    </g>`;
}

/** `tail` is the horizontal direction of a speech bubble's tail (-1 or 1); without it the label is a plain pill. */
function renderLabel({ text, width, colour, tail }, seconds) {
  const fill = colours[colour] ?? "#fff";
  const tailPath = tail
    ? `<path transform="scale(${tail} 1)" d="M${width / 2 - 76} 31l44 30-10-30" fill="${fill}"/>`
    : "";
  return `<g transform="translate(0 ${2 * getSine(0.3, seconds + width)})">
    <rect x="${-width / 2}" y="-34" width="${width}" height="68" rx="28" fill="${fill}"/>
    ${tailPath}${renderText(text, { y: 12, size: 36 })}</g>`;
}

/** `lineCount` is fractional: the last line is drawn in proportion. */
function renderPage({ lineCount }) {
  const lines = renderRepeated(5, (index) => {
    const progress = Math.max(0, Math.min(1, lineCount - index));
    const length = progress * (index % 2 ? 100 : 128);
    return `<path d="M-64 ${-196 + index * 38}h${length}" stroke-width="9" opacity="${Math.min(0.7, progress * 4)}"/>`;
  });
  return `<g transform="rotate(3)"><rect x="-96" y="-240" width="192" height="236" rx="18" fill="#fff"/>${lines}</g>`;
}

function renderRings({ colour }) {
  return renderRepeated(
    3,
    (index) => `<circle r="${100 + index * 26}" fill="${colours[colour]}" stroke="none" opacity="0.3"/>`,
  );
}

function renderAlarm(_, seconds) {
  return `<g transform="rotate(${12 * getSine(2, seconds)} 0 -50)">
    <circle cy="44" r="13" fill="#fff"/><circle cy="-56" r="8" fill="#fff"/>
    <path d="M-54 38c14-14 14-28 14-46a40 42 0 0 1 80 0c0 18 0 32 14 46Z" fill="${colours.apricot}"/></g>
    <path d="M-74-36q-14 26 0 52M74-36q14 26 0 52" opacity="${0.6 + 0.4 * getSine(1, seconds)}"/>`;
}

function renderStairs() {
  return `<path d="M0 0v-44h150v-44h150v-44h150V0Z" fill="${colours.sun}"/>`;
}

/** `level` runs from 0 to 1. */
function renderThermometer({ level }) {
  const fill = `rgb(${Math.round(110 + 130 * level)} ${Math.round(195 - 85 * level)} ${Math.round(235 - 135 * level)})`;
  return `<path d="M-22-62v-190a22 22 0 0 1 44 0v190a36 36 0 1 1-44 0Z" fill="#fff"/>
    <path d="M0-36v${-40 - 174 * level}" stroke="${fill}" stroke-width="20"/>
    <circle cy="-34" r="24" fill="${fill}" stroke="none"/>`;
}

function renderRainCloud({ rainOpacity, fallHeight }, seconds) {
  const drops = renderRepeated(7, (index) => {
    const progress = (seconds * 0.9 + index * 0.43) % 1;
    const opacity = rainOpacity * Math.sin(progress * Math.PI);
    return `<path d="M${-66 + index * 22} ${26 + progress * fallHeight}v14" stroke="#4A9CC0" opacity="${opacity}"/>`;
  });
  return `${drops}<path d="M-66 26a27 27 0 0 1-2-54 40 40 0 0 1 70-14 32 32 0 0 1 54 12 28 28 0 0 1 8 56Z" fill="#B4C3D6"/>`;
}

function renderSun(_, seconds) {
  const rays = renderRepeated(10, (index) => `<path transform="rotate(${index * 36 + seconds * 6})" d="M0 56v14"/>`);
  return `<circle r="42" fill="${colours.sun}"/>${rays}`;
}

export const SPRITE_RENDERERS = {
  avatar: renderAvatar,
  label: renderLabel,
  page: renderPage,
  rings: renderRings,
  alarm: renderAlarm,
  stairs: renderStairs,
  thermometer: renderThermometer,
  rainCloud: renderRainCloud,
  sun: renderSun,
};
