import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let lockCount = 0;

// Android rejects both calls while the app has no activity; the screen then just follows its normal timeout.
const ignoreFailure = () => {};

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. Locks are independent, and fit `useEffect`. */
  acquireLock() {
    const tag = `keep-awake-${++lockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreFailure);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
  },
};
