import { act, screen } from "@testing-library/react-native";

import { pressButton, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

async function renderPlan(plan) {
  const device = await launchSignedInDevice({ rows: { safety_plans: plan ? [plan] : [] } });
  await renderApp(device);
  await pressButton("Need help now");
  await pressButton("Open my safety plan");
  return device;
}

const getPlan = ({ services }) => services.store.getRows("safety_plans")[0];

test("keeps what was typed offline through a kill, with no button pressed", async () => {
  const device = await renderPlan();
  await setOnline(device, false);
  await pressButton("Start my plan");
  await typeInto("My warning signs 1", "  I go quiet ");
  screen.unmount();

  expect(getPlan(await device.restart()).warning_signs).toEqual(["I go quiet"]);
});

test("adds an idea in place of the blank line, and moves to the next step", async () => {
  const device = await renderPlan();
  await pressButton("Start my plan");
  await pressButton("I can’t sleep");
  expect(screen.getByLabelText("My warning signs 1")).toHaveDisplayValue("I can’t sleep");
  await pressButton("Next");
  await typeInto("What helps me 1", "Drawing");

  expect(getPlan(device)).toMatchObject({ warning_signs: ["I can’t sleep"], coping_steps: ["Drawing"] });
});

test("removes one line and leaves the others", async () => {
  const device = await renderPlan({ reasons: ["Nan", "Japan", "Biscuit"] });
  await pressButton("Edit Reasons to keep going");
  await pressButton("Remove Reasons to keep going 2");
  expect(getPlan(device).reasons).toEqual(["Nan", "Biscuit"]);
});

test("says that only the start of a long line is saved", async () => {
  const device = await renderPlan();
  await pressButton("Start my plan");
  await typeInto("My warning signs 1", "🌧".repeat(301));
  expect(screen.getByText("That’s a bit long. Only the first 300 characters are saved.")).toBeVisible();
  expect(getPlan(device).warning_signs).toEqual(["🌧".repeat(300)]);
});

test("offers no twenty-first line", async () => {
  await renderPlan({ reasons: Array.from({ length: 20 }, (_, index) => `Reason ${index}`) });
  await pressButton("Edit Reasons to keep going");
  expect(screen.queryByRole("button", { name: "Add another" })).toBeNull();
  expect(screen.getByText("This step is full. Remove one to add another.")).toBeVisible();
});

test("shows a failed save, keeps the text and saves it on a retry", async () => {
  const device = await renderPlan();
  await pressButton("Start my plan");
  device.platform.keyValueStorage.failWrites({ afterCount: 0 });
  await typeInto("My warning signs 1", "I go quiet");
  expect(screen.getByText(/^That didn’t save/)).toBeVisible();

  device.platform.keyValueStorage.clearFailures();
  await pressButton("Try again");
  expect(getPlan(device).warning_signs).toEqual(["I go quiet"]);
});

describe("going back after a failed save", () => {
  async function goBackAfterFailedSave() {
    const device = await renderPlan();
    await pressButton("Start my plan");
    device.platform.keyValueStorage.failWrites();
    await typeInto("My warning signs 1", "I go quiet");
    await pressButton("Back");
  }

  test("keeps the text when the member stays", async () => {
    await goBackAfterFailedSave();
    await pressButton("Stay");
    expect(screen.getByLabelText("My warning signs 1")).toHaveDisplayValue("I go quiet");
  });

  test("closes the editor when the member confirms", async () => {
    await goBackAfterFailedSave();
    await pressButton("Leave");
    expect(await screen.findByRole("button", { name: "Start my plan" })).toBeOnTheScreen();
  });
});

test("calls and texts a contact that was just added", async () => {
  const { platform } = await renderPlan();
  await pressButton("Add to Who I can call");
  await typeInto("Name", "Aunty Jo");
  await typeInto("Phone number", "+61 (491) 570-156");
  await pressButton("Done");
  await pressButton("Call Aunty Jo");
  await pressButton("Text Aunty Jo");
  expect(platform.linking.openedUrls).toEqual(["tel:+61491570156", "sms:+61491570156"]);
});

test("offers no call for a contact without a number", async () => {
  await renderPlan({ contacts: [{ name: "Mr Okafor", phone: "" }] });
  expect(screen.getByText("Mr Okafor")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Call Mr Okafor/ })).toBeNull();
});

test("cannot be started before the first sync, which may bring an existing plan", async () => {
  const { services } = await renderPlan();
  await act(async () => services.sync.state.setState({ hasSynced: false }));
  expect(screen.getByText("Your plan isn’t on this phone yet")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Start my plan" })).toBeNull();
});
