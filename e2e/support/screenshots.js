import path from "node:path";
import { test } from "@playwright/test";
import { OUTPUT_DIRECTORY, selectVariants } from "../screenshots/variants";
import { setFontScale } from "./fontScale";
import { waitForStableRender } from "./rendering";

/** Saves `<scenario file>/<variant>/<name>.png` for each selected variant, then restores the page's settings. */
export async function saveScreenshots(page, name, { hasTabletLayout = false } = {}) {
  const featureName = path.basename(test.info().file, ".js");
  const originalViewport = page.viewportSize();
  const variants = selectVariants(process.env.SCREENSHOT_VARIANTS).filter(
    ({ size }) => size !== "tablet" || hasTabletLayout,
  );

  for (const { name: variantName, colorScheme, viewport, fontScale } of variants) {
    await page.setViewportSize(viewport);
    await setFontScale(page, fontScale);
    await page.emulateMedia({ colorScheme });
    await waitForStableRender(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, featureName, variantName, `${name}.png`) });
  }

  await page.setViewportSize(originalViewport);
  await setFontScale(page, 1);
  await page.emulateMedia({ colorScheme: "light" });
  await waitForStableRender(page);
}
