import PenLine from "lucide-react-native/icons/pen-line";

import { hasNewText, NEW_ROW_DRAFT_ID } from "../../entities/drafts";
import { useDrafts } from "../../hooks/useDraft";
import { useRows } from "../../hooks/useRows";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";

/** Lists the drafts whose row another device has deleted, since no other screen opens them. `noun` names the row. */
export function OrphanedDrafts({ table, draftPrefix, noun, onOpen }) {
  const rows = useRows(table);
  const orphanedIds = useDrafts(draftPrefix)
    .filter(({ value }) => hasNewText(value, null))
    .map(({ key }) => key.slice(draftPrefix.length))
    .filter((rowId) => rowId !== NEW_ROW_DRAFT_ID && !rows.some(({ id }) => id === rowId));

  return orphanedIds.map((rowId) => (
    <ListRow
      key={rowId}
      isCard
      icon={PenLine}
      colour="sun"
      title="Unsaved changes"
      subtitle={`For a ${noun} that was deleted`}
      onPress={() => onOpen(rowId)}
    />
  ));
}

export function OrphanedDraftNotice({ noun }) {
  return (
    <Notice title={`This ${noun} was deleted`} message={`Your changes are still here. Saving makes a new ${noun}.`} />
  );
}
