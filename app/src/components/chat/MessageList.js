import { useEffect, useRef } from "react";
import { AccessibilityInfo, FlatList } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useChatCues } from "../../hooks/chat";
import { useIsScreenVisible } from "../../hooks/useIsScreenVisible";
import { ContentColumn } from "../ui/ScreenBody";
import { MessageBubble, TypingBubble } from "./Bubbles";

const END_THRESHOLD = 48;
// The list opens at its end, which it can only reach once the rows above have been measured.
const INITIAL_ROW_COUNT = 80;

/** Keeps a list at its end as it grows or the keyboard opens, unless the user has scrolled up to read. */
function useFollowEnd(sentCount) {
  const listRef = useRef(null);
  const position = useRef({ isFollowing: true, offset: 0, contentHeight: 0 });

  function followEnd() {
    const { isFollowing, contentHeight } = position.current;
    if (isFollowing) listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
  }

  useEffect(() => {
    position.current.isFollowing = true;
    followEnd();
  }, [sentCount]);

  return {
    ref: listRef,
    onLayout: followEnd,
    onContentSizeChange(_width, contentHeight) {
      position.current.contentHeight = contentHeight;
      followEnd();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD;
      if (isAtEnd || contentOffset.y < position.current.offset) position.current.isFollowing = isAtEnd;
      position.current.offset = contentOffset.y;
    },
  };
}

/** While the screen is visible, marks the session as read and announces each new message to a screen reader. */
function useReading({ session_id, messages }, otherName) {
  const { chat } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) chat.markRead(session_id);
  }, [chat, isVisible, session_id, messages.length]);
  useChatCues(({ type, message }) => {
    if (type !== "message" || message.session_id !== session_id || !isVisible) return;
    AccessibilityInfo.announceForAccessibility(`${otherName}: ${message.body}`);
  });
}

/** The transcript of `session` as `role` sees it, between `header` and `footer`. */
export function MessageList({ session, role, otherName, header, footer }) {
  const { chat } = useServices();
  const rows = [...session.messages, ...session.outbox.map((message) => ({ ...message, sender_role: role }))];
  const ownRows = rows.filter(({ sender_role }) => sender_role === role);
  const lastSentRow = ownRows.findLast(({ status }) => !status);
  const scrollProps = useFollowEnd(ownRows.length);
  useReading(session, otherName);

  return (
    <FlatList
      {...scrollProps}
      data={rows}
      keyExtractor={({ sender_role, client_id }) => `${sender_role}/${client_id}`}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      style={{ flex: 1 }}
      ListHeaderComponent={<ContentColumn className="gap-3 pb-2 pt-3">{header}</ContentColumn>}
      ListFooterComponent={
        <ContentColumn className="gap-3 pb-2">
          {session.isTyping && session.state === "active" && !session.isEnding && (
            <TypingBubble senderName={otherName} />
          )}
          {footer}
        </ContentColumn>
      }
      renderItem={({ item, index }) => (
        <ContentColumn className="pb-2">
          <MessageBubble
            message={item}
            isOwn={item.sender_role === role}
            senderName={item.sender_role === role ? "You" : otherName}
            hasStatus={item.status ? item.status !== rows[index + 1]?.status : item === lastSentRow}
            onRetry={() => chat.retryMessages(session.session_id)}
          />
        </ContentColumn>
      )}
    />
  );
}
