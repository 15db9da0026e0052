import { StrategyRow } from "../../components/strategies/StrategyRow";
import { EmptyState } from "../../components/ui/EmptyState";
import { Intro } from "../../components/ui/Intro";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { selectHelpfulStrategies } from "../../entities/strategies";
import { useStrategies } from "../../hooks/content";
import { useAreTablesLoaded, useRows } from "../../hooks/useRows";

const AVATAR = { shape: "fuzzy", colour: "sun", eyes: "dots", mouth: "smile" };

export function HelpfulStrategiesScreen({ navigation }) {
  const { items: strategies, isLoading } = useStrategies();
  const areRatingsLoaded = useAreTablesLoaded("strategy_ratings");
  const helpfulStrategies = selectHelpfulStrategies(strategies, useRows("strategy_ratings"));

  function renderIntro() {
    if (helpfulStrategies.length > 0) {
      return (
        <Intro
          avatar={AVATAR}
          title="What works for me"
          message="These have helped you before. They work offline too."
        />
      );
    }
    if (isLoading || !areRatingsLoaded) return <Skeleton />;
    return (
      <EmptyState
        avatar={AVATAR}
        title="Your go-tos will gather here"
        message="Open a worry, try something, and tell us if it helped."
        actionLabel="Go to my worries"
        onAction={() => navigation.popTo("Tabs", { screen: "Worries" })}
      />
    );
  }

  return (
    <Screen
      title="What works"
      list={{
        data: helpfulStrategies,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <StrategyRow strategy={item} />,
      }}
    >
      {renderIntro()}
    </Screen>
  );
}
