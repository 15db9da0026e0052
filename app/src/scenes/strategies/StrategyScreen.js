import { useState } from "react";

import { ErrorState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { useStrategies } from "../../hooks/content";
import { StrategyFeedback } from "./StrategyFeedback";
import { StrategyOverview } from "./StrategyOverview";
import { StrategyStep } from "./StrategyStep";

const OVERVIEW_STEP_INDEX = -1;

export function StrategyScreen({ navigation, route }) {
  const { itemId, worryId } = route.params;
  const { items: strategies, isLoading } = useStrategies();
  const strategy = strategies.find(({ id }) => id === itemId);
  const [stepIndex, setStepIndex] = useState(OVERVIEW_STEP_INDEX);
  const goToNextStep = () => setStepIndex(stepIndex + 1);
  const goToPreviousStep = () => setStepIndex(stepIndex - 1);

  if (!strategy) {
    return (
      <Screen title="Try this">
        {isLoading ? (
          <Skeleton heights={[260, 96]} />
        ) : (
          <ErrorState title="This one isn’t here any more" message="Go back and pick another thing to try." />
        )}
      </Screen>
    );
  }
  if (stepIndex === OVERVIEW_STEP_INDEX) return <StrategyOverview strategy={strategy} onStart={goToNextStep} />;
  if (stepIndex < strategy.steps.length) {
    return <StrategyStep strategy={strategy} stepIndex={stepIndex} onNext={goToNextStep} onBack={goToPreviousStep} />;
  }
  return (
    <StrategyFeedback
      itemId={itemId}
      worryId={worryId}
      onBack={goToPreviousStep}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
