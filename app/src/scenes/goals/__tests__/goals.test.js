import { screen } from "@testing-library/react-native";

import { deleteOnSecondDevice } from "../../../../../dev/testing/deleteOnSecondDevice";
import { pressButton, pressControl, typeInto } from "../../../../../dev/testing/interactions";
import { launchMemberAt } from "../../../../../dev/testing/launchMemberAt";
import { renderApp } from "../../../../../dev/testing/renderApp";

const THURSDAY = "2027-01-07T18:00";
const GOAL = {
  id: "7b0c8f0e-3f0a-4b6e-9d53-2f4d1c6a8e11",
  title: "Walk",
  area: "movement",
  target_per_week: 3,
  created_at: "2026-12-28T12:00:00.000Z",
};
const ROWS = { goals: [GOAL], goal_checks: [{ goal_id: GOAL.id, day: "2027-01-04" }] };

async function openGoals(rows, localTime = THURSDAY) {
  const device = await launchMemberAt(localTime, { rows });
  await renderApp(device);
  await pressButton("Goals");
  return { ...device, listGoals: () => device.services.store.getRows("goals") };
}

describe("the goal editor", () => {
  test("creates a goal from a suggestion, with an end date", async () => {
    const { listGoals } = await openGoals();
    await pressButton("New goal");

    await pressControl("radio", "Social");
    await pressButton("Message a friend");
    await pressButton("Fewer days");
    await pressControl("switch", "Set an end date");
    await typeInto("Ends on", "2027-03-01");
    await pressButton("Save my goal");

    expect(listGoals()).toMatchObject([
      { title: "Message a friend", area: "social", target_per_week: 2, end_date: "2027-03-01", status: "active" },
    ]);
  });

  test("asks for a name", async () => {
    const { listGoals } = await openGoals();
    await pressButton("New goal");

    await typeInto("Name your goal", "   ");
    await pressButton("Save my goal");

    expect(screen.getAllByText("Give your goal a name.")[0]).toBeOnTheScreen();
    expect(listGoals()).toEqual([]);
  });

  test("refuses a new end date in the past", async () => {
    const { listGoals } = await openGoals(ROWS);
    await pressButton(/^Walk/);
    await pressButton("Edit goal");

    await pressControl("switch", "Set an end date");
    await typeInto("Ends on", "2027-01-06");
    await pressButton("Save changes");

    expect(screen.getAllByText("Pick today or a later day.")[0]).toBeOnTheScreen();
    expect(listGoals()).toMatchObject([{ end_date: null }]);
  });

  test("renames a goal whose end date has passed", async () => {
    const { listGoals } = await openGoals({ goals: [{ ...GOAL, end_date: "2027-01-06" }] });
    await pressButton("Walk, Movement · Reached its end date");
    await pressButton("Edit goal");

    await typeInto("Name your goal", "Run");
    await pressButton("Save changes");

    expect(listGoals()).toMatchObject([{ title: "Run", end_date: "2027-01-06" }]);
  });

  test("saves an edit as a new goal when another device deletes the goal", async () => {
    const device = await openGoals(ROWS);
    await pressButton(/^Walk, Movement/);
    await pressButton("Edit goal");
    await typeInto("Name your goal", "Run");
    await deleteOnSecondDevice(device, "goals");

    await pressButton("Save changes");

    expect(device.server.listRows(device.email, "goals")).toMatchObject([{ title: "Run", area: "movement" }]);
  });
});

describe("this week's days", () => {
  test("unchecking a day takes back its progress and XP", async () => {
    await openGoals(ROWS);

    await pressControl("checkbox", "Monday 4 January");

    expect(screen.getByText("0%")).toBeOnTheScreen();
    expect(screen.getByText("0 / 100 XP")).toBeOnTheScreen();
  });

  test("tomorrow cannot be checked", async () => {
    await openGoals(ROWS);

    await pressControl("checkbox", "Friday 8 January");

    expect(screen.getByText(/That day hasn’t happened yet/)).toBeOnTheScreen();
    expect(screen.getByText("33%")).toBeOnTheScreen();
  });

  test("regression case 3: a check on Sunday counts in the week that ends with it, on every screen", async () => {
    await openGoals(ROWS, "2027-01-10T18:00");

    await pressControl("checkbox", "Sunday 10 January");

    await pressButton("Walk, Movement · 2 of 3 days");
    expect(screen.getByText("4–10 Jan")).toBeOnTheScreen();
    expect(screen.getByText("2 of 3 days")).toBeOnTheScreen();
    await pressButton("Back");
    await pressButton("Back");
    expect(screen.getByText("How’s today going?")).toBeOnTheScreen();
    expect(screen.getByText("Movement · 2 of 3 days")).toBeOnTheScreen();
  });
});

describe("a goal's page", () => {
  test("lists past weeks", async () => {
    await openGoals({ goals: [GOAL], goal_checks: [{ goal_id: GOAL.id, day: "2027-01-03" }] });

    await pressButton(/^Walk/);

    expect(screen.getByText("28 Dec – 3 Jan")).toBeOnTheScreen();
    expect(screen.getByText("1 of 3 days")).toBeOnTheScreen();
  });

  test.each([
    ["Finish this goal", "Finished"],
    [/^Archive goal/, "Archived"],
  ])("%s moves it to the past goals and keeps its XP", async (buttonName, statusLabel) => {
    await openGoals(ROWS);
    await pressButton(/^Walk/);

    await pressButton(buttonName);
    await pressButton("Back");

    expect(screen.getByRole("button", { name: `Walk, Movement · ${statusLabel}` })).toBeOnTheScreen();
    expect(screen.getByText("10 / 100 XP")).toBeOnTheScreen();
  });

  test("restarting a goal clears an end date that has passed", async () => {
    const { listGoals } = await openGoals({ goals: [{ ...GOAL, status: "done", end_date: "2027-01-01" }] });
    await pressButton(/^Walk/);

    await pressButton("Start it again");

    expect(listGoals()).toMatchObject([{ status: "active", end_date: null }]);
  });

  test("deleting a goal removes it and its XP", async () => {
    const { listGoals } = await openGoals(ROWS);
    await pressButton(/^Walk/);

    await pressButton("Delete goal");
    await pressButton("Delete");

    expect(listGoals()).toEqual([]);
    expect(screen.getByText("0 / 100 XP")).toBeOnTheScreen();
  });
});
