import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { CodeField, PasswordField, RecoveryCodeField } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { ResendCodeButton } from "../../components/ui/ResendCodeButton";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { useServices } from "../../context/ServicesContext";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLogIn } from "./useLogIn";

const AVATAR = { shape: "block", colour: "sky", eyes: "calm", mouth: "smile" };

/** By the login request's field name. */
const FACTORS = {
  code: { Input: CodeField, message: "Type the code that we’ve just e-mailed you.", name: "the e-mailed code" },
  password: { Input: PasswordField, message: "That code is right. Now type your password.", name: "my password" },
  recovery_code: {
    Input: RecoveryCodeField,
    message: "Type the recovery code that you saved.",
    name: "my recovery code",
  },
};

/** Two-step sign-in. `credentials` holds the e-mail address and the factor that the server has accepted. */
export function SecondStepScreen({ route }) {
  const { credentials } = route.params;
  const { auth } = useServices();
  const { logIn, wipeSheet } = useLogIn();
  const missingFactor = credentials.password ? "code" : "password";
  const [factor, setFactor] = useState(missingFactor);
  const [value, setValue] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const otherFactor = factor === missingFactor ? "recovery_code" : missingFactor;
  const { Input, message } = FACTORS[factor];

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (value) await logIn({ ...credentials, [factor]: value });
  });

  function switchFactor() {
    setFactor(otherFactor);
    setValue("");
    setIsSubmitted(false);
  }

  return (
    <Screen title="Sign in" footer={<SubmitFooter label="Sign in" action={submit} />}>
      <Intro avatar={AVATAR} title="One more step" message={message} />
      <Input
        value={value}
        onChangeText={setValue}
        error={isSubmitted && !value && getFieldErrorMessage("required")}
        onSubmitEditing={() => submit.run()}
        autoFocus
      />
      {factor === "code" && <ResendCodeButton onResend={() => auth.requestCode(credentials.email)} />}
      <Button variant="link" isCompact label={`Use ${FACTORS[otherFactor].name}`} onPress={switchFactor} />
      {wipeSheet}
    </Screen>
  );
}
