import { pressButton } from "../support/controls";
import { enableTwoStep, signInWithCode } from "../support/settings";
import { createUniqueEmail, expect, setOffline, test } from "../support/test";

test("welcome and help", async ({ fretless, capture }) => {
  const page = await fretless.openDevice();
  await capture(page, "welcome");
  await pressButton(page, "Need help now");
  await capture(page, "help-signed-out");
  await pressButton(page, /Change country/);
  await capture(page, "help-country");
  await page.getByRole("radio", { name: "Somewhere else" }).click();
  await capture(page, "help-other-country");
});

test("create account", async ({ fretless, capture }) => {
  const page = await fretless.openDevice();
  await pressButton(page, "Create account");
  await capture(page, "create-account-empty");
  await pressButton(page, "Send my code");
  await capture(page, "create-account-errors");
  await page.getByRole("textbox", { name: "Nickname" }).fill("Sam");
  await page.getByRole("radio", { name: "15–17" }).click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(createUniqueEmail());
  await pressButton(page, "Send my code");
  await page.getByRole("textbox", { name: "Six-digit code" }).fill("12345");
  await capture(page, "code");
});

test("sign in", async ({ fretless, capture }) => {
  const page = await fretless.openDevice();
  await pressButton(page, "Sign in");
  await capture(page, "sign-in");
  await pressButton(page, "Use a password instead");
  await page.getByRole("textbox", { name: "E-mail" }).fill(createUniqueEmail());
  await page.getByRole("textbox", { name: "Password" }).fill("not my password");
  await setOffline(page, true);
  await pressButton(page, "Sign in");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "sign-in-offline");
});

test("second step of two-step sign-in", async ({ fretless, capture }) => {
  const { account, page: firstPage } = await fretless.openMember();
  await enableTwoStep(firstPage);
  const page = await signInWithCode(fretless, account.email);
  await expect(page.getByText("One more step")).toBeVisible();
  await capture(page, "second-step");
  await pressButton(page, "Use my recovery code");
  await pressButton(page, "Sign in");
  await capture(page, "second-step-recovery-error");
});

test("onboarding", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ isOnboarded: false });
  await capture(page, "onboarding-intro");
  await pressButton(page, "Let’s start");
  for (let questionIndex = 0; questionIndex < 5; questionIndex += 1) {
    await page.getByRole("radio", { name: "Sort of" }).click();
    if (questionIndex === 0) await capture(page, "onboarding-question");
    await pressButton(page, "Next");
  }
  await capture(page, "onboarding-result");
});
