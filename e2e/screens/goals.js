import { pressButton } from "../support/controls";
import { getQuestCheckboxes } from "../support/dailyPlan";
import { expect, getDayBeforeToday, setOffline, test } from "../support/test";

const LONGEST_TITLE = "Walk the long way home from school with my headphones in and my phone in my bag!";

test("first goal", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await pressButton(page, "Goals");
  await expect(getQuestCheckboxes(page)).toHaveCount(3);
  await capture(page, "list-empty");
  await pressButton(page, "New goal");
  await page.getByRole("switch", { name: "Set an end date" }).click();
  await capture(page, "editor-empty");
  await pressButton(page, "Save my goal");
  await capture(page, "editor-error");
});

test("goals with history", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ historyDayCount: 730 });
  await pressButton(page, "Goals");
  await expect(getQuestCheckboxes(page)).toHaveCount(3);
  await capture(page, "list-full");
  await page
    .getByRole("button", { name: / · \d.* days?/ })
    .first()
    .click();
  await capture(page, "detail-full");
});

test("ended goal, offline, with the longest title", async ({ fretless, capture }) => {
  const goal = { title: LONGEST_TITLE, target_per_week: 7, end_date: getDayBeforeToday(2) };
  const { page } = await fretless.openMember({ rows: { goals: [goal] } });
  await expect(getQuestCheckboxes(page)).toHaveCount(3);
  await setOffline(page, true);
  await pressButton(page, "Goals");
  await capture(page, "list-offline");
  await pressButton(page, /^Walk the long way/);
  await capture(page, "detail-long-text");
  await pressButton(page, "Delete goal");
  await capture(page, "delete");
});
