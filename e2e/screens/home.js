import { pressButton } from "../support/controls";
import { getFace, getQuestCheckboxes } from "../support/dailyPlan";
import { expect, getDayBeforeToday, setOffline, test } from "../support/test";

const LONGEST_NICKNAME = "Alexandria-Wilhelmina the 3rd!";

test("home of a new member", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await expect(getQuestCheckboxes(page)).toHaveCount(3);
  await capture(page, "empty");
  await page
    .getByRole("button", { name: /\+\d+ XP/ })
    .first()
    .click();
  await capture(page, "quest-options");
  await pressButton(page, "Skip today");
  await setOffline(page, true);
  await getFace(page, "Okay").click();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await capture(page, "offline");
});

test("home with history", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ historyDayCount: 730 });
  await expect(getQuestCheckboxes(page)).toHaveCount(3);
  await capture(page, "full", { hasTabletLayout: true });
});

test("home with the longest text and every notice", async ({ fretless, capture }) => {
  const emotions = ["Overwhelmed", "Disappointed", "Embarrassed"];
  const { page } = await fretless.openMember({
    nickname: LONGEST_NICKNAME,
    profile: { stage: "contemplation", stage_assessed_at: `${getDayBeforeToday(40)}T12:00:00.000Z` },
    rows: { mood_entries: [0, 1, 2].map((age) => ({ logged_for: getDayBeforeToday(age), mood: 1, emotions })) },
  });
  await expect(getQuestCheckboxes(page)).toHaveCount(3);
  await capture(page, "long-text");
});

test("home reaching a level", async ({ fretless, capture }) => {
  const quests = [50, 49].map((xp, slot_index) => ({
    day: getDayBeforeToday(1),
    slot_index,
    template_id: "0e6f1f0c-52a1-4a55-8d0e-6d1f6f2b9c40",
    status: "done",
    xp,
  }));
  const { page } = await fretless.openMember({ rows: { quests } });
  await getQuestCheckboxes(page).first().click();
  await expect(page.getByText("You’ve reached level 2")).toBeVisible();
  await capture(page, "level-up");
});

test("home without quest templates", async ({ fretless, capture }) => {
  const page = await fretless.openDevice(await fretless.createMember(), {
    prepare: (context) => context.route("**/quest-templates", (route) => route.abort()),
  });
  await expect(page.getByText("Your quests aren’t here yet")).toBeVisible();
  await capture(page, "error");
});
