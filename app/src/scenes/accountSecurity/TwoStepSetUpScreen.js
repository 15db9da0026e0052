import { useState } from "react";

import { OfflineNotice } from "../../components/account/OfflineNotice";
import { Button } from "../../components/ui/Button";
import { PasswordField } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { useServices } from "../../context/ServicesContext";
import { getNewPasswordError } from "../../entities/credentials";
import { MISSING_PASSWORD_MESSAGE } from "../../entities/errorMessages";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AccountGate } from "./AccountGate";
import { ConfirmationStep } from "./ConfirmationStep";
import { NewPasswordField } from "./NewPasswordField";
import { splitProofError } from "./proofErrors";
import { RecoveryCodeStep } from "./RecoveryCodeStep";
import { useConfirmedChange } from "./useConfirmedChange";

const TITLE = "Two-step";
const AVATAR = { shape: "horned", colour: "sun", eyes: "dots", mouth: "smile" };

/** Turns two-step sign-in on, setting a first password on the way, or replaces the recovery code. */
function TwoStepSetUp({ account, navigation }) {
  const { setPassword: saveFirstPassword, enableTwoStep } = useServices().account;
  const [password, setPassword] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [recoveryCode, setRecoveryCode] = useState(null);

  const change = useConfirmedChange(async (confirmation) => {
    // A code that sets the first password also counts as recent for the next request.
    if (!account.has_password) await saveFirstPassword(password, confirmation);
    setRecoveryCode(await enableTwoStep({ ...confirmation, password }));
  });
  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (account.has_password ? password : !getNewPasswordError(password)) await change.start();
  });
  const { refusals, footerAction } = splitProofError(submit, ["password"]);
  const passwordProps = { value: password, onChangeText: setPassword, onSubmitEditing: () => submit.run() };

  if (recoveryCode) return <RecoveryCodeStep recoveryCode={recoveryCode} />;
  if (change.isConfirming) {
    return <ConfirmationStep title={TITLE} submitLabel="Continue" account={account} isCodeOnly {...change.stepProps} />;
  }
  return (
    <Screen title={TITLE} footer={<SubmitFooter label="Continue" action={footerAction} />}>
      <OfflineNotice />
      <Intro
        avatar={AVATAR}
        title={account.has_password ? "Type your password" : "Pick a password"}
        message={`Your other devices will be signed out${account.is_two_step_enabled ? ", and your old recovery code will stop working" : ""}. Have a pen ready for the next step.`}
      />
      {account.has_password ? (
        <>
          <PasswordField
            label="Current password"
            error={isSubmitted && !password ? MISSING_PASSWORD_MESSAGE : refusals.password}
            {...passwordProps}
          />
          <Button
            variant="link"
            isCompact
            label="I’ve forgotten my password"
            onPress={() => navigation.navigate("Password")}
          />
        </>
      ) : (
        <NewPasswordField isSubmitted={isSubmitted} {...passwordProps} />
      )}
    </Screen>
  );
}

export function TwoStepSetUpScreen({ navigation }) {
  return (
    <AccountGate title={TITLE}>
      {({ account }) => <TwoStepSetUp account={account} navigation={navigation} />}
    </AccountGate>
  );
}
