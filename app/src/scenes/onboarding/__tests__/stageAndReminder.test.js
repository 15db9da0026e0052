import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeInto } from "../../../../../dev/testing/interactions";
import { launchMemberAt } from "../../../../../dev/testing/launchMemberAt";
import { renderApp } from "../../../../../dev/testing/renderApp";

const NOW = "2026-01-11T18:00";

async function renderMember(profile) {
  const device = await launchMemberAt(NOW, { profile });
  await renderApp(device);
  return device;
}

async function answerQuestions(answerLabel) {
  for (let answerCount = 0; answerCount < 5; answerCount += 1) {
    await pressControl("radio", answerLabel);
    await pressButton("Next");
  }
}

describe("the stage", () => {
  test("is explained with what comes next, and the date of the next quiz", async () => {
    await renderMember();

    await pressButton("Getting ready · stage 3 of 5");

    expect(screen.getByText(/try your step for real/)).toBeOnTheScreen();
    expect(screen.getByText(/again on 10 February/)).toBeOnTheScreen();
  });

  test("can move back through the quiz that Home offers after 30 days, which ends the offer", async () => {
    await renderMember({ stage_assessed_at: new Date("2025-12-12T18:00").toISOString() });
    await pressButton(/^Does your plan still fit/);

    await answerQuestions("Not really");
    expect(screen.getByText(/^Moving back and forth is a normal part of change/)).toBeOnTheScreen();
    await pressButton("Update my plan");

    expect(screen.getByText("Thinking it over · stage 2 of 5")).toBeOnTheScreen();
    expect(screen.queryByText("Does your plan still fit?")).toBeNull();
  });
});

describe("the reminder step of onboarding", () => {
  async function openReminderStep() {
    const device = await renderMember({ stage: null, stage_assessed_at: null });
    await pressButton("Let’s start");
    await answerQuestions("Sort of");
    await pressButton("Next");
    return device;
  }

  test("asks for no permission unless the member opts in", async () => {
    const { platform } = await openReminderStep();

    await pressButton("See my plan");

    expect(screen.getByText("How’s today going?")).toBeOnTheScreen();
    expect(platform.notifier.calls).not.toContainEqual({ method: "requestPermission" });
  });

  test("schedules the chosen time", async () => {
    const { platform, services } = await openReminderStep();

    await pressControl("switch", "Daily reminder");
    await typeInto("Reminder time", "20:30");
    await pressButton("See my plan");

    expect(platform.notifier.scheduledTime).toBe("20:30");
    expect(services.store.getProfile()).toMatchObject({ stage: "preparation", reminder_time: "20:30" });
  });

  test("cancels the reminder when it is switched off again", async () => {
    const { platform } = await openReminderStep();
    await pressControl("switch", "Daily reminder");

    await pressControl("switch", "Daily reminder");

    expect(platform.notifier.scheduledTime).toBeNull();
  });

  test("stays off when the permission is denied, and opens the system settings", async () => {
    const { platform } = await openReminderStep();
    platform.notifier.promptAnswer = "denied";
    const openSettings = jest.spyOn(platform.linking, "openSettings");

    await pressControl("switch", "Daily reminder");
    await pressButton("Open phone settings");

    expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
