import { ENUMS } from "./generated/contract";

/** Returns, for example, "12–14". */
export function formatAgeBand(ageBand) {
  return ageBand.replace("-", "–");
}

export const AGE_BAND_OPTIONS = ENUMS.AgeBand.map((value) => ({ value, label: formatAgeBand(value) }));

export function getAgeRange(ageBand) {
  const [youngestAge, oldestAge] = ageBand.split("-").map(Number);
  return { youngestAge, oldestAge };
}
