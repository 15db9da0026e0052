// Draws app/assets/icons/ from the resting worry avatar. Usage: node dev/scripts/drawIcons.js
const path = require("node:path");
const { chromium } = require("@playwright/test");

const { getLaunchOptions } = require("../../e2e/support/chromium");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../app/assets/icons");
const OUTLINE_COLOUR = "#134449";
const POINT_COUNT = 10;

/** Returns the spiky avatar's outline, centred on the origin, with rounded tips. */
function createBodyPath() {
  const formatPoint = (radius, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINT_COUNT;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  };
  const spikes = Array.from({ length: POINT_COUNT }, (_, index) =>
    [
      formatPoint(31, index - 0.5),
      "L",
      formatPoint(38, index - 0.13),
      "Q",
      formatPoint(41, index),
      formatPoint(38, index + 0.13),
    ].join(" "),
  );
  return `M${spikes.join(" L")}Z`;
}

const BODY_PATH = createBodyPath();
const FACE_PATH = "M-19 -4q6 8 13 0M6 -4q7 8 13 0M-8 10q8 9 16 0";

const COLOUR_AVATAR = `
  <path d="${BODY_PATH}" fill="#F9B98A" stroke="${OUTLINE_COLOUR}" stroke-width="3"/>
  <g fill="#F0786E" opacity="0.5"><ellipse cx="-20" cy="8" rx="5.5" ry="3.5"/><ellipse cx="20" cy="8" rx="5.5" ry="3.5"/></g>
  <path d="${FACE_PATH}" fill="none" stroke="${OUTLINE_COLOUR}" stroke-width="3.4"/>`;

// Android tints these by their alpha channel, so the face is cut out.
const SILHOUETTE = `
  <mask id="face"><path d="${BODY_PATH}" fill="#fff"/><path d="${FACE_PATH}" fill="none" stroke="#000" stroke-width="5"/></mask>
  <path d="${BODY_PATH}" fill="#fff" mask="url(#face)"/>`;

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1"><stop stop-color="#548794"/><stop offset="1" stop-color="#345D68"/></linearGradient>
  <rect x="-60" y="-60" width="120" height="120" fill="url(#background)"/>`;

// The avatar is 82 units wide. An adaptive icon's mask keeps only the central 61% of `viewBoxSize`.
const ICONS = [
  { name: "icon", pixelSize: 1024, viewBoxSize: 104, markup: BACKGROUND + COLOUR_AVATAR },
  { name: "adaptiveForeground", pixelSize: 1024, viewBoxSize: 152, markup: COLOUR_AVATAR },
  { name: "adaptiveMonochrome", pixelSize: 1024, viewBoxSize: 152, markup: SILHOUETTE },
  { name: "splash", pixelSize: 1024, viewBoxSize: 88, markup: COLOUR_AVATAR },
  { name: "notification", pixelSize: 96, viewBoxSize: 86, markup: SILHOUETTE },
];

async function drawIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, pixelSize, viewBoxSize, markup } of ICONS) {
    const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(" ");
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round"><g transform="rotate(-7)">${markup}</g></svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

drawIcons();
