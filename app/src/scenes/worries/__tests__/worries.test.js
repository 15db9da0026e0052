import { act, screen, waitFor } from "@testing-library/react-native";

import { deleteOnSecondDevice } from "../../../../../dev/testing/deleteOnSecondDevice";
import { pressButton, pressControl, setSlider, typeInto } from "../../../../../dev/testing/interactions";
import { relaunchApp, renderApp } from "../../../../../dev/testing/renderApp";
import { createWorryFields, launchSignedInDevice, TEST_EMAIL } from "../../../../../dev/testing/testDevice";

async function openEditor(device) {
  await renderApp(device);
  await pressControl("tab", "Worries");
  await pressButton("Make a worry");
}

async function fillNewWorry(title) {
  const device = await launchSignedInDevice();
  await openEditor(device);
  await typeInto("Name your worry", title);
  await pressControl("checkbox", "Anxiety");
  return device;
}

async function openStoredWorry(overrides) {
  const device = await launchSignedInDevice({ rows: { worries: [createWorryFields(overrides)] } });
  await renderApp(device);
  await pressButton(/^Exam stress/);
  return { ...device, getWorry: () => device.services.store.getRows("worries")[0] };
}

describe("the editor", () => {
  it("saves a worry with only a title and a tag", async () => {
    const { services } = await fillNewWorry("  Exam stress ");
    await pressButton("Save my worry");
    await screen.findByText("Things to try");
    expect(services.store.getRows("worries")).toMatchObject([
      { title: "Exam stress", tags: ["anxiety"], intensity: 5 },
    ]);
  });

  it("keeps a title of 61 characters and asks to trim it", async () => {
    await fillNewWorry("a".repeat(61));
    await pressButton("Save my worry");
    await screen.findAllByText("That’s a bit long. Trim it to fit.");
    expect(screen.getByLabelText("Name your worry")).toHaveDisplayValue("a".repeat(61));
  });

  it("reports a full disk and keeps the text on screen", async () => {
    const { platform } = await fillNewWorry("Exam stress");
    platform.keyValueStorage.failWrites();
    await pressButton("Save my worry");
    await screen.findByText(/Your phone may be full/);
    expect(screen.getByLabelText("Name your worry")).toHaveDisplayValue("Exam stress");
  });

  it("restores the draft after the app is killed", async () => {
    const device = await fillNewWorry("Half a thought");
    await act(async () => screen.unmount());
    await openEditor(await device.restart());
    expect(screen.getByLabelText("Name your worry")).toHaveDisplayValue("Half a thought");
  });

  it("leaves the notes intact when it is opened and closed at once", async () => {
    const { getWorry } = await openStoredWorry({ notes: "Maths on Monday" });
    await pressButton("Edit worry");
    await pressButton("Back");
    expect(getWorry().notes).toBe("Maths on Monday");
  });
});

describe("an edit of a worry that another device deletes", () => {
  async function typeNotesAndPullDelete() {
    const device = await openStoredWorry();
    await pressButton("Edit worry");
    await typeInto("Notes (optional)", "Maths on Monday");
    await deleteOnSecondDevice(device, "worries");
    return device;
  }

  it("is saved as a new worry", async () => {
    const { server } = await typeNotesAndPullDelete();
    await pressButton("Save changes");
    await waitFor(() =>
      expect(server.listRows(TEST_EMAIL, "worries")).toMatchObject([
        { title: "Exam stress", notes: "Maths on Monday" },
      ]),
    );
  });

  it("opens from the list after a restart", async () => {
    const device = await typeNotesAndPullDelete();
    await relaunchApp(device);
    await pressControl("tab", "Worries");
    await pressButton("Unsaved changes, For a worry that was deleted");
    expect(screen.getByLabelText("Notes (optional)")).toHaveDisplayValue("Maths on Monday");
  });

  it("leaves no text on the device once it is discarded", async () => {
    const { platform } = await typeNotesAndPullDelete();
    await pressButton("Back");
    await pressButton("Back");
    await pressControl("tab", "Worries");
    await pressButton(/^Unsaved changes/);
    await pressButton("Discard draft");
    await pressButton("Discard");
    expect([...platform.keyValueStorage.values.values()].join()).not.toMatch(/Maths on Monday|Exam stress/);
  });
});

describe("the detail screen", () => {
  it("adds a quick rating to the history", async () => {
    await openStoredWorry({ intensity: 7 });
    await pressButton("Rate it now");
    await setSlider("How big does it feel now?", 4);
    await pressButton("Save rating");
    expect(await screen.findByLabelText("How big it’s felt, out of 10: 7, then 4")).toBeOnTheScreen();
  });

  it("marks a worry resolved", async () => {
    const { getWorry } = await openStoredWorry();
    await pressButton("Mark resolved");
    await waitFor(() => expect(getWorry().status).toBe("resolved"));
  });

  it("reopens a resolved worry", async () => {
    const { getWorry } = await openStoredWorry();
    await pressButton("Mark resolved");
    await pressButton("Reopen this worry");
    await screen.findByRole("button", { name: "Mark resolved" });
    expect(getWorry().status).toBe("active");
  });

  it("keeps the worry when deleting is not confirmed", async () => {
    const { getWorry } = await openStoredWorry();
    await pressButton("Delete worry");
    await pressButton("Keep it");
    expect(getWorry().title).toBe("Exam stress");
  });
});
