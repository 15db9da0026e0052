import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { Heading, Text } from "../../components/ui/Text";
import { showErrorToast, showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { formatDayAndTime } from "../../entities/days";
import { useAsyncAction } from "../../hooks/useAsyncAction";

function CrashCard({ entry: { time, name, frames, componentNames } }) {
  const details = [
    name,
    ...frames.map((frame) => `at ${frame}`),
    ...componentNames.map((component) => `in ${component}`),
  ];
  return (
    <Card className="gap-2">
      <Heading variant="cardTitle">{formatDayAndTime(time)}</Heading>
      <View className="rounded-tile bg-panel p-3">
        <Text variant="caption" selectable>
          {details.join("\n")}
        </Text>
      </View>
    </Card>
  );
}

export function CrashLogScreen() {
  const { crashLog } = useServices();
  const { entries } = useStore(crashLog.state);
  const [isUnreadable, setIsUnreadable] = useState(false);

  useEffect(() => {
    crashLog.load().catch(() => setIsUnreadable(true));
  }, [crashLog]);

  const clear = useAsyncAction(
    async () => {
      await crashLog.clear();
      setIsUnreadable(false);
      showToast("Crash details cleared");
    },
    { onError: showErrorToast },
  );

  const footer = (isUnreadable || entries?.length > 0) && (
    <Button
      variant="secondary"
      icon={Trash}
      label="Clear crash details"
      isLoading={clear.isPending}
      onPress={clear.run}
    />
  );
  return (
    <Screen title="Crash details" footer={footer}>
      <Notice
        icon={ShieldCheck}
        title="These stay on this phone"
        message="They show where Fretless went wrong, never what you wrote. Nothing is sent to anyone."
      />
      {isUnreadable && <Notice kind="error" message="We couldn’t read the crash details. Clear them to start again." />}
      {!entries && !isUnreadable && <Skeleton />}
      {entries?.length === 0 && (
        <EmptyState title="No crashes" message="If Fretless ever stops working, the details show up here." />
      )}
      {entries?.map((entry, index) => (
        <CrashCard key={index} entry={entry} />
      ))}
    </Screen>
  );
}
