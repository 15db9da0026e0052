import { listIsoWeekDays } from "../../app/src/entities/days";
import { getButton, openTab, pressButton } from "../support/controls";
import { formatDayName, getFace, getQuestCheckboxes } from "../support/dailyPlan";
import { expect, getDayBeforeToday, listRows, requestApi, setOffline, test, writeRows } from "../support/test";

const GOAL_ID = "7b0c8f0e-3f0a-4b6e-9d53-2f4d1c6a8e11";
const FUTURE_MESSAGE = "That day hasn’t happened yet. Pick today or an earlier day.";

async function getServerXp(account) {
  return (await requestApi(account, "GET", `/profiles/${account.userId}`)).xp;
}

test("acceptance check 4: Mood already logged today, log again", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  await getFace(page, "Good").click();
  await expect.poll(() => listRows(account, "mood_entries")).toMatchObject([{ mood: 4 }]);

  await getFace(page, "Low").click();

  await expect
    .poll(() => listRows(account, "mood_entries"))
    .toMatchObject([{ logged_for: getDayBeforeToday(0), mood: 2 }]);
  await openTab(page, "Mood");
  await expect(getButton(page, /^Today: Low/)).toBeVisible();
  await expect(page.getByText("You checked in on 1 of the last 30 days")).toBeVisible();
});

test("acceptance check 5: Log mood for tomorrow's date", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  await openTab(page, "Mood");
  await pressButton(page, "Check in now");
  await getFace(page, "Good").click();

  await pressButton(page, "Next day");

  await expect(page.getByRole("alert")).toHaveText(FUTURE_MESSAGE);
  await expect(page.getByText("Today", { exact: true }).filter({ visible: true }).last()).toBeVisible();
  await expect(writeRows(account, { mood_entries: [{ mood: 4, logged_for: getDayBeforeToday(-1) }] })).rejects.toThrow(
    "date_in_future",
  );
  expect(await listRows(account, "mood_entries")).toEqual([]);
});

test("acceptance check 6: Goal with target 3/week, two days checked, check a third", async ({ fretless }) => {
  const today = getDayBeforeToday(0);
  const otherDays = listIsoWeekDays(today).filter((day) => day !== today);
  const { account, page } = await fretless.openMember({
    rows: {
      goals: [{ id: GOAL_ID, title: "Walk after school", target_per_week: 3 }],
      goal_checks: otherDays.slice(0, 2).map((day) => ({ goal_id: GOAL_ID, day })),
    },
  });
  await pressButton(page, "Goals");
  const ring = getButton(page, /^Walk after school/).getByRole("progressbar");
  await expect(ring).toHaveText("67%");
  await expect(page.getByText("20 / 100 XP").last()).toBeVisible();

  await page.getByRole("checkbox", { name: formatDayName(today) }).click();

  await expect(ring).toHaveText("100%");
  await expect(page.getByText("30 / 100 XP").last()).toBeVisible();
  await expect.poll(() => getServerXp(account)).toBe(30);
});

test("two offline devices that log the same day and tick the same quest end with one entry and one award", async ({
  fretless,
}) => {
  const { account, page: firstPage } = await fretless.openMember();
  const secondPage = await fretless.openDevice(account);
  for (const [page, face] of [
    [firstPage, "Good"],
    [secondPage, "Low"],
  ]) {
    await expect(getQuestCheckboxes(page)).toHaveCount(3);
    await setOffline(page, true);
    await getFace(page, face).click();
    await getQuestCheckboxes(page).first().click();
    await expect(getQuestCheckboxes(page).first()).toBeChecked();
  }

  await setOffline(secondPage, false);
  await expect.poll(() => listRows(account, "mood_entries")).toMatchObject([{ mood: 2 }]);
  await setOffline(firstPage, false);

  await expect(getFace(firstPage, "Low")).toBeChecked();
  const doneQuests = (await listRows(account, "quests")).filter(({ status }) => status === "done");
  expect(doneQuests).toHaveLength(1);
  expect(await listRows(account, "mood_entries")).toMatchObject([{ mood: 2 }]);
  expect(await getServerXp(account)).toBe(doneQuests[0].xp);
  for (const page of [firstPage, secondPage]) {
    await expect(page.getByText(`${doneQuests[0].xp} / 100 XP`)).toBeVisible();
  }
});

test("keeps a mood that was logged offline and syncs ten days later", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  const loggedFor = getDayBeforeToday(10);
  await setOffline(page, true);
  // The server's clock cannot move forward, so the offline device's clock moves back.
  await page.clock.setSystemTime(`${loggedFor}T18:00`);
  await page.reload();
  await getFace(page, "Great").click();
  await expect(getFace(page, "Great")).toBeChecked();

  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await setOffline(page, false);

  await expect.poll(() => listRows(account, "mood_entries")).toMatchObject([{ logged_for: loggedFor, mood: 5 }]);
});

test("regression case 1: a mood logged at 00:30 in Sydney keeps its day in Los Angeles", async ({ fretless }) => {
  const account = await fretless.createMember();
  const sydneyPage = await fretless.openDevice(account, { timezoneId: "Australia/Sydney" });
  await setOffline(sydneyPage, true);
  await sydneyPage.clock.setSystemTime("2026-01-10T00:30+11:00");
  await sydneyPage.reload();
  await getFace(sydneyPage, "Good").click();
  await expect(getFace(sydneyPage, "Good")).toBeChecked();
  await setOffline(sydneyPage, false);
  await expect.poll(() => listRows(account, "mood_entries")).toMatchObject([{ logged_for: "2026-01-10" }]);

  const losAngelesPage = await fretless.openDevice(account, { timezoneId: "America/Los_Angeles" });
  await setOffline(losAngelesPage, true);
  await losAngelesPage.clock.setSystemTime("2026-01-10T09:00-08:00");
  await losAngelesPage.reload();
  await openTab(losAngelesPage, "Mood");

  await expect(getButton(losAngelesPage, "Saturday 10 January, Good")).toBeVisible();
  await expect(getButton(losAngelesPage, "Friday 9 January, no check-in")).toBeVisible();
});
