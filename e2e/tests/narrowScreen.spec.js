import { openTab } from "../support/controls";
import { expect, test } from "../support/test";

async function openNarrowDevice(fretless, rows) {
  return fretless.openDevice(await fretless.createMember({ rows }), { viewport: { width: 320, height: 568 } });
}

test("a goal's first day is a 44 pt target inside a 320 pt screen", async ({ fretless }) => {
  const page = await openNarrowDevice(fretless, { goals: [{ title: "Walk" }] });

  expect(await page.getByRole("checkbox", { name: /^Monday/ }).boundingBox()).toMatchObject({ x: 6, width: 44 });
});

test("the mood calendar's last column is a 44 pt target inside a 320 pt screen", async ({ fretless }) => {
  const page = await openNarrowDevice(fretless, { mood_entries: [{ mood: 3 }] });
  await openTab(page, "Mood");

  const sunday = page.getByRole("button", { name: /^Sunday \d/ }).first();
  expect(await sunday.boundingBox()).toMatchObject({ x: 270, width: 44 });
});
