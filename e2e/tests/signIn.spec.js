import { fillField, getButton, openTab, pressButton } from "../support/controls";
import { createUniqueEmail, expect, setOffline, test } from "../support/test";

test("a newcomer creates an account with an e-mailed code and reaches the quiz", async ({ fretless }) => {
  const email = createUniqueEmail();
  const page = await fretless.openDevice();
  await pressButton(page, "Create account");
  await fillField(page, "Nickname", "Riley");
  await page.getByRole("radio", { name: "15–17" }).click();
  await fillField(page, "E-mail", ` ${email.toUpperCase()} `);

  const code = await fretless.receiveCode(email, () => pressButton(page, "Send my code"));
  await fillField(page, "Six-digit code", code);

  await expect(page.getByRole("heading", { name: "Hi, Riley" })).toBeVisible();
});

test("a member signs in on another device with a password and finds their worry", async ({ fretless }) => {
  const password = "correct horse battery";
  const { email } = await fretless.createMember({ password, rows: { worries: [{ title: "Exam stress" }] } });
  const page = await fretless.openDevice();

  await pressButton(page, "Sign in");
  await pressButton(page, "Use a password instead");
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");

  await expect(getButton(page, /^Exam stress/)).toBeVisible();
});

test("acceptance check 8: Airplane mode, tap Log out", async ({ fretless, backend, request }) => {
  const { page } = await fretless.openMember();
  const syncRequest = page.waitForRequest((sent) => sent.url().endsWith("/sync") && sent.method() === "POST");
  await page.reload();
  const headers = { authorization: await (await syncRequest).headerValue("authorization") };
  const getStatusWithOldToken = async () => (await request.get(`${backend.apiUrl}/worries`, { headers })).status();
  await setOffline(page, true);
  await openTab(page, "Worries");
  await pressButton(page, "Make a worry");
  await fillField(page, "Name your worry", "Not synced");
  await page.getByRole("checkbox", { name: "Stress" }).click();
  await pressButton(page, "Save my worry");
  await pressButton(page, "Done");

  await pressButton(page, "Settings");
  await pressButton(page, "Log out");
  await expect(page.getByText(/unsynced changes and drafts will be lost/)).toBeVisible();
  await pressButton(page, "Log out anyway");
  await expect(getButton(page, "Sign in")).toBeVisible();
  expect(await getStatusWithOldToken()).toBe(200);
  await setOffline(page, false);

  await expect.poll(getStatusWithOldToken).toBe(401);
});
