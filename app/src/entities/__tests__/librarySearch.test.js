import { createContentItem } from "../../../../dev/testing/contentItems";
import { ENUMS } from "../generated/contract";
import { createSearchIndex, searchItems } from "../librarySearch";
import { TOPICS } from "../libraryTopics";

const index = createSearchIndex([
  createContentItem("cafe", { title: "A Café shift", summary: "Working the night before an exam." }),
  createContentItem("exam", { title: "Exam week", topic: ["school"], content_note: "Mentions panic." }),
  createContentItem("switch-off", { title: "When you can’t switch off", topic: ["sleep"], type: "podcast" }),
  createContentItem("newer", { title: "Self-talk", topic: ["topic_of_a_newer_server"] }),
]);

test.each([
  ["ignores case and accents in the item", "CAFE", ["cafe"]],
  ["ignores accents in the query", "éxam wéek", ["exam"]],
  ["ignores stray spaces", "  week  ", ["exam"]],
  ["ignores apostrophes", "can't", ["switch-off"]],
  ["matches the start of a word", "swi", ["switch-off"]],
  ["does not match inside a word", "witch", []],
  ["ranks a title above a summary", "exam", ["exam", "cafe"]],
  ["finds the singular of a plural", "exams", ["exam", "cafe"]],
  ["finds a topic by an everyday word", "insomnia", ["switch-off"]],
  ["finds what a content note names", "panic", ["exam"]],
  ["finds a type by name", "podcasts", ["switch-off"]],
  ["finds the subject of a question", "why can't I sleep?", ["switch-off"]],
  ["requires every term", "exam shift", ["cafe"]],
  ["splits on hyphens", "self talk", ["newer"]],
  ["treats pattern characters as text", ".*(", []],
  ["returns everything for a blank query", " ", ["cafe", "exam", "switch-off", "newer"]],
])("%s", (_, query, expectedSlugs) => {
  expect(searchItems(index, query).map(({ slug }) => slug)).toEqual(expectedSlugs);
});

test("has keywords for every topic of the contract", () => {
  expect(Object.keys(TOPICS).sort()).toEqual([...ENUMS.Topic].sort());
});
