import { randomUUID } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServer } from "../../../../dev/fakeServer";
import { createContentItem } from "../../../../dev/testing/contentItems";
import { pressButton, pressControl, waitForTransition } from "../../../../dev/testing/interactions";
import { renderApp } from "../../../../dev/testing/renderApp";
import { createWorryFields, launchDevice, launchSignedInDevice } from "../../../../dev/testing/testDevice";
import { WelcomeScreen } from "../../scenes/auth/WelcomeScreen";
import { MemberTabs } from "../MemberTabs";

const ARTICLE = createContentItem("Sleep", {
  body_md: "# Why\n\nSome **bold**\ntext.\n\n- [A link](https://a.example)",
});
const STRATEGY = createContentItem("Breathe", { type: "strategy", tags: ["anxiety"], steps: [{ text: "Sit down." }] });
const PARAMETERS = {
  worryId: randomUUID(),
  goalId: randomUUID(),
  entryId: randomUUID(),
  itemId: ARTICLE.id,
  topic: "identity",
  field: "warning_signs",
  email: "sam@example.com",
  credentials: { email: "sam@example.com", code: "123456" },
};

async function renderMemberApp() {
  const device = await launchSignedInDevice({
    server: createFakeServer({ contentItems: [ARTICLE, STRATEGY] }),
    rows: {
      worries: [createWorryFields({ id: PARAMETERS.worryId, notes: "" })],
      goals: [{ id: PARAMETERS.goalId, title: "Walk", area: "movement", target_per_week: 3 }],
      journal_entries: [{ id: PARAMETERS.entryId, body: "Hello" }],
      mood_entries: [{ mood: 3, emotions: [], note: "", logged_for: new Date().toISOString().slice(0, 10) }],
    },
  });
  await device.services.content.refresh();
  await renderApp(device);
  return device;
}

/** Returns what a phone would throw on, leave unstyled or hide from VoiceOver in the host tree below `node`. */
function findProblems(node, { isInText = false, isInAccessibleView = false } = {}) {
  if (typeof node === "string") return isInText ? [] : [`the string "${node}" is outside a Text`];
  const { className, accessible, onClick, accessibilityLabel } = node.props;
  // Lucide gives each icon classes that are meant for a browser.
  const hasUnusedClasses = Boolean(className) && !className.startsWith("lucide");
  const isControl = accessible && Boolean(onClick);
  const context = { isInText: node.type === "Text", isInAccessibleView: isInAccessibleView || accessible };
  return [
    ...(hasUnusedClasses ? [`${node.type} ignores the classes "${className}"`] : []),
    ...(isControl && isInAccessibleView ? [`the control "${accessibilityLabel}" is inside an accessible view`] : []),
    ...(node.children ?? []).flatMap((child) => findProblems(child, context)),
  ];
}

async function findProblemsOnEachRoute(firstScreen) {
  const { navigation } = screen.UNSAFE_getByType(firstScreen).props;
  const problems = [];
  for (const name of navigation.getState().routeNames) {
    const params = { ...PARAMETERS, ...(name === "Strategy" && { itemId: STRATEGY.id }) };
    await act(async () => navigation.reset({ routes: [navigation.getState().routes[0], { name, params }] }));
    await waitForTransition();
    problems.push(...findProblems(screen.toJSON()).map((problem) => `${name}: ${problem}`));
  }
  return problems;
}

test("colour classes follow the appearance preference", async () => {
  const device = await launchDevice();
  await renderApp(device);
  await act(() => device.services.preferences.setValue("appearance", "dark"));
  expect(screen.getByRole("button", { name: "Create account" })).toHaveStyle({ backgroundColor: "#99DBF2" });
});

test("a button combines its classes and its style", async () => {
  await renderApp(await launchDevice());
  expect(screen.getByRole("button", { name: "Create account" })).toHaveStyle({
    backgroundColor: "#3D6874",
    borderRadius: 20,
    minHeight: 52,
  });
});

test("a button dims while it is pressed", async () => {
  await renderApp(await launchDevice());
  fireEvent(screen.getByRole("button", { name: "Sign in" }), "pressIn");
  expect(screen.getByRole("button", { name: "Sign in" })).toHaveStyle({ opacity: Math.fround(0.7) });
});

test("theme colours reach a sheet", async () => {
  await renderApp(await launchDevice());
  await pressButton("Need help now");
  expect(screen.getByRole("button", { name: "Breathe" })).toHaveStyle({ borderColor: "#3D6874" });
});

test("every signed-out screen is valid on a phone", async () => {
  await renderApp(await launchDevice());
  expect(await findProblemsOnEachRoute(WelcomeScreen)).toEqual([]);
});

test("every tab is valid on a phone", async () => {
  await renderMemberApp();
  for (const name of ["Worries", "Mood", "Library", "Activities", "Chat"]) await pressControl("tab", name);
  expect(findProblems(screen.toJSON())).toEqual([]);
});

test("every member screen is valid on a phone", async () => {
  await renderMemberApp();
  expect(await findProblemsOnEachRoute(MemberTabs)).toEqual([]);
}, 180_000);
