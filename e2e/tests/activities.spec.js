import { getEntryInput, openActivity, typeJournalEntry } from "../support/activities";
import { getButton, pressButton } from "../support/controls";
import { expect, listRows, setOffline, test } from "../support/test";

const SYNC_TIMEOUT_MS = 30_000;

test("acceptance check 7: Airplane mode, create a journal entry, reconnect", async ({ fretless }) => {
  const { account, page } = await fretless.openMember();
  const secondPage = await fretless.openDevice(account);
  await openActivity(secondPage, "Journal");

  await setOffline(page, true);
  await typeJournalEntry(page, "Written on the bus");
  await pressButton(page, "Save entry");
  await expect(getButton(page, /Written on the bus$/)).toBeVisible();
  expect(await listRows(account, "journal_entries")).toEqual([]);

  await setOffline(page, false);

  await expect(getButton(secondPage, /Written on the bus$/)).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
});

test("restores a journal draft after an offline restart", async ({ fretless }) => {
  const { page } = await fretless.openMember();
  await setOffline(page, true);
  await openActivity(page, "Journal");
  await pressButton(page, "Start a blank page");
  await getEntryInput(page).pressSequentially("Half a thought");

  await page.reload();
  await openActivity(page, "Journal");
  await pressButton(page, "Keep writing, Half a thought");

  await expect(getEntryInput(page)).toHaveValue("Half a thought");
});

/** Starts the breathing exercise without an account, and returns its outer ring. */
async function startBreathingSignedOut(fretless, reducedMotion) {
  const page = await fretless.openDevice(undefined, { reducedMotion });
  await pressButton(page, "Need help now");
  await pressButton(page, "Breathe");
  await pressButton(page, "Start");
  return page.getByTestId("halo-layer").first();
}

const readStyle = (locator, name) => locator.evaluate((element, name) => getComputedStyle(element)[name], name);

test("expands the breathing rings", async ({ fretless }) => {
  const ring = await startBreathingSignedOut(fretless, "no-preference");

  await expect.poll(() => readStyle(ring, "transform"), { intervals: [100] }).toMatch(/^matrix\(0\.9/);
});

test("fades the breathing rings without moving them under reduced motion", async ({ fretless }) => {
  const ring = await startBreathingSignedOut(fretless, "reduce");

  await expect.poll(() => readStyle(ring, "opacity"), { intervals: [100] }).toMatch(/^0\.[6-8]/);
  await expect(ring).toHaveCSS("transform", "none");
});
