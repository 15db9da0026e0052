import { openActivity } from "../support/activities";
import { fillField, getButton, openTab, pressButton } from "../support/controls";
import { openSettingsPage } from "../support/safety";
import { PASSWORD, submitPassword } from "../support/settings";
import { expect, requestApi, setOffline, test } from "../support/test";

const WORRY_ROWS = { worries: [{ title: "Exam stress" }] };

function leaveRequestPending() {}

test("first sync on a slow connection", async ({ fretless, capture }) => {
  const { email } = await fretless.createMember({ password: PASSWORD, rows: WORRY_ROWS });
  const page = await submitPassword(fretless, email, PASSWORD, {
    prepare: (context) => context.route(/\/(sync|service|content-items|quest-templates)/, leaveRequestPending),
  });
  await expect(page.getByText("Today’s quests")).toBeVisible();
  await capture(page, "home-loading");
  // Each reload restarts the requests, whose timeout would otherwise end the loading state.
  for (const tabName of ["Worries", "Mood", "Chat"]) {
    await page.reload();
    await openTab(page, tabName);
    await capture(page, `${tabName.toLowerCase()}-loading`);
  }
  await page.reload();
  await openActivity(page, "Journal");
  await capture(page, "journal-loading");
});

test("strategies and devices on a slow connection", async ({ fretless, capture }) => {
  const page = await fretless.openDevice(await fretless.createMember({ rows: WORRY_ROWS }), {
    prepare: (context) => context.route(/\/(content-items|account\/devices)/, leaveRequestPending),
  });
  await pressButton(page, /^Exam stress/);
  await capture(page, "strategies-loading");
  await page.reload();
  await openSettingsPage(page, /^Signed-in devices/);
  await capture(page, "devices-loading");
});

test("unreachable server", async ({ fretless, capture }) => {
  const page = await fretless.openDevice(await fretless.createMember({ rows: WORRY_ROWS }), {
    prepare: (context) => context.route(/\/(sync|content-items|quest-templates)/, (route) => route.abort()),
  });
  await expect(page.getByText(/^Can’t sync right now/)).toBeVisible();
  await capture(page, "home-sync-error");
  await pressButton(page, /^Exam stress/);
  await expect(page.getByText("Your worry is saved")).toBeVisible();
  await capture(page, "strategies-error");
});

test("edit of a worry that another device deleted", async ({ fretless, capture }) => {
  const { account, page } = await fretless.openMember({ rows: WORRY_ROWS });
  await setOffline(page, true);
  await pressButton(page, /^Exam stress/);
  await pressButton(page, "Edit worry");
  await fillField(page, "Notes (optional)", "It’s loudest the night before maths.");
  await pressButton(page, "Save changes");
  await expect(getButton(page, "Mark resolved")).toBeVisible();
  await requestApi(account, "DELETE", `/worries/${account.rows.worries[0].id}`);
  await setOffline(page, false);
  await expect(page.getByText("This worry has been deleted")).toBeVisible();
  await capture(page, "worry-deleted");
  await pressButton(page, "Go back");
  await expect(getButton(page, /couldn’t sync/)).toBeVisible();
  await capture(page, "home-flagged-item");
  await pressButton(page, /couldn’t sync/);
  await capture(page, "flagged-items");
  await pressButton(page, "Keep the words in my journal");
  await expect(page.getByText("All sorted")).toBeVisible();
  await capture(page, "flagged-items-empty");
});
