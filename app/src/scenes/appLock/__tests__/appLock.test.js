import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";
import { showToast } from "../../../components/ui/Toast";

const PIN = "2580";

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

async function launchWithLock() {
  const device = await launchSignedInDevice({ rows: { worries: [createWorryFields()] } });
  await device.services.appLock.setPin(PIN);
  return device;
}

async function renderLocked() {
  const device = await (await launchWithLock()).restart();
  await renderApp(device);
  return device;
}

async function renderSettings(device) {
  await renderApp(device);
  await pressButton("Settings");
  await pressButton(/^App lock/);
  return device;
}

function switchAppAndReturn({ platform }) {
  return act(async () => {
    platform.appState.setActive(false);
    platform.appState.setActive(true);
  });
}

describe("lock screen", () => {
  test("renders nothing of the member's until the PIN is entered", async () => {
    await renderLocked();
    await enterPin("1397");
    expect(screen.getByText("That’s not the PIN. Try again.")).toBeVisible();
    expect(screen.queryByText(/Exam stress|Sam/, { includeHiddenElements: true })).toBeNull();

    await enterPin(PIN);
    expect(await screen.findByText("Exam stress")).toBeVisible();
  });

  test("disables the keypad after five wrong PINs", async () => {
    await renderLocked();
    for (let index = 0; index < 5; index += 1) await enterPin("1397");
    expect(screen.getByText("Too many wrong tries. Try again in under a minute.")).toBeVisible();
    expect(screen.getByRole("button", { name: "2" })).toBeDisabled();
  });

  test("offers the numbers and breathing, and not the safety plan", async () => {
    await renderLocked();
    await pressButton("Need help now");
    expect(screen.getByRole("button", { name: /^Call Kids Helpline/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: /chat|safety plan/i })).toBeNull();
    await pressButton("Breathe");
    expect(await screen.findByLabelText(/Change pattern/)).toBeVisible();
  });

  test("hides an open screen, the support card and toasts, and restores the card", async () => {
    const device = await launchWithLock();
    await renderApp(device);
    await act(() => device.services.store.saveRow("journal_entries", { body: "I want to die" }));
    await act(async () => showToast("Shown before"));
    await switchAppAndReturn(device);
    await act(async () => showToast("Raised behind the lock"));
    expect(screen.queryByText(/Exam stress|I’ve seen this|Shown before|Raised behind/)).toBeNull();

    await enterPin(PIN);
    expect(await screen.findByRole("button", { name: "I’ve seen this" })).toBeVisible();
  });

  test("wipes the device for a forgotten PIN", async () => {
    const { platform } = await renderLocked();
    await pressButton("Forgot your PIN?");
    await pressButton("Log out and clear this phone");
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
    expect([...platform.keyValueStorage.values.values()].join()).not.toContain("Exam stress");
  });
});

describe("settings", () => {
  test.each([
    ["1234", "That one’s easy to guess. Pick another."],
    ["0000", "That one’s easy to guess. Pick another."],
    ["25801397", "Those didn’t match. Start again."],
  ])("refuses the digits %s as a new PIN", async (digits, message) => {
    await renderSettings(await launchSignedInDevice());
    await pressControl("switch", "Lock with a PIN");
    await enterPin(digits);
    expect(screen.getByText(message)).toBeVisible();
  });

  test("asks for the current PIN before a new one", async () => {
    const { services } = await renderSettings(await launchWithLock());
    await pressButton("Change PIN");
    await enterPin(`${PIN}13971397`);
    expect(await act(() => services.appLock.verifyPin("1397"))).toBe(true);
  });

  test("turns off only with the PIN", async () => {
    const { platform } = await renderSettings(await launchWithLock());
    await pressControl("switch", "Lock with a PIN");
    await enterPin("1397");
    expect(platform.secureStore.values.has("app_lock")).toBe(true);
    await enterPin(PIN);
    expect(platform.secureStore.values.has("app_lock")).toBe(false);
  });

  test("warns about a shared phone before biometrics can unlock", async () => {
    const device = await renderSettings(await launchWithLock());
    await pressControl("switch", "Face or fingerprint");
    expect(screen.getByText(/^Any face or fingerprint saved on this phone/)).toBeVisible();
    await pressButton("Use face or fingerprint");
    await switchAppAndReturn(device);
    await pressButton("Use face or fingerprint");
    expect(screen.getByRole("switch", { name: "Face or fingerprint" })).toBeChecked();
  });

  test("hides the app in the app switcher unless that is turned off", async () => {
    const { platform } = await renderSettings(await launchSignedInDevice());
    expect(platform.screenPrivacy.isEnabled).toBe(true);
    await pressControl("switch", "Hide in the app switcher");
    expect(platform.screenPrivacy.isEnabled).toBe(false);
  });
});
