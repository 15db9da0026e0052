import { act, screen } from "@testing-library/react-native";

import { openActivity } from "../../../../../dev/testing/openActivity";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

/** Opens the journal of a member who has `entries`. */
export async function openJournal(entries = []) {
  return openActivity(await launchSignedInDevice({ rows: { journal_entries: entries } }), "Journal");
}

/** Backgrounds and kills the app, then opens the journal in the next launch. */
export async function relaunchJournal(device) {
  await act(async () => device.platform.appState.setActive(false));
  const nextDevice = await act(() => device.restart());
  screen.unmount();
  return openActivity(nextDevice, "Journal");
}

export const getEntries = (device) => device.services.store.getRows("journal_entries");
