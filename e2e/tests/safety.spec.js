import { typeJournalEntry } from "../support/activities";
import { getButton, openTab, pressButton } from "../support/controls";
import { enableAppLock, enterPin, openSafetyPlan, PIN, switchAppAndReturn, typeWorry } from "../support/safety";
import { expect, listRows, setOffline, test } from "../support/test";

const getSupportCard = (page) => page.getByRole("dialog", { name: "You don’t have to face this on your own" });

async function swipeDown(page, locator) {
  const { x, y } = await locator.boundingBox();
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10, page.viewportSize().height - 1, { steps: 10 });
  await page.mouse.up();
}

test("acceptance check 11: Journal text containing a risk word", async ({ fretless }) => {
  const { page, account } = await fretless.openMember();
  const card = getSupportCard(page);
  await typeJournalEntry(page, "Bad day. I wanna die.");
  await pressButton(page, "Save entry");
  await expect(getButton(card, /^Call Kids Helpline/)).toBeInViewport();
  await expect(getButton(card, "Chat with a counsellor")).toBeInViewport();
  await expect(getButton(card, "In danger now? Call 000")).toBeInViewport();

  await page.mouse.click(195, 40);
  await page.keyboard.press("Escape");
  await swipeDown(page, card.getByRole("heading"));
  await expect(getButton(card, "I’ve seen this")).toBeInViewport();
  await page.reload();
  await expect(getButton(card, "I’ve seen this")).toBeInViewport();

  await pressButton(card, "I’ve seen this");
  await expect(card).toBeHidden();
  await page.reload();
  await openTab(page, "Worries");
  await expect(card).toBeHidden();
  await expect.poll(() => listRows(account, "journal_entries")).toMatchObject([{ body: "Bad day. I wanna die." }]);
});

test("shows the support card at the next launch for a draft left by a kill", async ({ fretless }) => {
  const { page } = await fretless.openMember();
  await typeJournalEntry(page, "They’d be better off without me");
  await expect(getSupportCard(page)).toBeHidden();
  await page.reload();
  await expect(getSupportCard(page)).toBeVisible();
});

test("syncs a safety plan that was typed offline", async ({ fretless }) => {
  const { page, account } = await fretless.openMember();
  await openSafetyPlan(page);
  await setOffline(page, true);
  await pressButton(page, "Start my plan");
  await page.getByRole("textbox", { name: "My warning signs 1" }).pressSequentially("I go quiet");
  await setOffline(page, false);
  await expect.poll(() => listRows(account, "safety_plans")).toMatchObject([{ warning_signs: ["I go quiet"] }]);

  const secondPage = await fretless.openDevice(account);
  await openSafetyPlan(secondPage);
  await expect(secondPage.getByText("I go quiet")).toBeVisible();
});

test("hides a form and an open sheet behind the lock, and restores both", async ({ fretless }) => {
  const { page } = await fretless.openMember();
  await enableAppLock(page);
  await page.reload();
  await enterPin(page, PIN);
  await typeWorry(page, "Moving house");
  await pressButton(page, "Need help now");

  await switchAppAndReturn(page);
  await expect(page.getByText("Enter your PIN")).toBeVisible();
  await expect(page.getByLabel("Name your worry")).toBeHidden();
  await expect(page.getByText("Open my safety plan")).toBeHidden();

  await enterPin(page, PIN);
  await expect(getButton(page, "Open my safety plan")).toBeInViewport();
  await pressButton(page, "Close");
  await expect(page.getByLabel("Name your worry")).toHaveValue("Moving house");
  await pressButton(page, "Back");
  await expect(getButton(page, "Make a worry").or(page.getByText("Moving house")).first()).toBeInViewport();
});

test("keeps the delay after wrong PINs through a restart", async ({ fretless }) => {
  const { page } = await fretless.openMember();
  await enableAppLock(page);
  await page.reload();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterPin(page, "1397");
  await page.reload();
  await expect(getButton(page, "2")).toBeDisabled();
});
