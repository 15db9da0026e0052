import KeyRound from "lucide-react-native/icons/key-round";

import { PasswordField } from "../../components/ui/CredentialFields";
import { Notice } from "../../components/ui/Notice";
import { getNewPasswordError, MIN_PASSWORD_LENGTH } from "../../entities/credentials";

const ERROR_MESSAGES = {
  too_short: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  too_long: "That’s too long. Take a few characters off.",
};

/** A new password with advice for a shared phone. Its error shows once `isSubmitted`. */
export function NewPasswordField({ isSubmitted, ...fieldProps }) {
  return (
    <>
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Three random words work well.`}
        error={isSubmitted && ERROR_MESSAGES[getNewPasswordError(fieldProps.value)]}
        {...fieldProps}
      />
      <Notice
        icon={KeyRound}
        title="Keep it to yourself"
        message="Pick one that nobody at home knows or could guess. If someone else can unlock this phone, say no when it offers to save the password."
      />
    </>
  );
}
