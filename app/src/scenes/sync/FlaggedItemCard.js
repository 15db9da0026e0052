import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ErrorNotice } from "../../components/ui/Notice";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { Heading } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";

/** By table: its name for the member, and the label of each text field that they can correct. */
const TABLES = {
  profiles: { name: "Your details", fieldLabels: { nickname: "Nickname" } },
  worries: { name: "A worry", fieldLabels: { title: "Name", notes: "Notes" } },
  worry_ratings: { name: "A worry rating" },
  mood_entries: { name: "A mood", fieldLabels: { note: "Note" } },
  goals: { name: "A goal", fieldLabels: { title: "Goal" } },
  goal_checks: { name: "A day on a goal" },
  quests: { name: "A quest" },
  journal_entries: { name: "A journal entry", fieldLabels: { body: "Entry" } },
  favourites: { name: "A favourite" },
  strategy_ratings: { name: "An answer to “Did this help?”" },
  safety_plans: { name: "Your safety plan" },
};

export function FlaggedItemCard({ item }) {
  const { store } = useServices();
  const { name, fieldLabels = {} } = TABLES[item.table];
  const fieldNames = Object.keys(fieldLabels).filter((fieldName) => item.payload[fieldName]);
  const [texts, setTexts] = useState(() =>
    Object.fromEntries(fieldNames.map((fieldName) => [fieldName, item.payload[fieldName]])),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAsyncAction((task) => task());
  const canMoveToJournal = fieldNames.length > 0 && !["journal_entries", "profiles"].includes(item.table);

  async function saveAgain() {
    await store.fixFlaggedItem(item.id, texts);
    showToast("Saved");
  }

  async function moveToJournal() {
    await store.saveRow("journal_entries", { body: Object.values(texts).join("\n\n") });
    await store.discardFlaggedItem(item.id);
    showToast("Moved to your journal");
  }

  function discardItem() {
    setIsConfirming(false);
    return store.discardFlaggedItem(item.id);
  }

  return (
    <Card className="gap-3">
      <Heading variant="cardTitle">{name}</Heading>
      <ErrorNotice error={action.error ?? item.error} />
      {fieldNames.map((fieldName) => (
        <TextField
          key={fieldName}
          label={fieldLabels[fieldName]}
          multiline={!["title", "nickname"].includes(fieldName)}
          value={texts[fieldName]}
          onChangeText={(text) => setTexts({ ...texts, [fieldName]: text })}
        />
      ))}
      <Button isCompact label="Save again" onPress={() => action.run(saveAgain)} />
      {canMoveToJournal && (
        <Button
          isCompact
          variant="secondary"
          label="Keep the words in my journal"
          onPress={() => action.run(moveToJournal)}
        />
      )}
      <Button isCompact variant="link" label="Discard" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Discard this change?"
        message="It only exists on this phone, so it will be gone for good."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => action.run(discardItem)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
