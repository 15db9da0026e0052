import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useIsSheetOpen } from "../../components/ui/SheetHost";
import { useServices } from "../../context/ServicesContext";
import { getDurationMs, getNextChangeDelayMs, getStepAt } from "../../entities/exerciseTimeline";
import { useKeepAwake } from "../../hooks/useKeepAwake";

/** `originMs` is the monotonic time at which the elapsed time would have been 0, or null while stopped. */
const READY_STATE = { hasStarted: false, originMs: null, elapsedMs: 0 };

const startState = (state) => ({ ...state, hasStarted: true, originMs: performance.now() - state.elapsedMs });

function pauseState(state) {
  if (state.originMs === null) return state;
  return { ...state, originMs: null, elapsedMs: performance.now() - state.originMs };
}

/**
 * The one clock of an exercise. Elapsed time is read from the monotonic clock and never accumulated, so a late timeout
 * causes no drift. It keeps the screen awake while it runs, and pauses when the app leaves the foreground or when a
 * sheet or another screen covers the exercise. It never resumes by itself.
 *
 * @param {{startMs: number, endMs: number}[]} timeline a stable result of `createTimeline`
 */
export function useExerciseTimer(timeline, { isStartedOnMount = false } = {}) {
  const { appState } = useServices().platform;
  const [state, setState] = useState(() => (isStartedOnMount ? startState(READY_STATE) : READY_STATE));
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const durationMs = getDurationMs(timeline);
  const { hasStarted, originMs } = state;
  const elapsedMs = Math.min(state.elapsedMs, durationMs);
  const isFinished = elapsedMs === durationMs;
  const isRunning = originMs !== null && !isFinished;
  const pause = useCallback(() => setState(pauseState), []);

  if (isRunning && (isSheetOpen || !isFocused)) pause();

  useEffect(() => {
    if (!isRunning) return undefined;
    let timeout;
    function updateElapsedTime() {
      const currentElapsedMs = performance.now() - originMs;
      setState((current) => (current.originMs === originMs ? { ...current, elapsedMs: currentElapsedMs } : current));
      if (currentElapsedMs >= durationMs) return;
      timeout = setTimeout(updateElapsedTime, Math.ceil(getNextChangeDelayMs(timeline, currentElapsedMs)));
    }
    updateElapsedTime();
    return () => clearTimeout(timeout);
  }, [isRunning, originMs, timeline, durationMs]);

  useKeepAwake(isRunning);
  useEffect(() => appState.subscribe((isActive) => !isActive && pause()), [appState, pause]);

  return {
    step: getStepAt(timeline, elapsedMs),
    elapsedMs,
    durationMs,
    hasStarted,
    isRunning,
    isFinished,
    start: () => setState(startState),
    pause,
    reset: () => setState(READY_STATE),
  };
}
