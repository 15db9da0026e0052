import { screen } from "@testing-library/react-native";

import { createFakeServer } from "../../../../../dev/fakeServer";
import { createContentItem } from "../../../../../dev/testing/contentItems";
import { pressButton, pressControl } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const STRATEGIES = ["Breathe out", "Name five things"].map((title) =>
  createContentItem(title, { type: "strategy", tags: ["anxiety"], icon: "wind", steps: [{ text: "Sit down." }] }),
);

async function completeStrategy(title, answerLabel) {
  const server = createFakeServer({ contentItems: STRATEGIES });
  const device = await launchSignedInDevice({ server, rows: { worries: [createWorryFields()] } });
  await device.services.content.refresh();
  await renderApp(device);
  await pressButton(/^Exam stress/);
  await pressButton(`${title}, 3 min`);
  await pressButton("Start");
  await pressButton("Finish");
  await pressButton(answerLabel);
  await screen.findByText("Things to try");
}

const getFirstStrategyRow = () => screen.getAllByRole("button", { name: /, 3 min/ })[0];

it("moves a strategy that helped to the top", async () => {
  await completeStrategy("Name five things", "Yes, it helped");
  expect(getFirstStrategyRow()).toHaveAccessibleName("Name five things, 3 min · helped you once");
});

it("moves a strategy that did not help down", async () => {
  await completeStrategy("Breathe out", "Not this time");
  expect(getFirstStrategyRow()).toHaveAccessibleName("Name five things, 3 min");
});

it("gathers a strategy that helped under “What works for me”", async () => {
  await completeStrategy("Name five things", "Yes, it helped");
  await pressButton("Back");
  await pressControl("tab", "Worries");
  await pressButton(/^What works for me/);
  expect(await screen.findAllByRole("button", { name: /, 3 min/ })).toHaveLength(1);
});
