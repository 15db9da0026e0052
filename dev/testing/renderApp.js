import { act, render } from "@testing-library/react-native";

import { AppProviders } from "../../app/src/AppProviders";
import { RootNavigator } from "../../app/src/navigation/RootNavigator";

/** Renders the whole app on a device from `launchDevice` or `launchSignedInDevice`, with its first requests answered. */
export async function renderApp({ services }) {
  render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  await act(() => Promise.all([services.sync.syncNow(), services.serviceInfo.refresh()]));
}
