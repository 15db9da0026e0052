import { signIn, signOut } from "../../dev/seed/accounts";
import { fillField, pressButton } from "../support/controls";
import { openSettingsPage, switchAppAndReturn, typeWorry } from "../support/safety";
import { PASSWORD, readRecoveryCode } from "../support/settings";
import { createUniqueEmail, expect, setOffline, test } from "../support/test";

async function captureAt(capture, locator, name) {
  await locator.scrollIntoViewIfNeeded();
  await capture(locator.page(), name);
}

test("settings pages", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await typeWorry(page, "A draft");
  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await capture(page, "settings");
  await captureAt(capture, page.getByRole("button", { name: "Delete account" }), "settings-end");
  await pressButton(page, "Log out");
  await capture(page, "log-out");
  await pressButton(page, "Stay signed in");
  await pressButton(page, "Your privacy");
  await capture(page, "privacy");
  await pressButton(page, "Back");
  await pressButton(page, /^Sam, Age/);
  await fillField(page, "Nickname", "");
  await pressButton(page, "Save");
  await capture(page, "profile-error");
});

test("two-step and password", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await captureAt(capture, page.getByRole("button", { name: "Hide this tip" }), "two-step-offer");
  await openSettingsPage(page, /^Two-step sign-in/);
  await capture(page, "two-step-off");
  await pressButton(page, "Set it up");
  await fillField(page, "New password", PASSWORD);
  await capture(page, "two-step-password");
  await pressButton(page, "Continue");
  await readRecoveryCode(page);
  await capture(page, "recovery-code");
  await pressButton(page, "Back");
  await capture(page, "recovery-code-leave");
  await pressButton(page, "Leave");
  await capture(page, "two-step-on");
  await pressButton(page, "Back");
  await pressButton(page, /^Password/);
  await fillField(page, "New password", "short");
  await pressButton(page, "Continue");
  await capture(page, "password-error");
  await fillField(page, "New password", "another three words");
  await pressButton(page, "Continue");
  await pressButton(page, "Save password");
  await capture(page, "confirmation-errors");
});

test("e-mail and devices", async ({ fretless, backend, capture }) => {
  const { account, page } = await fretless.openMember({ password: PASSWORD });
  await (await fretless.openDevice(account)).close();
  await switchAppAndReturn(page);
  await captureAt(capture, page.getByText("A new device signed in"), "new-device");
  await pressButton(page, "It wasn’t me");
  await capture(page, "devices");
  await pressButton(page, /^Sign out: Browser preview/);
  await capture(page, "devices-sign-out");
  await pressButton(page, "Sign it out");
  await expect(page.getByText("That device is signed out")).toBeVisible();
  await signOut(await signIn(backend, { email: account.email, password: PASSWORD }));
  await switchAppAndReturn(page);
  await captureAt(capture, page.getByText("Signed in, then out again"), "devices-ended");
  await pressButton(page, "Back");
  await openSettingsPage(page, /^E-mail/);
  await fillField(page, "New e-mail", createUniqueEmail());
  await capture(page, "email");
  await pressButton(page, "Send the codes");
  await expect(page.getByText("Show that it’s you")).toBeVisible();
  await capture(page, "email-codes");
});

test("export, summary and deletion", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ historyDayCount: 90 });
  await openSettingsPage(page, /^Summary to share/);
  await expect(page.getByRole("switch", { name: "Mood chart" })).toBeVisible();
  await capture(page, "summary");
  await page.getByRole("checkbox").last().click();
  await captureAt(capture, page.getByRole("checkbox").last(), "summary-end");
  await pressButton(page, "Back");
  await pressButton(page, "Delete account");
  await capture(page, "delete-account");
  await pressButton(page, "Delete my account");
  await capture(page, "delete-account-confirm");
  await pressButton(page, "Keep my account");
  await pressButton(page, "Save a copy first");
  await capture(page, "export");
});

test("settings offline", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await expect(page.getByRole("button", { name: "Hide this tip" })).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await openSettingsPage(page, "Signed-in devices");
  await expect(page.getByText("This page didn’t load")).toBeVisible();
  await capture(page, "devices-offline");
  await pressButton(page, "Back");
  await pressButton(page, "Delete account");
  await capture(page, "delete-account-offline");
  await pressButton(page, "Save a copy first");
  await pressButton(page, "Export everything");
  await capture(page, "export-offline");
});

test("counsellor's settings", async ({ fretless, capture }) => {
  const { page } = await fretless.openCounsellor();
  await pressButton(page, "Settings");
  await capture(page, "settings-counsellor");
  await pressButton(page, "Signed-in devices");
  await expect(page.getByText("This one")).toBeVisible();
});
