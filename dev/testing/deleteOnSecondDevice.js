import { act } from "@testing-library/react-native";

import { launchSignedInDevice } from "./testDevice";

/** Deletes the only row of `table` on a second device of the account, and pulls the delete to the rendered `device`. */
export async function deleteOnSecondDevice({ server, services }, table) {
  await act(async () => {
    const { store, sync } = (await launchSignedInDevice({ server })).services;
    await store.deleteRow(table, store.getRows(table)[0].id);
    await sync.syncNow();
    await services.sync.syncNow();
  });
}
