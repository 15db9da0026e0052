import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";

import { EmailField, INVALID_EMAIL_MESSAGE } from "../../components/ui/CredentialFields";
import { Field } from "../../components/ui/Field";
import { ListGroup } from "../../components/ui/ListRow";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TextField } from "../../components/ui/TextField";
import { ToggleRow } from "../../components/ui/Toggle";
import { useServices } from "../../context/ServicesContext";
import { AGE_BAND_OPTIONS, getAgeEligibility } from "../../entities/ageBands";
import { isValidEmail, normaliseEmail } from "../../entities/credentials";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getFieldErrors } from "../../entities/rowSchemas";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { SubmitFooter } from "./SubmitFooter";

function getAgeError({ ageBand, eligibility, isAgeConfirmed, minimumAge }) {
  if (!ageBand) return "Pick your age.";
  if (eligibility === "eligible" || (eligibility === "unconfirmed" && isAgeConfirmed)) return undefined;
  return `You need to be ${minimumAge} or older for an account. “Need help now” is for any age.`;
}

export function CreateAccountScreen({ navigation }) {
  const { auth } = useServices();
  const minimumAge = useServiceInfo().service?.minimum_age;
  const [nickname, setNickname] = useState("");
  const [ageBand, setAgeBand] = useState(null);
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const [email, setEmail] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);

  const eligibility = ageBand && getAgeEligibility(ageBand, minimumAge);
  const errors = {
    nickname: getFieldErrorMessage(getFieldErrors("profiles", { nickname }).nickname, "Pick a nickname."),
    age: getAgeError({ ageBand, eligibility, isAgeConfirmed, minimumAge }),
    email: isValidEmail(email) ? undefined : INVALID_EMAIL_MESSAGE,
  };
  const visibleErrors = isSubmitted ? errors : {};

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (Object.values(errors).some(Boolean)) return;
    await auth.register({ nickname, age_band: ageBand, email: normaliseEmail(email) });
    navigation.navigate("EnterCode", { email: normaliseEmail(email) });
  });

  return (
    <Screen title="Create account" footer={<SubmitFooter label="Send my code" action={submit} />}>
      <TextField
        label="Nickname"
        hint="It doesn’t have to be your real name."
        value={nickname}
        onChangeText={setNickname}
        lengthLimit={LIMITS.Nickname.maxLength}
        error={visibleErrors.nickname}
        autoComplete="nickname"
        autoCorrect={false}
      />
      <Field label="How old are you?" error={visibleErrors.age}>
        <SegmentedControl label="How old are you?" options={AGE_BAND_OPTIONS} value={ageBand} onChange={setAgeBand} />
        {eligibility === "unconfirmed" && (
          <ListGroup>
            <ToggleRow title={`I’m ${minimumAge} or older`} isOn={isAgeConfirmed} onChange={setIsAgeConfirmed} />
          </ListGroup>
        )}
      </Field>
      <EmailField
        hint="We’ll send a code. The e-mail says nothing about feelings."
        value={email}
        onChangeText={setEmail}
        error={visibleErrors.email}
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
