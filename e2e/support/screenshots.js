import path from "node:path";
import { test } from "@playwright/test";
import { OUTPUT_DIRECTORY, selectVariants } from "../screenshots/variants";
import { waitForStableRender } from "./rendering";

/** Saves `<scenario file>/<variant>/<name>.png` for each selected variant, then restores the page's size and theme. */
export async function saveScreenshots(page, name, { hasTabletLayout = false } = {}) {
  const featureName = path.basename(test.info().file, ".js");
  const originalViewport = page.viewportSize();
  const variants = selectVariants(process.env.SCREENSHOT_VARIANTS).filter(
    ({ size }) => size !== "tablet" || hasTabletLayout,
  );

  for (const { name: variantName, colorScheme, viewport } of variants) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForStableRender(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, featureName, variantName, `${name}.png`) });
  }

  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: "light" });
  await waitForStableRender(page);
}
