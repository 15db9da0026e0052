import { useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext";

function useRowStore(select) {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => select(store));
}

/** Returns the rows of `table` in no particular order. The array is stable until a row changes; copy it to sort it. */
export function useRows(table) {
  return useRowStore((store) => store.getRows(table));
}

/** Returns null if there is no such row. */
export function useRow(table, id) {
  return useRowStore((store) => store.getRow(table, id));
}

/** Returns null while signed out. */
export function useProfile() {
  return useRowStore((store) => store.getProfile());
}

/**
 * Returns whether every stored row of `tables` is in memory. Profiles, worries, goals and safety plans always are. The
 * other tables finish loading just after start-up; until then show no total and no empty state for them.
 */
export function useAreTablesLoaded(...tables) {
  return useRowStore((store) => tables.every(store.isTableLoaded));
}
