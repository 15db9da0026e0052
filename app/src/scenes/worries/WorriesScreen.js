import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { OrphanedDrafts } from "../../components/forms/OrphanedDrafts";
import { SyncStatus } from "../../components/sync/SyncStatus";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListRow } from "../../components/ui/ListRow";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Skeleton } from "../../components/ui/Skeleton";
import { TabScreen } from "../../components/ui/TabScreen";
import { selectWorries, WORRY_DRAFT_PREFIX } from "../../entities/worries";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useRows } from "../../hooks/useRows";
import { GUTTER, MAX_CONTENT_WIDTH } from "../../styles/tokens";
import { WorryCardRow } from "./WorryCardRow";

const STATUS_OPTIONS = [
  { value: "active", label: "Active" },
  { value: "resolved", label: "Resolved" },
];

const EMPTY_LIST_TEXTS = {
  active: { title: "All quiet for now", message: "Every worry you’ve made is resting." },
  resolved: {
    title: "Nothing resting yet",
    message: "When a worry stops bugging you, mark it resolved and it rests here.",
  },
};

const FIRST_WORRY_AVATAR = { shape: "cloud", colour: "lilac", eyes: "dots", mouth: "open" };
const RESTING_AVATAR = { shape: "drop", colour: "mint", eyes: "calm", mouth: "smile" };

/** The width that a card needs at the default text size. */
const MIN_CARD_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;

function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const fittingCount = Math.floor(gridWidth / (MIN_CARD_WIDTH * Math.max(fontScale, 1)));
  return Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
}

function splitIntoRows(worries, columnCount) {
  return Array.from({ length: Math.ceil(worries.length / columnCount) }, (_, rowIndex) =>
    worries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function HelpfulStrategiesLink({ onPress }) {
  return (
    <ContentColumn className="pb-4 pt-1.5">
      <ListRow
        isCard
        icon={Sparkles}
        colour="sun"
        title="What works for me"
        subtitle="Things that have helped"
        onPress={onPress}
      />
    </ContentColumn>
  );
}

function NoWorries({ onCreate }) {
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  if (isAwaitingFirstPull) return <Skeleton heights={[44, 220, 220]} />;
  return (
    <View className="grow justify-center">
      <EmptyState
        avatar={FIRST_WORRY_AVATAR}
        title="Nothing bugging you yet? Make your first worry."
        actionLabel="Make a worry"
        actionIcon={Plus}
        onAction={onCreate}
      />
    </View>
  );
}

export function WorriesScreen({ navigation }) {
  const allWorries = useRows("worries");
  const [status, setStatus] = useState("active");
  const worries = selectWorries(allWorries, status);
  const columnCount = useColumnCount();
  const openEditor = () => navigation.navigate("WorryEditor");
  const openWorry = ({ id }) => navigation.navigate("WorryDetail", { worryId: id });
  const headerProps = { title: "Your worries", subtitle: "Name it, face it, shrink it" };
  const notices = (
    <>
      <SyncStatus />
      <OrphanedDrafts
        table="worries"
        draftPrefix={WORRY_DRAFT_PREFIX}
        noun="worry"
        onOpen={(worryId) => navigation.navigate("WorryEditor", { worryId })}
      />
    </>
  );

  if (allWorries.length === 0) {
    return (
      <TabScreen {...headerProps}>
        {notices}
        <NoWorries onCreate={openEditor} />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      {...headerProps}
      headerContent={<Button isCompact variant="secondary" label="Make a worry" icon={Plus} onPress={openEditor} />}
      list={{
        data: splitIntoRows(worries, columnCount),
        keyExtractor: ([firstWorry]) => firstWorry.id,
        renderItem: ({ item }) => <WorryCardRow worries={item} columnCount={columnCount} onOpen={openWorry} />,
        ListFooterComponent: <HelpfulStrategiesLink onPress={() => navigation.navigate("HelpfulStrategies")} />,
      }}
    >
      {notices}
      <SegmentedControl label="Worries to show" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      {worries.length === 0 && <EmptyState avatar={RESTING_AVATAR} {...EMPTY_LIST_TEXTS[status]} />}
    </TabScreen>
  );
}
