import ChevronRight from "lucide-react-native/icons/chevron-right";

import { Icon } from "../../components/ui/Icon";
import { Touchable } from "../../components/ui/Touchable";
import { countUnreadMessages, getMemberName } from "../../entities/chat";
import { MemberRow, formatMemberDetails } from "./MemberRow";

export function describePresence({ state, needs_close_note, is_member_present, isTyping }) {
  if (state === "closed") return needs_close_note ? "ended, needs a note" : "ended";
  if (!is_member_present) return "away";
  return isTyping ? "typing…" : "here";
}

export function SessionRow({ session, isSelected, onPress }) {
  const unreadCount = countUnreadMessages(session, "counsellor");
  const unreadLabel = unreadCount > 0 ? `${unreadCount} unread` : null;
  const details = formatMemberDetails(session, describePresence(session));
  const labelParts = [getMemberName(session), details, session.risk_flag && "risk flagged", unreadLabel];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      className={`rounded-card bg-card ${isSelected ? "border-2 border-primary" : "border border-border"}`}
    >
      <MemberRow member={session} details={details} unreadLabel={unreadLabel}>
        <Icon icon={ChevronRight} />
      </MemberRow>
    </Touchable>
  );
}
