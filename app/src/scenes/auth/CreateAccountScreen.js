import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";

import { ProfileFields, useProfileForm } from "../../components/account/ProfileFields";
import { EmailField, INVALID_EMAIL_MESSAGE } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { useServices } from "../../context/ServicesContext";
import { isValidEmail, normaliseEmail } from "../../entities/credentials";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";

const AVATAR = { shape: "fuzzy", colour: "apricot", eyes: "dots", mouth: "smile" };

export function CreateAccountScreen({ navigation }) {
  const { auth } = useServices();
  const isShortWindow = useIsShortWindow();
  const profileForm = useProfileForm();
  const [email, setEmail] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const emailError = isValidEmail(email) ? undefined : INVALID_EMAIL_MESSAGE;

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!profileForm.isValid || emailError) return;
    await auth.register({ ...profileForm.fields, email: normaliseEmail(email) });
    navigation.navigate("EnterCode", { email: normaliseEmail(email) });
  });

  return (
    <Screen title="Create account" footer={<SubmitFooter label="Send my code" action={submit} />}>
      {!isShortWindow && <Intro avatar={AVATAR} title="Glad you’re here" message="Three quick things and you’re in." />}
      <ProfileFields form={profileForm} isSubmitted={isSubmitted} />
      <EmailField
        hint="We’ll send a code. The e-mail says nothing about feelings."
        value={email}
        onChangeText={setEmail}
        error={isSubmitted && emailError}
        returnKeyType="send"
        onSubmitEditing={() => submit.run()}
      />
      <Notice
        icon={Lock}
        title="What we keep, and who sees it"
        message="We keep these details and what you add to the app, on this phone and on our server, where your writing is encrypted. Counsellors see only your nickname, age band and what you say in a chat. We never sell your data or use it for ads."
      />
    </Screen>
  );
}
