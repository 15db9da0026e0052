import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Field } from "../Field";
import { Stepper } from "../Stepper";

const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("announces a field's error once", () => {
  const { rerender } = render(<Field label="Name" />);
  rerender(<Field label="Name" error="Add a name." />);
  rerender(<Field label="Name" error="Add a name." />);
  expect(getAnnouncements()).toEqual(["Add a name."]);
});

test("announces a stepper's new value but not its first", () => {
  const { rerender } = render(<Stepper valueText="May" />);
  rerender(<Stepper valueText="June" />);
  expect(getAnnouncements()).toEqual(["June"]);
});
