import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { QueuePane } from "./QueuePane";
import { SessionPane } from "./SessionPane";

const TWO_PANE_MIN_WIDTH = 740;

export function QueueScreen({ navigation }) {
  const hasTwoPanes = useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
  const [selectedId, setSelectedId] = useState(null);
  const openSession = (sessionId) => navigation.navigate("Session", { sessionId });

  return (
    <View className="flex-1 flex-row">
      <View className={hasTwoPanes ? "w-[380px] border-r border-border" : "flex-1"}>
        <QueuePane selectedId={hasTwoPanes ? selectedId : null} onSelect={hasTwoPanes ? setSelectedId : openSession} />
      </View>
      {hasTwoPanes && (
        <View className="flex-1">
          <SessionPane sessionId={selectedId} onBack={null} />
        </View>
      )}
    </View>
  );
}
