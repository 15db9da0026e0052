const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { escapeHtml } = require("../../dev/stack/inboxPage");
const { getLaunchOptions } = require("../support/chromium");
const { OUTPUT_DIRECTORY } = require("./variants");

const MAX_SHEET_WIDTH = 2000;
const MAX_SHEET_HEIGHT = 1750;

function renderSheet(imagePaths, imageWidth, columnCount) {
  const figures = imagePaths.map(
    (imagePath) => `<div>
      <div style="padding: 4px 0">${escapeHtml(path.basename(imagePath, ".png"))}</div>
      <img width="${imageWidth}" src="data:image/png;base64,${fs.readFileSync(imagePath, "base64")}">
    </div>`,
  );
  const columns = `repeat(${Math.min(columnCount, imagePaths.length)}, ${imageWidth}px)`;
  return `<main style="display: inline-grid; grid-template-columns: ${columns}; gap: 0 10px; padding: 0 10px 6px;
    background: #555; color: white; font: 15px sans-serif">${figures.join("")}</main>`;
}

async function writeVariantSheets(page, featureName, { name, viewport }) {
  const directory = path.join(OUTPUT_DIRECTORY, featureName, name);
  if (!fs.existsSync(directory)) return [];
  const imagePaths = fs
    .readdirSync(directory)
    .sort()
    .map((fileName) => path.join(directory, fileName));
  const columnCount = Math.round(MAX_SHEET_WIDTH / viewport.width);
  const imagesPerSheet = columnCount * Math.floor(MAX_SHEET_HEIGHT / viewport.height);

  const sheetPaths = [];
  for (let start = 0; start < imagePaths.length; start += imagesPerSheet) {
    const sheetPath = path.join(OUTPUT_DIRECTORY, `${featureName}-${name}-${sheetPaths.length + 1}.png`);
    await page.setContent(renderSheet(imagePaths.slice(start, start + imagesPerSheet), viewport.width, columnCount));
    await page.locator("main").screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}

/** Combines the screenshots of each scenario file and variant into labelled sheets, and returns their paths. */
async function writeContactSheets(variants) {
  const featureNames = fs.readdirSync(OUTPUT_DIRECTORY);
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  const sheetPaths = [];
  for (const featureName of featureNames) {
    for (const variant of variants) sheetPaths.push(...(await writeVariantSheets(page, featureName, variant)));
  }
  await browser.close();
  return sheetPaths;
}

module.exports = { writeContactSheets };
