import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { parse } from "yaml";
import { encodeVideo } from "./ffmpeg.mjs";
import { OUTLINE_COLOUR, renderText, SPRITE_RENDERERS } from "./sprites.mjs";

const FRAME_RATE = 24;
const GROUND_Y = 440;
const DEFAULT_TRANSITION_SECONDS = 0.8;
const HEADING_FADE_SECONDS = 0.4;
const SPRITE_DEFAULTS = { y: GROUND_Y, scale: 1, opacity: 0 };
const FONT_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf",
);

/** Applies smoothstep easing to `progress`, clamped to [0, 1]. */
function easeProgress(progress) {
  const clamped = Math.max(0, Math.min(1, progress));
  return clamped * clamped * (3 - 2 * clamped);
}

/** Reads the storyboard of `slug` and resolves each keyframe's `at: [paragraphIndex, sentenceIndex]` to seconds. */
function loadStoryboard(slug, cues) {
  const storyboard = parse(readFileSync(new URL(`storyboards/${slug}.yaml`, import.meta.url), "utf8"));
  const keyframes = storyboard.keyframes.map(({ at, delaySeconds = 0, ...keyframe }) => {
    const cue = cues.find(({ paragraphIndex, sentenceIndex }) => paragraphIndex === at[0] && sentenceIndex === at[1]);
    if (!cue) throw new Error(`storyboards/${slug}.yaml: at [${at}] matches no sentence of the transcript`);
    return { ...keyframe, startSeconds: cue.startSeconds + delaySeconds };
  });
  return { ...storyboard, keyframes };
}

/** Applies the started keyframes in order: numbers are interpolated, other values change at once. */
function getSpriteState(name, { sprites, keyframes }, seconds) {
  const state = { ...SPRITE_DEFAULTS, ...sprites[name] };
  for (const { startSeconds, transitionSeconds = DEFAULT_TRANSITION_SECONDS, set } of keyframes) {
    if (startSeconds > seconds) continue;
    const progress = easeProgress((seconds - startSeconds) / transitionSeconds);
    for (const [key, target] of Object.entries(set?.[name] ?? {})) {
      const current = state[key] ?? 0;
      state[key] = typeof target === "number" ? current + (target - current) * progress : target;
    }
  }
  return state;
}

function renderHeading({ heading, keyframes }, seconds) {
  const headings = [{ heading, startSeconds: -Infinity }, ...keyframes.filter((keyframe) => keyframe.heading)];
  const index = headings.findLastIndex(({ startSeconds }) => startSeconds <= seconds);
  const secondsToNearestChange = Math.min(
    seconds - headings[index].startSeconds,
    (headings[index + 1]?.startSeconds ?? Infinity) - seconds,
  );
  const opacity = easeProgress(secondsToNearestChange / HEADING_FADE_SECONDS);
  return `<g transform="translate(480 0)" opacity="${opacity}">${renderText(headings[index].heading, { y: 84, size: 52 })}</g>`;
}

function renderFrame(storyboard, seconds) {
  const sprites = Object.keys(storyboard.sprites)
    .map((name) => getSpriteState(name, storyboard, seconds))
    .filter(({ opacity }) => opacity > 0)
    .map(
      (state) => `<g transform="translate(${state.x} ${state.y}) scale(${state.scale})" opacity="${state.opacity}">
        ${SPRITE_RENDERERS[state.type](state, seconds)}</g>`,
    );
  const drift = 14 * Math.sin(seconds / 4);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <rect width="960" height="540" fill="${storyboard.background}"/>
    <g fill="#fff" opacity="0.4"><circle cx="${70 + drift}" cy="170" r="150"/><circle cx="${900 - drift}" cy="350" r="190"/></g>
    <path d="M0 ${GROUND_Y - 12}q480-28 960 0V540H0Z" fill="${storyboard.ground}"/>
    <g fill="none" stroke="${OUTLINE_COLOUR}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"
      font-family="Source Sans 3" font-weight="700" text-anchor="middle">
      ${sprites.join("")}${renderHeading(storyboard, seconds)}
    </g></svg>`;
}

export function writeVideo({ slug, narration, temporaryDirectory, outputPath }) {
  const storyboard = loadStoryboard(slug, narration.cues);
  for (let index = 0; index < narration.durationSeconds * FRAME_RATE; index += 1) {
    writeFileSync(join(temporaryDirectory, `${index}.svg`), renderFrame(storyboard, index / FRAME_RATE));
  }
  // A private Fontconfig file exposes the app's font to ffmpeg without installing it.
  const fontConfigPath = join(temporaryDirectory, "fonts.conf");
  writeFileSync(
    fontConfigPath,
    `<fontconfig><dir>${dirname(FONT_PATH)}</dir><cachedir>${temporaryDirectory}</cachedir></fontconfig>`,
  );
  const framePattern = join(temporaryDirectory, "%d.svg");
  encodeVideo({ framePattern, frameRate: FRAME_RATE, fontConfigPath, samples: narration.samples, outputPath });
}
