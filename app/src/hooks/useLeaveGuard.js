import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** The actions of the header's Back button, Android's Back button and the iOS swipe. Links to help use others. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** While `isEnabled`, going back asks first. Returns the props of the `ConfirmSheet` that asks. */
export function useLeaveGuard(isEnabled) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener("beforeRemove", (event) => {
      if (!BACK_ACTION_TYPES.includes(event.data.action.type)) return;
      event.preventDefault();
      setBlockedAction(event.data.action);
    });
  }, [navigation, isEnabled]);

  return {
    isOpen: blockedAction !== null,
    // React Navigation does not ask a screen twice about the same action.
    onConfirm: () => navigation.dispatch(blockedAction),
    onClose: () => setBlockedAction(null),
  };
}
