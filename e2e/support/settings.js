import { readFile } from "node:fs/promises";

import { pressButton } from "./controls";
import { openSettingsPage } from "./safety";

export const PASSWORD = "purple kettle window";

export function fillField(page, name, value) {
  return page.getByRole("textbox", { name, exact: true }).fill(value);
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
