import { act, render, screen } from "@testing-library/react-native";

import { pressButton } from "../../../../../dev/testing/interactions";
import { launchDevice } from "../../../../../dev/testing/testDevice";
import { AppProviders } from "../../../AppProviders";
import { Text } from "../../../components/ui/Text";
import { ErrorBoundary } from "../ErrorBoundary";

async function renderFailure() {
  const device = await launchDevice();
  const fault = { isActive: true };
  function FaultyScreen() {
    if (fault.isActive) throw new TypeError("cannot read my secret");
    return <Text>Recovered</Text>;
  }
  // React reports each caught error on the console.
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(
    <AppProviders services={device.services}>
      <ErrorBoundary onError={device.services.crashLog.recordError}>
        <FaultyScreen />
      </ErrorBoundary>
    </AppProviders>,
  );
  await act(() => device.services.crashLog.load());
  return { ...device, fault };
}

afterEach(() => jest.restoreAllMocks());

test("shows helplines that work", async () => {
  const { platform } = await renderFailure();
  await pressButton(/^Call Kids Helpline/);
  expect(platform.linking.openedUrls).toEqual(["tel:1800551800"]);
});

test("logs the failing component and not the message", async () => {
  const { platform } = await renderFailure();
  const storedLog = platform.keyValueStorage.values.get("device/crash_log");
  expect(JSON.parse(storedLog)[0].componentNames[0]).toBe("FaultyScreen");
  expect(storedLog).not.toContain("secret");
});

test("renders the app again on a retry", async () => {
  const { fault } = await renderFailure();
  fault.isActive = false;
  await pressButton("Try again");
  expect(screen.getByText("Recovered")).toBeVisible();
});
