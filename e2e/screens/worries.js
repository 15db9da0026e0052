import { openTab, pressButton, setSlider } from "../support/controls";
import { typeWorry } from "../support/safety";
import { expect, setOffline, test } from "../support/test";

const LONGEST_TITLE = "Worrying that everyone in the group chat secretly hates me!!";

test("first worry", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openTab(page, "Worries");
  await capture(page, "list-empty");
  await pressButton(page, "Make a worry");
  await capture(page, "editor-empty");
  await page.getByRole("textbox", { name: "Name your worry" }).fill("Exam stress");
  await page.getByRole("checkbox", { name: "Anxiety" }).click();
  await setSlider(page, "How big does it feel?", 8);
  await page.getByRole("radio", { name: "Eyes", exact: true }).click();
  await capture(page, "editor-filled");
  await pressButton(page, "Save my worry");
  await expect(page.getByRole("heading", { name: "Things to try" })).toBeVisible();
  await capture(page, "saved");
});

test("unfinished worry", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await typeWorry(page, "Moving house");
  await pressButton(page, "Back");
  await pressButton(page, "Make a worry");
  await expect(page.getByText("Picking up where you left off")).toBeVisible();
  await capture(page, "editor-restored-draft");
  await page.getByRole("textbox", { name: "Name your worry" }).clear();
  await pressButton(page, "Save my worry");
  await page.getByText("Pick at least one feeling.").scrollIntoViewIfNeeded();
  await capture(page, "editor-errors");
});

test("strategy", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ rows: { worries: [{ title: "Exam stress" }] } });
  await pressButton(page, /^Exam stress/);
  await page
    .getByRole("button", { name: /\d min/ })
    .first()
    .click();
  await capture(page, "strategy-overview");
  await pressButton(page, "Start");
  await pressButton(page, "Next");
  await capture(page, "strategy-step");
  while (await page.getByRole("button", { name: "Next" }).isVisible()) await pressButton(page, "Next");
  await pressButton(page, "Finish");
  await capture(page, "strategy-feedback");
});

test("worries with history", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ historyDayCount: 90 });
  await openTab(page, "Worries");
  await capture(page, "list-full");
  await pressButton(page, /^What works for me/);
  await capture(page, "helpful-strategies");
  await pressButton(page, "Back");
  await page
    .getByRole("button", { name: /out of 10$/ })
    .last()
    .click();
  await capture(page, "detail");
  await pressButton(page, "Rate it now");
  await capture(page, "rating");
  await pressButton(page, "Close");
  await pressButton(page, "Delete worry");
  await capture(page, "delete");
});

test("longest worry, offline", async ({ fretless, capture }) => {
  const tags = ["anxiety", "sadness", "overwhelm", "anger", "loneliness", "stress", "other"];
  const { page } = await fretless.openMember({ rows: { worries: [{ title: LONGEST_TITLE, tags, intensity: 10 }] } });
  await setOffline(page, true);
  await openTab(page, "Worries");
  await capture(page, "list-longest-offline");
  await pressButton(page, /^Worrying/);
  await capture(page, "detail-longest");
  await pressButton(page, "Mark resolved");
  await capture(page, "detail-resolved");
  await pressButton(page, "Back");
  await capture(page, "list-all-resolved");
  await pressButton(page, /^What works for me/);
  await capture(page, "helpful-strategies-empty");
});
