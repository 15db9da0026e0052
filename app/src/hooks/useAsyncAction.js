import { useRef, useState } from "react";

/**
 * Tracks an async `action`, such as a save or a request. `run` never rejects, and does nothing while a call is pending.
 * A failure becomes `error`, and is passed to `onError`.
 */
export function useAsyncAction(action, { onError } = {}) {
  const [state, setState] = useState({ isPending: false, error: null });
  // A second tap can arrive before the pending state has rendered.
  const isRunning = useRef(false);

  async function run(...actionArguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
      onError?.(error);
    }
    isRunning.current = false;
  }

  return { run, ...state };
}
