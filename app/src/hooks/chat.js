import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "../context/ServicesContext";
import { useSyncStatus } from "./useSyncStatus";

const CLOCK_INTERVAL_MS = 5_000;

export function useChatState(selector) {
  return useStore(useServices().chat.state, selector);
}

export function useIsChatConnected() {
  const isConnected = useChatState((state) => state.isConnected);
  const { isOnline } = useSyncStatus();
  return isConnected && isOnline;
}

/** Returns `[text, setText]` for text that is kept in memory until sign-out, and never stored. */
export function useChatDraft(key) {
  const { chat } = useServices();
  return [useChatState(({ drafts }) => drafts[key] ?? ""), (text) => chat.setDraft(key, text)];
}

/** Calls `onCue` with each cue of the chat service while the caller is mounted. */
export function useChatCues(onCue) {
  const { chat } = useServices();
  const handleCue = useEffectEvent(onCue);
  useEffect(() => chat.subscribeToCues((cue) => handleCue(cue)), [chat]);
}

/** Returns the server's time in epoch milliseconds, updated every few seconds while `isRunning`. */
export function useServerTime(isRunning = true) {
  const { clock } = useServices();
  const serverOffsetMs = useChatState((state) => state.serverOffsetMs);
  const [deviceTime, setDeviceTime] = useState(clock.getDeviceTime);
  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setDeviceTime(clock.getDeviceTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, isRunning]);
  return deviceTime + serverOffsetMs;
}
