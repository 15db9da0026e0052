import { Button } from "../../components/ui/Button";
import { Field } from "../../components/ui/Field";
import { OptionList } from "../../components/ui/OptionList";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Sheet } from "../../components/ui/Sheet";
import { BREATHING_MINUTES, BREATHING_PACES, BREATHING_PATTERNS } from "../../entities/breathing";
import { listOptions } from "./listOptions";

const MINUTE_OPTIONS = BREATHING_MINUTES.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

export function BreathingSettingsSheet({ settings, onChange, ...sheetProps }) {
  const bindSetting = (name) => ({
    value: settings[name],
    onChange: (value) => value !== settings[name] && onChange({ ...settings, [name]: value }),
  });
  return (
    <Sheet title="Breathe your way" {...sheetProps}>
      <OptionList label="Pattern" options={listOptions(BREATHING_PATTERNS)} {...bindSetting("pattern")} />
      <Field label="Pace" hint="Dizzy or short of air? Stop and breathe normally.">
        <SegmentedControl label="Pace" options={listOptions(BREATHING_PACES)} {...bindSetting("pace")} />
      </Field>
      <Field label="Length">
        <SegmentedControl label="Length" options={MINUTE_OPTIONS} {...bindSetting("minutes")} />
      </Field>
      <Button label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
