import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "../network";

jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));

const API_URL = "https://api.example.org";
const emitState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

test("checks reachability against the server on both platforms", async () => {
  createNetwork({ apiUrl: API_URL });
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration).toMatchObject({
    reachabilityUrl: "https://api.example.org/healthz",
    useNativeReachability: false,
  });
  expect(await configuration.reachabilityTest({ ok: false })).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as isOnline=%s", (state, expected) => {
  const network = createNetwork({ apiUrl: API_URL });

  emitState(state);

  expect(network.isOnline()).toBe(expected);
});

test("notifies a subscriber of changes only", () => {
  const listener = jest.fn();
  createNetwork({ apiUrl: API_URL }).subscribe(listener);

  [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
