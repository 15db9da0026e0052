import Play from "lucide-react-native/icons/play";
import { useWindowDimensions, View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Badge } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { getTint } from "../../styles/tokens";

/** Below this screen width, in units of the text size, two tiles in a row would break their words. */
const MIN_TWO_COLUMN_WIDTH = 300;

function RingedAvatar({ avatar, size }) {
  const createRingStyle = (diameter) => ({
    width: diameter,
    height: diameter,
    backgroundColor: getTint(avatar.colour),
  });
  return (
    <View className="items-center justify-center rounded-full" style={createRingStyle(size)}>
      <View className="items-center justify-center rounded-full" style={createRingStyle(size * 0.8)}>
        <Avatar avatar={avatar} size={size * 0.64} isAnimated />
      </View>
    </View>
  );
}

/** The full-width card of the tab's main activity. */
export function FeaturedActivityCard({ title, description, durationText, avatar, onPress }) {
  const { width } = useWindowDimensions();
  return (
    <Touchable
      label={`${title}, ${description}, ${durationText}`}
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-card py-3 pl-4 pr-3"
      style={{ backgroundColor: getTint(avatar.colour) }}
    >
      <View className="flex-1 gap-2.5">
        <View>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Badge kind="plain" icon={Play} label={durationText} />
      </View>
      <RingedAvatar avatar={avatar} size={Math.min(width * 0.34, 160)} />
    </Touchable>
  );
}

/** A half-width card, for a wrapping row. */
export function ActivityTile({ title, description, avatar, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={`${title}, ${description}`}
      onPress={onPress}
      className="grow items-center rounded-card p-3"
      style={{
        flexBasis: width / fontScale < MIN_TWO_COLUMN_WIDTH ? "100%" : "45%",
        backgroundColor: getTint(avatar.colour),
      }}
    >
      <Avatar avatar={avatar} size={72} />
      <Text variant="cardTitle" className="mt-1 text-center">
        {title}
      </Text>
      <Text variant="caption" className="text-center">
        {description}
      </Text>
    </Touchable>
  );
}
