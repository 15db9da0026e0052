import { utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

import { LIMITS } from "./generated/contract";

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = LIMITS.NewPassword.minLength;

/** The limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(LIMITS.Email.maxLength);

export function normaliseEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  return emailSchema.safeParse(normaliseEmail(email)).success;
}

/** Returns "too_short", "too_long" or undefined. As on the server, a password is never trimmed. */
export function getNewPasswordError(password) {
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) return "too_short";
  return utf8ToBytes(password).length > MAX_PASSWORD_BYTES ? "too_long" : undefined;
}

/** Keeps the digits, so that a code pasted with spaces works. */
export function normaliseCode(code) {
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
