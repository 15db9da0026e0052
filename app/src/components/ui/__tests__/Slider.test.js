import { fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { Slider } from "../Slider";

/** The track runs from x = 14 to x = 214. */
function renderSlider(props) {
  const handlers = { onChange: jest.fn(), onSlidingComplete: jest.fn() };
  render(<Slider label="Size" minimum={0} maximum={10} value={5} {...handlers} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(screen.getByRole("adjustable"), "layout", { nativeEvent: { layout: { width: 228 } } });
  return handlers;
}

async function fireGesture(testId, positions) {
  // The detector takes its new callbacks in a microtask after the render.
  await new Promise(setImmediate);
  const moves = positions.map((x) => ({ state: State.ACTIVE, x }));
  fireGestureHandler(getByGestureTestId(testId), [...moves, { state: State.END, x: positions.at(-1) }]);
}

function adjustSlider(actionName) {
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName } });
}

test("follows a drag and stops at the end of the range", async () => {
  const { onChange, onSlidingComplete } = renderSlider();
  await fireGesture("slider-drag", [114, 116, 154, 400]);
  expect(onChange.mock.calls).toEqual([[7], [10]]);
  expect(onSlidingComplete.mock.calls).toEqual([[10]]);
});

test("moves to a tapped position", async () => {
  const { onChange } = renderSlider();
  await fireGesture("slider-tap", [54]);
  expect(onChange.mock.calls).toEqual([[2]]);
});

test("moves a twentieth of a long range for a screen reader", () => {
  const { onChange } = renderSlider({ maximum: 600, value: 100 });
  adjustSlider("increment");
  expect(onChange.mock.calls).toEqual([[130]]);
});

test("ignores a decrement at the minimum", () => {
  const { onChange } = renderSlider({ value: 0 });
  adjustSlider("decrement");
  expect(onChange).not.toHaveBeenCalled();
});
