import { act, fireEvent, screen } from "@testing-library/react-native";

const waitForFrame = () => new Promise(requestAnimationFrame);

/** Lets a stack finish opening a screen, which it starts two frames after mounting it. Fake timers run no frames. */
export async function waitForTransition() {
  if ("clock" in setTimeout) return;
  await act(() => waitForFrame().then(waitForFrame).then(waitForFrame));
}

/** Waits for the control, presses it, and lets the updates that follow render. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // The result of the handler is not returned, since `act` would wait for a handler that awaits the next press.
  await act(async () => {
    fireEvent.press(control);
  });
  await waitForTransition();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Moves a slider of at most 20 steps to `value` with a screen reader's adjust gesture. */
export async function setSlider(label, value) {
  const slider = await screen.findByLabelText(label);
  const distance = value - slider.props["aria-valuenow"];
  const nativeEvent = { actionName: distance > 0 ? "increment" : "decrement" };
  for (let stepCount = 0; stepCount < Math.abs(distance); stepCount += 1) {
    await act(async () => fireEvent(slider, "accessibilityAction", { nativeEvent }));
  }
}

export function setOnline({ platform }, isOnline) {
  return act(async () => platform.network.setOnline(isOnline));
}
