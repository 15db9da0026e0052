import { openTab, pressButton } from "./controls";

/** Opens the card `title` of the Activities tab. */
export async function openActivity(page, title) {
  await openTab(page, "Activities");
  await pressButton(page, new RegExp(`^${title},`));
}

export function getEntryInput(page) {
  return page.getByRole("textbox", { name: "Your entry" });
}

export async function typeJournalEntry(page, body) {
  await openActivity(page, "Journal");
  await pressButton(page, "Start a blank page");
  await getEntryInput(page).fill(body);
}
