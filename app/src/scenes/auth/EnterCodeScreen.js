import { useState } from "react";

import { CodeField } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { ResendCodeButton } from "../../components/ui/ResendCodeButton";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { useServices } from "../../context/ServicesContext";
import { CODE_LENGTH } from "../../entities/credentials";
import { INCOMPLETE_CODE_MESSAGE } from "../../entities/errorMessages";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLogIn } from "./useLogIn";

const AVATAR = { shape: "ghost", colour: "sun", eyes: "dots", mouth: "open" };

export function EnterCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { auth } = useServices();
  const { logIn, wipeSheet } = useLogIn();
  const [code, setCode] = useState("");
  const [isIncomplete, setIsIncomplete] = useState(false);

  const submit = useAsyncAction(async (submittedCode = code) => {
    setIsIncomplete(submittedCode.length < CODE_LENGTH);
    if (submittedCode.length < CODE_LENGTH) return;
    const credentials = { email, code: submittedCode };
    try {
      await logIn(credentials);
    } catch (error) {
      if (error.code !== "password_required") throw error;
      navigation.navigate("SecondStep", { credentials });
    }
  });

  function changeCode(newCode) {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) submit.run(newCode);
  }

  return (
    <Screen title="Your code" footer={<SubmitFooter label="Continue" action={submit} />}>
      <Intro
        avatar={AVATAR}
        title="Check your e-mail"
        message={`Look for a code at ${email}. It works for 10 minutes.`}
      />
      <CodeField
        value={code}
        onChangeText={changeCode}
        error={isIncomplete && INCOMPLETE_CODE_MESSAGE}
        hint="Nothing there? Check your junk folder, and that this is the address you signed up with."
        autoFocus
      />
      <ResendCodeButton onResend={() => auth.requestCode(email)} />
      {wipeSheet}
    </Screen>
  );
}
