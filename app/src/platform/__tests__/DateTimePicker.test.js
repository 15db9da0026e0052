import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "../DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Renders the control, opens it, and returns the props that the system's picker received. */
function openPicker(props) {
  render(<DateTimePicker label="When" {...props} />);
  if (Platform.OS === "ios") return NativeDateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole("button", { name: "When" }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("opens on the local date, with inclusive limits", () => {
  expect(
    openPicker({ mode: "date", value: "2027-03-14", minimumDate: "2027-03-01", maximumDate: "2027-03-31" }),
  ).toMatchObject({
    value: new Date(2027, 2, 14),
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
  });
});

test("opens on the wall-clock time", () => {
  const { value } = openPicker({ mode: "time", value: "02:30" });

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ["date", "2027-03-14", "2027-04-02"],
  ["time", "20:00", "23:05"],
])("reports a picked %s as a string", (mode, value, expected) => {
  const onChange = jest.fn();

  openPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 3, 2, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});
