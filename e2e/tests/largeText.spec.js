import { fillField, getButton, openTab, pressButton } from "../support/controls";
import { setFontScale } from "../support/fontScale";
import { expect, listRows, test } from "../support/test";

async function openWithLargeText(fretless, account) {
  const page = await fretless.openDevice(account, { viewport: { width: 320, height: 568 } });
  await setFontScale(page, 2);
  return page;
}

/** Playwright would scroll to a hidden control, so the button must first be wholly on screen. */
async function pressWithoutScrolling(page, name) {
  await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  await pressButton(page, name);
}

async function openWorryEditor(page) {
  await openTab(page, "Worries");
  await pressButton(page, "Make a worry");
}

test("the simulation doubles text, up to its maxFontSizeMultiplier", async ({ fretless }) => {
  const page = await openWithLargeText(fretless);

  await expect(page.getByText("No ads. No tracking.")).toHaveCSS("font-size", "28px");
  await expect(page.getByText("Need help now")).toHaveCSS("font-size", "16.8px");
});

test.describe("regression case 23: 200% text at 320 pt wide", () => {
  test("the help bar opens the emergency number", async ({ fretless }) => {
    const page = await openWithLargeText(fretless, await fretless.createMember());

    await pressWithoutScrolling(page, "Need help now");

    await expect(page.getByRole("dialog").getByRole("button", { name: /000/ })).toBeInViewport({ ratio: 1 });
  });

  test("the help pill opens the help sheet from a form", async ({ fretless }) => {
    const page = await openWithLargeText(fretless, await fretless.createMember());
    await openWorryEditor(page);

    await pressWithoutScrolling(page, "Need help now");

    await expect(page.getByRole("dialog", { name: "Someone will listen" })).toBeVisible();
  });

  test("Save saves a worry", async ({ fretless }) => {
    const account = await fretless.createMember();
    const page = await openWithLargeText(fretless, account);
    await openWorryEditor(page);
    await fillField(page, "Name your worry", "Exam stress");
    await page.getByRole("checkbox", { name: "Anxiety" }).click();

    await pressWithoutScrolling(page, "Save my worry");

    await expect.poll(() => listRows(account, "worries")).toMatchObject([{ title: "Exam stress" }]);
  });
});
