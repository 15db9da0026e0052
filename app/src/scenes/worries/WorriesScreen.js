import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { View } from "react-native";

import { SyncStatus } from "../../components/sync/SyncStatus";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListRow } from "../../components/ui/ListRow";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { Skeleton } from "../../components/ui/Skeleton";
import { TabScreen } from "../../components/ui/TabScreen";
import { selectWorries } from "../../entities/worries";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useRows } from "../../hooks/useRows";
import { WorryRow } from "./WorryRow";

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

function NoWorries({ onCreate }) {
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  if (isAwaitingFirstPull) return <Skeleton heights={[100, 100, 100]} />;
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
  const openEditor = () => navigation.navigate("WorryEditor");
  const headerProps = { title: "Your worries", subtitle: "Name it, face it, shrink it" };

  if (allWorries.length === 0) {
    return (
      <TabScreen {...headerProps}>
        <SyncStatus />
        <NoWorries onCreate={openEditor} />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      {...headerProps}
      list={{
        data: worries,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <WorryRow worry={item} onPress={() => navigation.navigate("WorryDetail", { worryId: item.id })} />
        ),
      }}
    >
      <SyncStatus />
      <Button label="Make a worry" icon={Plus} onPress={openEditor} />
      <ListRow
        isCard
        icon={Sparkles}
        colour="sun"
        title="What works for me"
        subtitle="The things that have helped you"
        onPress={() => navigation.navigate("HelpfulStrategies")}
      />
      <SegmentedControl label="Worries to show" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      {worries.length === 0 && <EmptyState avatar={RESTING_AVATAR} {...EMPTY_LIST_TEXTS[status]} />}
    </TabScreen>
  );
}
