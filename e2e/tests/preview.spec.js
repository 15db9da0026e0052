import { expect, setOffline, test } from "../support/test";

test("the app restarts while offline", async ({ fretless }) => {
  const { page } = await fretless.openMember();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole("button", { name: /Need help now/ }).first()).toBeVisible();
  expect(await page.evaluate(() => window.fretlessPlatform.network.isOnline())).toBe(false);
});
