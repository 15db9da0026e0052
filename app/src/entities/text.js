import { z } from "zod";

/** Counts as the server does: Unicode code points after trimming. A joined emoji is several code points. */
export function countCodePoints(text) {
  return Array.from(text.trim()).length;
}

/** Removes what PostgreSQL cannot store (U+0000), unifies line endings and trims. */
export function normaliseText(text) {
  return text.replaceAll("\0", "").replace(/\r\n?/g, "\n").trim();
}

/** Returns a schema that normalises a string and checks its length. Its messages are "required" and "too_long". */
export function createTextSchema({ minLength = 0, maxLength }) {
  return z
    .string({ error: "required" })
    .overwrite(normaliseText)
    .refine((text) => countCodePoints(text) >= minLength, { error: "required" })
    .refine((text) => countCodePoints(text) <= maxLength, { error: "too_long" });
}
