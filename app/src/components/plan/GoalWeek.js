import { useState } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { formatDay } from "../../entities/days";
import { getCheckError } from "../../entities/goals";
import { getNaturalKeyId } from "../../entities/rows";
import { XP_PER_GOAL_CHECK } from "../../entities/xp";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { Text } from "../ui/Text";
import { showErrorToast } from "../ui/Toast";
import { DayCell } from "../ui/WeekCard";
import { useCelebration } from "./CelebrationHost";
import { Confetti } from "./Confetti";

function getCircleClassName(isChecked, checkError) {
  if (isChecked) return "border-primary bg-primary";
  return checkError ? "border-track bg-transparent" : "border-inputBorder bg-transparent";
}

function GoalDay({ goal, day, today, isChecked }) {
  const { store } = useServices();
  const celebrateXp = useCelebration();
  const [isCelebrating, setIsCelebrating] = useState(false);
  const checkError = getCheckError(goal, day, today);
  const uncheckedTone = checkError ? "muted" : "ink";

  const toggleCheck = useAsyncAction(
    async () => {
      const check = { goal_id: goal.id, day };
      if (isChecked) {
        await store.deleteRow("goal_checks", getNaturalKeyId("goal_checks", store.getProfile().id, check));
        setIsCelebrating(false);
      } else if (checkError) {
        showErrorToast({ code: checkError });
      } else {
        await store.saveRow("goal_checks", check);
        setIsCelebrating(true);
        celebrateXp(XP_PER_GOAL_CHECK);
      }
    },
    { onError: showErrorToast },
  );

  return (
    <DayCell role="checkbox" label={formatDay(day, "dddd D MMMM")} aria-checked={isChecked} onPress={toggleCheck.run}>
      {isCelebrating && <Confetti />}
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-2 ${getCircleClassName(isChecked, checkError)}`}
      >
        <Text variant="bodyStrong" tone={isChecked ? "onPrimary" : uncheckedTone} maxFontSizeMultiplier={1.2}>
          {formatDay(day, "dd")[0]}
        </Text>
      </View>
      <View className={`mt-1 h-1 w-3 rounded-full ${day === today ? "bg-chart" : "bg-transparent"}`} />
    </DayCell>
  );
}

/** The seven `days` of this week, each of which checks or unchecks the goal. */
export function GoalWeek({ goal, days, checkedDays, today }) {
  return (
    <View role="group" aria-label={`${goal.title}, this week`} className="flex-row px-1.5 pb-2">
      {days.map((day) => (
        <GoalDay key={day} goal={goal} day={day} today={today} isChecked={checkedDays.has(day)} />
      ))}
    </View>
  );
}
