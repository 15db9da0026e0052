import { createElement } from "react";

/** A host text input, so plain Node can import it. Pick with `fireEvent.changeText(getByLabelText(label), "20:30")`. */
export function DateTimePicker({ label, value, onChange, minimumDate, maximumDate }) {
  return createElement("TextInput", { "aria-label": label, value, onChangeText: onChange, minimumDate, maximumDate });
}
