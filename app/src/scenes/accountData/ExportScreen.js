import EyeOff from "lucide-react-native/icons/eye-off";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useEffect, useRef } from "react";

import { OfflineNotice } from "../../components/account/OfflineNotice";
import { Button } from "../../components/ui/Button";
import { Intro } from "../../components/ui/Intro";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { ErrorNotice, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { useServices } from "../../context/ServicesContext";
import { useAppLock } from "../../hooks/useAppLock";
import { useAsyncAction } from "../../hooks/useAsyncAction";

const AVATAR = { shape: "block", colour: "lime", eyes: "dots", mouth: "smile" };

export function ExportScreen() {
  const { exporter } = useServices();
  const { isLocked } = useAppLock();
  const abortController = useRef(null);
  // The share sheet must not open over the app lock, or after the member has left this screen or logged out.
  useEffect(() => () => abortController.current?.abort(), [isLocked]);

  const share = useAsyncAction(() => {
    abortController.current = new AbortController();
    return exporter.shareData({ signal: abortController.current.signal });
  });

  const footer = (
    <>
      <ErrorNotice error={share.error?.code === "aborted" ? null : share.error} />
      <Button label="Export everything" icon={Share} isLoading={share.isPending} onPress={share.run} />
    </>
  );
  return (
    <Screen title="Export my data" footer={footer}>
      <OfflineNotice message="Part of your data is on our server, so you’ll need a connection." />
      <Intro avatar={AVATAR} title="It’s all yours" message="Get a copy as one JSON file, which computers can read." />
      <Notice
        kind="accent"
        icon={EyeOff}
        title="Anyone who gets the file can read it"
        message="It has no password. Keep it out of an inbox or cloud drive that someone else can open. Fretless removes its own copy when you’re done."
      />
      <ListGroup>
        <ListRow
          icon={NotebookPen}
          colour="apricot"
          title="What you’ve saved"
          subtitle="Worries, moods, journal, goals, quests, favourites and safety plan"
        />
        <ListRow
          icon={MessageCircle}
          title="Your chats and account"
          subtitle="Messages, your details and signed-in devices"
        />
        <ListRow
          icon={Smartphone}
          colour="mint"
          title="What’s only on this phone"
          subtitle="Drafts, and changes that haven’t synced"
        />
      </ListGroup>
    </Screen>
  );
}
