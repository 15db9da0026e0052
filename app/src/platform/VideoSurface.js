import { VideoView } from "expo-video";
import { StyleSheet, View } from "react-native";

/** Shows the picture of `playback`, from `useVideoPlayback`, with no controls. `style` must give it a size. */
export function VideoSurface({ playback, label, style }) {
  return (
    <View accessible role="img" aria-label={label} style={style}>
      {/* A texture view, unlike Android's default surface view, is clipped by rounded corners and transitions. */}
      <VideoView
        player={playback.player}
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({ video: { position: "absolute", width: "100%", height: "100%" } });
