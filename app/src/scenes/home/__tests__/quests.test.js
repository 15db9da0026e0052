import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl, setOnline } from "../../../../../dev/testing/interactions";
import { launchMemberAt } from "../../../../../dev/testing/launchMemberAt";
import { createQuestTemplate } from "../../../../../dev/testing/questTemplates";
import { mountApp, renderApp } from "../../../../../dev/testing/renderApp";
import { QUEST_ACTIVITIES } from "../../../components/plan/questActivities";
import { listDaysEnding } from "../../../entities/days";
import { ENUMS } from "../../../entities/generated/contract";

const NOW = "2026-01-11T18:00";
const TEMPLATES = [
  createQuestTemplate("Stretch"),
  createQuestTemplate("Wave at someone", { xp: 15 }),
  createQuestTemplate("Tidy up", { xp: 20 }),
];

function createDoneQuests(dayCount, xp) {
  const quest = { slot_index: 0, template_id: TEMPLATES[0].id, status: "done", xp };
  return listDaysEnding("2026-01-10", dayCount).map((day) => ({ ...quest, day }));
}

async function renderQuests(options) {
  const device = await launchMemberAt(NOW, { questTemplates: TEMPLATES, ...options });
  await renderApp(device);
  await screen.findAllByRole("checkbox");
  return device;
}

test("adds a quest's XP when it is ticked, and takes it back when it is unticked", async () => {
  await renderQuests();

  await pressControl("checkbox", "Wave at someone");
  expect(screen.getByText("15 / 100 XP")).toBeOnTheScreen();

  await pressControl("checkbox", "Wave at someone");
  expect(screen.getByText("0 / 100 XP")).toBeOnTheScreen();
});

test("skips a quest, and puts it back", async () => {
  await renderQuests();

  await pressButton("Stretch, +10 XP");
  await pressButton("Skip today");
  await pressButton("Stretch, Skipped today");
  await pressButton("Put it back");

  expect(screen.getByRole("button", { name: "Stretch, +10 XP" })).toBeOnTheScreen();
});

test("regression case 16: ticking, unticking and ticking earns 10 XP, also when every request is replayed", async () => {
  const { services, server, email } = await renderQuests();
  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await pressControl("checkbox", "Stretch");
    await act(() => services.sync.syncNow());
  }

  const ops = server.requests.flatMap(({ body }) => body?.ops ?? []);
  await services.api.post("/sync", { body: { sync_cursor: null, ops } });
  await act(() => services.sync.syncNow());

  expect(screen.getByText("10 / 100 XP")).toBeOnTheScreen();
  expect(server.listRows(email, "profiles")[0].xp).toBe(10);
});

test("celebrates the tick that reaches a new level", async () => {
  await renderQuests({ rows: { quests: createDoneQuests(2, 40) } });

  await pressControl("checkbox", "Stretch");
  expect(screen.queryByText(/You’ve reached level/)).toBeNull();

  await pressControl("checkbox", "Tidy up");
  expect(screen.getByText("You’ve reached level 2")).toBeOnTheScreen();
});

test("shows the right level, with an unsynced tick, before the history has loaded", async () => {
  const device = await renderQuests({ rows: { quests: createDoneQuests(400, 10) } });
  await setOnline(device, false);
  await pressControl("checkbox", "Wave at someone");
  screen.unmount();
  const { services, platform } = await device.restart();
  platform.keyValueStorage.pause();

  await mountApp({ services });

  expect(await screen.findByText("Level 41")).toBeOnTheScreen();
  expect(screen.getByText("15 / 100 XP")).toBeOnTheScreen();
  expect(services.store.isTableLoaded("quests")).toBe(false);
});

test("draws the next day's quests without a connection", async () => {
  const { services, platform, setTime } = await renderQuests();
  await pressControl("checkbox", "Stretch");
  await setOnline({ platform }, false);
  await act(async () => platform.appState.setActive(false));

  setTime("2026-01-12T07:00");
  await act(async () => platform.appState.setActive(true));

  expect(await screen.findByRole("checkbox", { name: "Stretch" })).not.toBeChecked();
  expect(services.store.getRows("quests").filter(({ day }) => day === "2026-01-12")).toHaveLength(3);
});

test("keeps a quest whose template was withdrawn", async () => {
  const quest = { day: "2026-01-11", slot_index: 0, template_id: createQuestTemplate("Withdrawn").id, xp: 25 };
  await renderQuests({ rows: { quests: [quest] } });

  await pressControl("checkbox", "Do one small, kind thing for yourself");

  expect(screen.getByText("25 / 100 XP")).toBeOnTheScreen();
});

test.each(ENUMS.Activity)("opens the screen of the activity %s", async (activity) => {
  await renderQuests({ questTemplates: [createQuestTemplate("Try it", { activity })] });

  await pressButton(/^Try it/);
  await pressButton(QUEST_ACTIVITIES[activity].actionLabel);

  expect(screen.queryByRole("tab", { name: "Home", selected: true })).toBeNull();
});
