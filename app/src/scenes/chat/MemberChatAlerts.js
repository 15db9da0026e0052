import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { ConfirmSheet } from "../../components/ui/Sheet";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getPhoneLineReason, isSessionOpen } from "../../entities/chat";
import { useChatCues, useServerTime } from "../../hooks/chat";
import { useAppLock } from "../../hooks/useAppLock";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { getCounsellorName, useMemberSession } from "./useMemberChat";
import { PHONE_LINE_TITLES } from "./Waiting";

const STATE_NEWS = {
  waiting: "Your chat is back in the queue",
  closed: "Your chat has ended",
  risk_flag: "Urgent help options are now in your chat",
};

/**
 * Tells the member about their chat on every screen, and keeps the screen awake while they wait. It plays no sound and
 * shows no message text, since someone else may be nearby.
 */
export function MemberChatAlerts() {
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const { isLocked } = useAppLock();
  const session = useMemberSession();
  const [hasJoinNews, setHasJoinNews] = useState(false);
  const openState = session && isSessionOpen(session) ? session.state : null;
  const isWaiting = openState === "waiting";
  const serverTime = useServerTime(isWaiting);
  const phoneLineReason = isWaiting ? getPhoneLineReason(session, serverTime) : null;

  const getRouteName = () => navigation.getCurrentRoute()?.name;
  const isInConversation = () => getRouteName() === "Conversation";

  function showNews(text) {
    // Both chat screens show the news themselves, and a toast would cover it.
    if (!["Chat", "Conversation"].includes(getRouteName())) showToast(text, "info");
    else if (!isLocked) AccessibilityInfo.announceForAccessibility(text);
  }

  useKeepAwake(isWaiting);

  const offerPhoneLine = useEffectEvent((reason) => showNews(`${PHONE_LINE_TITLES[reason]}. You can call or text.`));
  useEffect(() => {
    if (phoneLineReason) offerPhoneLine(phoneLineReason);
  }, [phoneLineReason]);

  useChatCues((cue) => {
    if (cue.type === "active") {
      haptics.playSuccess();
      setHasJoinNews(!isInConversation());
      if (isInConversation()) showNews(`${getCounsellorName(cue.session)} has joined the chat`);
    } else if (cue.type !== "message") {
      setHasJoinNews(false);
      showNews(STATE_NEWS[cue.type]);
    } else if (!isInConversation()) {
      haptics.playImpact();
      showNews("New message in Chat");
    }
  });

  function openConversation() {
    setHasJoinNews(false);
    navigation.navigate("Conversation", undefined, { pop: true });
  }

  if (!hasJoinNews || openState !== "active" || isLocked) return null;
  return (
    <ConfirmSheet
      isOpen
      title={`${getCounsellorName(session)} is here`}
      message="A counsellor has joined your chat."
      confirmLabel="Go to your chat"
      cancelLabel="In a moment"
      onConfirm={openConversation}
      onClose={() => setHasJoinNews(false)}
    />
  );
}
