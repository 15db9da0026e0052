import { screen } from "@testing-library/react-native";

import { deleteOnSecondDevice } from "../../../../../dev/testing/deleteOnSecondDevice";
import { pressButton, pressControl, typeInto } from "../../../../../dev/testing/interactions";
import { launchMemberAt } from "../../../../../dev/testing/launchMemberAt";
import { relaunchApp, renderApp } from "../../../../../dev/testing/renderApp";
import { createWorryFields } from "../../../../../dev/testing/testDevice";

const NOW = "2026-01-11T18:00";
const NOTE_LABEL = "Note (optional)";

async function openMoodTab(moodEntries = [], otherRows = {}) {
  const device = await launchMemberAt(NOW, { rows: { mood_entries: moodEntries, ...otherRows } });
  await renderApp(device);
  await pressControl("tab", "Mood");
  return { ...device, listEntries: () => device.services.store.getRows("mood_entries") };
}

async function startCheckIn(otherRows) {
  const device = await openMoodTab([], otherRows);
  await pressButton("Check in now");
  await pressControl("radio", "Okay");
  return device;
}

describe("the check-in", () => {
  test("saves the mood with words, a note and a linked worry", async () => {
    const { services, listEntries } = await startCheckIn({ worries: [createWorryFields()] });

    await pressControl("checkbox", "Tired");
    await pressButton("More words");
    await pressControl("checkbox", "Proud");
    await typeInto(NOTE_LABEL, " Long day ");
    await pressControl("checkbox", "Exam stress");
    await pressButton("Save check-in");

    const worry_id = services.store.getRows("worries")[0].id;
    expect(listEntries()).toMatchObject([
      { logged_for: "2026-01-11", mood: 3, emotions: ["Tired", "Proud"], note: "Long day", worry_id },
    ]);
  });

  test("refuses a fourth word", async () => {
    await startCheckIn();

    for (const word of ["Tired", "Bored", "Calm", "Safe"]) await pressControl("checkbox", word);

    expect(screen.getByRole("checkbox", { name: "Safe" })).not.toBeChecked();
    expect(screen.getByText("You can pick up to 3 words. Take one away first.")).toBeOnTheScreen();
  });

  test("keeps a note of 501 characters on screen and saves nothing", async () => {
    const { listEntries } = await startCheckIn();

    await typeInto(NOTE_LABEL, "a".repeat(501));
    await pressButton("Save check-in");

    expect(screen.getByText("501 / 500")).toBeOnTheScreen();
    expect(listEntries()).toEqual([]);
  });

  test("goes back seven days and no further", async () => {
    const { listEntries } = await openMoodTab();
    await pressButton("Check in now");

    for (let pressCount = 0; pressCount < 8; pressCount += 1) await pressButton("Previous day");

    expect(screen.getByText("You can only fill in the last 7 days.")).toBeOnTheScreen();
    await pressControl("radio", "Good");
    await pressButton("Save check-in");
    expect(listEntries()).toMatchObject([{ logged_for: "2026-01-04", mood: 4 }]);
  });

  test("offers an unsaved note again after a restart", async () => {
    const device = await startCheckIn();
    await typeInto(NOTE_LABEL, "Half a thought");

    await relaunchApp(device);
    await pressControl("tab", "Mood");
    await pressButton("Unsaved check-in, Today");

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Half a thought");
  });

  test("saves the note when another device deletes the day's entry during the edit", async () => {
    const device = await openMoodTab([{ logged_for: "2026-01-11", mood: 4 }]);
    await pressButton(/^Today: Good/);
    await pressControl("radio", "Low");
    await typeInto(NOTE_LABEL, "Half a thought");
    await deleteOnSecondDevice(device, "mood_entries");
    device.setTime("2026-01-11T18:01");

    await pressButton("Save check-in");

    expect(device.server.listRows(device.email, "mood_entries")).toMatchObject([{ mood: 2, note: "Half a thought" }]);
  });

  test("keeps the note on screen when the save fails", async () => {
    const { platform } = await startCheckIn();
    await typeInto(NOTE_LABEL, "Keep me");
    platform.keyValueStorage.failWrites();

    await pressButton("Save check-in");

    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Keep me");
  });

  test("saves a note with a risk phrase, and shows the support card", async () => {
    const { listEntries } = await startCheckIn();

    await typeInto(NOTE_LABEL, "I wanna die");
    await pressButton("Save check-in");

    expect(await screen.findByRole("button", { name: "I’ve seen this" })).toBeOnTheScreen();
    expect(listEntries()).toMatchObject([{ note: "I wanna die" }]);
  });
});

describe("the Mood tab", () => {
  const OLD_ENTRY = { logged_for: "2025-11-03", mood: 5, emotions: ["Proud"], note: "Passed my test" };

  async function openOldEntry() {
    const device = await openMoodTab([OLD_ENTRY]);
    await pressButton("Previous month");
    await pressButton("Previous month");
    await pressButton("Monday 3 November, Great");
    return device;
  }

  test("counts the words of the chosen range", async () => {
    await openMoodTab(["2026-01-05", "2026-01-04"].map((logged_for) => ({ logged_for, mood: 3, emotions: ["Tired"] })));
    expect(screen.getByText("Tired · 1")).toBeOnTheScreen();

    await pressControl("radio", "30 days");

    expect(screen.getByText("Tired · 2")).toBeOnTheScreen();
  });

  test("shows the dipping notice with a next step", async () => {
    await openMoodTab([
      { logged_for: "2026-01-11", mood: 2 },
      { logged_for: "2026-01-01", mood: 4 },
    ]);

    expect(screen.getByText("Your mood has been dipping")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Talk to someone" })).toBeOnTheScreen();
  });

  test("opens an old entry from the calendar, without offering to edit it", async () => {
    await openOldEntry();

    expect(screen.getByText("Passed my test")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit check-in" })).toBeNull();
  });

  test("deletes an old entry after a confirmation", async () => {
    const { listEntries } = await openOldEntry();

    await pressButton("Delete check-in");
    await pressButton("Delete");

    expect(listEntries()).toEqual([]);
  });

  test("opens the check-in for an empty day of the last week", async () => {
    const { listEntries } = await openMoodTab([OLD_ENTRY]);

    await pressButton("Friday 9 January, no check-in");
    await pressControl("radio", "Low");
    await pressButton("Save check-in");

    expect(listEntries()).toContainEqual(expect.objectContaining({ logged_for: "2026-01-09", mood: 2 }));
  });

  test.each([
    ["Monday 12 January", "That day hasn’t happened yet. Pick today or an earlier day."],
    ["Saturday 3 January", "You can only fill in the last 7 days."],
  ])("says why %s cannot be filled in", async (dayName, message) => {
    await openMoodTab([OLD_ENTRY]);

    await pressButton(`${dayName}, no check-in`);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
