import { screen } from "@testing-library/react-native";

import { HttpError, createFakeServer } from "../../../../../dev/fakeServer";
import { createContentItem, createMediaItem } from "../../../../../dev/testing/contentItems";
import { pressButton, pressControl, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { createWorryFields } from "../../../../../dev/testing/testDevice";
import { listRowTitles, openRow, renderLibrary } from "./renderLibrary";

const article = createContentItem("exams", { title: "Exam week", topic: ["school"], tags: ["anxiety"] });
const podcast = createMediaItem("switch-off", { title: "Switching off", topic: ["sleep"] });
const items = [article, podcast];

const searchFor = (query) => typeInto("Search the library", query);

test("narrows the list as the member types, without a request", async () => {
  const { server } = await renderLibrary(items);
  const requestCount = server.requests.length;

  await searchFor("ÉXA");

  expect(listRowTitles()).toEqual(["Exam week"]);
  expect(server.requests).toHaveLength(requestCount);
});

test("filters by type", async () => {
  await renderLibrary(items);

  await pressControl("radio", "Podcasts");

  expect(listRowTitles()).toEqual(["Switching off"]);
});

test("clears a search and a filter that match nothing", async () => {
  await renderLibrary(items);
  await pressControl("radio", "Podcasts");
  await searchFor("exam");

  await pressButton("Show everything");

  expect(listRowTitles().sort()).toEqual(["Exam week", "Switching off"]);
});

test("offers help instead of an empty result for a risk phrase", async () => {
  await renderLibrary(items);
  await searchFor("i want to die");
  expect(screen.queryByText("Nothing matches that")).toBeNull();

  await pressButton("Talk to someone now");

  expect(await screen.findByText("Someone will listen")).toBeOnTheScreen();
});

test("lists one topic's items", async () => {
  await renderLibrary(items);

  await pressButton("Sleep");

  expect(listRowTitles()).toEqual(["Switching off"]);
});

test("suggests an item for an active worry", async () => {
  await renderLibrary(items, { rows: { worries: [createWorryFields()] } });

  expect(
    screen.getByRole("button", { name: "For your worry · Exam stress: Exam week, Read · 3 min" }),
  ).toBeOnTheScreen();
});

test("adds a favourite offline", async () => {
  await setOnline(await renderLibrary(items), false);

  await pressControl("checkbox", "Favourite: Switching off");
  await pressButton("Favourites");

  expect(listRowTitles()).toEqual(["Switching off"]);
});

test("shows the empty state once the last favourite is removed", async () => {
  await renderLibrary(items, { rows: { favourites: [{ item_id: article.id }] } });
  await pressButton("Favourites");

  await pressControl("checkbox", "Favourite: Exam week");

  expect(await screen.findByText("No favourites yet")).toBeOnTheScreen();
});

test("says when a favourite could not be saved", async () => {
  const { platform } = await renderLibrary(items);
  platform.keyValueStorage.failWrites();

  await pressControl("checkbox", "Favourite: Exam week");

  expect(await screen.findByText(/^That didn’t save/)).toBeOnTheScreen();
});

test("labels a viewed item as saved offline", async () => {
  await renderLibrary(items);
  await openRow(article);

  await pressButton("Back");

  expect(await screen.findByText("Article · 3 min · saved offline")).toBeOnTheScreen();
});

test("loads the list on retry after a failure", async () => {
  const server = createFakeServer();
  server.setRoute("GET /content-items", () => Promise.reject(new HttpError(503, "unavailable")));
  await renderLibrary([], { server });
  server.setRoute("GET /content-items", () => ({ version: "1", items }));

  await pressButton("Try again");

  expect(await screen.findByText("Topics")).toBeOnTheScreen();
});
