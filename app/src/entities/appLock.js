export const PIN_LENGTH = 4;

const FREE_ATTEMPT_COUNT = 5;
const RETRY_DELAYS_MINUTES = [0.5, 1, 5, 15, 60];

/** Returns how long the keypad stays disabled after `failureCount` wrong PINs in a row. */
export function getRetryDelayMs(failureCount) {
  if (failureCount < FREE_ATTEMPT_COUNT) return 0;
  const delayIndex = Math.min(failureCount - FREE_ATTEMPT_COUNT, RETRY_DELAYS_MINUTES.length - 1);
  return RETRY_DELAYS_MINUTES[delayIndex] * 60_000;
}

/** One repeated digit, or digits in sequence, which anyone would try within the free attempts. */
export function isPinGuessable(pin) {
  return new Set(pin).size === 1 || "01234567890".includes(pin) || "09876543210".includes(pin);
}
