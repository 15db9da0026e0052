import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";

import { DeleteRowSheet } from "../../components/forms/DeleteRowSheet";
import { Button, IconButton } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { formatEntryTime, getEntryDraftKey } from "../../entities/journal";
import { useDrafts } from "../../hooks/useDraft";
import { useRow } from "../../hooks/useRows";
import { MissingEntryScreen } from "./MissingEntryScreen";
import { PromptPanel } from "./PromptPanel";

export function EntryScreen({ navigation, route }) {
  const { entryId } = route.params;
  const entry = useRow("journal_entries", entryId);
  const hasDraft = useDrafts(getEntryDraftKey(entryId)).length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  if (!entry) return <MissingEntryScreen />;

  const openEditor = () => navigation.navigate("JournalEditor", { entryId });
  return (
    <Screen
      title="Journal"
      footer={<Button variant="secondary" icon={Pencil} label="Edit entry" onPress={openEditor} />}
    >
      <View className="-my-2 flex-row items-center gap-2">
        <Text variant="captionStrong" tone="muted" className="flex-1">
          {formatEntryTime(entry.created_at)}
        </Text>
        <IconButton label="Delete entry" icon={Trash} onPress={() => setIsConfirming(true)} />
      </View>
      {hasDraft && <Notice title="You have changes that aren’t saved" message="Tap Edit entry to pick them up." />}
      <PromptPanel prompt={entry.prompt} />
      <Card>
        <Text selectable>{entry.body}</Text>
      </Card>
      <DeleteRowSheet
        isOpen={isConfirming}
        title="Delete this entry?"
        message="It goes from all your devices. You can’t undo this."
        table="journal_entries"
        rowId={entryId}
        draftKey={getEntryDraftKey(entryId)}
        successMessage="Entry deleted"
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
