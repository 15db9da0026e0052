import { getButton, openTab } from "../support/controls";
import { openFirstItem, openItem, openLibrary } from "../support/library";
import { expect, setOffline, test } from "../support/test";

async function openMemberLibrary(fretless) {
  const rows = { worries: [{ title: "Exam stress", tags: ["anxiety", "stress"] }] };
  const { page } = await fretless.openMember({ rows });
  await openLibrary(page);
  return page;
}

test("library browsing", async ({ fretless, capture }) => {
  const page = await openMemberLibrary(fretless);
  await capture(page, "01-library");
  await getButton(page, "Favourites").click();
  await capture(page, "02-favourites-empty");
  await getButton(page, "Back").click();

  await page.getByRole("button", { name: /^All \d+ topics$/ }).click();
  await getButton(page, "Being you").scrollIntoViewIfNeeded();
  await capture(page, "03-all-topics");
  await getButton(page, "Sleep").click();
  await page
    .getByRole("checkbox", { name: /^Favourite/ })
    .first()
    .click();
  await capture(page, "04-topic");
  await getButton(page, "Back").click();
  await getButton(page, "Favourites").click();
  await capture(page, "05-favourites");
});

test("library search", async ({ fretless, capture }) => {
  const page = await openMemberLibrary(fretless);
  await page.getByRole("searchbox").fill("exams");
  await capture(page, "06-search");
  await page.getByRole("searchbox").fill("zebra");
  await capture(page, "07-search-empty");
  await page.getByRole("searchbox").fill("self harm");
  await capture(page, "08-search-risk-phrase");
});

test("library reading", async ({ fretless, capture }) => {
  const page = await openMemberLibrary(fretless);
  for (const [name, title, expectedText] of [
    ["10-article", "Why you are wide awake at midnight", /^In the morning$/],
    ["11-content-note", "When someone dies", "Before you start"],
    ["12-app", "Smiling Mind", "Visit its website"],
    ["13-story", "The blue chair", "This story is made up"],
  ]) {
    await openItem(page, title);
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(page, name);
    await getButton(page, "Back").click();
  }
});

test("library quiz", async ({ fretless, capture }) => {
  const page = await openMemberLibrary(fretless);
  await openItem(page, "How is your battery?");
  await expect(getButton(page, "Start the quiz")).toBeVisible();
  await capture(page, "20-quiz");
  await getButton(page, "Start the quiz").click();
  await page.getByRole("radio").nth(1).click();
  await capture(page, "21-quiz-question");
  while (await getButton(page, "Next").isVisible()) {
    await getButton(page, "Next").click();
    await page.getByRole("radio").nth(1).click();
  }
  await getButton(page, "See my result").click();
  await capture(page, "22-quiz-result");
});

for (const type of ["Video", "Podcast"]) {
  test(`library ${type.toLowerCase()}`, async ({ fretless, capture }) => {
    const page = await openMemberLibrary(fretless);
    const name = `30-${type.toLowerCase()}`;
    await openFirstItem(page, type);
    await expect(getButton(page, "Play")).toBeVisible();
    await capture(page, name);

    await page.route("**/media/*", (route) => route.abort());
    await getButton(page, "Play").click();
    await expect(page.getByText("That stopped playing")).toBeVisible();
    await capture(page, `${name}-failed`);

    await page.unroute("**/media/*");
    await getButton(page, "Try again").click();
    await getButton(page, "Pause").click();
    await getButton(page, "Forward 10 seconds").click();
    await capture(page, `${name}-paused`);
  });
}

test("library offline", async ({ fretless, capture }) => {
  const page = await openMemberLibrary(fretless);
  await openFirstItem(page, "Podcast");
  await expect(getButton(page, "Play")).toBeVisible();
  await setOffline(page, true);
  await capture(page, "40-podcast-offline");
  await getButton(page, "Back").click();
  await getButton(page, "Clear search").click();
  await capture(page, "41-library-offline");
  await openItem(page, "Getting through exams");
  await expect(page.getByText("This needs a connection")).toBeVisible();
  await capture(page, "42-item-offline");
});

test("library loading and failure", async ({ fretless, capture }) => {
  let failRequest;
  const failureSignal = new Promise((resolve) => (failRequest = resolve));
  const prepare = (context) => context.route("**/content-items*", (route) => failureSignal.then(() => route.abort()));
  const page = await fretless.openDevice(await fretless.createMember(), { prepare });
  await openTab(page, "Library");
  await capture(page, "50-library-loading");
  failRequest();
  await expect(page.getByText("That didn’t load")).toBeVisible();
  await capture(page, "51-library-failed");
});
