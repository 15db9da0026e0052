import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HelpPill } from "../support/HelpPill";
import { IconButton } from "./Button";
import { Heading } from "./Text";
import { useBackOverride } from "./useBackOverride";

/** Below this screen width, in units of the text size, a title such as "Mindfulness" would break within the word. */
const COMPACT_WIDTH = 360;

/**
 * The header row of every screen that is not a tab: Back, the title and "Need help now".
 *
 * @param {object} props
 * @param {(() => void) | null} [props.onBack] returns to the previous step of the screen, for Android's Back button
 *   too; without it Back leaves the screen, and null hides the button
 * @param {boolean} [props.isTransparent] for a screen that paints its own dark background
 */
export function ScreenHeader({ title, onBack, backIcon = ArrowLeft, backLabel = "Back", isTransparent = false }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WIDTH;
  const hasBackButton = onBack === undefined ? navigation.canGoBack() : onBack !== null;
  useBackOverride(onBack);
  return (
    <View
      className={`flex-row items-center gap-2 px-4 pb-3 ${isTransparent ? "" : "bg-header"}`}
      style={{ paddingTop: insets.top + 12 }}
    >
      {hasBackButton && (
        <IconButton
          label={backLabel}
          icon={backIcon}
          variant="header"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View className="flex-1">
        {title ? (
          <Heading
            tone="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={width < COMPACT_WIDTH ? 1 : 1.2}
            style={[{ lineHeight: 24 }, isCompact && { fontSize: 17 }]}
          >
            {title}
          </Heading>
        ) : null}
      </View>
      <HelpPill hasIcon={!isCompact} />
    </View>
  );
}
