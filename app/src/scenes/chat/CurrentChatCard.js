import MessageCircle from "lucide-react-native/icons/message-circle";
import { View } from "react-native";

import { StatusLabel } from "../../components/chat/StatusStrip";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { Badge } from "../../components/ui/Notice";
import { Heading } from "../../components/ui/Text";
import { countUnreadMessages, isSessionOpen } from "../../entities/chat";
import { formatCount } from "../../entities/formatting";
import { formatPosition, getCounsellorName } from "./useMemberChat";
import { useSessionStatus } from "./useSessionStatus";

/** Shows no message text, since someone else may see the tab. */
export function CurrentChatCard({ session, onOpen }) {
  const status = useSessionStatus(session);
  const unreadCount = countUnreadMessages(session, "member");
  const unreadLabel = unreadCount > 0 ? formatCount(unreadCount, "new message") : null;

  if (!isSessionOpen(session)) {
    const subtitle = unreadLabel ?? "Read it one last time";
    return <ListRow isCard icon={MessageCircle} title="Your chat has ended" subtitle={subtitle} onPress={onOpen} />;
  }
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Heading>
          {session.state === "waiting" ? formatPosition(session) : `You’re chatting with ${getCounsellorName(session)}`}
        </Heading>
        <StatusLabel {...status} />
      </View>
      {unreadLabel && <Badge kind="help" icon={MessageCircle} label={unreadLabel} />}
      <Button label="Back to your chat" onPress={onOpen} />
    </Card>
  );
}
