import { act, render } from "@testing-library/react-native";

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
