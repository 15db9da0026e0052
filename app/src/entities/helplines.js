export const HELPLINE_DIRECTORY_URL = "https://findahelpline.com";

const OLDEST_MEMBER_AGE = 25;

/** By ISO 3166 country code. `maxAge` is absent where a youth line states no limit. */
const HELPLINES = {
  AU: {
    countryName: "Australia",
    emergencyNumbers: ["000"],
    youthLine: { name: "Kids Helpline", number: "1800 55 1800", audience: "Ages 5 to 25", maxAge: 25 },
    allAgesLine: { name: "Lifeline", number: "13 11 14" },
    textLines: [{ name: "Lifeline", number: "0477 13 11 14" }],
  },
  CA: {
    countryName: "Canada",
    emergencyNumbers: ["911"],
    youthLine: { name: "Kids Help Phone", number: "1-800-668-6868", audience: "For young people" },
    allAgesLine: { name: "988 Helpline", number: "988" },
    textLines: [
      { name: "Kids Help Phone", number: "686868", keyword: "CONNECT" },
      { name: "988 Helpline", number: "988" },
    ],
  },
  IE: {
    countryName: "Ireland",
    emergencyNumbers: ["112", "999"],
    youthLine: { name: "Childline", number: "1800 66 66 66", audience: "Up to 18", maxAge: 18 },
    allAgesLine: { name: "Samaritans", number: "116 123" },
    textLines: [{ name: "50808", number: "50808" }],
  },
  NZ: {
    countryName: "New Zealand",
    emergencyNumbers: ["111"],
    youthLine: { name: "Youthline", number: "0800 376 633", audience: "Ages 12 to 24", maxAge: 24 },
    allAgesLine: { name: "Need to talk?", number: "1737" },
    textLines: [
      { name: "Youthline", number: "234" },
      { name: "Need to talk?", number: "1737" },
    ],
  },
  GB: {
    countryName: "United Kingdom",
    emergencyNumbers: ["999"],
    youthLine: { name: "Childline", number: "0800 1111", audience: "Under 19", maxAge: 18 },
    allAgesLine: { name: "Samaritans", number: "116 123" },
    textLines: [{ name: "Shout", number: "85258", keyword: "SHOUT" }],
  },
  US: {
    countryName: "United States",
    emergencyNumbers: ["911"],
    youthLine: { name: "Boys Town", number: "800-448-3000", audience: "For young people" },
    allAgesLine: { name: "988 Lifeline", number: "988" },
    isAllAgesLineFirst: true,
    textLines: [{ name: "988 Lifeline", number: "988" }],
  },
};

/** Stands for every country without bundled numbers. */
const OTHER_COUNTRY_CODE = "other";

const NO_HELPLINES = {
  countryCode: OTHER_COUNTRY_CODE,
  countryName: "Somewhere else",
  emergencyNumbers: [],
  callLines: [],
  textLines: [],
};

export const COUNTRY_OPTIONS = [
  ...Object.entries(HELPLINES).map(([value, { countryName }]) => ({ value, label: countryName })),
  { value: OTHER_COUNTRY_CODE, label: NO_HELPLINES.countryName },
];

/**
 * The numbers for `countryCode`, with the best first line for `ageBand` first. A youth line comes first only if it
 * takes everyone in the band; an unknown band counts as the oldest.
 */
export function getHelplines(countryCode, ageBand = "18-25") {
  const country = HELPLINES[countryCode];
  if (!country) return NO_HELPLINES;

  const { countryName, emergencyNumbers, youthLine, textLines } = country;
  const allAgesLine = { ...country.allAgesLine, audience: "All ages" };
  const isPastYouthLimit = ageBand === "18-25" && youthLine.maxAge < OLDEST_MEMBER_AGE;
  const callLines =
    country.isAllAgesLineFirst || isPastYouthLimit ? [allAgesLine, youthLine] : [youthLine, allAgesLine];
  return { countryCode, countryName, emergencyNumbers, callLines, textLines };
}

function removeFormatting(number) {
  return number.replace(/[^\d+]/g, "");
}

export function createCallUrl(number) {
  return `tel:${removeFormatting(number)}`;
}

export function createTextUrl(number, keyword) {
  // Android reads the body after "?" and iOS after "&".
  return `sms:${removeFormatting(number)}${keyword ? `?&body=${keyword}` : ""}`;
}
