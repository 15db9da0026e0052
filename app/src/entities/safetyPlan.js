import { LIMITS } from "./generated/contract";
import { normaliseText } from "./text";

export const MAX_ENTRY_COUNT = LIMITS.SafetyPlanLines.maxItems;

function truncateText(text, { maxLength }) {
  return Array.from(normaliseText(text)).slice(0, maxLength).join("");
}

/** Returns what can be stored of the typed `lines`: blank ones are dropped, and long ones cut to the limit. */
export function getStorableLines(lines) {
  return lines.map((line) => truncateText(line, LIMITS.SafetyPlanLine)).filter(Boolean);
}

/** As `getStorableLines`. A contact is kept with only a name or only a number. */
export function getStorableContacts(contacts) {
  return contacts
    .map(({ name, phone }) => ({
      name: truncateText(name, LIMITS.ContactName),
      phone: truncateText(phone, LIMITS.ContactPhone),
    }))
    .filter(({ name, phone }) => name || phone);
}

export function isDialable(phone) {
  return phone.replace(/\D/g, "").length >= 3;
}
