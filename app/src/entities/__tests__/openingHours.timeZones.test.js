import { formatNextOpening, listOpeningHours } from "../openingHours";

const getLocalTime = (localTime) => new Date(localTime).getTime();

function createService(...localRanges) {
  const toTimestamp = (localTime) => new Date(localTime).toISOString();
  return {
    opening_intervals: localRanges.map(([start, end]) => ({
      opens_at: toTimestamp(start),
      closes_at: toTimestamp(end),
    })),
  };
}

const listRanges = (service, localTime) =>
  listOpeningHours(service, getLocalTime(localTime)).map(({ ranges }) => ranges);

it("shows an instant in the device's time zone", () => {
  const service = { opening_intervals: [{ opens_at: "2027-01-20T17:00:00Z", closes_at: "2027-01-20T22:00:00Z" }] };
  const expected = {
    "America/Los_Angeles": "on Wednesday 20 January at 9 am",
    "Europe/Berlin": "on Wednesday 20 January at 6 pm",
    "Australia/Lord_Howe": "on Thursday 21 January at 4 am",
    "Pacific/Kiritimati": "on Thursday 21 January at 7 am",
  };
  expect(formatNextOpening(service, Date.parse("2027-01-10T12:00:00Z"))).toBe(expected[process.env.TZ]);
});

it("calls the next local day tomorrow", () => {
  const service = createService(["2027-01-11T09:30", "2027-01-11T17:00"]);
  expect(formatNextOpening(service, getLocalTime("2027-01-10T23:50"))).toBe("tomorrow at 9:30 am");
});

it("has no next opening without a later interval", () => {
  expect(formatNextOpening(createService(), getLocalTime("2027-01-10T12:00"))).toBeNull();
});

it("lists an overnight interval once, on the day that it opens", () => {
  const service = createService(["2027-01-10T17:00", "2027-01-11T01:00"]);
  expect(listRanges(service, "2027-01-10T12:00").slice(0, 2)).toEqual([["5 pm to 1 am"], []]);
});

it("lists the rest of last night's interval while it is open", () => {
  const service = createService(["2027-01-10T17:00", "2027-01-11T01:00"]);
  expect(listRanges(service, "2027-01-11T00:30")[0]).toEqual(["Until 1 am"]);
});

it("splits an interval of several days at midnight", () => {
  const service = createService(["2027-01-10T17:00", "2027-01-12T09:00"]);
  expect(listRanges(service, "2027-01-10T12:00").slice(0, 4)).toEqual([["From 5 pm"], ["All day"], ["Until 9 am"], []]);
});
