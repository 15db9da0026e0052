import { createStore } from "zustand/vanilla";
import { formatTimestamp, getLocalDay } from "../../entities/days";

const OFFSET_KEY = "clock_offset_ms";

/** Device time, corrected by a stored offset from the server's time. */
export function createClock({ deviceStorage, getDeviceTime }) {
  const state = createStore(() => ({ offsetMs: 0 }));
  const getTime = () => getDeviceTime() + state.getState().offsetMs;

  return {
    state,
    getDeviceTime,
    /** Returns epoch milliseconds. */
    getTime,
    getTimestamp: () => formatTimestamp(getTime()),
    getToday: () => getLocalDay(getTime()),

    async load() {
      state.setState({ offsetMs: (await deviceStorage.getValue(OFFSET_KEY)) ?? 0 });
    },

    /**
     * The server read `serverTime` between the device times `sentAt` and `receivedAt`, which bounds the true offset.
     * The offset moves only as far as those bounds require, so a slow response cannot disturb a correct clock.
     */
    async correctOffset({ serverTime, sentAt, receivedAt }) {
      const currentOffsetMs = state.getState().offsetMs;
      const offsetMs = Math.max(serverTime - receivedAt, Math.min(currentOffsetMs, serverTime - sentAt));
      if (offsetMs === currentOffsetMs) return;
      await deviceStorage.setValue(OFFSET_KEY, offsetMs);
      state.setState({ offsetMs });
    },
  };
}
