import { useState } from "react";

import { OfflineNotice } from "../../components/account/OfflineNotice";
import { Intro } from "../../components/ui/Intro";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getNewPasswordError } from "../../entities/credentials";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AccountGate } from "./AccountGate";
import { ConfirmationStep } from "./ConfirmationStep";
import { NewPasswordField } from "./NewPasswordField";
import { useConfirmedChange } from "./useConfirmedChange";

const TITLE = "Password";
const AVATAR = { shape: "horned", colour: "sun", eyes: "dots", mouth: "smile" };

const SET_TEXTS = { title: "Set a password", message: "Then you can sign in without waiting for a code." };
const CHANGE_TEXTS = { title: "Change your password", message: "Your other devices will be signed out." };

function PasswordForm({ account, navigation }) {
  const services = useServices();
  const [password, setPassword] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);

  const change = useConfirmedChange(async (confirmation) => {
    await services.account.setPassword(password, confirmation);
    showToast("Password saved");
    if (navigation.isFocused()) navigation.goBack();
  });
  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!getNewPasswordError(password)) await change.start();
  });

  if (change.isConfirming) {
    return <ConfirmationStep title={TITLE} submitLabel="Save password" account={account} {...change.stepProps} />;
  }
  return (
    <Screen title={TITLE} footer={<SubmitFooter label="Continue" action={submit} />}>
      <OfflineNotice />
      <Intro avatar={AVATAR} {...(account.has_password ? CHANGE_TEXTS : SET_TEXTS)} />
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        isSubmitted={isSubmitted}
        onSubmitEditing={() => submit.run()}
      />
    </Screen>
  );
}

export function PasswordScreen({ navigation }) {
  return (
    <AccountGate title={TITLE}>
      {({ account }) => <PasswordForm account={account} navigation={navigation} />}
    </AccountGate>
  );
}
