import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { View } from "react-native";

import { Composer } from "../../components/chat/Composer";
import { MessageList } from "../../components/chat/MessageList";
import { StatusStrip, StripAction, TranscriptNote } from "../../components/chat/StatusStrip";
import { Button, IconButton } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { FixedScreen } from "../../components/ui/Screen";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { getMemberName } from "../../entities/chat";
import { useChatState, useIsChatConnected } from "../../hooks/chat";
import { formatMemberDetails } from "./MemberRow";
import { RiskStrip } from "./RiskStrip";
import { describePresence } from "./SessionRow";
import { CloseSheet, HandBackSheet, SavedRepliesSheet } from "./SessionSheets";

function getStatus(session, isConnected) {
  if (!isConnected) return { kind: "pending", label: "Reconnecting…" };
  const openKind = session.is_member_present ? "live" : "pending";
  return {
    kind: session.state === "closed" ? "ended" : openKind,
    label: formatMemberDetails(session, describePresence({ ...session, isTyping: false })),
  };
}

function TranscriptFooter({ session, name }) {
  if (session.state !== "closed") {
    if (session.is_member_present) return null;
    return <TranscriptNote>{name} is away, and will get your messages when they’re back.</TranscriptNote>;
  }
  const titles = {
    member_ended: `${name} ended the chat`,
    member_away: `The chat ended because ${name} was away`,
    account_deleted: "They deleted their account, which ended the chat",
    counsellor_closed: "This chat is closed",
  };
  const message = session.needs_close_note ? "Risk was flagged, so it stays in your list until it has a note." : null;
  return <Notice title={titles[session.close_reason]} message={message} />;
}

function SessionView({ session }) {
  const isConnected = useIsChatConnected();
  const [sheetName, setSheetName] = useState(null);
  const name = getMemberName(session);
  const isActive = session.state === "active";
  const getSheetProps = (ownName) => ({ session, isOpen: sheetName === ownName, onClose: () => setSheetName(null) });

  return (
    <>
      <StatusStrip status={getStatus(session, isConnected)}>
        {isActive && <StripAction label="Hand back" onPress={() => setSheetName("handBack")} />}
        {isActive && <StripAction label="Close chat" onPress={() => setSheetName("close")} />}
      </StatusStrip>
      <RiskStrip session={session} />
      <MessageList
        session={session}
        role="counsellor"
        otherName={name}
        header={<TranscriptNote>Nickname and age band are all that Fretless shares about {name}.</TranscriptNote>}
        footer={<TranscriptFooter session={session} name={name} />}
      />
      {isActive ? (
        <Composer
          sessionId={session.session_id}
          label={`Message ${name}`}
          leading={
            <IconButton
              label="Saved replies"
              icon={MessageSquareText}
              onPress={() => setSheetName("replies")}
              className="-mx-1.5 mb-1"
            />
          }
        />
      ) : (
        <ContentColumn className="pb-3 pt-2">
          <Button label="Close with a note" onPress={() => setSheetName("close")} />
        </ContentColumn>
      )}
      <SavedRepliesSheet {...getSheetProps("replies")} />
      <HandBackSheet {...getSheetProps("handBack")} />
      <CloseSheet {...getSheetProps("close")} />
    </>
  );
}

export function SessionPane({ sessionId, onBack }) {
  const session = useChatState(({ sessions }) => sessions[sessionId]);
  return (
    <FixedScreen title={session && getMemberName(session)} onBack={onBack}>
      {session ? (
        <SessionView key={sessionId} session={session} />
      ) : (
        <View className="flex-1 justify-center">
          <EmptyState title="No chat open" message="Accept someone from the queue, or pick one of your chats." />
        </View>
      )}
    </FixedScreen>
  );
}
