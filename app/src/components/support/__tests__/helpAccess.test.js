import { screen } from "@testing-library/react-native";

import { createFakePlatform } from "../../../../../dev/fakes";
import { pressButton, pressControl } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchDevice, launchSignedInDevice } from "../../../../../dev/testing/testDevice";

function createPlatformInRegion(regionCode, overrides) {
  return createFakePlatform({ device: { getRegionCode: () => regionCode, getName: () => "Phone" }, ...overrides });
}

it("starts a call with one tap from a tab", async () => {
  const device = await launchSignedInDevice({ platform: createPlatformInRegion("GB") });
  await renderApp(device);
  await pressButton("Call Childline, 0800 1111");
  expect(device.platform.linking.openedUrls).toEqual(["tel:08001111"]);
});

it("lists the helplines while signed out and offline", async () => {
  const device = await launchDevice({ platform: createPlatformInRegion("GB") });
  device.platform.network.setOnline(false);
  await renderApp(device);
  await pressButton("Need help now");
  expect(screen.getByText("116 123 · All ages")).toBeOnTheScreen();
});

it("shows the chosen country's numbers in place of the region's", async () => {
  await renderApp(await launchDevice({ platform: createPlatformInRegion("GB") }));
  await pressButton("Need help now");
  await pressButton(/Change country/);
  await pressControl("radio", "New Zealand");
  expect(screen.getByText("In danger now? Call 111")).toBeOnTheScreen();
});

it("guesses no emergency number for an unlisted country", async () => {
  await renderApp(await launchDevice({ platform: createPlatformInRegion("FR") }));
  await pressButton("Need help now");
  expect(screen.getByText("In danger now? Call your local emergency number.")).toBeOnTheScreen();
});

it("writes the number out on a device that cannot dial", async () => {
  const linking = { openUrl: async () => false };
  await renderApp(await launchSignedInDevice({ platform: createPlatformInRegion("US", { linking }) }));
  await pressButton("Call 988 Lifeline, 988");
  expect(screen.getByText("This device can’t make calls. Dial 988 on any phone.")).toBeOnTheScreen();
});
