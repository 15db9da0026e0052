/** Doubles from `minMs` to `maxMs`. The jitter spreads the retries of many devices after an outage. */
export function getBackoffMs(failureCount, minMs, maxMs) {
  return Math.min(minMs * 2 ** (failureCount - 1), maxMs) * (1 - Math.random() / 4);
}
