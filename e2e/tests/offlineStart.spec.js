import { expect, setOffline, test, writeRows } from "../support/test";

test("shows stored worries when the app starts offline", async ({ fretless }) => {
  const { page } = await fretless.openMember({ rows: { worries: [{ title: "Exam stress" }] } });

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText("Exam stress").first()).toBeVisible();
});

test("syncs on reconnecting after the app started offline", async ({ fretless }) => {
  const { page, account } = await fretless.openMember();
  await setOffline(page, true);
  await page.reload();
  await writeRows(account, { worries: [{ title: "Moving house" }] });

  await setOffline(page, false);

  await expect(page.getByText("Moving house").first()).toBeVisible();
});
