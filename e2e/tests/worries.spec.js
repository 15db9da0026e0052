import { fillField, getButton, openTab, pressButton, setSlider } from "../support/controls";
import { expect, listRows, requestApi, setOffline, test } from "../support/test";

async function fillNewWorry(page, title) {
  await openTab(page, "Worries");
  await pressButton(page, "Make a worry");
  await fillField(page, "Name your worry", title);
  await page.getByRole("checkbox", { name: "Anxiety" }).click();
}

async function chooseAvatarPart(page, partLabel, optionLabel) {
  await page.getByRole("radio", { name: partLabel, exact: true }).click();
  await page.getByRole("radio", { name: optionLabel }).click();
}

test("acceptance check 1: New account, Worries tab", async ({ fretless }) => {
  const { page } = await fretless.openMember();

  await openTab(page, "Worries");

  await expect(page.getByText("Nothing bugging you yet? Make your first worry.")).toBeVisible();
  await expect(getButton(page, "Make a worry")).toBeVisible();
});

test("acceptance check 2: Create a worry", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  const { items } = await requestApi(account, "GET", "/content-items");
  const anxietyStrategies = items.filter(({ type, tags }) => type === "strategy" && tags.includes("anxiety"));

  await fillNewWorry(page, "Exam stress");
  await setSlider(page, "How big does it feel?", 7);
  await chooseAvatarPart(page, "Shape", "spiky shape");
  await chooseAvatarPart(page, "Colour", "mint colour");
  await chooseAvatarPart(page, "Eyes", "tired eyes");
  await chooseAvatarPart(page, "Mouth", "frown mouth");
  await pressButton(page, "Save my worry");
  await pressButton(page, "Done");

  const row = getButton(page, "Exam stress, Anxiety, 7 out of 10");
  await expect(row.getByLabel("Mint spiky shape with tired eyes and a frown mouth")).toBeVisible();
  await row.click();
  await pressButton(page, /^Show \d+ more/);
  const strategyRows = getButton(page, /, \d+ min$/);
  await expect(strategyRows).toHaveCount(anxietyStrategies.length);
  for (const { title } of anxietyStrategies) await expect(strategyRows.getByText(title, { exact: true })).toBeVisible();
});

test("acceptance check 3: Existing worry, change intensity to 4", async ({ fretless }) => {
  const { page } = await fretless.openMember({ rows: { worries: [{ title: "Exam stress", intensity: 7 }] } });
  await pressButton(page, /^Exam stress/);

  await pressButton(page, "Edit worry");
  await setSlider(page, "How big does it feel?", 4);
  await pressButton(page, "Save changes");

  await expect(page.getByRole("img", { name: "How big it’s felt, out of 10: 7, then 4" })).toBeVisible();
});

test("a worry made offline reaches a second device within 15 s of reconnecting", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  const secondPage = await fretless.openDevice(account);
  await setOffline(page, true);
  await fillNewWorry(page, "Moving house");
  await pressButton(page, "Save my worry");
  await expect(page.getByRole("heading", { name: "Moving house" })).toBeVisible();

  await setOffline(page, false);

  await expect(getButton(secondPage, /^Moving house/)).toBeVisible({ timeout: 15_000 });
});

test("deleting a worry removes it from the server", async ({ fretless }) => {
  const { account, page } = await fretless.openMember({ rows: { worries: [{ title: "Exam stress" }] } });
  await pressButton(page, /^Exam stress/);

  await pressButton(page, "Delete worry");
  await pressButton(page, "Delete");

  await expect.poll(() => listRows(account, "worries")).toEqual([]);
});
