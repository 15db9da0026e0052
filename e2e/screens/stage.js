import { pressButton } from "../support/controls";
import { expect, test } from "../support/test";

async function answerQuestions(page, answerLabel) {
  for (let questionNumber = 1; questionNumber <= 5; questionNumber += 1) {
    await expect(page.getByText(`Question ${questionNumber} of 5`)).toBeVisible();
    await page.getByRole("radio", { name: answerLabel }).click();
    await pressButton(page, "Next");
  }
}

test("stage and quiz", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await pressButton(page, /stage 3 of 5$/);
  await capture(page, "stage");
  await pressButton(page, "Check where I am now");
  await answerQuestions(page, "Not really");
  await capture(page, "quiz-moved-back");
});

test("reminder step", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ isOnboarded: false });
  await pressButton(page, "Let’s start");
  await answerQuestions(page, "Sort of");
  await pressButton(page, "Next");
  const reminderSwitch = page.getByRole("switch", { name: "Daily reminder" });
  await capture(page, "reminder-off");

  await page.evaluate(() => (window.fretlessPlatform.notifier.promptAnswer = "denied"));
  await reminderSwitch.click();
  await expect(page.getByText("Notifications are off for Fretless")).toBeVisible();
  await capture(page, "reminder-denied");

  await page.evaluate(() => (window.fretlessPlatform.notifier.promptAnswer = "granted"));
  await reminderSwitch.click();
  await expect(reminderSwitch).toBeChecked();
  await capture(page, "reminder-on");
});
