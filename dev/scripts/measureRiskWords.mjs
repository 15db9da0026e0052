// Usage: node dev/scripts/measureRiskWords.mjs FILE...
// Each FILE is a JSON array of texts. Prints the share that findRiskCategory matches, and never a text.
import { readFileSync } from "node:fs";

import { findRiskCategory } from "../../app/src/entities/riskWords.js";

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error("Usage: node dev/scripts/measureRiskWords.mjs FILE...");
  process.exit(1);
}

for (const filePath of filePaths) {
  const texts = JSON.parse(readFileSync(filePath, "utf8"));
  const matchCount = texts.filter((text) => findRiskCategory(text)).length;
  console.log(`${filePath}: ${matchCount} of ${texts.length} (${((100 * matchCount) / texts.length).toFixed(2)}%)`);
}
