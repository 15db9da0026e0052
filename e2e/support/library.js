import { expect } from "@playwright/test";
import { openTab } from "./controls";

export async function openLibrary(page) {
  await openTab(page, "Library");
  await expect(page.getByRole("heading", { name: "Topics" })).toBeVisible();
}

/** Searches the Library tab for `title` and opens that item. */
export async function openItem(page, title) {
  await page.getByRole("searchbox").fill(title);
  await page.getByRole("button", { name: `${title}, ` }).click();
}

/** Opens the first item whose row shows `typeLabel`, such as "Video". */
export async function openFirstItem(page, typeLabel) {
  await page.getByRole("searchbox").fill(typeLabel);
  await page
    .getByRole("button", { name: `, ${typeLabel} · ` })
    .first()
    .click();
}
