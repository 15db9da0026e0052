import { useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { formatCount } from "../../entities/formatting";
import { PinPad } from "./PinPad";

const TICK_INTERVAL_MS = 1000;

/** Changes at most once a minute, so that a screen reader does not announce every second. */
function getDelayMessage(delayMs) {
  const minuteCount = Math.ceil(delayMs / 60_000);
  return `Too many wrong tries.\nTry again in ${minuteCount > 1 ? formatCount(minuteCount, "minute") : "under a minute"}.`;
}

/** Asks for the PIN that is set, and enforces the delay. `checkPin(pin)` resolves with whether it is correct. */
export function CurrentPinPad({ checkPin, onCorrect, ...padProps }) {
  const { appLock, platform } = useServices();
  const [isWrong, setIsWrong] = useState(false);
  const [delayMs, setDelayMs] = useState(appLock.getRemainingDelayMs);
  const isDelayed = delayMs > 0;

  useEffect(() => {
    if (!isDelayed) return undefined;
    const interval = setInterval(() => setDelayMs(appLock.getRemainingDelayMs()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [appLock, isDelayed]);

  async function submitPin(pin) {
    setIsWrong(false);
    if (await checkPin(pin)) return onCorrect?.();
    const remainingDelayMs = appLock.getRemainingDelayMs();
    setDelayMs(remainingDelayMs);
    setIsWrong(remainingDelayMs === 0);
    return platform.haptics.playWarning();
  }

  const wrongPinMessage = isWrong ? "That’s not the PIN. Try again." : undefined;
  return (
    <PinPad
      {...padProps}
      error={isDelayed ? getDelayMessage(delayMs) : wrongPinMessage}
      isDisabled={isDelayed}
      onComplete={submitPin}
    />
  );
}
