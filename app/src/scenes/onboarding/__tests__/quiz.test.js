import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../../../dev/testing/interactions";
import { relaunchApp, renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

async function answerQuestions(answerLabels) {
  const device = await launchSignedInDevice({ profile: { stage: null, stage_assessed_at: null } });
  await renderApp(device);
  await pressButton("Let’s start");
  for (const name of answerLabels) {
    await pressControl("radio", name);
    await pressButton("Next");
  }
  return device;
}

it("shows the stage for the five answers", async () => {
  await answerQuestions(["Mostly me", "Mostly me", "Sort of", "Sort of", "Sort of"]);
  expect(screen.getByText("Making moves")).toBeOnTheScreen();
});

it("resumes at the same question after the app is killed", async () => {
  const device = await answerQuestions(["Sort of", "Sort of"]);
  await relaunchApp(device);
  expect(screen.getByText("Question 3 of 5")).toBeOnTheScreen();
});

it("can be left by logging out", async () => {
  await answerQuestions([]);
  await pressButton("Back");
  await pressButton("Log out");
  await pressButton("Log out");
  expect(await screen.findByRole("button", { name: "Create account" })).toBeOnTheScreen();
});
