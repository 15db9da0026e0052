import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { PanGestureHandler } from "react-native-gesture-handler";

import { pressButton } from "../../../../dev/testing/interactions";
import { openActivity } from "../../../../dev/testing/openActivity";
import { launchSignedInDevice } from "../../../../dev/testing/testDevice";

let backListeners;

beforeEach(() => {
  backListeners = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

/** Like Android, calls the newest listener first and stops at one that returns true. */
const pressSystemBack = () => act(async () => void backListeners.some((listener) => listener()));
const isBackSwipeEnabled = () => screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled;

async function openSecondStep() {
  await openActivity(await launchSignedInDevice(), "Grounding");
  await pressButton("Next");
}

if (Platform.OS === "android") {
  test("Back returns to the previous step", async () => {
    await openSecondStep();
    await pressSystemBack();
    expect(screen.getByText("Step 1 of 5")).toBeOnTheScreen();
  });

  test("Back leaves from the first step", async () => {
    await openSecondStep();
    await pressSystemBack();
    await pressSystemBack();
    expect(await screen.findByRole("tab", { name: "Activities" })).toBeOnTheScreen();
  });

  test("Back closes a sheet and keeps the step", async () => {
    await openSecondStep();
    await pressButton("Need help now");
    await pressSystemBack();
    expect(screen.getByText("Step 2 of 5")).toBeOnTheScreen();
  });
} else {
  test("the back swipe is disabled after the first step", async () => {
    await openSecondStep();
    expect(isBackSwipeEnabled()).toBe(false);
  });

  test("the back swipe is enabled again on the first step", async () => {
    await openSecondStep();
    await pressButton("Back");
    expect(isBackSwipeEnabled()).toBe(true);
  });
}
