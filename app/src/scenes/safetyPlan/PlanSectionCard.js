import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import { View } from "react-native";

import { useContactActions } from "../../components/support/useContactActions";
import { IconButton } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/Icon";
import { Heading, Text } from "../../components/ui/Text";
import { isDialable } from "../../entities/safetyPlan";

function PlanLine({ line }) {
  return (
    <View className="rounded-tile bg-panel px-3.5 py-2.5">
      <Text variant="cardTitle">{line}</Text>
    </View>
  );
}

function PlanContact({ contact: { name, phone } }) {
  const { startCall, startText } = useContactActions();
  const displayName = name || phone;
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-tile bg-panel py-2 pl-3.5 pr-2">
      <View className="flex-1">
        <Text variant="cardTitle">{displayName}</Text>
        {name && phone ? (
          <Text variant="caption" tone="muted">
            {phone}
          </Text>
        ) : null}
      </View>
      {isDialable(phone) && (
        <>
          <IconButton
            label={`Text ${displayName}`}
            icon={MessageSquareText}
            variant="card"
            onPress={() => startText(phone)}
          />
          <IconButton label={`Call ${displayName}`} icon={Phone} variant="primary" onPress={() => startCall(phone)} />
        </>
      )}
    </View>
  );
}

/** One part of the plan, in large type for reading under stress. */
export function PlanSectionCard({ section, entries, onEdit }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={section.icon} colour={section.colour} />
        <Heading className="flex-1">{section.title}</Heading>
        <IconButton label={`Edit ${section.title}`} icon={Pencil} onPress={onEdit} className="-mr-2" />
      </View>
      <Text tone="muted">{section.reminder}</Text>
      {entries.map((entry, index) =>
        section.field === "contacts" ? (
          <PlanContact key={index} contact={entry} />
        ) : (
          <PlanLine key={index} line={entry} />
        ),
      )}
    </Card>
  );
}
