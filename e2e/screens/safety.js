import { getButton, pressButton } from "../support/controls";
import { enableAppLock, enterPin, openSafetyPlan, openSettingsPage, SAFETY_PLAN, typeWorry } from "../support/safety";
import { expect, test } from "../support/test";

for (const [kind, title] of [
  ["support", "I want to die"],
  ["safety", "Dad hits me"],
]) {
  test(`support card with the ${kind} wording`, async ({ fretless, capture }) => {
    const { page } = await fretless.openMember();
    await typeWorry(page, title);
    await pressButton(page, "Back");
    await expect(getButton(page, "I’ve seen this")).toBeVisible();
    await capture(page, `card-${kind}`);
  });
}

test("support card while chat is closed", async ({ fretless, capture }) => {
  const closeChat = async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), is_open: false, opening_intervals: [] } });
  };
  const account = await fretless.createMember();
  const page = await fretless.openDevice(account, { prepare: (context) => context.route("**/service", closeChat) });
  await typeWorry(page, "I want to die");
  await pressButton(page, "Back");
  await expect(getButton(page, /^Chat is closed/)).toBeVisible();
  await capture(page, "card-chat-closed");
});

test("help sheet and an empty safety plan", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await pressButton(page, "Need help now");
  await expect(getButton(page, "Chat with a counsellor")).toBeVisible();
  await capture(page, "help-sheet");
  await pressButton(page, "Open my safety plan");
  await expect(getButton(page, "Start my plan")).toBeVisible();
  await capture(page, "plan-empty");
  await pressButton(page, "Start my plan");
  await expect(getButton(page, "Next")).toBeVisible();
  await capture(page, "plan-editor-empty");
});

test("filled safety plan", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ rows: { safety_plans: [SAFETY_PLAN] } });
  await openSafetyPlan(page);
  await expect(getButton(page, "Call Aunty Jo")).toBeVisible();
  await capture(page, "plan-filled");
  await pressButton(page, "Edit My warning signs");
  await expect(getButton(page, "Done")).toBeVisible();
  await capture(page, "plan-editor-lines");
  await pressButton(page, "Done");
  await pressButton(page, "Edit Who I can call");
  await expect(getButton(page, "Done")).toBeVisible();
  await capture(page, "plan-editor-contacts");
});

test("app lock settings", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await enableAppLock(page);
  await capture(page, "lock-settings");
  await page.getByRole("switch", { name: "Face or fingerprint" }).click();
  await expect(getButton(page, "Keep PIN only")).toBeVisible();
  await capture(page, "lock-biometrics");
  await pressButton(page, "Keep PIN only");
  await pressButton(page, "Change PIN");
  await expect(page.getByText("Enter your current PIN")).toBeVisible();
  await capture(page, "lock-change-pin");
});

test("lock screen", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await enableAppLock(page);
  await page.reload();
  await expect(page.getByText("Enter your PIN")).toBeVisible();
  await capture(page, "locked");
  await pressButton(page, "Need help now");
  await expect(getButton(page, "Breathe")).toBeVisible();
  await capture(page, "locked-help");
  await pressButton(page, "Close");
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterPin(page, "1111");
  await expect(page.getByText(/^Too many wrong tries/)).toBeVisible();
  await capture(page, "locked-delay");
  await pressButton(page, "Forgot your PIN?");
  await expect(getButton(page, "Try my PIN again")).toBeVisible();
  await capture(page, "locked-forgot-pin");
});

test("crash details", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openSettingsPage(page, /^Crash details/);
  await expect(page.getByText("No crashes")).toBeVisible();
  await capture(page, "crash-log-empty");
  await page.evaluate(() => {
    const stack =
      "TypeError: failed\n    at drawChart (index.bundle:1:52310)\n    at renderWithHooks (index.bundle:1:884)";
    return window.fretlessPlatform.uncaughtErrors.emitError(Object.assign(new TypeError("failed"), { stack }));
  });
  await expect(getButton(page, "Clear crash details")).toBeVisible();
  await capture(page, "crash-log");
});

test("start-up failure", async ({ fretless, capture }) => {
  const prepare = (context) =>
    context.addInitScript(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException("The storage is full.", "QuotaExceededError");
      };
    });
  const page = await fretless.openDevice(undefined, { prepare });
  await expect(page.getByText("Fretless couldn’t open")).toBeVisible();
  await capture(page, "start-up-failure");
});

test("failure screen", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await page.evaluate(() => {
    window.fretlessPlatform.screenPrivacy.setEnabled = () => {
      throw new Error("screenPrivacy is unavailable");
    };
  });
  await openSettingsPage(page, /^App lock/);
  await page.getByRole("switch", { name: "Hide in the app switcher" }).click();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await capture(page, "failure");
});
