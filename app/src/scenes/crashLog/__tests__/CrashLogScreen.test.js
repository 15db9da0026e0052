import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

async function renderCrashLog(device) {
  await renderApp(device);
  await pressButton("Settings");
  await pressButton(/^Crash details/);
}

test("shows a crash and clears it", async () => {
  const device = await launchSignedInDevice();
  await device.platform.uncaughtErrors.emitError(new RangeError("failed"));
  await renderCrashLog(device);
  expect(await screen.findByText(/^RangeError/)).toBeVisible();

  await pressButton("Clear crash details");
  expect(screen.getByText("No crashes")).toBeVisible();
  expect(device.platform.keyValueStorage.values.has("device/crash_log")).toBe(false);
});

test("offers to clear a log that cannot be read", async () => {
  const device = await launchSignedInDevice();
  device.platform.keyValueStorage.values.set("device/crash_log", "[");
  await renderCrashLog(device);
  await pressButton("Clear crash details");
  expect(screen.getByText("No crashes")).toBeVisible();
});
