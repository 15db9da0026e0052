import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { DeleteRowSheet } from "../../components/forms/DeleteRowSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { Heading, Text } from "../../components/ui/Text";
import { showErrorToast, showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getIntensityHistory, getWorryDraftKey } from "../../entities/worries";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useAreTablesLoaded, useRow, useRows } from "../../hooks/useRows";
import { IntensityHistoryCard } from "./IntensityHistoryCard";
import { MatchedStrategies } from "./MatchedStrategies";
import { MissingWorryScreen } from "./MissingWorryScreen";
import { RatingSheet } from "./RatingSheet";
import { WorrySummary } from "./WorrySummary";

function StatusButton({ worry }) {
  const { store, platform } = useServices();
  const isResolved = worry.status === "resolved";
  const toggleStatus = useAsyncAction(
    async () => {
      await store.saveRow("worries", { id: worry.id, status: isResolved ? "active" : "resolved" });
      platform.haptics.playSuccess();
      showToast(isResolved ? "Worries come back sometimes. That’s okay." : "That one can rest now. Nice work.");
    },
    { onError: showErrorToast },
  );
  return (
    <Button
      variant="secondary"
      icon={isResolved ? RotateCcw : Check}
      label={isResolved ? "Reopen this worry" : "Mark resolved"}
      onPress={toggleStatus.run}
    />
  );
}

export function WorryDetailScreen({ navigation, route }) {
  const { worryId } = route.params;
  const worry = useRow("worries", worryId);
  const ratings = useRows("worry_ratings");
  const areRatingsLoaded = useAreTablesLoaded("worry_ratings");
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  if (!worry) return <MissingWorryScreen />;

  const history = getIntensityHistory(worry, ratings);
  return (
    <Screen title="Worry" footer={<StatusButton worry={worry} />}>
      <WorrySummary worry={worry} firstIntensity={history[0].intensity} />
      {areRatingsLoaded ? (
        <IntensityHistoryCard
          history={history}
          onRate={worry.status === "active" ? () => setOpenSheet("rating") : undefined}
        />
      ) : (
        <Skeleton heights={[206]} />
      )}
      <MatchedStrategies worry={worry} />
      {worry.notes ? (
        <Card className="gap-1">
          <Heading variant="cardTitle">Your notes</Heading>
          <Text selectable>{worry.notes}</Text>
        </Card>
      ) : null}
      <ListGroup>
        <ListRow
          icon={Pencil}
          colour="sun"
          title="Edit worry"
          onPress={() => navigation.navigate("WorryEditor", { worryId })}
        />
        <ListRow
          icon={Trash}
          colour="rose"
          title="Delete worry"
          tone="danger"
          trailing={null}
          onPress={() => setOpenSheet("delete")}
        />
      </ListGroup>
      <RatingSheet worry={worry} isOpen={openSheet === "rating"} onClose={closeSheet} />
      <DeleteRowSheet
        isOpen={openSheet === "delete"}
        title="Delete this worry?"
        message="Its notes and history go too, on all your devices. You can’t undo this."
        table="worries"
        rowId={worryId}
        draftKey={getWorryDraftKey(worryId)}
        successMessage="Worry deleted"
        onClose={closeSheet}
      />
    </Screen>
  );
}
