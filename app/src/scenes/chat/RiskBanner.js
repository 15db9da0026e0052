import Siren from "lucide-react-native/icons/siren";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { HelpSheetButton } from "../../components/support/HelpSheetButton";
import { useContactActions } from "../../components/support/useContactActions";
import { Button } from "../../components/ui/Button";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { Text } from "../../components/ui/Text";
import { useHelplines } from "../../hooks/useHelplines";

const MAX_FONT_SCALE = 1.3;

/** Emergency options above the transcript. With the keyboard open it keeps only its buttons, to leave room to chat. */
export function RiskBanner() {
  const [emergencyNumber] = useHelplines().emergencyNumbers;
  const { startCall } = useContactActions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <View className="shrink overflow-hidden bg-help">
      <ContentColumn className="gap-2 py-2.5">
        {!(isKeyboardVisible && emergencyNumber) && (
          <Text variant="captionStrong" tone="onHelp" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {emergencyNumber
              ? "In danger now? You can get urgent help and keep chatting."
              : "In danger now? Call your local emergency number. You can keep chatting."}
          </Text>
        )}
        <View className="flex-row gap-2">
          {emergencyNumber && (
            <Button
              isCompact
              variant="secondary"
              icon={Siren}
              label={`Call ${emergencyNumber}`}
              onPress={() => startCall(emergencyNumber)}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="flex-1"
            />
          )}
          <HelpSheetButton
            variant="secondary"
            label="Helplines"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1"
          />
        </View>
      </ContentColumn>
    </View>
  );
}
