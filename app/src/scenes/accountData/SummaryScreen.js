import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import { LoadingScreen } from "../../components/account/LoadingScreen";
import { Button } from "../../components/ui/Button";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Intro } from "../../components/ui/Intro";
import { ListGroup } from "../../components/ui/ListRow";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TextField } from "../../components/ui/TextField";
import { showToast } from "../../components/ui/Toast";
import { ToggleRow } from "../../components/ui/Toggle";
import { useServices } from "../../context/ServicesContext";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { selectGoals } from "../../entities/goals";
import {
  createSummary,
  DEFAULT_SUMMARY_CHOICES,
  isSummaryEmpty,
  MAX_SUMMARY_GOAL_COUNT,
  MAX_SUMMARY_NOTE_LENGTH,
  MAX_SUMMARY_WORRY_COUNT,
} from "../../entities/summary";
import { countCodePoints } from "../../entities/text";
import { selectWorries } from "../../entities/worries";
import { useStrategies } from "../../hooks/content";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDraft } from "../../hooks/useDraft";
import { useAreTablesLoaded, useProfile, useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { renderSummaryHtml } from "./summaryHtml";
import { SummaryRowPicker } from "./SummaryRowPicker";

const AVATAR = { shape: "cloud", colour: "mint", eyes: "calm", mouth: "smile" };

const PERIOD_OPTIONS = [30, 90].map((value) => ({ value, label: `Last ${value} days` }));

/** The switches, each with what it would add. `preview` is a summary with all of them on. */
function listSwitches({ identity, emotions, strategies }) {
  return [
    { name: "hasMood", title: "Mood chart", subtitle: "Scores only, without your notes" },
    { name: "hasEmotions", title: "Feelings I picked most", subtitle: emotions.map(({ word }) => word).join(" · ") },
    { name: "hasStrategies", title: "What has helped", subtitle: strategies.map(({ title }) => title).join(" · ") },
    { name: "hasIdentity", title: "Nickname and age", subtitle: identity },
  ].filter(({ subtitle }) => subtitle);
}

function SummaryForm() {
  const { store, exporter } = useServices();
  const source = { today: useToday(), strategies: useStrategies().items, getRows: store.getRows };
  const worries = selectWorries(useRows("worries"), "active");
  const goals = selectGoals(useRows("goals"), "active");
  // Only the note is a draft, so that what was chosen for one reader is never preselected for the next.
  const draft = useDraft("summary", { note: "" });
  const [selection, setSelection] = useState(DEFAULT_SUMMARY_CHOICES);
  const choices = { ...selection, ...draft.value };
  const changeChoice = (name) => (value) => setSelection((fields) => ({ ...fields, [name]: value }));
  const preview = createSummary({ ...choices, hasEmotions: true, hasStrategies: true, hasIdentity: true }, source);
  const noteError = countCodePoints(choices.note) > MAX_SUMMARY_NOTE_LENGTH && getFieldErrorMessage("too_long");

  const share = useAsyncAction(async () => {
    const summary = createSummary(choices, source);
    if (noteError) return showToast(noteError, "error");
    if (isSummaryEmpty(summary)) return showToast("Pick at least one thing to put on the page.", "error");
    return exporter.shareSummary(renderSummaryHtml(summary));
  });

  const footer = (
    <>
      <ErrorNotice error={share.error ?? draft.error} />
      <Button label="Make my PDF" icon={Share} isLoading={share.isPending} onPress={share.run} />
    </>
  );
  return (
    <Screen title="Summary" footer={footer}>
      <DraftNotice draft={draft} />
      <Intro
        avatar={AVATAR}
        title="Hard to say out loud?"
        message="Hand a doctor or counsellor one page. You pick what’s on it. Your journal and chats never are."
      />
      <SegmentedControl
        label="Time covered"
        options={PERIOD_OPTIONS}
        value={choices.dayCount}
        onChange={changeChoice("dayCount")}
      />
      <ListGroup>
        {listSwitches(preview).map(({ name, ...texts }) => (
          <ToggleRow key={name} {...texts} isOn={choices[name]} onChange={changeChoice(name)} />
        ))}
      </ListGroup>
      <TextField
        label="What I’d like to talk about"
        hint="Optional. It goes at the top of the page."
        multiline
        value={choices.note}
        onChangeText={(note) => (note ? draft.setValue({ note }) : draft.clearDraft())}
        lengthLimit={MAX_SUMMARY_NOTE_LENGTH}
        error={noteError}
      />
      <SummaryRowPicker
        title="Worries"
        hint="The name, feelings, size and start date go in. Your notes don’t."
        rows={worries}
        maxCount={MAX_SUMMARY_WORRY_COUNT}
        selectedIds={choices.worryIds}
        onChange={changeChoice("worryIds")}
      />
      <SummaryRowPicker
        title="Goals"
        hint="The name, your aim and how often you did it go in."
        rows={goals}
        maxCount={MAX_SUMMARY_GOAL_COUNT}
        selectedIds={choices.goalIds}
        onChange={changeChoice("goalIds")}
      />
    </Screen>
  );
}

export function SummaryScreen() {
  const profile = useProfile();
  const areTablesLoaded = useAreTablesLoaded("mood_entries", "worry_ratings", "goal_checks", "strategy_ratings");
  return profile && areTablesLoaded ? <SummaryForm /> : <LoadingScreen title="Summary" />;
}
