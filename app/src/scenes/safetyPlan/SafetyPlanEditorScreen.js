import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { Field } from "../../components/ui/Field";
import { IconTile } from "../../components/ui/Icon";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { StepProgress } from "../../components/ui/StepProgress";
import { Heading, Text } from "../../components/ui/Text";
import { getStorableContacts, getStorableLines, MAX_ENTRY_COUNT } from "../../entities/safetyPlan";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { ContactFields, LineField } from "./EntryFields";
import { PLAN_SECTIONS } from "./planSections";
import { usePlanEntries } from "./usePlanEntries";

const LINE_KIND = { Fields: LineField, blankValue: "", getStorableValues: getStorableLines };
const CONTACT_KIND = {
  Fields: ContactFields,
  blankValue: { name: "", phone: "" },
  getStorableValues: getStorableContacts,
};

function SectionEditor({ sectionIndex, navigation }) {
  const { field, title, icon, colour, question, ideas = [] } = PLAN_SECTIONS[sectionIndex];
  const nextSection = PLAN_SECTIONS[sectionIndex + 1];
  const { Fields, ...kind } = field === "contacts" ? CONTACT_KIND : LINE_KIND;
  const { entries, error, addBlankEntry, addEntry, changeEntry, removeEntry, retrySave } = usePlanEntries({
    field,
    ...kind,
  });
  const leaveGuard = useLeaveGuard(error !== null);
  const isFull = entries.length >= MAX_ENTRY_COUNT;
  const unusedIdeas = ideas.filter((idea) => !entries.some(({ value }) => value === idea));

  const footer = error ? (
    <>
      <ErrorNotice error={error} />
      <Button label="Try again" onPress={retrySave} />
    </>
  ) : (
    <View className="flex-row gap-2">
      <Button
        label="Done"
        variant={nextSection ? "secondary" : "primary"}
        onPress={navigation.goBack}
        className="flex-1"
      />
      {nextSection && (
        <Button label="Next" onPress={() => navigation.setParams({ field: nextSection.field })} className="flex-1" />
      )}
    </View>
  );

  return (
    <Screen title="My safety plan" footer={footer}>
      <StepProgress title="Saves as you type" stepIndex={sectionIndex} stepCount={PLAN_SECTIONS.length} />
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} colour={colour} />
        <Heading variant="title" className="flex-1">
          {title}
        </Heading>
      </View>
      <Text>{question}</Text>
      <View className="gap-2.5">
        {entries.map(({ key, value, isNew }, index) => (
          <Fields
            key={key}
            label={`${title} ${index + 1}`}
            value={value}
            isNew={isNew}
            onChange={(newValue) => changeEntry(key, newValue)}
            onRemove={() => removeEntry(key)}
          />
        ))}
        {isFull ? (
          <Text variant="caption" tone="muted">
            This step is full. Remove one to add another.
          </Text>
        ) : (
          <Button
            variant="link"
            isCompact
            icon={Plus}
            label={entries.length > 0 ? "Add another" : "Add one"}
            onPress={addBlankEntry}
            className="-ml-4 self-start"
          />
        )}
      </View>
      {!isFull && unusedIdeas.length > 0 && (
        <Field label="Need an idea?">
          <ChipGroup label="Ideas">
            {unusedIdeas.map((idea) => (
              <Chip key={idea} role="button" icon={Plus} label={idea} onPress={() => addEntry(idea)} />
            ))}
          </ChipGroup>
        </Field>
      )}
      <ConfirmSheet
        {...leaveGuard}
        title="Leave without saving?"
        message="Your last change didn’t save, so it will be gone."
        confirmLabel="Leave"
        cancelLabel="Stay"
        isDestructive
      />
    </Screen>
  );
}

export function SafetyPlanEditorScreen({ navigation, route }) {
  const sectionIndex = PLAN_SECTIONS.findIndex(({ field }) => field === route.params.field);
  return <SectionEditor key={sectionIndex} sectionIndex={sectionIndex} navigation={navigation} />;
}
