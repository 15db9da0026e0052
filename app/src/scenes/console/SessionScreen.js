import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useChatState } from "../../hooks/chat";
import { SessionPane } from "./SessionPane";

/** One chat at phone width. It returns to the queue once the chat is no longer the counsellor's. */
export function SessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const isAssigned = useChatState(({ sessions }) => sessionId in sessions);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isAssigned && isFocused) navigation.goBack();
  }, [isAssigned, isFocused, navigation]);
  return <SessionPane sessionId={sessionId} />;
}
