/** Turns `{key: {label, description}}` into the `options` of an `OptionList` or a `SegmentedControl`. */
export function listOptions(choicesByKey) {
  return Object.entries(choicesByKey).map(([value, { label, description }]) => ({ value, label, description }));
}
