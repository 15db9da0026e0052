import WifiOff from "lucide-react-native/icons/wifi-off";
import { useMemo, useState } from "react";

import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { SearchField } from "../../components/ui/SearchField";
import { Skeleton } from "../../components/ui/Skeleton";
import { TabScreen } from "../../components/ui/TabScreen";
import { Heading, Text } from "../../components/ui/Text";
import { formatCount } from "../../entities/formatting";
import { createSearchIndex, searchItems } from "../../entities/librarySearch";
import { findRiskCategory } from "../../entities/riskWords";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { createItemList } from "./ItemRow";
import { LoadFailure } from "./LoadFailure";
import { SearchHelpNotice } from "./SearchHelpNotice";
import { SuggestionRow } from "./SuggestionRow";
import { TopicGrid } from "./TopicGrid";
import { TypeFilter, filterByType } from "./TypeFilter";
import { useLibraryItems } from "./useLibrary";

const NO_RESULTS_AVATAR = { shape: "ghost", colour: "lilac", eyes: "wide", mouth: "flat" };

function ResultSummary({ resultCount, hasRiskPhrase, onClear }) {
  useAnnouncement(formatCount(resultCount, "result"));
  if (resultCount === 0) {
    if (hasRiskPhrase) return null;
    return (
      <EmptyState
        avatar={NO_RESULTS_AVATAR}
        title="Nothing matches that"
        message="Try one simple word, like “sleep” or “friends”."
        actionLabel="Show everything"
        onAction={onClear}
      />
    );
  }
  return (
    <Text variant="captionStrong" tone="muted" className="-mb-1.5">
      {formatCount(resultCount, "result")}
    </Text>
  );
}

function ListPlaceholder({ isLoading, error, refresh }) {
  if (isLoading) return <Skeleton heights={[40, 150, 90, 90, 90]} />;
  if (error) return <LoadFailure offlineMessage="The library will appear when you’re back online." onRetry={refresh} />;
  return (
    <EmptyState title="The library is empty" message="Check back soon." actionLabel="Check again" onAction={refresh} />
  );
}

export function LibraryScreen() {
  const { items, ...listStatus } = useLibraryItems();
  const { isOnline } = useSyncStatus();
  const [query, setQuery] = useState("");
  const [type, setType] = useState(null);
  const searchIndex = useMemo(() => createSearchIndex(items), [items]);
  const results = useMemo(() => filterByType(searchItems(searchIndex, query), type), [searchIndex, query, type]);
  const hasRiskPhrase = query !== "" && findRiskCategory(query) !== null;

  function clearFilters() {
    setQuery("");
    setType(null);
  }

  return (
    <TabScreen
      title="Library"
      headerContent={
        <SearchField
          label="Search the library"
          placeholder="Search sleep, exams, friends…"
          value={query}
          onChangeText={setQuery}
        />
      }
      list={createItemList(results)}
    >
      {hasRiskPhrase && <SearchHelpNotice />}
      {items.length === 0 ? (
        <ListPlaceholder {...listStatus} />
      ) : (
        <>
          <TypeFilter items={items} value={type} onChange={setType} />
          {!isOnline && <Notice icon={WifiOff} message="You’re offline. Saved items still open." />}
          {query.trim() || type ? (
            <ResultSummary resultCount={results.length} hasRiskPhrase={hasRiskPhrase} onClear={clearFilters} />
          ) : (
            <>
              <SuggestionRow searchIndex={searchIndex} />
              <TopicGrid items={items} />
              <Heading className="-mb-1.5">Everything</Heading>
            </>
          )}
        </>
      )}
    </TabScreen>
  );
}
