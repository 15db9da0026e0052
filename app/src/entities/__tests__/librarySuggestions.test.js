import { createContentItem } from "../../../../dev/testing/contentItems";
import { createSearchIndex } from "../librarySearch";
import { selectRelatedItems, suggestItems } from "../librarySuggestions";

const profile = { stage: "action", age_band: "12-14" };
const createWorry = (title, tags, overrides) => ({ title, tags, intensity: 5, status: "active", ...overrides });

function listSuggestions(items, worries) {
  return suggestItems(createSearchIndex(items), { worries, profile }).map(({ item, worry }) => [
    item.slug,
    worry?.title,
  ]);
}

test("lets worries take turns, the most intense first", () => {
  const items = ["anger", "anger", "sadness"].map((tag, index) =>
    createContentItem(`${tag}-${index}`, { tags: [tag] }),
  );
  const worries = [createWorry("Mild", ["sadness"]), createWorry("Strong", ["anger"], { intensity: 9 })];

  expect(listSuggestions(items, worries)).toEqual([
    ["anger-0", "Strong"],
    ["sadness-2", "Mild"],
    ["anger-1", "Strong"],
  ]);
});

test("prefers an item about the worry's title, then one for the stage", () => {
  const items = [
    createContentItem("plain", { tags: ["stress"] }),
    createContentItem("staged", { tags: ["stress"], stages: ["action"] }),
    createContentItem("exam-week", { tags: ["stress"] }),
  ];

  const slugs = listSuggestions(items, [createWorry("My exams", ["stress"])]).map(([slug]) => slug);

  expect(slugs).toEqual(["exam-week", "staged", "plain"]);
});

test("suggests by stage when every worry is resolved", () => {
  const items = [createContentItem("tagged", { tags: ["anger"] }), createContentItem("staged", { stages: ["action"] })];

  expect(listSuggestions(items, [createWorry("Old", ["anger"], { status: "resolved" })])).toEqual([
    ["staged", undefined],
  ]);
});

test.each([
  ["with a content note", { content_note: "Mentions self-harm." }],
  ["for another age band", { age_bands: ["18-25"] }],
])("never suggests an item %s", (_, overrides) => {
  const item = createContentItem("item", { tags: ["sadness"], stages: ["action"], ...overrides });

  expect(listSuggestions([item], [createWorry("Low", ["sadness"])])).toEqual([]);
  expect(selectRelatedItems([item], createContentItem("current"), profile)).toEqual([]);
});

test("relates other items by topic, the first topic above all", () => {
  const topicsBySlug = { current: ["sleep", "school"], other: ["anger"], second: ["school"], first: ["sleep"] };
  const items = Object.entries(topicsBySlug).map(([slug, topic]) => createContentItem(slug, { topic }));

  expect(selectRelatedItems(items, items[0], profile).map(({ slug }) => slug)).toEqual(["first", "second"]);
});
