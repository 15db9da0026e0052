import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { createFakeServer } from "../../../../../dev/fakeServer";
import { pressButton, pressControl, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchDevice, launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const SUPPORT_TITLE = "You don’t have to face this on your own";

async function renderCard({ body = "I want to die", ...options } = {}) {
  const device = await launchSignedInDevice(options);
  await renderApp(device);
  await act(() => device.services.store.saveRow("journal_entries", { body }));
  return device;
}

afterEach(() => jest.restoreAllMocks());

describe("support card", () => {
  test("waits until the editor is left", async () => {
    await renderApp(await launchSignedInDevice());
    await pressControl("tab", "Worries");
    await pressButton("Make a worry");
    await typeInto("Name your worry", "I want to die");
    expect(screen.queryByText(SUPPORT_TITLE)).toBeNull();

    await pressButton("Back");
    expect(await screen.findByText(SUPPORT_TITLE)).toBeVisible();
  });

  test("stays after a tap outside and Android's Back, until it is acknowledged", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderCard();
    fireEvent.press(screen.getByTestId("sheet-backdrop", { includeHiddenElements: true }));
    if (Platform.OS === "android") expect(addListener.mock.lastCall[1]()).toBe(true);
    expect(screen.getByText(SUPPORT_TITLE)).toBeVisible();

    await pressButton("I’ve seen this");
    expect(screen.queryByText(SUPPORT_TITLE)).toBeNull();
  });

  test("talks about being safe for an abuse phrase", async () => {
    await renderCard({ body: "Dad hits me" });
    expect(screen.getByText("You deserve to be safe")).toBeVisible();
  });

  test("calls, texts and calls emergency without closing", async () => {
    const { platform } = await renderCard();
    await pressButton(/^Call Kids Helpline/);
    await pressButton("Text 0477 13 11 14");
    await pressButton("In danger now? Call 000");
    expect(platform.linking.openedUrls).toEqual(["tel:1800551800", "sms:0477131114", "tel:000"]);
    expect(screen.getByText(SUPPORT_TITLE)).toBeVisible();
  });

  test("offers the helpline directory in a country without numbers", async () => {
    const { services, platform } = await renderCard();
    await act(() => services.preferences.setValue("helplineCountry", "other"));
    await pressButton("Find a line to call or text");
    expect(platform.linking.openedUrls).toEqual(["https://findahelpline.com"]);
    expect(screen.getByText("In danger now? Call your local emergency number.")).toBeVisible();
  });

  test("says when chat is closed", async () => {
    const server = createFakeServer();
    server.setRoute("GET /service", () => ({ name: "Test line", phone_number: "100", opening_intervals: [] }));
    await renderCard({ server });
    expect(screen.getByRole("button", { name: "Chat is closed now · See hours" })).toBeVisible();
  });

  test("says when chat needs a connection", async () => {
    const { platform } = await renderCard();
    await setOnline({ platform }, false);
    expect(screen.getByRole("button", { name: "Chat needs a connection" })).toBeVisible();
  });

  test("opens the safety plan", async () => {
    await renderCard();
    await pressButton("Open my safety plan");
    expect(await screen.findByRole("button", { name: "Start my plan" })).toBeVisible();
  });
});

describe.each([
  ["signed out", () => launchDevice()],
  ["during onboarding", () => launchSignedInDevice({ profile: { stage: null } })],
])("help sheet %s", (_name, launch) => {
  beforeEach(async () => {
    await renderApp(await launch());
    await pressButton("Need help now");
  });

  test("has the numbers, and nothing that needs the member's screens", () => {
    expect(screen.getByRole("button", { name: /^Call Kids Helpline/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: /chat|safety plan/i })).toBeNull();
  });

  test.each([
    ["Breathe", /Change pattern/],
    ["Get grounded", /^Thing 1 of/],
  ])("opens %s", async (label, controlName) => {
    await pressButton(label);
    expect(await screen.findByLabelText(controlName)).toBeVisible();
  });
});
