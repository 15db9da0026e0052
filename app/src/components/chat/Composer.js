import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { isValidMessageBody } from "../../entities/chat";
import { LIMITS } from "../../entities/generated/contract";
import { countCodePoints } from "../../entities/text";
import { useChatDraft } from "../../hooks/chat";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { IconButton } from "../ui/Button";
import { ContentColumn } from "../ui/ScreenBody";
import { TextField } from "../ui/TextField";

const CONTROL_HEIGHT = 52;
const { maxLength: MAX_LENGTH } = LIMITS.ChatBody;
const COUNTER_THRESHOLD = MAX_LENGTH - 200;

/** The message box and Send. The box grows only to a few lines, so that both stay visible above the keyboard. */
export function Composer({ sessionId, label, leading }) {
  const { chat } = useServices();
  const [draft, setDraft] = useChatDraft(sessionId);
  const length = countCodePoints(draft);
  const maxHeight = useIsShortWindow() ? 72 : 132;

  function handleChange(text) {
    setDraft(text);
    if (text) chat.reportTyping(sessionId);
  }

  return (
    <ContentColumn className="flex-row items-end gap-2.5 pb-3 pt-2">
      {leading}
      <View className="flex-1">
        <TextField
          label={label}
          isLabelHidden
          placeholder={label}
          multiline
          value={draft}
          onChangeText={handleChange}
          autoComplete="off"
          lengthLimit={length > COUNTER_THRESHOLD ? MAX_LENGTH : undefined}
          error={length > MAX_LENGTH ? "That’s too long for one message. Try sending it in two." : undefined}
          {...(!draft && { numberOfLines: 1 })}
          style={{ minHeight: CONTROL_HEIGHT - 2, maxHeight, textAlignVertical: "center" }}
        />
      </View>
      <IconButton
        label="Send"
        icon={ArrowUp}
        variant="primary"
        size={CONTROL_HEIGHT}
        isDisabled={!isValidMessageBody(draft)}
        onPress={() => chat.sendDraft(sessionId)}
      />
    </ContentColumn>
  );
}
