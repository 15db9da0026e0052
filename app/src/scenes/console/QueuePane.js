import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NewDeviceNotice } from "../../components/account/NewDeviceNotice";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { Section, SectionHeader } from "../../components/ui/Section";
import { Skeleton } from "../../components/ui/Skeleton";
import { TabScreen } from "../../components/ui/TabScreen";
import { Text } from "../../components/ui/Text";
import { showErrorToast } from "../../components/ui/Toast";
import { ToggleIndicator } from "../../components/ui/Toggle";
import { Touchable } from "../../components/ui/Touchable";
import { useServices } from "../../context/ServicesContext";
import { MAX_ACTIVE_CHATS, formatWaitedTime } from "../../entities/chat";
import { useChatState, useIsChatConnected, useServerTime } from "../../hooks/chat";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { SessionRow } from "./SessionRow";
import { WaitingRow } from "./WaitingRow";

const EMPTY_QUEUE_AVATAR = { shape: "drop", colour: "sky", eyes: "calm", mouth: "smile" };

function AvailabilityToggle({ isAvailable }) {
  const { chat } = useServices();
  const toggle = useAsyncAction(() => chat.setAvailability(!isAvailable), { onError: showErrorToast });
  return (
    <Touchable
      role="switch"
      label="Available for chats"
      aria-checked={isAvailable}
      onPress={toggle.run}
      className="flex-row items-center gap-3 rounded-panel bg-headerTrack px-3.5 py-2.5"
    >
      <Text variant="bodyStrong" tone="onHeader" className="flex-1">
        Available for chats
      </Text>
      <ToggleIndicator isOn={isAvailable} />
    </Touchable>
  );
}

function formatQueueSummary(queue, serverTime) {
  const longestWait = queue.items.find(({ state }) => state === "waiting");
  if (!longestWait) return "Nobody waiting";
  const waitingCount = queue.item_count - queue.items.filter(({ state }) => state === "closed").length;
  return `${waitingCount} waiting · longest ${formatWaitedTime(longestWait, serverTime)}`;
}

/** The counsellor's chats come first, so that a long queue cannot push an unread message out of sight. */
export function QueuePane({ selectedId, onSelect }) {
  const queue = useChatState((state) => state.queue);
  const sessions = Object.values(useChatState((state) => state.sessions));
  const isConnected = useIsChatConnected();
  const { isOnline } = useSyncStatus();
  const { error } = useServiceInfo();
  const serverTime = useServerTime();
  const insets = useSafeAreaInsets();
  // Without a connection the last queue may be out of date, and nothing in it can be accepted.
  const liveQueue = isConnected ? queue : null;
  const isAtCapacity = sessions.filter(({ state }) => state === "active").length >= MAX_ACTIVE_CHATS;
  const isFirstAttempt = !queue && isOnline && !error;

  return (
    <TabScreen
      title="Queue"
      subtitle={liveQueue ? formatQueueSummary(liveQueue, serverTime) : "Connecting…"}
      bottomPadding={insets.bottom}
      headerContent={<AvailabilityToggle isAvailable={queue?.is_available ?? false} />}
      list={{
        data: liveQueue?.items ?? [],
        keyExtractor: ({ session_id }) => session_id,
        renderItem: ({ item, index }) => (
          <WaitingRow
            // Without a key, a recycled row would show another member's pending accept.
            key={item.session_id}
            item={item}
            serverTime={serverTime}
            isFirst={index === 0}
            isAtCapacity={isAtCapacity}
            onAccepted={onSelect}
          />
        ),
      }}
    >
      {!isConnected && !isFirstAttempt && (
        <Notice
          kind="error"
          icon={WifiOff}
          title="Reconnecting…"
          message="Check your connection. After 20 seconds without it, your chats go back to the queue."
        />
      )}
      <NewDeviceNotice />
      {sessions.length > 0 && (
        <Section title="Your chats">
          {sessions.map((session) => (
            <SessionRow
              key={session.session_id}
              session={session}
              isSelected={session.session_id === selectedId}
              onPress={() => onSelect(session.session_id)}
            />
          ))}
        </Section>
      )}
      <SectionHeader title="Waiting" />
      {isAtCapacity && <Notice message="You have three chats open. Close one or hand it back to accept another." />}
      {!liveQueue && <Skeleton />}
      {liveQueue?.items.length === 0 && (
        <EmptyState
          avatar={EMPTY_QUEUE_AVATAR}
          title="The queue is empty"
          message={
            queue.is_available
              ? "Keep Fretless open, and you’ll hear a sound when someone joins."
              : "Turn on “Available for chats” so that young people know someone is here."
          }
        />
      )}
    </TabScreen>
  );
}
