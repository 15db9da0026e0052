import NetInfo from "@react-native-community/netinfo";

import { createObservableValue } from "./observableValue";

/**
 * Whether the server can be reached. `isOnline()` is true until a check fails, so that start-up never waits for one.
 * `subscribe(listener)` calls `listener(isOnline)` on each change and returns the unsubscribe function.
 */
export function createNetwork({ apiUrl }) {
  // NetInfo's default check, and Android's native one, contact a third party and say nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  const online = createObservableValue(true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    online.setValue(isConnected !== false && isInternetReachable !== false);
  });
  return { isOnline: online.getValue, subscribe: online.subscribe };
}
