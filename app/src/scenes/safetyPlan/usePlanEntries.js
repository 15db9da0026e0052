import { useRef, useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useRows } from "../../hooks/useRows";

/**
 * The entries of one `field` of the plan as they are typed, each `{key, value, isNew}`. Every change is saved at once.
 * A failed save becomes `error` and leaves the entries as they are.
 *
 * @param {{field: string, blankValue: unknown, getStorableValues: (values: unknown[]) => unknown[]}} options
 */
export function usePlanEntries({ field, blankValue, getStorableValues }) {
  const { store } = useServices();
  const [plan] = useRows("safety_plans");
  const [entries, setEntries] = useState(() =>
    (plan?.[field].length > 0 ? plan[field] : [blankValue]).map((value, index) => ({ key: index, value })),
  );
  const nextKey = useRef(entries.length);
  const [error, setError] = useState(null);

  /** Resolves with whether `newEntries` were stored. */
  async function saveEntries(newEntries) {
    setEntries(newEntries);
    try {
      await store.saveRow("safety_plans", { [field]: getStorableValues(newEntries.map(({ value }) => value)) });
      setError(null);
      return true;
    } catch (saveError) {
      setError(saveError);
      return false;
    }
  }

  const createEntry = (value, isNew) => ({ key: nextKey.current++, value, isNew });
  const isFilled = ({ value }) => getStorableValues([value]).length > 0;

  return {
    entries,
    error,
    addBlankEntry: () => setEntries([...entries, createEntry(blankValue, true)]),
    addEntry: (value) => saveEntries([...entries.filter(isFilled), createEntry(value, false)]),
    changeEntry: (key, value) => saveEntries(entries.map((entry) => (entry.key === key ? { ...entry, value } : entry))),
    removeEntry: (key) => saveEntries(entries.filter((entry) => entry.key !== key)),
    retrySave: () => saveEntries(entries),
  };
}
