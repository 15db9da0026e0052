import { useEffect, useMemo, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { generateQuests, selectQuests } from "../entities/quests";
import { useQuestTemplates } from "./content";
import { useIsAwaitingFirstPull } from "./useIsAwaitingFirstPull";
import { useAreTablesLoaded, useProfile, useRows } from "./useRows";
import { useToday } from "./useToday";

/** Returns today's quests, and generates the missing ones. `error` is set only while there is nothing to show. */
export function useDailyQuests() {
  const { store } = useServices();
  const today = useToday();
  const profile = useProfile();
  const goals = useRows("goals");
  const allQuests = useRows("quests");
  const areQuestsLoaded = useAreTablesLoaded("quests");
  const { items: templates, isLoading: areTemplatesLoading, error: templateError, refresh } = useQuestTemplates();
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  const [saveError, setSaveError] = useState(null);

  // The draw depends on the goals and yesterday's quests, which the first pull brings.
  const canGenerate = Boolean(profile) && areQuestsLoaded && !isAwaitingFirstPull;
  const missingQuests = useMemo(
    () => (canGenerate ? generateQuests({ profile, day: today, templates, goals, quests: allQuests }) : []),
    [canGenerate, profile, today, templates, goals, allQuests],
  );

  useEffect(() => {
    if (missingQuests.length > 0 && !saveError) store.saveGeneratedQuests(missingQuests).catch(setSaveError);
  }, [store, missingQuests, saveError]);

  function retry() {
    setSaveError(null);
    refresh();
  }

  const quests = selectQuests(allQuests, today);
  const isEmpty = quests.length === 0;
  const error = templateError ?? (isEmpty ? saveError : null);
  const isGenerating = isEmpty && (!canGenerate || missingQuests.length > 0);
  return { quests, templates, isLoading: !error && (areTemplatesLoading || isGenerating), error, retry };
}
