import { act, screen } from "@testing-library/react-native";

import { HttpError } from "../../../../../dev/fakeServer";
import {
  createAccountServer,
  createDevice,
  CURRENT_DEVICE,
  openSettings,
} from "../../../../../dev/testing/accountRoutes";
import { pressButton } from "../../../../../dev/testing/interactions";
import { relaunchApp, renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const NOTICE_TITLE = "A new device signed in";
const OLD_TABLET = createDevice({ id: "tablet", name: "iPad", day: "2027-01-01" });
const NEW_PHONE = createDevice({ id: "phone", name: "Pixel 8", day: "2027-01-09" });

async function openHome() {
  const device = await launchSignedInDevice({ server: createAccountServer({ otherDevices: [OLD_TABLET] }) });
  await renderApp(device);
  await act(device.services.account.refresh);
  return device;
}

/** Reports that `NEW_PHONE` signed in last, and that `otherDevices` are still signed in. */
async function reportSignIn({ server, services }, otherDevices) {
  server.responses.deviceList = { items: [...otherDevices, CURRENT_DEVICE], last_sign_in_at: NEW_PHONE.created_at };
  await act(services.account.refresh);
}

it("shows no notice for a device that signed in before this one", async () => {
  await openHome();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

it("keeps the notice after the new device has logged out and the app has restarted", async () => {
  const device = await openHome();
  await reportSignIn(device, [NEW_PHONE]);
  await reportSignIn(device, []);
  await relaunchApp(device);
  expect(screen.getByText(/^Pixel 8, 9 Jan 2027/)).toBeOnTheScreen();
});

it("shows a sign-in that ended between two refreshes", async () => {
  await reportSignIn(await openHome(), []);
  expect(screen.getByText(/^Unknown device, 9 Jan 2027/)).toBeOnTheScreen();
});

it("does not repeat a dismissed notice", async () => {
  const device = await openHome();
  await reportSignIn(device, [NEW_PHONE]);
  await pressButton("That was me");
  await reportSignIn(device, [NEW_PHONE]);
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

it("keeps the question open when the remote sign-out fails", async () => {
  const server = createAccountServer({ otherDevices: [OLD_TABLET] });
  server.setRoute("DELETE /account/devices/{id}", () => {
    throw new HttpError(503, "unavailable");
  });
  await openSettings("Signed-in devices", { server });
  await pressButton(/^Sign out: iPad/);
  await pressButton("Sign it out");
  expect(await screen.findByText(/Fretless is having a moment/)).toBeOnTheScreen();
});
