import { countUnreadMessages, isSessionOpen, selectMemberSession } from "../../entities/chat";
import { formatCount } from "../../entities/formatting";
import { useChatState } from "../../hooks/chat";

export function useMemberSession() {
  return useChatState(selectMemberSession);
}

/** Returns the text of the Chat tab's badge, or undefined for no badge. */
export function useChatBadgeLabel() {
  return useChatState((state) => {
    const session = selectMemberSession(state);
    if (!session) return undefined;
    const unreadCount = countUnreadMessages(session, "member");
    if (unreadCount > 0) return formatCount(unreadCount, "new message");
    if (!isSessionOpen(session)) return undefined;
    return session.state === "waiting" ? "in the queue" : "in progress";
  });
}

export function getCounsellorName({ counsellor_nickname }) {
  return counsellor_nickname ?? "Counsellor";
}

export function formatPosition({ queued }) {
  if (!queued) return "You’re in the queue";
  return queued.position === 1 ? "You’re next" : `You’re number ${queued.position} in the queue`;
}
