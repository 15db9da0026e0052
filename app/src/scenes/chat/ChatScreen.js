import MessageCircle from "lucide-react-native/icons/message-circle";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useEffect } from "react";
import { useStore } from "zustand";

import { Button } from "../../components/ui/Button";
import { Intro } from "../../components/ui/Intro";
import { Skeleton } from "../../components/ui/Skeleton";
import { TabScreen } from "../../components/ui/TabScreen";
import { useServices } from "../../context/ServicesContext";
import { formatWaitEstimate, isSessionOpen } from "../../entities/chat";
import { formatNextOpening } from "../../entities/openingHours";
import { useIsScreenVisible } from "../../hooks/useIsScreenVisible";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { CurrentChatCard } from "./CurrentChatCard";
import { OFFLINE_TEXTS } from "./offlineTexts";
import { OpeningHours } from "./OpeningHours";
import { PhoneLines } from "./PhoneLines";
import { useMemberSession } from "./useMemberChat";

const REFRESH_INTERVAL_MS = 15_000;

const AVATARS = {
  ready: { shape: "cloud", colour: "mint", eyes: "dots", mouth: "smile" },
  resting: { shape: "blob", colour: "lilac", eyes: "calm", mouth: "smile" },
  disconnected: { shape: "cloud", colour: "slate", eyes: "dots", mouth: "wavy" },
};

/** Keeps availability current, and finds a chat that was started on another device, while the tab is visible. */
function useLiveService() {
  const { serviceInfo, chat } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return undefined;
    chat.findOpenChat();
    serviceInfo.refresh();
    const interval = setInterval(serviceInfo.refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [serviceInfo, chat, isVisible]);
  // Unlike `useServiceInfo`, this never returns the availability that an earlier launch cached.
  return { ...useStore(serviceInfo.state), refresh: serviceInfo.refresh };
}

function Availability({ service, error, onRetry, onStart }) {
  const { isOnline } = useSyncStatus();
  if (!isOnline) {
    return <Intro avatar={AVATARS.disconnected} {...OFFLINE_TEXTS} />;
  }
  if (error) {
    return (
      <>
        <Intro
          avatar={AVATARS.disconnected}
          title="We can’t reach chat"
          message="It’s nothing you did. You can call or text instead."
        />
        <Button label="Try again" icon={RotateCw} variant="secondary" onPress={onRetry} />
      </>
    );
  }
  if (!service) return <Skeleton heights={[104, 52]} />;
  if (!service.is_open) {
    const nextOpening = formatNextOpening(service, Date.parse(service.server_time));
    const message = `${nextOpening ? `It opens ${nextOpening}. ` : ""}You can still call or text someone.`;
    return <Intro avatar={AVATARS.resting} title="Chat is closed right now" message={message} />;
  }
  return (
    <>
      {service.is_counsellor_available ? (
        <Intro
          avatar={AVATARS.ready}
          title="A counsellor is online"
          message={`The wait is ${formatWaitEstimate(service.wait_estimate_s)}. No problem is too small.`}
        />
      ) : (
        <Intro
          avatar={AVATARS.resting}
          title="Nobody is available just now"
          message="You can join the queue, but we can’t say how long it’ll be. Calling may be quicker."
        />
      )}
      <Button label="Start a chat" icon={MessageCircle} onPress={onStart} />
    </>
  );
}

export function ChatScreen({ navigation }) {
  const session = useMemberSession();
  const { service, error, refresh } = useLiveService();
  const { isOnline } = useSyncStatus();
  const hasOpenChat = Boolean(session) && isSessionOpen(session);
  const canChatSoon = isOnline && !error && service?.is_open && service.is_counsellor_available;
  const hours = service && <OpeningHours service={service} />;

  return (
    <TabScreen title="Chat" subtitle="Talk to a real counsellor, for free">
      {session && <CurrentChatCard session={session} onOpen={() => navigation.navigate("Conversation")} />}
      {!hasOpenChat && (
        <Availability
          service={service}
          error={error}
          onRetry={refresh}
          onStart={() => navigation.navigate("BeforeChat")}
        />
      )}
      {canChatSoon && hours}
      <PhoneLines />
      {!canChatSoon && hours}
    </TabScreen>
  );
}
