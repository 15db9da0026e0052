import { act, render, screen } from "@testing-library/react-native";

import { FAKE_API_URL } from "../../../dev/fakeServer";
import { pressButton } from "../../../dev/testing/interactions";
import { createWorryFields, launchSignedInDevice } from "../../../dev/testing/testDevice";
import { App } from "../App";

async function renderFailedStartUp() {
  const device = await launchSignedInDevice({ rows: { worries: [createWorryFields()] } });
  device.services.stop();
  const platform = device.platform.restart();
  platform.network.setOnline(false);
  platform.keyValueStorage.failReads();
  render(<App platform={platform} apiUrl={FAKE_API_URL} />);
  await screen.findByText("Fretless couldn’t open");
  platform.keyValueStorage.clearFailures();
  return platform;
}

beforeEach(() => {
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
});

it("opens the stored rows when a failed start-up is retried", async () => {
  await renderFailedStartUp();

  await pressButton("Try again");

  expect(await screen.findByText("Exam stress")).toBeOnTheScreen();
});

it("offers no second retry while one is in progress", async () => {
  const platform = await renderFailedStartUp();
  const resumeStorage = platform.keyValueStorage.pause();

  await pressButton("Try again");

  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  await act(async () => resumeStorage());
});
