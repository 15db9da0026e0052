import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { CodeField, PasswordField, RecoveryCodeField } from "../../components/ui/CredentialFields";
import { Intro } from "../../components/ui/Intro";
import { ResendCodeButton } from "../../components/ui/ResendCodeButton";
import { Screen } from "../../components/ui/Screen";
import { SubmitFooter } from "../../components/ui/SubmitFooter";
import { CODE_LENGTH } from "../../entities/credentials";
import { getFieldErrorMessage, INCOMPLETE_CODE_MESSAGE } from "../../entities/errorMessages";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { splitProofError } from "./proofErrors";

const AVATAR = { shape: "ghost", colour: "sun", eyes: "dots", mouth: "open" };

const INPUTS = {
  code: CodeField,
  new_email_code: CodeField,
  password: PasswordField,
  recovery_code: RecoveryCodeField,
};

/** The pairs that two-step sign-in accepts, each with the words that switch to it. */
const FACTOR_PAIRS = [
  { fieldNames: ["code", "password"], label: "Use the e-mailed code and my password" },
  { fieldNames: ["code", "recovery_code"], label: "I’ve forgotten my password" },
  { fieldNames: ["password", "recovery_code"], label: "I can’t get to my e-mail" },
];

function getInputError(fieldName, value = "") {
  if (INPUTS[fieldName] === CodeField) return value.length < CODE_LENGTH ? INCOMPLETE_CODE_MESSAGE : undefined;
  return value ? undefined : getFieldErrorMessage("required");
}

/**
 * Collects the proof for a change to `account`, after a code has been e-mailed, and passes it to `onConfirm`.
 *
 * @param {object} props
 * @param {string} [props.newEmail] also asks for the code that this address received, as `new_email_code`
 * @param {boolean} [props.isCodeOnly] for a change whose form has already taken the password
 */
export function ConfirmationStep({ title, submitLabel, account, newEmail, isCodeOnly, onConfirm, onResend, onBack }) {
  const [factorPair, setFactorPair] = useState(FACTOR_PAIRS[0]);
  const [values, setValues] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const needsTwoFactors = account.is_two_step_enabled && !isCodeOnly;
  const fieldNames = [...(needsTwoFactors ? factorPair.fieldNames : ["code"]), ...(newEmail ? ["new_email_code"] : [])];
  const hasCodeField = fieldNames.some((name) => INPUTS[name] === CodeField);
  const fieldProps = {
    code: { label: `Code sent to ${account.email}` },
    password: { label: "Current password" },
    new_email_code: {
      label: `Code sent to ${newEmail}`,
      hint: "No code comes if that address already has an account.",
    },
  };

  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (fieldNames.some((name) => getInputError(name, values[name]))) return;
    await onConfirm(Object.fromEntries(fieldNames.map((name) => [name, values[name]])));
  });
  const { refusals, footerAction } = splitProofError(submit, Object.keys(INPUTS));

  function switchFactorPair(pair) {
    setFactorPair(pair);
    setIsSubmitted(false);
  }

  return (
    <Screen title={title} onBack={onBack} footer={<SubmitFooter label={submitLabel} action={footerAction} />}>
      <Intro
        avatar={AVATAR}
        title="Show that it’s you"
        message="This stops someone else making the change. Codes work for 10 minutes."
      />
      {fieldNames.map((name) => {
        const Input = INPUTS[name];
        return (
          <Input
            key={name}
            {...fieldProps[name]}
            value={values[name] ?? ""}
            onChangeText={(value) => setValues((previousValues) => ({ ...previousValues, [name]: value }))}
            error={(isSubmitted && getInputError(name, values[name])) || refusals[name]}
            onSubmitEditing={() => submit.run()}
          />
        );
      })}
      <View>
        {hasCodeField && <ResendCodeButton onResend={onResend} />}
        {needsTwoFactors &&
          FACTOR_PAIRS.filter((pair) => pair !== factorPair).map((pair) => (
            <Button
              key={pair.label}
              variant="link"
              isCompact
              label={pair.label}
              onPress={() => switchFactorPair(pair)}
            />
          ))}
      </View>
    </Screen>
  );
}
