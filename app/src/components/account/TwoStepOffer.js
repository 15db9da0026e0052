import { useNavigation } from "@react-navigation/native";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import X from "lucide-react-native/icons/x";
import { useStore } from "zustand";

import { useServices } from "../../context/ServicesContext";
import { useAccount } from "../../hooks/useAccount";
import { IconButton } from "../ui/Button";
import { ListRow } from "../ui/ListRow";

const DISMISSED_KEY = "is_two_step_offer_dismissed";

/** Offers two-step sign-in until it is on or this device dismisses the offer. */
export function TwoStepOffer() {
  const navigation = useNavigation();
  const { accountValues } = useServices();
  const account = useAccount();
  const isDismissed = useStore(accountValues.state, ({ values }) => values[DISMISSED_KEY]);
  if (!account || account.is_two_step_enabled || isDismissed) return null;

  return (
    <ListRow
      isCard
      icon={ShieldCheck}
      colour="mint"
      title="Can others read your e-mail?"
      subtitle="Keep them out with two-step sign-in"
      trailing={null}
      onPress={() => navigation.navigate("TwoStep")}
      action={<IconButton label="Hide this tip" icon={X} onPress={() => accountValues.setValue(DISMISSED_KEY, true)} />}
    />
  );
}
