import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";

import { PromptCard } from "../../components/journal/PromptCard";
import { SyncStatus } from "../../components/sync/SyncStatus";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { SearchField } from "../../components/ui/SearchField";
import { Section } from "../../components/ui/Section";
import { Skeleton } from "../../components/ui/Skeleton";
import { Heading, Text } from "../../components/ui/Text";
import { sortNewestFirst } from "../../entities/collections";
import { formatCount } from "../../entities/formatting";
import { insertMonthHeadings, searchEntries } from "../../entities/journal";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useAreTablesLoaded, useRows } from "../../hooks/useRows";
import { DraftsSection } from "./DraftsSection";
import { EntryRow } from "./EntryRow";

const NO_ENTRIES_AVATAR = { shape: "block", colour: "sun", eyes: "dots", mouth: "smile" };
const NO_MATCHES_AVATAR = { shape: "blob", colour: "slate", eyes: "wide", mouth: "flat" };

function NoEntries() {
  const isLoaded = useAreTablesLoaded("journal_entries");
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  if (!isLoaded || isAwaitingFirstPull) return <Skeleton heights={[96, 96]} />;
  return (
    <EmptyState
      avatar={NO_ENTRIES_AVATAR}
      title="Your first page is waiting"
      message="One line is plenty. Counsellors can’t see your journal."
    />
  );
}

function SearchSummary({ matchCount }) {
  const summary = `${formatCount(matchCount, "entry", "entries")} found`;
  useAnnouncement(summary);
  if (matchCount === 0) {
    return (
      <EmptyState avatar={NO_MATCHES_AVATAR} title="No entries match" message="Try another word, or fewer words." />
    );
  }
  return (
    <Text role="status" variant="captionStrong" tone="muted">
      {summary}
    </Text>
  );
}

export function JournalScreen({ navigation }) {
  const storedEntries = useRows("journal_entries");
  const [typedQuery, setTypedQuery] = useState("");
  const query = typedQuery.trim();
  const entries = useMemo(() => sortNewestFirst(storedEntries, (entry) => entry.created_at), [storedEntries]);
  const matches = useMemo(() => searchEntries(entries, query), [entries, query]);
  const rows = useMemo(() => insertMonthHeadings(matches), [matches]);

  function renderRow({ item: { month, entry } }) {
    if (month) return <Heading>{month}</Heading>;
    const openEntry = () => navigation.navigate("JournalEntry", { entryId: entry.id });
    return <EntryRow entry={entry} query={query} onPress={openEntry} />;
  }

  return (
    <Screen
      title="Journal"
      footer={<Button label="Start a blank page" icon={Plus} onPress={() => navigation.navigate("JournalEditor")} />}
      list={{
        data: rows,
        keyExtractor: ({ key }) => key,
        getItemType: ({ month }) => (month ? "month" : "entry"),
        renderItem: renderRow,
      }}
    >
      <SyncStatus />
      {(entries.length > 0 || typedQuery !== "") && (
        <SearchField
          label="Search your journal"
          placeholder="Search your journal"
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
      )}
      {query ? (
        <SearchSummary matchCount={matches.length} />
      ) : (
        <>
          <DraftsSection />
          <Section
            title="Need an idea?"
            actionLabel="All prompts"
            onAction={() => navigation.navigate("JournalPrompts")}
          >
            <PromptCard />
          </Section>
          {entries.length === 0 && <NoEntries />}
        </>
      )}
    </Screen>
  );
}
