import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import Play from "lucide-react-native/icons/play";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../context/ServicesContext";
import { formatMegabytes } from "../../entities/formatting";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { CoverPanel } from "./Cover";
import { ItemHeader, RelatedItems } from "./ItemParts";
import { ITEM_TYPES } from "./itemTypes";
import { MarkdownBody } from "./MarkdownBody";
import { PodcastPlayer, VideoPlayer } from "./Players";
import { useIsSavedOffline } from "./useLibrary";

function DownloadStatus({ item, isSaved }) {
  const size = formatMegabytes(item.media_size_bytes);
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={isSaved ? CircleCheck : Download} tone="muted" size={16} />
      <Text variant="caption" tone="muted" className="shrink">
        {isSaved ? `Saved offline · ${size}` : `${size} download`}
      </Text>
    </View>
  );
}

/** No player exists until Play is pressed, so opening the item uses no data on media. */
function MediaPanel({ item }) {
  const { content } = useServices();
  const { isOnline } = useSyncStatus();
  const isSaved = useIsSavedOffline(item);
  const [uri, setUri] = useState(null);
  // The position at which playback failed, from which the next attempt resumes.
  const [failedAtSeconds, setFailedAtSeconds] = useState(null);
  const Player = item.type === "video" ? VideoPlayer : PodcastPlayer;
  const hasFailed = failedAtSeconds !== null;

  const startPlayback = async () => setUri(await content.getMediaUri(item));

  function handleFailure(positionSeconds) {
    setFailedAtSeconds(positionSeconds);
    setUri(null);
  }

  function renderStartControls() {
    if (!isOnline && !isSaved) {
      return (
        <Notice
          icon={WifiOff}
          title="Playing this needs a connection"
          message="You can still read the transcript below."
        />
      );
    }
    return (
      <>
        {hasFailed && (
          <Notice
            kind="error"
            icon={CircleAlert}
            title="That stopped playing"
            message="Try again, or read the transcript below."
          />
        )}
        <Button label={hasFailed ? "Try again" : "Play"} icon={Play} onPress={startPlayback} />
      </>
    );
  }

  return (
    <View className="gap-3">
      {uri ? (
        <Player item={item} uri={uri} startSeconds={failedAtSeconds ?? 0} onFailure={handleFailure} />
      ) : (
        <>
          <CoverPanel item={item} className="aspect-video" />
          {renderStartControls()}
        </>
      )}
      <DownloadStatus item={item} isSaved={isSaved} />
    </View>
  );
}

/** A video or a podcast, with its transcript. */
export function MediaView({ item }) {
  return (
    <Screen title={ITEM_TYPES[item.type].label}>
      <ItemHeader item={item} cover={<MediaPanel item={item} />} />
      <Section title="Transcript">
        <MarkdownBody markdown={item.body_md} />
      </Section>
      <RelatedItems item={item} />
    </Screen>
  );
}
