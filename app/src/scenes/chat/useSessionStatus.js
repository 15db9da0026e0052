import { isSessionOpen } from "../../entities/chat";
import { useIsChatConnected } from "../../hooks/chat";

/** Returns the props of a `StatusLabel` for the member's session. */
export function useSessionStatus(session) {
  const isConnected = useIsChatConnected();
  if (!isSessionOpen(session)) return { kind: "ended", label: "Chat ended" };
  if (!isConnected) return { kind: "pending", label: "Reconnecting…" };
  if (session.state === "active") return { kind: "live", label: "Connected" };
  return { kind: "pending", label: session.queued ? `Waiting · no. ${session.queued.position}` : "Waiting" };
}
