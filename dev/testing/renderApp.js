import { act, render, screen } from "@testing-library/react-native";

import { AppProviders } from "../../app/src/AppProviders";
import { RootNavigator } from "../../app/src/navigation/RootNavigator";
import { waitForTransition } from "./interactions";

/** Renders the whole app on a device from `launchDevice` or `launchSignedInDevice`. */
export async function mountApp({ services }) {
  render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  await waitForTransition();
}

/** As `mountApp`, with the first requests answered. */
export async function renderApp({ services }) {
  await mountApp({ services });
  await act(() => Promise.all([services.sync.syncNow(), services.serviceInfo.refresh()]));
}

/** Kills the rendered app and renders its next launch, whose device it returns. */
export async function relaunchApp(device) {
  screen.unmount();
  const nextDevice = await device.restart();
  await renderApp(nextDevice);
  return nextDevice;
}
