import Archive from "lucide-react-native/icons/archive";
import Eye from "lucide-react-native/icons/eye";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import { Button } from "../../components/ui/Button";
import { Intro } from "../../components/ui/Intro";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { useServices } from "../../context/ServicesContext";
import { formatCount } from "../../entities/formatting";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { OFFLINE_TEXTS } from "./offlineTexts";
import { PhoneLines } from "./PhoneLines";

const LISTENING_AVATAR = { shape: "drop", colour: "sky", eyes: "dots", mouth: "smile" };

const REFUSALS = {
  service_closed: { title: "Chat has just closed", message: "You can still call or text someone." },
  rate_limited: {
    title: "You can’t start another chat just yet",
    message: "You’ve started a few in the last hour. You can call or text someone instead.",
  },
};

const UNREACHABLE = { title: "We can’t reach chat", message: "Try again, or call or text someone instead." };

function ChatTerms({ service }) {
  const retention = formatCount(service.transcript_retention_days, "day");
  return (
    <ListGroup>
      <ListRow
        icon={Eye}
        title="What the counsellor sees"
        subtitle="Your nickname, your age band and this chat. Never your worries, moods or journal."
      />
      <ListRow icon={ShieldCheck} colour="mint" title="What stays private" subtitle={service.confidentiality_limits} />
      <ListRow
        icon={Archive}
        colour="lilac"
        title="How long it’s kept"
        subtitle={`${service.name} keeps the chat for ${retention} after it ends. It isn’t saved on your phone.`}
      />
      <ListRow
        icon={LogOut}
        colour="sun"
        title="If you need to go fast"
        subtitle="Quick exit ends the chat and clears it from your screen in one tap."
      />
    </ListGroup>
  );
}

export function BeforeChatScreen({ navigation }) {
  const { chat } = useServices();
  const { service } = useServiceInfo();
  const { isOnline } = useSyncStatus();
  const isShort = useIsShortWindow();
  const start = useAsyncAction(async () => {
    await chat.startChat();
    if (navigation.isFocused()) navigation.replace("Conversation");
  });
  const refusal = start.error && (REFUSALS[start.error.code] ?? UNREACHABLE);
  const problem = isOnline ? refusal : OFFLINE_TEXTS;

  return (
    <Screen
      // A new key returns to the top, where the phone lines appear.
      key={problem ? "problem" : "terms"}
      title="Before you chat"
      footer={<Button label="Join the queue" isLoading={start.isPending} isDisabled={!isOnline} onPress={start.run} />}
    >
      {problem && (
        <>
          <Notice kind="error" {...problem} />
          <PhoneLines />
        </>
      )}
      {!problem && !isShort && (
        <Intro
          avatar={LISTENING_AVATAR}
          title="Go at your own pace"
          message="You don’t need the right words. Here’s how chat works."
        />
      )}
      <ChatTerms service={service} />
    </Screen>
  );
}
