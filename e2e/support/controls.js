/** Locates a button by its whole accessible name, or by a regular expression. */
export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function fillField(page, name, value) {
  return page.getByRole("textbox", { name, exact: true }).fill(value);
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** Taps the track of the slider `name` at `value`. */
export async function setSlider(page, name, value) {
  const slider = page.getByRole("slider", { name });
  const minimum = Number(await slider.getAttribute("aria-valuemin"));
  const maximum = Number(await slider.getAttribute("aria-valuemax"));
  const { width, height } = await slider.boundingBox();
  const x = Math.min(Math.max((width * (value - minimum)) / (maximum - minimum), 2), width - 2);
  await slider.click({ position: { x, y: height / 2 } });
}
