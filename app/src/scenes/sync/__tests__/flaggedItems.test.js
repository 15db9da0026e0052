import { screen, waitFor } from "@testing-library/react-native";

import { createFakeServer } from "../../../../../dev/fakeServer";
import { pressButton, typeInto } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { createWorryFields, launchSignedInDevice, TEST_EMAIL } from "../../../../../dev/testing/testDevice";

/** Makes the server refuse the title "Refused", by emptying it in transit. */
function createRefusingFetch(server) {
  return async (request) => {
    const body = (await request.text()).replace('"title":"Refused"', '"title":""') || undefined;
    return server.fetch(new Request(request.url, { method: request.method, headers: request.headers, body }));
  };
}

async function openFlaggedWorry() {
  const server = createFakeServer();
  const device = await launchSignedInDevice({ server, fetch: createRefusingFetch(server) });
  await device.services.store.saveRow("worries", createWorryFields({ title: "Refused", notes: "My words" }));
  await renderApp(device);
  await pressButton(/^1 thing couldn’t sync/);
  return device;
}

it("syncs a flagged worry once it is corrected", async () => {
  const { server } = await openFlaggedWorry();
  await typeInto("Name", "Corrected");
  await pressButton("Save again");
  await waitFor(() => expect(server.listRows(TEST_EMAIL, "worries")).toMatchObject([{ title: "Corrected" }]));
});

it("moves a flagged worry's text to the journal", async () => {
  const { services } = await openFlaggedWorry();
  await pressButton("Keep the words in my journal");
  await screen.findByText("All sorted");
  expect(services.store.getRows("journal_entries")).toMatchObject([{ body: "Refused\n\nMy words" }]);
});

it("discards a flagged worry after confirmation", async () => {
  await openFlaggedWorry();
  await pressButton("Discard");
  await screen.findByText("Discard this change?");
  await pressButton("Discard");
  expect(await screen.findByText("All sorted")).toBeOnTheScreen();
});

it("shows the support card when a correction adds a risk phrase", async () => {
  await openFlaggedWorry();
  await typeInto("Name", "I want to die");
  await pressButton("Save again");
  expect(await screen.findByText("You don’t have to face this on your own")).toBeOnTheScreen();
});
