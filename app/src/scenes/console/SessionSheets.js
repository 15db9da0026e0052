import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { ErrorNotice, Notice } from "../../components/ui/Notice";
import { ConfirmSheet, Sheet } from "../../components/ui/Sheet";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getMemberName } from "../../entities/chat";
import { getErrorMessage, getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { countCodePoints } from "../../entities/text";
import { useChatDraft } from "../../hooks/chat";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { getNoteDraftKey } from "../../services/chat/counsellorActions";

/** Calls `children` with one of the service's lists for counsellors, which no earlier launch has cached. */
function ServiceList({ name, children }) {
  const { service, error, refresh } = useServiceInfo();
  const items = service?.[name];
  if (items?.length > 0) return children(items);
  if (items) return <Text tone="muted">Your service hasn’t added any.</Text>;
  if (!error) return <Skeleton />;
  return (
    <Notice kind="error" message={getErrorMessage(error)}>
      <Button label="Try again" variant="secondary" isCompact onPress={refresh} />
    </Notice>
  );
}

export function EscalationSheet(sheetProps) {
  return (
    <Sheet title="Escalation steps" {...sheetProps}>
      <Text tone="muted">While risk is flagged, their chat shows emergency options.</Text>
      <ServiceList name="escalation_steps">
        {(steps) =>
          steps.map((step, index) => (
            <View key={index} accessible className="flex-row gap-3">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-error">
                <Text variant="captionStrong" tone="onError" maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{step}</Text>
            </View>
          ))
        }
      </ServiceList>
      <Button label="Back to the chat" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

/** A reply is added to the draft and not sent, so that the counsellor can adapt it. */
export function SavedRepliesSheet({ session, ...sheetProps }) {
  const [draft, setDraft] = useChatDraft(session.session_id);

  function insertReply(body) {
    setDraft(`${draft.trimEnd()} ${body}`.trimStart());
    sheetProps.onClose();
  }

  return (
    <Sheet title="Saved replies" {...sheetProps}>
      <ServiceList name="saved_replies">
        {(replies) => (
          <ListGroup>
            {replies.map(({ title, body }, index) => (
              <ListRow key={index} title={title} subtitle={body} trailing={null} onPress={() => insertReply(body)} />
            ))}
          </ListGroup>
        )}
      </ServiceList>
    </Sheet>
  );
}

export function HandBackSheet({ session, ...sheetProps }) {
  const { chat } = useServices();
  const handBack = useAsyncAction(() => chat.requeueChat(session.session_id));
  return (
    <ConfirmSheet
      title="Hand back to the queue?"
      message={`${getMemberName(session)} keeps their original place, and the next counsellor can read this chat. Let them know first.`}
      confirmLabel="Yes, hand back"
      isLoading={handBack.isPending}
      onConfirm={handBack.run}
      {...sheetProps}
    >
      <ErrorNotice error={handBack.error} />
    </ConfirmSheet>
  );
}

function CloseForm({ session }) {
  const { chat } = useServices();
  const [note, setNote] = useChatDraft(getNoteDraftKey(session.session_id));
  const { maxLength } = LIMITS.ChatCloseNote;
  const isTooLong = countCodePoints(note) > maxLength;
  const close = useAsyncAction(async () => {
    await chat.closeChat(session.session_id, note);
    showToast("Chat closed");
  });
  const isNoteMissing = close.error?.code === "note_required";
  const missingNoteMessage = isNoteMissing && !note.trim() ? getErrorMessage(close.error) : undefined;
  return (
    <>
      <TextField
        label={session.risk_flag ? "Close note" : "Close note (optional)"}
        hint={`${getMemberName(session)} won’t see this in the chat.`}
        multiline
        inputComponent={BottomSheetTextInput}
        value={note}
        onChangeText={setNote}
        lengthLimit={maxLength}
        error={isTooLong ? getFieldErrorMessage("too_long") : missingNoteMessage}
        style={{ maxHeight: 160 }}
      />
      {!isNoteMissing && <ErrorNotice error={close.error} />}
      <Button label="Save and close" isDisabled={isTooLong} isLoading={close.isPending} onPress={close.run} />
    </>
  );
}

export function CloseSheet({ session, ...sheetProps }) {
  return (
    <Sheet title={`Close the chat with ${getMemberName(session)}`} {...sheetProps}>
      <CloseForm session={session} />
    </Sheet>
  );
}
