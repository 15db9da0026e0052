import { useEffect, useState } from "react";

/** Starts `services`, and stops them on unmount. `status` is "starting", "started" or "failed". */
export function useStartUp(services) {
  const [status, setStatus] = useState("starting");
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    services.start().then(
      () => setStatus("started"),
      () => setStatus("failed"),
    );
    return () => services.stop();
  }, [services, attemptCount]);

  function retry() {
    // Hides the retry button, so that two attempts never overlap.
    setStatus("starting");
    setAttemptCount(attemptCount + 1);
  }

  return { status, retry };
}
