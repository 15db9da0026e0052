import { openActivity } from "../support/activities";
import { getButton, openTab, pressButton, setSlider } from "../support/controls";
import { expect, setOffline, test } from "../support/test";

test("tab and breathing, offline", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await setOffline(page, true);
  await openTab(page, "Activities");
  await capture(page, "tab");
  await openActivity(page, "Breathe");
  await capture(page, "breathing-ready");
  await pressButton(page, /Change pattern/);
  await capture(page, "breathing-settings");
  await pressButton(page, "Done");
  await pressButton(page, "Start");
  await expect(page.getByRole("heading", { name: "Breathe out" })).toBeVisible();
  await capture(page, "breathing-running");
  await pressButton(page, "Pause");
  await capture(page, "breathing-paused");
});

test("mindfulness", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openActivity(page, "Mindfulness");
  await setSlider(page, "How long?", 10);
  await capture(page, "mindfulness-settings");
  await pressButton(page, "Start");
  await expect(getButton(page, "Pause")).toBeVisible();
  await capture(page, "mindfulness-running");
  await pressButton(page, "Pause");
  await capture(page, "mindfulness-paused");
});

test("grounding", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openActivity(page, "Grounding");
  await page.getByRole("checkbox", { name: "Thing 1 of 5" }).click();
  await page.getByRole("checkbox", { name: "Thing 2 of 5" }).click();
  await capture(page, "grounding");
  for (const label of ["Next", "Next", "Next", "Next", "Finish"]) await pressButton(page, label);
  await capture(page, "finished");
});
