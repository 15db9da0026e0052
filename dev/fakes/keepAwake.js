/** Counts the locks that are held in `lockCount`. */
export function createFakeKeepAwake() {
  const locks = new Set();
  return {
    get lockCount() {
      return locks.size;
    },
    acquireLock() {
      const lock = Symbol("lock");
      locks.add(lock);
      return () => void locks.delete(lock);
    },
  };
}
