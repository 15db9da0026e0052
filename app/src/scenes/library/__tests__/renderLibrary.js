import { screen } from "@testing-library/react-native";

import { createFakeServer } from "../../../../../dev/fakeServer";
import { pressButton, pressControl } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

/** Renders the app on its Library tab and returns the device. */
export async function renderLibrary(contentItems, { server = createFakeServer({ contentItems }), rows } = {}) {
  const device = await launchSignedInDevice({ server, rows });
  await device.services.content.refresh();
  await renderApp(device);
  await pressControl("tab", "Library");
  return device;
}

export const openRow = (item) => pressButton(new RegExp(`^${item.title}, `));

export async function renderItem(item, otherItems = []) {
  const device = await renderLibrary([item, ...otherItems]);
  await openRow(item);
  return device;
}

const FAVOURITE_PREFIX = /^Favourite: /;

export const listRowTitles = () =>
  screen
    .queryAllByLabelText(FAVOURITE_PREFIX)
    .map(({ props }) => props.accessibilityLabel.replace(FAVOURITE_PREFIX, ""));
