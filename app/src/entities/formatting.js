/** Returns, for example, "1 time" or "3 times". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Rounds to whole minutes, at least one: "2 min". */
export function formatMinutes(seconds) {
  return `${Math.max(1, Math.round(seconds / 60))} min`;
}

/** Returns, for example, "1:06". */
export function formatTimer(seconds) {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

/** Returns, for example, "1.2 MB". */
export function formatMegabytes(byteCount) {
  return `${Math.max(0.1, byteCount / 1_000_000).toFixed(1)} MB`;
}
