import { StackActions, useFocusEffect } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Composer } from "../../components/chat/Composer";
import { MessageList } from "../../components/chat/MessageList";
import { StatusStrip, StripAction, TranscriptNote } from "../../components/chat/StatusStrip";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { FixedScreen } from "../../components/ui/Screen";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { hideToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { isSessionOpen } from "../../entities/chat";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { OFFLINE_TEXTS } from "./offlineTexts";
import { PhoneLineNotice } from "./PhoneLines";
import { RiskBanner } from "./RiskBanner";
import { getCounsellorName, useMemberSession } from "./useMemberChat";
import { useSessionStatus } from "./useSessionStatus";
import { WaitingPanel, WaitingPhoneLine } from "./Waiting";

const END_CONFIRMATIONS = {
  waiting: {
    title: "Leave the queue?",
    message: "You’ll lose your place. You can join again whenever chat is open.",
    confirmLabel: "Leave the queue",
    cancelLabel: "Keep waiting",
  },
  active: {
    title: "End this chat?",
    message: "You can start a new one whenever chat is open.",
    confirmLabel: "Yes, end chat",
    cancelLabel: "Keep chatting",
  },
};

const END_TITLES = {
  member_ended: "You ended the chat",
  counsellor_closed: "Your counsellor ended the chat",
  member_away: "The chat ended while you were away",
};

function TranscriptFooter({ session }) {
  const { isOnline } = useSyncStatus();
  if (!isSessionOpen(session)) {
    return (
      <Notice
        kind="success"
        title={END_TITLES[session.close_reason] ?? END_TITLES.member_ended}
        message="Reaching out takes courage, and you’re welcome back. Tap Done to clear this chat from your phone."
      />
    );
  }
  if (!isOnline) {
    return (
      <PhoneLineNotice
        title={OFFLINE_TEXTS.title}
        message="Or wait here. What you write will send when you’re back online."
      />
    );
  }
  if (session.state !== "waiting") return null;
  return (
    <>
      {session.return_reason && <WaitingPanel session={session} />}
      <WaitingPhoneLine session={session} />
    </>
  );
}

function Conversation({ session, navigation }) {
  const { chat } = useServices();
  const status = useSessionStatus(session);
  // The state that the confirmation was opened in. It closes when a counsellor joins, so that nobody leaves unaware.
  const [confirmedState, setConfirmedState] = useState(null);
  if (confirmedState && confirmedState !== session.state) setConfirmedState(null);
  const { session_id, state, return_reason, counsellor_nickname } = session;
  const isOpen = isSessionOpen(session);
  const isWaiting = isOpen && state === "waiting";

  function leaveFor(tabName) {
    Keyboard.dismiss();
    chat.endChat(session_id, { isHidden: true });
    navigation.dispatch(StackActions.popTo("Tabs", { screen: tabName }));
  }

  function handleConfirmEnd() {
    setConfirmedState(null);
    if (isWaiting) leaveFor("Chat");
    else chat.endChat(session_id);
  }

  return (
    <>
      <StatusStrip status={status}>
        {/* Activities is the one tab that shows nothing that the member has written. */}
        <StripAction label="Quick exit" icon={LogOut} tone="ink" onPress={() => leaveFor("Activities")} />
        {isOpen && <StripAction label={isWaiting ? "Leave" : "End chat"} onPress={() => setConfirmedState(state)} />}
      </StatusStrip>
      {session.risk_flag && <RiskBanner />}
      <MessageList
        session={session}
        role="member"
        otherName={getCounsellorName(session)}
        header={
          <>
            {isWaiting && !return_reason && <WaitingPanel session={session} />}
            <TranscriptNote>
              {counsellor_nickname ?? "Your counsellor"} sees your nickname, your age band and this chat. Never your
              worries, moods or journal.
            </TranscriptNote>
          </>
        }
        footer={<TranscriptFooter session={session} />}
      />
      {isOpen ? (
        <Composer sessionId={session_id} label="Write a message" />
      ) : (
        <ContentColumn className="pb-3 pt-2">
          <Button label="Done" onPress={() => leaveFor("Chat")} />
        </ContentColumn>
      )}
      <ConfirmSheet
        isOpen={confirmedState !== null}
        isDestructive
        {...END_CONFIRMATIONS[confirmedState]}
        onConfirm={handleConfirmEnd}
        onClose={() => setConfirmedState(null)}
      />
    </>
  );
}

/** Without a session the screen is blank, so that a quick exit hides the chat before the transition starts. */
export function ConversationScreen({ navigation }) {
  const session = useMemberSession();
  // A toast from the previous screen would cover "Quick exit".
  useFocusEffect(hideToast);
  return (
    <FixedScreen title={session && (session.counsellor_nickname ?? "Chat")}>
      {session && <Conversation session={session} navigation={navigation} />}
    </FixedScreen>
  );
}
