import CalendarDays from "lucide-react-native/icons/calendar-days";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { AREA_TILES } from "../../components/plan/areaTiles";
import { CARD_CLASS_NAME } from "../../components/ui/Card";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { Field } from "../../components/ui/Field";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Stepper } from "../../components/ui/Stepper";
import { ToggleRow } from "../../components/ui/Toggle";
import { useServices } from "../../context/ServicesContext";
import { addDays } from "../../entities/days";
import { LIMITS } from "../../entities/generated/contract";
import { AREA_LABELS, formatTarget } from "../../entities/goals";
import { GOAL_SUGGESTIONS } from "./goalSuggestions";

const DEFAULT_DURATION_DAYS = 28;

export function AreaField({ area, onChange }) {
  return (
    <Field label="What’s it about?">
      <ChipGroup role="radiogroup" label="What’s it about?">
        {Object.entries(AREA_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            role="radio"
            icon={AREA_TILES[value].icon}
            label={label}
            isSelected={value === area}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function SuggestionsField({ area, onSelect }) {
  return (
    <Field label="Or start from an idea">
      <ChipGroup label="Ideas">
        {GOAL_SUGGESTIONS[area].map((suggestion) => (
          <Chip
            key={suggestion.title}
            role="button"
            icon={Plus}
            label={suggestion.title}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function TargetField({ target, onChange }) {
  const { minimum, maximum } = LIMITS.TargetPerWeek;
  return (
    <Field label="How often?" hint="Pick a number you could manage in a hard week.">
      <View className={`${CARD_CLASS_NAME} p-1`}>
        <Stepper
          valueText={formatTarget(target)}
          previous={{
            label: "Fewer days",
            icon: Minus,
            isDisabled: target === minimum,
            onPress: () => onChange(target - 1),
          }}
          next={{ label: "More days", icon: Plus, isDisabled: target === maximum, onPress: () => onChange(target + 1) }}
        />
      </View>
    </Field>
  );
}

export function EndDateField({ endDate, today, error, onChange }) {
  const { DateTimePicker } = useServices().platform;
  return (
    <Field error={error}>
      <ListGroup>
        <ToggleRow
          icon={CalendarDays}
          colour="sun"
          title="Set an end date"
          isOn={Boolean(endDate)}
          onChange={(isOn) => onChange(isOn ? addDays(today, DEFAULT_DURATION_DAYS) : null)}
        />
        {endDate ? (
          <ListRow
            title="Ends on"
            trailing={
              <DateTimePicker
                mode="date"
                label="Ends on"
                value={endDate}
                minimumDate={endDate < today ? endDate : today}
                onChange={onChange}
              />
            }
          />
        ) : null}
      </ListGroup>
    </Field>
  );
}
