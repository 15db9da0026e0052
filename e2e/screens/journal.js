import { getEntryInput, openActivity } from "../support/activities";
import { pressButton, setSlider } from "../support/controls";
import { expect, setOffline, test } from "../support/test";

const LONGEST_PROMPT = "Describe the whole of your week in as much detail as you can. ".repeat(5).slice(0, 300);
const LONGEST_BODY = "Soooooooooooooooooooooooooooooooooooooooooooooooooooooooo much happened today. ".repeat(253);

test("first entry", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openActivity(page, "Journal");
  await capture(page, "list-empty");
  await pressButton(page, "All prompts");
  await capture(page, "prompts");
  await pressButton(page, /^A vending machine/);
  await capture(page, "editor-empty");
  await getEntryInput(page).fill(
    "One can of Not Bothered, please. The bag of Confidence is stuck on the spiral again.",
  );
  await pressButton(page, "Back");
  await capture(page, "list-draft");
  await pressButton(page, /^Keep writing/);
  await page.evaluate(() => {
    window.fretlessPlatform.keyValueStorage.multiSet = () => Promise.reject(new Error("disk is full"));
    window.fretlessPlatform.keyValueStorage.setItem = () => Promise.reject(new Error("disk is full"));
  });
  await pressButton(page, "Save entry");
  await expect(page.getByText(/^That didn’t save/)).toBeVisible();
  await capture(page, "editor-error");
});

test("history", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({ historyDayCount: 730 });
  await openActivity(page, "Journal");
  await capture(page, "list-full");
  const searchInput = page.getByRole("searchbox", { name: "Search your journal" });
  await searchInput.fill("zebra");
  await capture(page, "search-empty");
  await searchInput.fill("th");
  await capture(page, "search");
  await page
    .getByRole("button", { name: /^\w+day \d/ })
    .first()
    .click();
  await capture(page, "entry");
  await pressButton(page, "Delete entry");
  await capture(page, "delete");
});

test("longest entry, offline", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember({
    rows: { journal_entries: [{ prompt: LONGEST_PROMPT, body: LONGEST_BODY }] },
  });
  await setOffline(page, true);
  await openActivity(page, "Journal");
  await capture(page, "list-longest-offline");
  await pressButton(page, /much happened/);
  await capture(page, "entry-longest");
  await pressButton(page, "Edit entry");
  await capture(page, "editor-longest");
});

test("thought check", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  await openActivity(page, "Check a thought");
  await pressButton(page, "Next");
  await capture(page, "thought-error");
  await page.getByRole("textbox").fill("I’m going to mess up the presentation");
  await setSlider(page, "How true does it feel?", 8);
  for (const label of ["Next", "Next", "Next"]) await pressButton(page, label);
  await page.getByRole("checkbox", { name: /^Fortune telling/ }).click();
  await capture(page, "thought-traps");
  await pressButton(page, "Next");
  await page.getByRole("textbox").fill("I’m nervous, and I’ve practised. One stumble won’t ruin it.");
  await setSlider(page, "How true does the first thought feel now?", 4);
  await capture(page, "thought-last-step");
  await pressButton(page, "Save to my journal");
  await capture(page, "thought-saved");
});
