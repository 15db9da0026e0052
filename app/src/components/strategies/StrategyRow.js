import { useNavigation } from "@react-navigation/native";

import { formatMinutes } from "../../entities/formatting";
import { ListRow } from "../ui/ListRow";
import { getStrategyTile } from "./strategyIcons";

/** Opens the strategy. `worryId` is recorded with the answer to "Did this help?". */
export function StrategyRow({ strategy, worryId }) {
  const navigation = useNavigation();
  const duration = formatMinutes(strategy.duration_s);
  const timesText = { 1: "once", 2: "twice" }[strategy.helpfulCount] ?? `${strategy.helpfulCount} times`;
  return (
    <ListRow
      isCard
      {...getStrategyTile(strategy)}
      title={strategy.title}
      subtitle={strategy.helpfulCount > 0 ? `${duration} · helped you ${timesText}` : duration}
      onPress={() => navigation.navigate("Strategy", { itemId: strategy.id, worryId })}
    />
  );
}
