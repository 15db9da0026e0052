import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { EmailField, INVALID_EMAIL_MESSAGE, PasswordField } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { useServices } from "../../context/ServicesContext";
import { isValidEmail, normaliseEmail } from "../../entities/credentials";
import { MISSING_PASSWORD_MESSAGE } from "../../entities/errorMessages";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLogIn } from "./useLogIn";

const AVATAR = { shape: "blob", colour: "mint", eyes: "dots", mouth: "smile" };

export function SignInScreen({ navigation }) {
  const { auth } = useServices();
  const { logIn, wipeSheet } = useLogIn();
  const [typedEmail, setTypedEmail] = useState("");
  const [password, setPassword] = useState("");
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const email = normaliseEmail(typedEmail);
  const emailError = isValidEmail(email) ? undefined : INVALID_EMAIL_MESSAGE;
  const passwordError = isUsingPassword && !password ? MISSING_PASSWORD_MESSAGE : undefined;

  async function logInWithPassword() {
    try {
      await logIn({ email, password });
    } catch (error) {
      if (error.code !== "code_required") throw error;
      await auth.requestCode(email);
      navigation.navigate("SecondStep", { credentials: { email, password } });
    }
  }

  async function sendCode() {
    await auth.requestCode(email);
    navigation.navigate("EnterCode", { email });
  }

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (emailError || passwordError) return;
    await (isUsingPassword ? logInWithPassword() : sendCode());
  });

  function switchMethod() {
    setIsUsingPassword(!isUsingPassword);
    setIsSubmitted(false);
  }

  return (
    <Screen
      title="Sign in"
      footer={<SubmitFooter label={isUsingPassword ? "Sign in" : "Send my code"} action={submit} />}
    >
      <Intro avatar={AVATAR} title="Welcome back" message="Everything you saved is waiting for you." />
      <EmailField
        value={typedEmail}
        onChangeText={setTypedEmail}
        error={isSubmitted && emailError}
        onSubmitEditing={() => submit.run()}
      />
      {isUsingPassword && (
        <PasswordField
          value={password}
          onChangeText={setPassword}
          error={isSubmitted && passwordError}
          returnKeyType="go"
          onSubmitEditing={() => submit.run()}
        />
      )}
      <Button
        variant="link"
        isCompact
        label={isUsingPassword ? "E-mail me a code instead" : "Use a password instead"}
        onPress={switchMethod}
      />
      {wipeSheet}
    </Screen>
  );
}
