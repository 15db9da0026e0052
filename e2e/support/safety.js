import { openTab, pressButton } from "./controls";

export const PIN = "2580";

export const SAFETY_PLAN = {
  warning_signs: ["I stop replying to people", "I lie awake going over everything I said that day"],
  coping_steps: ["Slow breathing", "Walk Biscuit round the block"],
  people_and_places: ["Nan’s kitchen"],
  contacts: [
    { name: "Aunty Jo", phone: "0491 570 156" },
    { name: "Mr Okafor at school", phone: "" },
  ],
  safer_space: ["Keep my phone charged"],
  reasons: ["My little brother", "Seeing Japan one day"],
};

export async function enterPin(page, pin) {
  for (const digit of pin) await pressButton(page, digit);
  await page.getByRole("img", { name: "4 of 4 digits entered" }).waitFor({ state: "hidden" });
}

export async function openSettingsPage(page, name) {
  await pressButton(page, "Settings");
  await pressButton(page, name);
}

/** Starts on a tab and ends on the app lock's settings. */
export async function enableAppLock(page) {
  await openSettingsPage(page, /^App lock/);
  await page.getByRole("switch", { name: "Lock with a PIN" }).click();
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await page.getByRole("switch", { name: "Lock with a PIN", checked: true }).waitFor();
}

/** Sends the app to the background and brings it back. */
export function switchAppAndReturn(page) {
  return page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

export async function openSafetyPlan(page) {
  await pressButton(page, "Need help now");
  await pressButton(page, "Open my safety plan");
}

/** For an account without worries. Leaves the editor open. */
export async function typeWorry(page, title) {
  await openTab(page, "Worries");
  await pressButton(page, "Make a worry");
  await page.getByLabel("Name your worry").fill(title);
}
