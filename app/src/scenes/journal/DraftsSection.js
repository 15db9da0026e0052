import { useNavigation } from "@react-navigation/native";
import Brain from "lucide-react-native/icons/brain";
import Pencil from "lucide-react-native/icons/pencil";

import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { sortNewestFirst } from "../../entities/collections";
import { createExcerpt, JOURNAL_DRAFT_PREFIX, THOUGHT_CHECK_DRAFT_KEY } from "../../entities/journal";
import { THOUGHT_CHECK_TITLE } from "../../entities/thoughtCheck";
import { useDrafts } from "../../hooks/useDraft";

const EXCERPT_LENGTH = 60;

function DraftRow({ draftKey, draft }) {
  const navigation = useNavigation();
  if (draftKey === THOUGHT_CHECK_DRAFT_KEY) {
    return (
      <ListRow
        icon={Brain}
        colour="lilac"
        title={THOUGHT_CHECK_TITLE}
        subtitle={createExcerpt(draft.thought, { maxLength: EXCERPT_LENGTH })}
        onPress={() => navigation.navigate("ThoughtCheck")}
      />
    );
  }
  return (
    <ListRow
      icon={Pencil}
      colour="sun"
      title="Keep writing"
      subtitle={createExcerpt(draft.body, { maxLength: EXCERPT_LENGTH })}
      onPress={() => navigation.navigate("JournalEditor", { entryId: draftKey.slice(JOURNAL_DRAFT_PREFIX.length) })}
    />
  );
}

/** Renders nothing unless there is an unsaved entry, edit or thought check. */
export function DraftsSection() {
  const drafts = sortNewestFirst(useDrafts(JOURNAL_DRAFT_PREFIX), ({ value }) => value.updated_at);
  if (drafts.length === 0) return null;
  return (
    <Section title="Unfinished">
      <ListGroup>
        {drafts.map(({ key, value }) => (
          <DraftRow key={key} draftKey={key} draft={value} />
        ))}
      </ListGroup>
    </Section>
  );
}
