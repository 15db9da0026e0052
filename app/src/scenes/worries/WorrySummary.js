import Check from "lucide-react-native/icons/check";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useWindowDimensions, View } from "react-native";

import { Badge } from "../../components/ui/Notice";
import { Heading, Text } from "../../components/ui/Text";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { formatTags } from "../../entities/worries";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { getTint } from "../../styles/tokens";

const MAX_LARGE_TITLE_LENGTH = 24;
const NARROW_WINDOW_WIDTH = 360;

function getTrendBadge({ status, intensity }, firstIntensity) {
  if (status === "resolved") return { kind: "success", icon: Check, label: "Resolved" };
  if (intensity < firstIntensity)
    return { kind: "success", icon: TrendingDown, label: `Down from ${firstIntensity} to ${intensity}` };
  if (intensity > firstIntensity)
    return { kind: "plain", icon: TrendingUp, label: `Up from ${firstIntensity} to ${intensity}` };
  return { kind: "plain", label: `${intensity} out of 10` };
}

export function WorrySummary({ worry, firstIntensity }) {
  const isStacked = useHasLargeText();
  const avatarSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH && !isStacked ? 88 : 116;
  return (
    <View
      className={`items-center gap-3 rounded-card p-3 ${isStacked ? "" : "flex-row"}`}
      style={{ backgroundColor: getTint(worry.avatar.colour) }}
    >
      <WorryAvatar worry={worry} size={avatarSize} isAnimated />
      <View className={`gap-1 ${isStacked ? "self-stretch" : "flex-1"}`}>
        <Heading variant={worry.title.length > MAX_LARGE_TITLE_LENGTH ? "section" : "title"}>{worry.title}</Heading>
        <Text variant="caption" className="pb-1">
          {formatTags(worry.tags)}
        </Text>
        <Badge {...getTrendBadge(worry, firstIntensity)} />
      </View>
    </View>
  );
}
