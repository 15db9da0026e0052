import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { MoodFace } from "../../components/mood/MoodFace";
import { Section } from "../../components/ui/Section";
import { Stepper } from "../../components/ui/Stepper";
import { Text } from "../../components/ui/Text";
import { showErrorToast } from "../../components/ui/Toast";
import { DayCell, WeekCard } from "../../components/ui/WeekCard";
import { addDays, formatDay, listIsoWeekDays } from "../../entities/days";
import { addMonths, getMonth, listMonthWeeks } from "../../entities/months";
import { MOOD_LABELS } from "../../entities/moods";
import { getMoodDateError, MAX_MOOD_AGE_DAYS } from "../../entities/rowSchemas";
import { EntrySheet } from "./EntrySheet";

const FACE_SIZE = 32;

function CalendarDay({ day, entry, today, onPress }) {
  const placeholderClassName = getMoodDateError(day, today)
    ? "border-track bg-transparent"
    : "border-dashed border-inputBorder bg-transparent";
  return (
    <DayCell
      label={`${formatDay(day, "dddd D MMMM")}, ${entry ? MOOD_LABELS[entry.mood] : "no check-in"}`}
      onPress={onPress}
    >
      {entry ? (
        <MoodFace mood={entry.mood} size={FACE_SIZE} />
      ) : (
        <View className={`h-8 w-8 rounded-full border ${placeholderClassName}`} />
      )}
      <View className={`mb-1 mt-0.5 rounded-full px-2 ${day === today ? "bg-primary" : "bg-transparent"}`}>
        <Text variant="small" tone={day === today ? "onPrimary" : "muted"} maxFontSizeMultiplier={1.3}>
          {formatDay(day, "D")}
        </Text>
      </View>
    </DayCell>
  );
}

function WeekdayInitials({ today }) {
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {listIsoWeekDays(today).map((day) => (
        <Text key={day} variant="captionStrong" tone="muted" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
          {formatDay(day, "dd")[0]}
        </Text>
      ))}
    </View>
  );
}

/** A month of the whole history. A day opens its entry, or the check-in while it can still be filled in. */
export function MoodCalendar({ entries, today }) {
  const navigation = useNavigation();
  const [monthOffset, setMonthOffset] = useState(0);
  const [openedDay, setOpenedDay] = useState(null);
  const entriesByDay = new Map(entries.map((entry) => [entry.logged_for, entry]));
  const [firstDay] = [addDays(today, -MAX_MOOD_AGE_DAYS), ...entriesByDay.keys()].sort();
  const month = addMonths(getMonth(today), monthOffset);
  const openedEntry = entriesByDay.get(openedDay);

  function openCheckIn(day) {
    setOpenedDay(null);
    navigation.navigate("MoodCheckIn", { day });
  }

  function openDay(day) {
    const dateError = getMoodDateError(day, today);
    if (entriesByDay.has(day)) setOpenedDay(day);
    else if (dateError) showErrorToast({ code: dateError });
    else openCheckIn(day);
  }

  return (
    <Section title="Day by day">
      <WeekCard className="p-1.5">
        <Stepper
          valueText={formatDay(`${month}-01`, "MMMM YYYY")}
          previous={{
            label: "Previous month",
            isDisabled: month <= getMonth(firstDay),
            onPress: () => setMonthOffset(monthOffset - 1),
          }}
          next={{ label: "Next month", isDisabled: monthOffset === 0, onPress: () => setMonthOffset(monthOffset + 1) }}
        />
        <WeekdayInitials today={today} />
        {listMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((day, dayIndex) =>
              day ? (
                <CalendarDay
                  key={day}
                  day={day}
                  entry={entriesByDay.get(day)}
                  today={today}
                  onPress={() => openDay(day)}
                />
              ) : (
                <View key={dayIndex} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </WeekCard>
      {openedEntry && (
        <EntrySheet
          entry={openedEntry}
          today={today}
          onEdit={() => openCheckIn(openedDay)}
          onClose={() => setOpenedDay(null)}
        />
      )}
    </Section>
  );
}
