import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, setSlider, typeInto } from "../../../../../dev/testing/interactions";
import { openActivity } from "../../../../../dev/testing/openActivity";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";
import { getEntries, relaunchJournal } from "./renderJournal";

const openThoughtCheck = async () => openActivity(await launchSignedInDevice(), "Check a thought");

async function answerStep(question, text) {
  await typeInto(question, text);
  await pressButton("Next");
}

it("saves the answers as one journal entry", async () => {
  const device = await openThoughtCheck();
  await setSlider("How true does it feel?", 9);
  await answerStep("What’s the thought?", "I’ll fail");
  await answerStep("What backs it up?", "One bad mock");
  await answerStep("What doesn’t fit?", "I passed the rest");
  await pressControl("checkbox", /^Fortune telling/);
  await pressButton("Next");
  await typeInto("What’s a fairer way to say it?", "It might be hard");
  await setSlider("How true does the first thought feel now?", 0);

  await pressButton("Save to my journal");

  expect(screen.getByRole("button", { name: "Edit entry" })).toBeOnTheScreen();
  expect(getEntries(device)).toMatchObject([
    {
      prompt: "Check a thought",
      body: [
        "The thought:\nI’ll fail",
        "What backs it up:\nOne bad mock",
        "What doesn’t fit:\nI passed the rest",
        "Traps I spotted:\nFortune telling",
        "A fairer way to say it:\nIt might be hard",
        "How true it felt:\n9 out of 10 before, 0 after",
      ].join("\n\n"),
    },
  ]);
  expect(device.services.drafts.getValue("journal/thought-check")).toBeUndefined();
});

it.each([
  ["blank", " ", "Write the thought first."],
  ["2,001 characters long", "a".repeat(2001), "That’s a bit long. Trim it to fit."],
])("stays on a thought that is %s", async (_description, thought, expectedMessage) => {
  await openThoughtCheck();

  await answerStep("What’s the thought?", thought);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText("Step 1 of 5")).toBeOnTheScreen();
});

it("keeps the answer when going back a step", async () => {
  await openThoughtCheck();
  await answerStep("What’s the thought?", "I’ll fail");

  await pressButton("Back");

  expect(screen.getByLabelText("What’s the thought?")).toHaveDisplayValue("I’ll fail");
});

it("resumes at the same step from the journal after a kill", async () => {
  const device = await openThoughtCheck();
  await answerStep("What’s the thought?", "I’ll fail");
  await typeInto("What backs it up?", "One bad");

  await relaunchJournal(device);
  await pressButton("Check a thought, I’ll fail");

  expect(screen.getByLabelText("What backs it up?")).toHaveDisplayValue("One bad");
});

it("keeps the answers on screen when the save fails", async () => {
  const device = await openThoughtCheck();
  await answerStep("What’s the thought?", "I’ll fail");
  for (let stepIndex = 1; stepIndex < 4; stepIndex += 1) await pressButton("Next");
  await typeInto("What’s a fairer way to say it?", "It might be hard");
  device.platform.keyValueStorage.failWrites();

  await pressButton("Save to my journal");

  expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("What’s a fairer way to say it?")).toHaveDisplayValue("It might be hard");
});
