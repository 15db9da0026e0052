import Play from "lucide-react-native/icons/play";
import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { Field } from "../../components/ui/Field";
import { Intro } from "../../components/ui/Intro";
import { OptionList } from "../../components/ui/OptionList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Slider } from "../../components/ui/Slider";
import { formatCount } from "../../entities/formatting";
import {
  DEFAULT_MINDFULNESS_SETTINGS,
  MAX_MINUTES,
  MIN_MINUTES,
  MINDFULNESS_FOCUSES,
} from "../../entities/mindfulness";
import { usePreference } from "../../hooks/usePreference";
import { AMBIENCES } from "./ambiences";
import { listOptions } from "./listOptions";
import { MindfulnessSession } from "./MindfulnessSession";

export function MindfulnessScreen() {
  const [settings, setSettings] = usePreference("mindfulness", DEFAULT_MINDFULNESS_SETTINGS);
  const [isStarted, setIsStarted] = useState(false);
  if (isStarted) return <MindfulnessSession settings={settings} onRepeat={() => setIsStarted(false)} />;

  const bindSetting = (name) => ({
    value: settings[name],
    onChange: (value) => setSettings({ ...settings, [name]: value }),
  });
  const durationText = formatCount(settings.minutes, "minute");
  return (
    <Screen title="Mindfulness" footer={<Button label="Start" icon={Play} onPress={() => setIsStarted(true)} />}>
      <Intro
        avatar={MINDFULNESS_FOCUSES[settings.focus].avatar}
        title="Take a quiet moment"
        message="You don’t have to empty your mind. Just notice."
      />
      <Field label="How long?" valueText={durationText}>
        <Slider
          label="How long?"
          minimum={MIN_MINUTES}
          maximum={MAX_MINUTES}
          valueText={durationText}
          {...bindSetting("minutes")}
        />
      </Field>
      <Field label="Focus on">
        <OptionList label="Focus on" options={listOptions(MINDFULNESS_FOCUSES)} {...bindSetting("focus")} />
      </Field>
      <Field label="Background sound">
        <SegmentedControl label="Background sound" options={listOptions(AMBIENCES)} {...bindSetting("ambience")} />
      </Field>
    </Screen>
  );
}
