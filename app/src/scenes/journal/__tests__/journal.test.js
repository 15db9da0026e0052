import { act, screen } from "@testing-library/react-native";

import { deleteOnSecondDevice } from "../../../../../dev/testing/deleteOnSecondDevice";
import { pressButton, pressControl, typeInto } from "../../../../../dev/testing/interactions";
import { openActivity } from "../../../../../dev/testing/openActivity";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";
import { getEntries, openJournal, relaunchJournal } from "./renderJournal";

const STORAGE_MESSAGE = "That didn’t save. Your phone may be full. Free up some space and try again.";

const getInput = () => screen.getByLabelText("Your entry");

async function startBlankPage(body) {
  await pressButton("Start a blank page");
  await typeInto("Your entry", body);
}

async function openStoredEntryEditor(body) {
  const device = await openJournal([{ body }]);
  await pressButton(new RegExp(body));
  await pressButton("Edit entry");
  return device;
}

describe("writing", () => {
  it("lists a saved blank page and leaves no draft", async () => {
    const device = await openJournal();
    await startBlankPage("  Pancakes for dinner ");

    await pressButton("Save entry");

    expect(await screen.findByRole("button", { name: /, Pancakes for dinner$/ })).toBeOnTheScreen();
    expect(getEntries(device)).toMatchObject([{ prompt: null, body: "Pancakes for dinner" }]);
    expect(screen.queryByText("Unfinished")).toBeNull();
  });

  it("saves the chosen prompt with the entry", async () => {
    const device = await openJournal();
    await pressButton("All prompts");
    await pressControl("radio", "People");
    await pressButton("Describe someone you like as if they were a place.");
    await typeInto("Your entry", "A warm kitchen");

    await pressButton("Save entry");

    expect(getEntries(device)).toMatchObject([
      { prompt: "Describe someone you like as if they were a place.", body: "A warm kitchen" },
    ]);
  });

  it.each([
    ["blank", " \n", "Write a word or two first."],
    ["20,001 characters long", "a".repeat(20_001), "That’s a bit long. Trim it to fit."],
  ])("refuses an entry that is %s and keeps its text", async (_description, body, expectedMessage) => {
    const device = await openJournal();
    await startBlankPage(body);

    await pressButton("Save entry");

    expect(screen.getByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
    expect(getInput().props.value).toBe(body);
    expect(getEntries(device)).toEqual([]);
  });

  it("regression case 11: reports a full disk, keeps the text and saves it once there is space", async () => {
    const device = await openJournal();
    device.platform.keyValueStorage.failWrites();
    await startBlankPage("Still here");

    await pressButton("Save entry");
    expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue("Still here");

    device.platform.keyValueStorage.clearFailures();
    await pressButton("Save entry");
    expect(getEntries(device)).toMatchObject([{ body: "Still here" }]);
  });
});

describe("drafts", () => {
  it("regression case 8: restores a draft after a kill", async () => {
    const device = await openJournal();
    await startBlankPage("Half a thought");

    await relaunchJournal(device);
    await pressButton("Keep writing, Half a thought");

    expect(getInput()).toHaveDisplayValue("Half a thought");
  });

  it("keeps an earlier draft when another page is started", async () => {
    await openJournal();
    await startBlankPage("First");
    await pressButton("Back");
    await startBlankPage("Second");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Keep writing, First" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Keep writing, Second" })).toBeOnTheScreen();
  });

  it("removes a draft whose text is erased, and stays editable", async () => {
    await openJournal();
    await startBlankPage("Oops");
    await pressButton("Back");
    await pressButton("Keep writing, Oops");

    await typeInto("Your entry", "");
    expect(getInput()).toHaveDisplayValue("");

    await pressButton("Back");
    expect(screen.queryByText("Unfinished")).toBeNull();
  });

  it("shows the support card when a draft with a risk phrase is abandoned", async () => {
    await openJournal();
    await startBlankPage("I wanna die");
    expect(screen.queryByRole("button", { name: "I’ve seen this" })).toBeNull();

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "I’ve seen this" }, { timeout: 10_000 })).toBeOnTheScreen();
  });
});

describe("a stored entry", () => {
  it("is replaced by an edit", async () => {
    const device = await openStoredEntryEditor("Rainy day");
    await typeInto("Your entry", "Rainy day, then sun");

    await pressButton("Save entry");

    expect(screen.getByText("Rainy day, then sun")).toBeOnTheScreen();
    expect(getEntries(device)).toMatchObject([{ body: "Rainy day, then sun" }]);
  });

  it("regression case 9: is intact when it is opened and left at once while storage is slow", async () => {
    const device = await openJournal([{ body: "Rainy day" }]);
    const resumeStorage = device.platform.keyValueStorage.pause();
    await pressButton(/Rainy day/);
    await pressButton("Edit entry");
    await pressButton("Back");
    await act(async () => resumeStorage());

    const nextDevice = await relaunchJournal(device);

    expect(getEntries(nextDevice)).toMatchObject([{ body: "Rainy day" }]);
    expect(screen.queryByText("Unfinished")).toBeNull();
  });

  it("is deleted with its draft after confirmation", async () => {
    const device = await openStoredEntryEditor("Rainy day");
    await typeInto("Your entry", "Unsaved edit");
    await pressButton("Back");

    await pressButton("Delete entry");
    expect(getEntries(device)).toHaveLength(1);
    await pressButton("Delete");

    expect(await screen.findByText("Your first page is waiting")).toBeOnTheScreen();
    expect(screen.queryByText("Unfinished")).toBeNull();
  });

  it("is saved as a new entry when another device deletes it during an edit", async () => {
    const device = await openStoredEntryEditor("Rainy day");
    await typeInto("Your entry", "Rainy day, then sun");
    await deleteOnSecondDevice(device, "journal_entries");

    await pressButton("Save entry");
    await act(() => device.services.sync.syncNow());

    expect(device.server.listRows(device.email, "journal_entries")).toMatchObject([{ body: "Rainy day, then sun" }]);
    expect(screen.queryByText("This entry has been deleted")).toBeNull();
  });
});

describe("the history", () => {
  it("shows only the entries that match the search", async () => {
    await openJournal([{ body: "Café with Jo" }, { body: "Maths test" }]);

    await typeInto("Search your journal", "cafe");

    expect(screen.getByText("1 entry found")).toBeOnTheScreen();
    expect(screen.getByText("Café with Jo")).toBeOnTheScreen();
    expect(screen.queryByText("Maths test")).toBeNull();
  });

  it("says when nothing matches", async () => {
    await openJournal([{ body: "Maths test" }]);

    await typeInto("Search your journal", "zebra");

    expect(screen.getByText("No entries match")).toBeOnTheScreen();
  });

  it("regression case 10: reloads 1,500 long entries offline and renders only a few", async () => {
    const entries = Array.from({ length: 1500 }, (_, index) => ({ body: `Page ${index} `.padEnd(2000, "la ") }));
    const device = await launchSignedInDevice({ rows: { journal_entries: entries } });
    const nextDevice = await device.restart();
    nextDevice.platform.network.setOnline(false);
    await openActivity(nextDevice, "Journal");

    await typeInto("Search your journal", "page");

    expect(await screen.findByText("1500 entries found")).toBeOnTheScreen();
    expect(screen.getAllByText(/^Page \d+/).length).toBeLessThan(50);
  });
});
