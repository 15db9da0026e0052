import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "../context/ServicesContext";
import { getTotalXp } from "../entities/xp";
import { useAreTablesLoaded, useProfile, useRows } from "./useRows";

const CACHE_KEY = "total_xp";

/**
 * Returns the XP of the rows on this device. While they load after start-up it returns the total that was last derived,
 * which includes unsynced edits, and during the first pull the server's total.
 */
export function useTotalXp() {
  const { accountValues, sync } = useServices();
  const serverXp = useProfile()?.xp ?? 0;
  const hasSynced = useStore(sync.state, (state) => state.hasSynced);
  const areRowsLoaded = useAreTablesLoaded("quests", "goal_checks");
  const quests = useRows("quests");
  const goalChecks = useRows("goal_checks");
  const derivedXp = useMemo(() => getTotalXp(quests, goalChecks), [quests, goalChecks]);
  const isComplete = areRowsLoaded && hasSynced;

  useEffect(() => {
    if (isComplete && accountValues.getValue(CACHE_KEY) !== derivedXp) accountValues.setValue(CACHE_KEY, derivedXp);
  }, [accountValues, isComplete, derivedXp]);

  if (isComplete) return derivedXp;
  return accountValues.getValue(CACHE_KEY) ?? Math.max(serverXp, derivedXp);
}
