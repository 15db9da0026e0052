import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeInto, waitForTransition } from "../../../../../dev/testing/interactions";
import { launchMemberAt } from "../../../../../dev/testing/launchMemberAt";
import { mountApp, renderApp } from "../../../../../dev/testing/renderApp";
import { launchDevice, TEST_PASSWORD } from "../../../../../dev/testing/testDevice";
import { leaveUnanswered } from "../../../../../dev/testing/unansweredRequest";

const NOW = "2026-01-11T18:00";

async function renderHome(options) {
  const device = await launchMemberAt(NOW, options);
  await renderApp(device);
  return device;
}

test("greets the member by the time of day, above their stage and level", async () => {
  await renderHome();

  expect(screen.getByRole("heading", { name: "Evening, Sam" })).toBeOnTheScreen();
  expect(screen.getByText("Getting ready · stage 3 of 5")).toBeOnTheScreen();
  expect(screen.getByText("Level 1")).toBeOnTheScreen();
});

test("saves today's mood with one tap, and then offers the rest", async () => {
  const { services } = await renderHome();

  await pressControl("radio", "Good");

  expect(services.store.getRows("mood_entries")).toMatchObject([{ logged_for: "2026-01-11", mood: 4 }]);
  await pressButton("Saved. Add words or a note");
  expect(screen.getByText("Any words that fit?")).toBeOnTheScreen();
});

test("offers no face on a new device until today's entry has arrived", async () => {
  const { server, email } = await launchMemberAt(NOW);
  const fetch = (request) => (request.url.endsWith("/sync") ? leaveUnanswered(request) : server.fetch(request));
  const { services } = await launchDevice({ server, fetch });
  await services.auth.logIn({ email, password: TEST_PASSWORD });

  await mountApp({ services });

  expect(screen.getByText("Level 1")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Good" })).toBeNull();
});

test("keeps the words and the note when the face changes", async () => {
  const entry = { logged_for: "2026-01-11", mood: 4, emotions: ["Calm"], note: "Quiet day" };
  const { services } = await renderHome({ rows: { mood_entries: [entry] } });

  await pressControl("radio", "Low");

  expect(services.store.getRows("mood_entries")).toMatchObject([{ mood: 2, emotions: ["Calm"], note: "Quiet day" }]);
});

test("reopens an unsaved check-in with the face that was tapped on Home since", async () => {
  await renderHome({ rows: { mood_entries: [{ logged_for: "2026-01-11", mood: 4 }] } });
  await pressButton(/Add words or a note/);
  await pressControl("radio", "Great");
  await typeInto("Note (optional)", "Half a thought");
  await pressButton("Back");

  await pressControl("radio", "Low");
  await pressButton(/Add words or a note/);

  expect(screen.getByRole("radio", { name: "Low" })).toBeChecked();
  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Half a thought");
});

test("says so when the mood cannot be stored, and selects no face", async () => {
  const { platform } = await renderHome();
  platform.keyValueStorage.failWrites();

  await pressControl("radio", "Good");

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Good" })).not.toBeChecked();
});

test("starts a new day when the app returns to the foreground after midnight", async () => {
  const { platform, setTime } = await renderHome({ rows: { mood_entries: [{ logged_for: "2026-01-11", mood: 4 }] } });
  await act(async () => platform.appState.setActive(false));

  setTime("2026-01-12T07:00");
  await act(async () => platform.appState.setActive(true));

  expect(screen.getByRole("heading", { name: "Morning, Sam" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Good" })).not.toBeChecked();
});

test("offers support once the third entry in a row is the lowest mood", async () => {
  const mood_entries = ["2026-01-09", "2026-01-10"].map((logged_for) => ({ logged_for, mood: 1 }));
  await renderHome({ rows: { mood_entries } });
  expect(screen.queryByText("It’s been really hard lately")).toBeNull();

  await pressControl("radio", "Awful");
  await pressButton("Talk to someone");

  expect(screen.getByText("Someone will listen")).toBeOnTheScreen();
});

test("opens today's check-in when the reminder is tapped", async () => {
  const { platform } = await renderHome();

  await act(async () => platform.notifier.tap());
  await waitForTransition();

  expect(screen.getByRole("button", { name: "Save check-in" })).toBeOnTheScreen();
});

test("opens today's check-in when a tap on the reminder launched the app", async () => {
  const device = await launchMemberAt(NOW);
  device.platform.notifier.tap();

  await renderApp(device);

  expect(await screen.findByRole("button", { name: "Save check-in" })).toBeOnTheScreen();
});
