import { renderSummaryHtml } from "../../app/src/scenes/accountData/summaryHtml";
import { listDaysEnding } from "../../app/src/entities/days";
import { ENUMS, LIMITS } from "../../app/src/entities/generated/contract";
import {
  createSummary,
  MAX_SUMMARY_GOAL_COUNT,
  MAX_SUMMARY_NOTE_LENGTH,
  MAX_SUMMARY_WORRY_COUNT,
} from "../../app/src/entities/summary";
import { fillField } from "../support/controls";
import { openSettingsPage } from "../support/safety";
import { readSharedFile } from "../support/settings";
import { expect, test } from "../support/test";

/** Leaves room for a phone whose renderer draws the page larger than Chromium does. */
const PRINT_SCALE = 1.07;

async function countPdfPages(page, html) {
  await page.setContent(html);
  const pdf = await page.pdf({ format: "A4", scale: PRINT_SCALE, path: test.info().outputPath("summary.pdf") });
  return pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
}

/** Every section at its limit, in the widest Latin letter. */
function createLargestSummary() {
  const today = "2027-01-10";
  const createText = (length, index = "") => `${index}`.padEnd(length, "W");
  const createItems = (count, createFields) =>
    Array.from({ length: count }, (_, index) => ({
      id: index,
      created_at: "2025-01-01T12:00:00Z",
      ...createFields(index),
    }));
  const rows = {
    profiles: [{ nickname: createText(LIMITS.Nickname.maxLength), age_band: "15-17" }],
    mood_entries: listDaysEnding(today, 730).map((day, index) => ({
      logged_for: day,
      mood: 1 + (index % 5),
      emotions: [createText(30, index % 10)],
    })),
    worries: createItems(MAX_SUMMARY_WORRY_COUNT, () => ({
      title: createText(LIMITS.WorryTitle.maxLength),
      tags: ENUMS.FeelingTag,
      intensity: 10,
    })),
    goals: createItems(MAX_SUMMARY_GOAL_COUNT, () => ({ title: createText(80), target_per_week: 7 })),
    strategy_ratings: createItems(20, (index) => ({ item_id: index, is_helpful: true })),
  };
  const choices = {
    dayCount: 90,
    hasIdentity: true,
    hasMood: true,
    hasEmotions: true,
    hasStrategies: true,
    worryIds: rows.worries.map(({ id }) => id),
    goalIds: rows.goals.map(({ id }) => id),
    note: createText(MAX_SUMMARY_NOTE_LENGTH),
  };
  const strategies = createItems(20, () => ({ title: createText(80) }));
  return createSummary(choices, { today, strategies, getRows: (table) => rows[table] ?? [] });
}

test("the largest summary prints on one page", async ({ page }) => {
  expect(await countPdfPages(page, renderSummaryHtml(createLargestSummary()))).toBe(1);
});

test("a summary of two years prints on one page, with the member's markup as text", async ({ fretless, page }) => {
  const note = "I can’t sleep before exams. <img src=x><script>document.body.remove()</script>";
  const { page: appPage } = await fretless.openMember({ historyDayCount: 730 });
  await openSettingsPage(appPage, /^Summary to share/);
  await appPage.getByRole("radio", { name: "Last 90 days" }).click();
  for (const name of ["Feelings I picked most", "What has helped", "Nickname and age"]) {
    await appPage.getByRole("switch", { name }).click();
  }
  for (const checkbox of await appPage.getByRole("checkbox").all()) {
    if (await checkbox.isEnabled()) await checkbox.click();
  }
  await fillField(appPage, "What I’d like to talk about", note);

  expect(await countPdfPages(page, await readSharedFile(appPage, "Make my PDF"))).toBe(1);
  await expect(page.getByText(note)).toBeVisible();
  await expect(page.locator("script, link, [src], [href]")).toHaveCount(0);
});
