import { getGreeting } from "../greetings";

test.each([
  ["00:00", "Hey"],
  ["04:59", "Hey"],
  ["05:00", "Morning"],
  ["11:59", "Morning"],
  ["12:00", "Afternoon"],
  ["16:59", "Afternoon"],
  ["17:00", "Evening"],
  ["23:59", "Evening"],
])("the greeting at %s local time is %s", (localTime, expected) => {
  expect(getGreeting(Date.parse(`2027-01-10T${localTime}`))).toBe(expected);
});
