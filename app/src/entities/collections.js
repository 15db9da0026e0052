/** Returns a copy of `items`, ordered by the timestamp that `getTimestamp` returns. */
export function sortNewestFirst(items, getTimestamp) {
  return items
    .map((item) => ({ item, time: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => second.time - first.time)
    .map(({ item }) => item);
}

/** Returns a copy of `values` without `value` if it has it, and otherwise with `value` at the end. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function omitKey(object, key) {
  const { [key]: _omitted, ...rest } = object;
  return rest;
}
