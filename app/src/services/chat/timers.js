/** Timeouts by key. Setting a key replaces its pending timeout. */
export function createTimers() {
  const timers = new Map();

  function clear(key) {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  return {
    clear,
    clearAll: () => [...timers.keys()].forEach(clear),
    has: (key) => timers.has(key),

    set(key, delayMs, callback = () => {}) {
      clear(key);
      const timer = setTimeout(() => {
        timers.delete(key);
        callback();
      }, delayMs);
      timers.set(key, timer);
    },
  };
}
