import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import Ticket from "lucide-react-native/icons/ticket";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { OfflineNotice } from "../../components/account/OfflineNotice";
import { Button } from "../../components/ui/Button";
import { Intro } from "../../components/ui/Intro";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { showErrorToast, showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AccountGate } from "./AccountGate";
import { ConfirmationStep } from "./ConfirmationStep";
import { useConfirmedChange } from "./useConfirmedChange";

const TITLE = "Two-step";

const OFF_INTRO = {
  avatar: { shape: "block", colour: "sky", eyes: "wide", mouth: "flat" },
  title: "Keep it yours",
  message: "Right now, anyone who can read your e-mail could get a code and sign in as you.",
};

const ON_INTRO = {
  avatar: { shape: "block", colour: "mint", eyes: "calm", mouth: "smile" },
  title: "Two-step is on",
  message: "Reading your e-mail isn’t enough to get into your account.",
};

function TwoStepOverview({ account, navigation }) {
  const services = useServices();
  const isEnabled = account.is_two_step_enabled;
  const openSetUp = () => navigation.navigate("TwoStepSetUp");

  const disabling = useConfirmedChange(async (confirmation) => {
    await services.account.disableTwoStep(confirmation);
    showToast("Two-step sign-in is off");
    if (navigation.isFocused()) navigation.goBack();
  });
  const startDisabling = useAsyncAction(disabling.start, { onError: showErrorToast });

  if (disabling.isConfirming) {
    return (
      <ConfirmationStep title={TITLE} submitLabel="Turn off two-step" account={account} {...disabling.stepProps} />
    );
  }
  return (
    <Screen title={TITLE} footer={!isEnabled && <Button label="Set it up" onPress={openSetUp} />}>
      <OfflineNotice />
      <Intro {...(isEnabled ? ON_INTRO : OFF_INTRO)} />
      <Section title={isEnabled ? "Sign in with any two" : "With two-step, it takes any two"}>
        <ListGroup>
          <ListRow icon={Mail} colour="apricot" title="A code we e-mail you" />
          <ListRow icon={KeyRound} colour="sun" title="A password only you know" />
          <ListRow icon={Ticket} colour="mint" title="A recovery code" subtitle="A spare that you keep on paper" />
        </ListGroup>
      </Section>
      <Notice
        kind="accent"
        icon={TriangleAlert}
        message="If you lose two of the three, nobody can get you back in. Not even us."
      />
      {isEnabled && (
        <>
          <Button variant="secondary" label="Get a new recovery code" onPress={openSetUp} />
          <Button
            variant="link"
            label="Turn it off"
            isLoading={startDisabling.isPending}
            onPress={startDisabling.run}
          />
        </>
      )}
    </Screen>
  );
}

export function TwoStepScreen({ navigation }) {
  return (
    <AccountGate title={TITLE}>
      {({ account }) => <TwoStepOverview account={account} navigation={navigation} />}
    </AccountGate>
  );
}
