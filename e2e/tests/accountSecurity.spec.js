import { fillField, getButton, pressButton } from "../support/controls";
import { openSettingsPage, switchAppAndReturn } from "../support/safety";
import { enableTwoStep, PASSWORD, readRecoveryCode, signInWithCode, submitPassword } from "../support/settings";
import { createUniqueEmail, expect, requestApi, test } from "../support/test";

const WORRY_ROWS = { worries: [{ title: "Exam stress" }] };
const NOTICE_TITLE = "A new device signed in";

test("with two-step sign-in the inbox alone opens nothing, and the password completes it", async ({ fretless }) => {
  const { account, page } = await fretless.openMember({ rows: WORRY_ROWS });
  await enableTwoStep(page);

  const newPage = await signInWithCode(fretless, account.email);
  await fillField(newPage, "Password", "a parent’s guess");
  await pressButton(newPage, "Sign in");
  await expect(newPage.getByRole("alert")).toContainText("don’t match");
  const sessions = await fretless.queryDatabase("SELECT id FROM sign_in_sessions WHERE user_id = $1", [account.userId]);
  expect(sessions).toHaveLength(1);

  await fillField(newPage, "Password", PASSWORD);
  await pressButton(newPage, "Sign in");
  await expect(getButton(newPage, /^Exam stress/)).toBeVisible();
});

for (const [lostFactor, startSignIn] of [
  ["password", signInWithCode],
  ["inbox", (fretless, email) => submitPassword(fretless, email, PASSWORD)],
]) {
  test(`the recovery code signs in without the ${lostFactor}`, async ({ fretless }) => {
    const { account, page } = await fretless.openMember({ rows: WORRY_ROWS });
    const recoveryCode = await enableTwoStep(page);

    const newPage = await startSignIn(fretless, account.email);
    await pressButton(newPage, "Use my recovery code");
    await fillField(newPage, "Recovery code", ` ${recoveryCode.toLowerCase()} `);
    await pressButton(newPage, "Sign in");

    await expect(getButton(newPage, /^Exam stress/)).toBeVisible();
  });
}

test("the offer on Home turns two-step on with a new code, long after the sign-in", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  await fretless.queryDatabase("UPDATE sign_in_sessions SET code_entered_at = NULL WHERE user_id = $1", [
    account.userId,
  ]);

  await pressButton(page, /^Can others read your e-mail/);
  await pressButton(page, "Set it up");
  await fillField(page, "New password", PASSWORD);
  const code = await fretless.receiveCode(account.email, () => pressButton(page, "Continue"));
  await fillField(page, `Code sent to ${account.email}`, code);
  await pressButton(page, "Continue");

  expect(await readRecoveryCode(page)).toMatch(/^[A-Z2-7]{20}$/);
  await pressButton(page, "I’ve written it down");
  await expect(page.getByRole("heading", { name: "Two-step is on" })).toBeVisible();
});

test("a member without their inbox turns two-step off with the password and recovery code", async ({ fretless }) => {
  const { page } = await fretless.openMember();
  const recoveryCode = await enableTwoStep(page);
  await pressButton(page, "I’ve written it down");

  await pressButton(page, "Turn it off");
  await pressButton(page, "I can’t get to my e-mail");
  await fillField(page, "Current password", PASSWORD);
  await fillField(page, "Recovery code", recoveryCode);
  await pressButton(page, "Turn off two-step");

  await expect(getButton(page, "Two-step sign-in, Off")).toBeVisible();
});

test("a changed password signs in", async ({ fretless }) => {
  const { account, page } = await fretless.openMember({ password: "the old password", rows: WORRY_ROWS });
  await openSettingsPage(page, /^Password/);
  await fillField(page, "New password", PASSWORD);
  const code = await fretless.receiveCode(account.email, () => pressButton(page, "Continue"));
  await fillField(page, `Code sent to ${account.email}`, code);
  await pressButton(page, "Save password");
  await expect(page.getByText("Password saved")).toBeVisible();

  await expect(getButton(await submitPassword(fretless, account.email, PASSWORD), /^Exam stress/)).toBeVisible();
});

test("a changed e-mail address signs in, and the other sessions end", async ({ fretless }) => {
  const { account, page } = await fretless.openMember({ rows: WORRY_ROWS });
  const newEmail = createUniqueEmail();
  await openSettingsPage(page, /^E-mail/);
  await fillField(page, "New e-mail", newEmail);
  let newCode;
  const oldCode = await fretless.receiveCode(account.email, async () => {
    newCode = await fretless.receiveCode(newEmail, () => pressButton(page, "Send the codes"));
  });
  await fillField(page, `Code sent to ${account.email}`, oldCode);
  await fillField(page, `Code sent to ${newEmail}`, newCode);
  await pressButton(page, "Change my e-mail");

  await expect(getButton(page, `E-mail, ${newEmail}`)).toBeVisible();
  await expect(requestApi(account, "GET", "/account")).rejects.toMatchObject({ status: 401 });
  await expect(getButton(await signInWithCode(fretless, newEmail), /^Exam stress/)).toBeVisible();
});

test("the first device is told of a new one and signs it out", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  const newPage = await fretless.openDevice(account);
  await switchAppAndReturn(page);

  await pressButton(page, "It wasn’t me");
  await pressButton(page, /^Sign out: Browser preview/);
  await pressButton(page, "Sign it out");
  await expect(page.getByText("That device is signed out")).toBeVisible();

  await switchAppAndReturn(newPage);
  await expect(newPage.getByText(/You’ve been signed out/)).toBeVisible();
});

test("a new device cannot hide its sign-in by logging out", async ({ fretless }) => {
  const { account, page } = await fretless.openMember({ password: PASSWORD });
  await expect(getButton(page, "Hide this tip")).toBeVisible();
  const { token } = await requestApi(account, "POST", "/auth/login", { email: account.email, password: PASSWORD });
  await requestApi({ ...account, token }, "POST", "/auth/logout");

  await switchAppAndReturn(page);

  await expect(page.getByText(NOTICE_TITLE)).toBeVisible();
});
