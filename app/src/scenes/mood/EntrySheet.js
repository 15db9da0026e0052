import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { View } from "react-native";

import { DeleteRowSheet } from "../../components/forms/DeleteRowSheet";
import { MoodFace } from "../../components/mood/MoodFace";
import { Button } from "../../components/ui/Button";
import { ListRow } from "../../components/ui/ListRow";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { formatEntryDay, getMoodDraftKey, MOOD_LABELS } from "../../entities/moods";
import { getMoodDateError } from "../../entities/rowSchemas";
import { useRow } from "../../hooks/useRows";

/** Mount it to open it. An entry can always be deleted, but edited only while its day can be filled in. */
export function EntrySheet({ entry, today, onEdit, onClose }) {
  const worry = useRow("worries", entry.worry_id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEditable = !getMoodDateError(entry.logged_for, today);

  return (
    <>
      <Sheet isOpen={!isConfirming} title={formatEntryDay(entry.logged_for, today)} onClose={onClose}>
        <View className="flex-row items-center gap-3 rounded-panel bg-panel p-4">
          <MoodFace mood={entry.mood} size={56} />
          <View className="flex-1">
            <Text variant="section">{MOOD_LABELS[entry.mood]}</Text>
            {entry.emotions.length > 0 && <Text>{entry.emotions.join(", ")}</Text>}
          </View>
        </View>
        {entry.note ? <Text selectable>{entry.note}</Text> : null}
        {worry && (
          <ListRow
            isCard
            leading={<WorryAvatar worry={worry} size={48} />}
            title={worry.title}
            subtitle="Linked worry"
          />
        )}
        {isEditable && <Button icon={Pencil} label="Edit check-in" onPress={onEdit} />}
        <Button variant="link" isCompact label="Delete check-in" onPress={() => setIsConfirming(true)} />
      </Sheet>
      <DeleteRowSheet
        isOpen={isConfirming}
        title="Delete this check-in?"
        message="Its words and note go too, on all your devices. You can’t undo this."
        table="mood_entries"
        rowId={entry.id}
        draftKey={getMoodDraftKey(entry.logged_for)}
        successMessage="Check-in deleted"
        onDeleted={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
