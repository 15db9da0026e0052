import { pressButton } from "../support/controls";
import { openFirstItem, openItem, openLibrary } from "../support/library";
import { expect, setOffline, test } from "../support/test";

const ARTICLE_TITLE = "Why you are wide awake at midnight";

async function playUntilPositionAdvances(page) {
  await pressButton(page, "Play");
  await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
}

for (const type of ["Video", "Podcast"]) {
  test(`plays a ${type.toLowerCase()} from the server, and again offline after a restart`, async ({ fretless }) => {
    const { page } = await fretless.openMember();
    await openLibrary(page);
    await openFirstItem(page, type);
    await expect(page.getByText(/^\d+\.\d MB download$/)).toBeVisible();

    await playUntilPositionAdvances(page);

    await expect(page.getByText(/^Saved offline/)).toBeVisible();
    await setOffline(page, true);
    await page.reload();
    await openLibrary(page);
    await openFirstItem(page, type);
    await playUntilPositionAdvances(page);
  });
}

test("reopens a viewed article offline after a restart", async ({ fretless }) => {
  const { page } = await fretless.openMember();
  const bodyHeading = page.getByRole("heading", { name: "In the morning" });
  await openLibrary(page);
  await openItem(page, ARTICLE_TITLE);
  await expect(bodyHeading).toBeVisible();

  await setOffline(page, true);
  await page.reload();
  await openLibrary(page);
  await openItem(page, ARTICLE_TITLE);

  await expect(bodyHeading).toBeVisible();
});
