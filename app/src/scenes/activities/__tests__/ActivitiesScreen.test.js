import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../../dev/testing/interactions";
import { openActivity } from "../../../../../dev/testing/openActivity";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchDevice, launchSignedInDevice } from "../../../../../dev/testing/testDevice";

it.each([
  ["Breathe", "Let’s breathe"],
  ["Mindfulness", "Take a quiet moment"],
  ["Grounding", "5 things you can see"],
  ["Journal", "Your first page is waiting"],
  ["Check a thought", "What’s the thought?"],
])("opens %s from the tab while offline", async (title, expectedText) => {
  const device = await launchSignedInDevice();
  device.platform.network.setOnline(false);

  await openActivity(device, title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe.each([
  ["signed out", () => launchDevice()],
  ["in onboarding", () => launchSignedInDevice({ profile: { stage: null } })],
])("%s", (_state, launch) => {
  it.each([
    ["Breathe", "Let’s breathe"],
    ["Get grounded", "5 things you can see"],
  ])("opens %s from the help sheet", async (label, expectedText) => {
    await renderApp(await launch());
    await pressButton("Need help now");

    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
