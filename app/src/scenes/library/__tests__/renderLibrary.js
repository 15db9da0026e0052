import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServer } from "../../../../../dev/fakeServer";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Renders the app on its Library tab and returns the device. */
export async function renderLibrary(contentItems, { server = createFakeServer({ contentItems }), rows } = {}) {
  const device = await launchSignedInDevice({ server, rows });
  await device.services.content.refresh();
  await renderApp(device);
  await pressControl("Library", "tab");
  return device;
}

export const openRow = (item) => pressControl(new RegExp(`^${item.title}, `));

export async function renderItem(item, otherItems = []) {
  const device = await renderLibrary([item, ...otherItems]);
  await openRow(item);
  return device;
}

export const setOnline = (device, isOnline) => act(async () => device.platform.network.setOnline(isOnline));

const FAVOURITE_PREFIX = /^Favourite: /;

export const listRowTitles = () =>
  screen
    .queryAllByLabelText(FAVOURITE_PREFIX)
    .map(({ props }) => props.accessibilityLabel.replace(FAVOURITE_PREFIX, ""));
