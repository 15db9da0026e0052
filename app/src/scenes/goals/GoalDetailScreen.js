import Archive from "lucide-react-native/icons/archive";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { DeleteRowSheet } from "../../components/forms/DeleteRowSheet";
import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { showErrorToast, showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getCheckedDays, getGoalDraftKey, hasGoalEnded } from "../../entities/goals";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useAreTablesLoaded, useRow, useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { CurrentWeekCard, GoalSummary } from "./GoalSummary";
import { MissingGoalScreen } from "./MissingGoalScreen";
import { PastWeeks } from "./PastWeeks";

const STATUS_MESSAGES = {
  done: "Goal finished. That’s worth being proud of.",
  archived: "Goal archived. You keep its XP.",
  active: "It’s back in this week’s goals.",
};

function DeleteGoalRow({ goalId }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={Trash}
        colour="rose"
        title="Delete goal"
        tone="danger"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteRowSheet
        isOpen={isConfirming}
        title="Delete this goal?"
        message="The days you ticked and their XP go too, and you can’t undo it. Archiving keeps them."
        table="goals"
        rowId={goalId}
        draftKey={getGoalDraftKey(goalId)}
        successMessage="Goal deleted"
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function GoalDetailScreen({ navigation, route }) {
  const { goalId } = route.params;
  const { store, platform } = useServices();
  const today = useToday();
  const goal = useRow("goals", goalId);
  const checkedDays = getCheckedDays(useRows("goal_checks"), goalId);
  const areChecksLoaded = useAreTablesLoaded("goal_checks");

  const changeStatus = useAsyncAction(
    async (status) => {
      // A goal that is restarted after its end date could not be checked, so it loses that date.
      const endDate = status === "active" && hasGoalEnded(goal, today) ? null : goal.end_date;
      await store.saveRow("goals", { id: goalId, status, end_date: endDate });
      platform.haptics.playSuccess();
      showToast(STATUS_MESSAGES[status]);
    },
    { onError: showErrorToast },
  );

  if (!goal) return <MissingGoalScreen />;

  const isActive = goal.status === "active";
  const footer = (
    <Button
      variant="secondary"
      icon={isActive ? Flag : RotateCcw}
      label={isActive ? "Finish this goal" : "Start it again"}
      onPress={() => changeStatus.run(isActive ? "done" : "active")}
    />
  );
  return (
    <Screen title="Goal" footer={footer}>
      {areChecksLoaded ? (
        <>
          <GoalSummary goal={goal} checkedDays={checkedDays} />
          {isActive && hasGoalEnded(goal, today) && (
            <Notice title="This goal has reached its end date" message="Finish it, or edit the date to keep going." />
          )}
          {isActive && <CurrentWeekCard goal={goal} checkedDays={checkedDays} today={today} />}
          <PastWeeks goal={goal} checkedDays={checkedDays} today={today} />
        </>
      ) : (
        <Skeleton heights={[136, 192]} />
      )}
      <ListGroup>
        <ListRow
          icon={Pencil}
          colour="sun"
          title="Edit goal"
          onPress={() => navigation.navigate("GoalEditor", { goalId })}
        />
        {goal.status !== "archived" && (
          <ListRow
            icon={Archive}
            colour="slate"
            title="Archive goal"
            subtitle="Put it away and keep its XP"
            trailing={null}
            onPress={() => changeStatus.run("archived")}
          />
        )}
        <DeleteGoalRow goalId={goalId} />
      </ListGroup>
    </Screen>
  );
}
