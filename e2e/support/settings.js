import { readFile } from "node:fs/promises";

import { fillField, pressButton } from "./controls";
import { openSettingsPage } from "./safety";

export const PASSWORD = "purple kettle window";

/** Opens a new device and enters the mailed code. Returns its page. */
export async function signInWithCode(fretless, email) {
  const page = await fretless.openDevice();
  await pressButton(page, "Sign in");
  await fillField(page, "E-mail", email);
  await fillField(page, "Six-digit code", await fretless.receiveCode(email, () => pressButton(page, "Send my code")));
  return page;
}

/** Opens a new device with `deviceOptions` and submits `password`. Returns its page. */
export async function submitPassword(fretless, email, password, deviceOptions) {
  const page = await fretless.openDevice(undefined, deviceOptions);
  await pressButton(page, "Sign in");
  await pressButton(page, "Use a password instead");
  await fillField(page, "E-mail", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");
  return page;
}

/** Starts on a tab of an account without a password, and returns the recovery code, which stays on screen. */
export async function enableTwoStep(page) {
  await openSettingsPage(page, /^Two-step sign-in/);
  await pressButton(page, "Set it up");
  await fillField(page, "New password", PASSWORD);
  await pressButton(page, "Continue");
  return readRecoveryCode(page);
}

export function readRecoveryCode(page) {
  return page.getByRole("img", { name: /^Recovery code/ }).textContent();
}

/** Presses the button that shares a file, and returns the file's text. */
export async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), "utf8");
}
