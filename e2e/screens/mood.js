import { openTab, pressButton } from "../support/controls";
import { formatDayName } from "../support/dailyPlan";
import { expect, getDayBeforeToday, setOffline, test } from "../support/test";

const LONGEST_NOTE = "So much happened today and I want to remember all of it. ".repeat(9).slice(0, 500);

test("first check-in", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openTab(page, "Mood");
  await capture(page, "empty");
  await pressButton(page, "Check in now");
  await capture(page, "check-in-empty");
  await pressButton(page, "Next day");
  await pressButton(page, "Save check-in");
  await capture(page, "check-in-error");
});

test("mood with history", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ historyDayCount: 730 });
  await openTab(page, "Mood");
  await expect(page.getByText("Day by day")).toBeVisible();
  await capture(page, "full-7-days");
  for (const dayCount of [30, 90]) {
    await page.getByRole("radio", { name: `${dayCount} days` }).click();
    await capture(page, `full-${dayCount}-days`);
  }
  await pressButton(page, "Check in for today");
  await page.getByRole("radio", { name: "Low" }).click();
  await page.getByRole("checkbox", { name: "Nervous" }).click();
  await capture(page, "check-in-filled");
});

test("mood dipping, offline, with the longest note", async ({ fretless, capture }) => {
  const mood_entries = [0, 1, 3, 8, 9, 10, 12].map((age) => ({
    logged_for: getDayBeforeToday(age),
    mood: age < 7 ? 2 : 4,
    emotions: ["Overwhelmed", "Disappointed", "Embarrassed"],
    note: LONGEST_NOTE,
  }));
  const { page } = await fretless.openMember({ rows: { mood_entries } });
  await setOffline(page, true);
  await openTab(page, "Mood");
  await expect(page.getByText("Day by day")).toBeVisible();
  await capture(page, "dipping-offline");
  await pressButton(page, `${formatDayName(getDayBeforeToday(0))}, Low`);
  await capture(page, "entry-long-text");
});
