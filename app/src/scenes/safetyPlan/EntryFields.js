import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Button, IconButton } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { TextField } from "../../components/ui/TextField";
import { LIMITS } from "../../entities/generated/contract";
import { countCodePoints } from "../../entities/text";

function getLengthError(text, { maxLength }) {
  return countCodePoints(text) > maxLength
    ? `That’s a bit long. Only the first ${maxLength} characters are saved.`
    : undefined;
}

export function LineField({ label, value, isNew, onChange, onRemove }) {
  return (
    <View className="flex-row items-start gap-1">
      <View className="flex-1">
        <TextField
          label={label}
          isLabelHidden
          placeholder="In your own words"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoFocus={isNew}
          value={value}
          onChangeText={onChange}
          error={getLengthError(value, LIMITS.SafetyPlanLine)}
          style={{ minHeight: 50 }}
        />
      </View>
      <IconButton label={`Remove ${label}`} icon={X} onPress={onRemove} className="-mr-2 mt-1" />
    </View>
  );
}

export function ContactFields({ label, value, isNew, onChange, onRemove }) {
  return (
    <Card role="group" aria-label={label} className="gap-3 pb-2">
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={isNew}
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
        error={getLengthError(value.name, LIMITS.ContactName)}
      />
      <TextField
        label="Phone number"
        inputMode="tel"
        autoComplete="off"
        value={value.phone}
        onChangeText={(phone) => onChange({ ...value, phone })}
        error={getLengthError(value.phone, LIMITS.ContactPhone)}
      />
      <Button variant="link" isCompact label="Remove" accessibilityLabel={`Remove ${label}`} onPress={onRemove} />
    </Card>
  );
}
