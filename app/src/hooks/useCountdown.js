import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

/** Counts whole seconds down to 0 by the wall clock, so it stays correct while the app is in the background. */
export function useCountdown(durationSeconds, { isStartedOnMount = false } = {}) {
  const [endTime, setEndTime] = useState(() => (isStartedOnMount ? Date.now() + durationSeconds * 1000 : null));
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = endTime !== null && remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const updateRemainingSeconds = () => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000)));
    const interval = setInterval(updateRemainingSeconds, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning, endTime]);

  function start() {
    setRemainingSeconds(durationSeconds);
    setEndTime(Date.now() + durationSeconds * 1000);
  }

  return { remainingSeconds, isRunning, start };
}
