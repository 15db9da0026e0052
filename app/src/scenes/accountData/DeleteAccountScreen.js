import Download from "lucide-react-native/icons/download";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";

import { LoadingScreen } from "../../components/account/LoadingScreen";
import { OfflineNotice } from "../../components/account/OfflineNotice";
import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { ErrorNotice, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { useServices } from "../../context/ServicesContext";
import { formatTranscriptPolicy } from "../../entities/transcriptPolicy";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { useSyncStatus } from "../../hooks/useSyncStatus";

const TITLE = "Delete account";

export function DeleteAccountScreen({ navigation }) {
  const { auth } = useServices();
  const { isOnline } = useSyncStatus();
  const { service, error, refresh } = useServiceInfo();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(auth.deleteAccount);
  useEffect(() => {
    refresh();
  }, [refresh]);

  // Deletion is offered only below the transcript policy.
  if (!service) return <LoadingScreen title={TITLE} error={error} onRetry={refresh} />;

  return (
    <Screen title={TITLE}>
      <OfflineNotice message="You’ll need a connection to delete your account." />
      <Notice icon={MessageCircle} title="Chats are kept for a while" message={formatTranscriptPolicy(service)} />
      <Section title="What goes">
        <ListGroup>
          <ListRow
            icon={Trash}
            colour="rose"
            title="Everything else, straight away"
            subtitle="Your details, worries, moods, journal, goals and safety plan. Any open chat ends."
          />
          <ListRow
            icon={Smartphone}
            colour="slate"
            title="The copies on your devices"
            subtitle="This one is cleared at once. Others that are signed in are cleared when they next open Fretless online."
          />
        </ListGroup>
      </Section>
      <ListRow
        isCard
        icon={Download}
        colour="lime"
        title="Save a copy first"
        onPress={() => navigation.navigate("Export")}
      />
      <Button label="Delete my account" variant="danger" isDisabled={!isOnline} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete it for good?"
        message="This can’t be undone. “Need help now” will still work without an account, and you’re welcome back any time."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorNotice error={deletion.error} />
      </ConfirmSheet>
    </Screen>
  );
}
