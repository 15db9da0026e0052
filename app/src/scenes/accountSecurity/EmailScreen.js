import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";

import { OfflineNotice } from "../../components/account/OfflineNotice";
import { EmailField, INVALID_EMAIL_MESSAGE } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { isValidEmail, normaliseEmail } from "../../entities/credentials";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AccountGate } from "./AccountGate";
import { ConfirmationStep } from "./ConfirmationStep";

const TITLE = "E-mail";
const AVATAR = { shape: "drop", colour: "apricot", eyes: "dots", mouth: "smile" };

function getNewEmailError(newEmail, currentEmail) {
  if (!isValidEmail(newEmail)) return INVALID_EMAIL_MESSAGE;
  return newEmail === currentEmail ? "That’s the address you already use." : undefined;
}

function EmailForm({ account, navigation }) {
  const { requestConfirmationCode, requestNewEmailCode, changeEmail } = useServices().account;
  const [typedEmail, setTypedEmail] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const newEmail = normaliseEmail(typedEmail);
  const emailError = getNewEmailError(newEmail, account.email);
  const requestCodes = () => Promise.all([requestConfirmationCode(), requestNewEmailCode(newEmail)]);

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (emailError) return;
    await requestCodes();
    setIsConfirming(true);
  });

  async function applyChange(confirmation) {
    await changeEmail(newEmail, confirmation);
    showToast("E-mail changed");
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isConfirming) {
    return (
      <ConfirmationStep
        title={TITLE}
        submitLabel="Change my e-mail"
        account={account}
        newEmail={newEmail}
        onConfirm={applyChange}
        onResend={requestCodes}
        onBack={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Screen title={TITLE} footer={<SubmitFooter label="Send the codes" action={submit} />}>
      <OfflineNotice />
      <Intro avatar={AVATAR} title="Change your e-mail" message={`Right now it’s ${account.email}.`} />
      <EmailField
        label="New e-mail"
        hint="An address that only you can open is best."
        value={typedEmail}
        onChangeText={setTypedEmail}
        error={isSubmitted && emailError}
        returnKeyType="send"
        onSubmitEditing={() => submit.run()}
      />
      <Notice
        icon={Mail}
        title="Both addresses get a code"
        message="Anyone who reads the old one may notice it. After the change, your other devices will be signed out."
      />
    </Screen>
  );
}

export function EmailScreen({ navigation }) {
  return (
    <AccountGate title={TITLE}>{({ account }) => <EmailForm account={account} navigation={navigation} />}</AccountGate>
  );
}
