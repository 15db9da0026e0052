import { z } from "zod";

import { LIMITS } from "./generated/contract";

export const CODE_LENGTH = 6;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(LIMITS.Email.maxLength);

export function normaliseEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  return emailSchema.safeParse(normaliseEmail(email)).success;
}

/** Keeps the digits, so that a code pasted with spaces works. */
export function normaliseCode(code) {
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
