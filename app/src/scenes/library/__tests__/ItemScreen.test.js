import { screen } from "@testing-library/react-native";
import { Image } from "react-native";

import { createContentItem } from "../../../../../dev/testing/contentItems";
import { pressButton, pressControl, setOnline } from "../../../../../dev/testing/interactions";
import { listRowTitles, openRow, renderItem, renderLibrary } from "./renderLibrary";

const article = createContentItem("Sleep");

describe("article", () => {
  test("renders Markdown headings and joins wrapped lines", async () => {
    await renderItem({ ...article, body_md: "## At night\n\nPut the **phone**\naway." });

    expect(await screen.findByRole("heading", { name: "At night" })).toBeOnTheScreen();
    expect(screen.getByText("Put the phone away.")).toBeOnTheScreen();
  });

  test("shows an image's description instead of loading it", async () => {
    await renderItem({ ...article, body_md: "![A calm lake](https://example.com/lake.png)" });

    expect(await screen.findByText("A calm lake")).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test("opens an https link and leaves another scheme as text", async () => {
    const { platform } = await renderItem({ ...article, body_md: "[Safe](https://example.com/) [Other](intent://x)" });

    await pressControl("link", "Safe");

    expect(platform.linking.openedUrls).toEqual(["https://example.com/"]);
    expect(screen.getAllByRole("link")).toHaveLength(1);
  });

  test("names the reviewer of a reviewed item", async () => {
    await renderItem({ ...article, reviewed_by: "A. Name", reviewed_on: "2027-01-05" });

    expect(await screen.findByText("Reviewed by A. Name, 5 Jan 2027")).toBeOnTheScreen();
  });

  test("marks a story as made up", async () => {
    await renderItem({ ...article, type: "story" });

    expect(await screen.findByText(/^This story is made up/)).toBeOnTheScreen();
  });
});

describe("content note", () => {
  const item = { ...article, content_note: "This talks about grief." };

  test("does not fetch the item until the member opens it", async () => {
    const { server } = await renderItem(item);
    expect(screen.getByText("This talks about grief.")).toBeOnTheScreen();
    expect(server.requests.map(({ path }) => path)).not.toContain(`/content-items/${item.id}`);

    await pressButton("Open it");

    expect(await screen.findByText("The body.")).toBeOnTheScreen();
  });

  test("does not reveal in the list that the item was read", async () => {
    await renderItem(item);
    await pressButton("Open it");
    await screen.findByText("The body.");

    await pressButton("Back");

    expect(await screen.findByText("Article · 3 min")).toBeOnTheScreen();
  });
});

describe("unavailable item", () => {
  test("asks for a connection, then loads on reconnect", async () => {
    const device = await renderLibrary([article]);
    await setOnline(device, false);
    await openRow(article);
    expect(await screen.findByText("This needs a connection")).toBeOnTheScreen();

    await setOnline(device, true);

    expect(await screen.findByText("The body.")).toBeOnTheScreen();
  });

  test("says that it was withdrawn and drops it from the list", async () => {
    const otherItem = createContentItem("Other");
    const { server } = await renderLibrary([article, otherItem]);
    server.content.items = [otherItem];
    await openRow(article);

    await pressButton("Go back");

    expect(listRowTitles()).toEqual(["Other"]);
  });
});

test("opens a suggested app's website", async () => {
  const { platform } = await renderItem({ ...article, type: "app_suggestion", url: "https://example.com/app" });

  await pressButton("Visit its website");

  expect(platform.linking.openedUrls).toEqual(["https://example.com/app"]);
});

describe("quiz", () => {
  const options = [
    { text: "Rarely", score: 0 },
    { text: "Often", score: 2 },
  ];
  const quiz = createContentItem("Battery", {
    type: "quiz",
    questions: ["Rested?", "Having fun?"].map((text) => ({ text, options })),
    results: [
      { min_score: 0, title: "Running low", text: "Go gently.", next_item_id: article.id },
      { min_score: 4, title: "Charged up", text: "Keep going.", next_item_id: article.id },
    ],
  });

  async function startQuiz() {
    await renderItem(quiz, [article]);
    await pressButton("Start the quiz");
  }

  test.each([
    ["Rarely", "Your score: 2 out of 4", "Running low"],
    ["Often", "Your score: 4 out of 4", "Charged up"],
  ])("gives a score, its reading and a next item after Often and %s", async (answer, score, title) => {
    await startQuiz();
    await pressControl("radio", "Often");
    await pressButton("Next");
    await pressControl("radio", answer);

    await pressButton("See my result");

    expect(screen.getByText(score)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(["Sleep"]);
  });

  test("needs an answer before the next question", async () => {
    await startQuiz();

    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("keeps the answer when the member goes back", async () => {
    await startQuiz();
    await pressControl("radio", "Often");
    await pressButton("Next");

    await pressButton("Back");

    expect(screen.getByRole("radio", { name: "Often" })).toBeChecked();
  });
});
