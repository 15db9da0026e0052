/** `emitError(error)` acts as an uncaught exception, and resolves when the subscribers have handled it. */
export function createFakeUncaughtErrors() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitError: (error) => Promise.all([...listeners].map((listener) => listener(error))),
  };
}
