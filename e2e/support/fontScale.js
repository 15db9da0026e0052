/** Sets the simulated system text size of `page`; 2 is 200%. */
export function setFontScale(page, fontScale) {
  return page.evaluate((scale) => window.fretlessSetFontScale(scale), fontScale);
}
