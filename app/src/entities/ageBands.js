import { ENUMS } from "./generated/contract";

/** Returns, for example, "12–14". */
export function formatAgeBand(ageBand) {
  return ageBand.replace("-", "–");
}

export const AGE_BAND_OPTIONS = ENUMS.AgeBand.map((value) => ({ value, label: formatAgeBand(value) }));

/** Returns "eligible", "ineligible", or "unconfirmed" when `minimumAge` falls inside `ageBand`. */
export function getAgeEligibility(ageBand, minimumAge = 0) {
  const [youngestAge, oldestAge] = ageBand.split("-").map(Number);
  if (youngestAge >= minimumAge) return "eligible";
  return oldestAge < minimumAge ? "ineligible" : "unconfirmed";
}
