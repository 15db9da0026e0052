import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";

import { MoodFace } from "../../components/mood/MoodFace";
import { MoodTrendNotice } from "../../components/mood/MoodTrendNotice";
import { SyncStatus } from "../../components/sync/SyncStatus";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListRow } from "../../components/ui/ListRow";
import { Badge } from "../../components/ui/Notice";
import { Section } from "../../components/ui/Section";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Skeleton } from "../../components/ui/Skeleton";
import { TabScreen } from "../../components/ui/TabScreen";
import { getFrequentEmotions, selectRecentEntries } from "../../entities/moodPatterns";
import { findMoodEntry, formatEntryDay, MOOD_DRAFT_PREFIX, MOOD_LABELS } from "../../entities/moods";
import { useDrafts } from "../../hooks/useDraft";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useAreTablesLoaded, useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { MoodCalendar } from "./MoodCalendar";
import { MoodChartCard } from "./MoodChartCard";
import { WeekdayCard } from "./WeekdayCard";

const RANGE_OPTIONS = [7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));
const SUMMARY_DAY_COUNT = 30;
const DEFAULT_SUBTITLE = "See how your days add up";
const EMPTY_AVATAR = { shape: "drop", colour: "sun", eyes: "dots", mouth: "smile" };

function getSubtitle(entries, today) {
  const entryCount = selectRecentEntries(entries, today, SUMMARY_DAY_COUNT).length;
  if (entryCount === 0) return DEFAULT_SUBTITLE;
  return `You checked in on ${entryCount} of the last ${SUMMARY_DAY_COUNT} days`;
}

function TodayRow({ entry, onPress }) {
  if (!entry) return <ListRow isCard icon={Plus} colour="sun" title="Check in for today" onPress={onPress} />;
  return (
    <ListRow
      isCard
      leading={<MoodFace mood={entry.mood} size={44} />}
      title={`Today: ${MOOD_LABELS[entry.mood]}`}
      subtitle={entry.emotions.join(", ") || "Add words or a note"}
      onPress={onPress}
    />
  );
}

function FrequentEmotions({ entries }) {
  const emotions = getFrequentEmotions(entries);
  if (emotions.length === 0) return null;
  return (
    <Section variant="cardTitle" title="Words you use most">
      <View className="flex-row flex-wrap gap-2">
        {emotions.map(({ word, count }) => (
          <Badge key={word} label={`${word} · ${count}`} />
        ))}
      </View>
    </Section>
  );
}

function MoodPatterns({ entries, today }) {
  const [dayCount, setDayCount] = useState(RANGE_OPTIONS[0].value);
  return (
    <>
      <SegmentedControl label="Time range" options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
      <MoodChartCard entries={entries} today={today} dayCount={dayCount} />
      <WeekdayCard entries={entries} today={today} />
      <FrequentEmotions entries={selectRecentEntries(entries, today, dayCount)} />
      <MoodCalendar entries={entries} today={today} />
    </>
  );
}

export function MoodScreen({ navigation }) {
  const today = useToday();
  const entries = useRows("mood_entries");
  const areEntriesLoaded = useAreTablesLoaded("mood_entries");
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  const draftDays = useDrafts(MOOD_DRAFT_PREFIX).map(({ key }) => key.slice(MOOD_DRAFT_PREFIX.length));
  const openCheckIn = (day) => navigation.navigate("MoodCheckIn", { day });

  if (!areEntriesLoaded || isAwaitingFirstPull) {
    return (
      <TabScreen title="Your mood" subtitle={DEFAULT_SUBTITLE}>
        <Skeleton heights={[44, 204, 164]} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Your mood" subtitle={getSubtitle(entries, today)}>
      <SyncStatus />
      <MoodTrendNotice />
      {draftDays.sort().map((day) => (
        <ListRow
          key={day}
          isCard
          icon={PenLine}
          colour="sun"
          title="Unsaved check-in"
          subtitle={formatEntryDay(day, today)}
          onPress={() => openCheckIn(day)}
        />
      ))}
      {entries.length === 0 ? (
        <View className="grow justify-center">
          <EmptyState
            avatar={EMPTY_AVATAR}
            title="No check-ins yet"
            message="One tap a day is enough. After a few days, your patterns start to show here."
            actionLabel="Check in now"
            onAction={() => openCheckIn(today)}
          />
        </View>
      ) : (
        <>
          <TodayRow entry={findMoodEntry(entries, today)} onPress={() => openCheckIn(today)} />
          <MoodPatterns entries={entries} today={today} />
        </>
      )}
    </TabScreen>
  );
}
