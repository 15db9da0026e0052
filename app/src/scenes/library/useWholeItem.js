import { useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext";

const LOADING_STATE = { item: null, error: null };

/** Loads an item from the cache or the server, and tries again on reconnect. Returns `{item, error, retry}`. */
export function useWholeItem(itemId) {
  const { content, platform } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    content
      .openItem(itemId, (item) => isCurrent && setState({ item, error: null }))
      .catch((error) => isCurrent && setState({ item: null, error }));
    return () => {
      isCurrent = false;
    };
  }, [content, itemId, attemptCount]);

  function retry() {
    setState(LOADING_STATE);
    setAttemptCount((count) => count + 1);
  }

  useEffect(
    () => (state.error ? platform.network.subscribe((isOnline) => isOnline && retry()) : undefined),
    [platform, state.error],
  );

  return { ...state, retry };
}
