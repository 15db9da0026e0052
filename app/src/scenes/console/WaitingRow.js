import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { showErrorToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { LONG_WAIT_MS, formatWaitedTime, getMemberName } from "../../entities/chat";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { MemberRow, formatMemberDetails } from "./MemberRow";

/** An item of the queue. A closed one is a flagged chat that needs a note, which does not count towards the limit. */
export function WaitingRow({ item, serverTime, isFirst, isAtCapacity, onAccepted }) {
  const { chat } = useServices();
  const accept = useAsyncAction(
    async () => {
      await chat.acceptChat(item.session_id);
      onAccepted(item.session_id);
    },
    { onError: showErrorToast },
  );
  const isClosed = item.state === "closed";
  const isOverdue = !isClosed && serverTime - Date.parse(item.opened_at) >= LONG_WAIT_MS;
  const details = isClosed
    ? formatMemberDetails(item, "ended, needs a note")
    : formatMemberDetails(item, `waiting ${formatWaitedTime(item, serverTime)}`, !item.is_member_present && "away");
  const actionLabel = isClosed ? "Review" : "Accept";

  return (
    <View className={`rounded-card bg-card ${isOverdue ? "border-2 border-highlight" : "border border-border"}`}>
      <MemberRow member={item} details={details}>
        <Button
          isCompact
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${getMemberName(item)}`}
          variant={isFirst ? "primary" : "secondary"}
          isDisabled={isAtCapacity && !isClosed}
          isLoading={accept.isPending}
          maxFontSizeMultiplier={1.3}
          onPress={accept.run}
        />
      </MemberRow>
    </View>
  );
}
