import { getErrorMessage } from "../../entities/errorMessages";

const INVALID_CODE_MESSAGE = getErrorMessage({ code: "invalid_code" });

/** By the `field` of a `confirmation_failed` error. */
const REFUSAL_MESSAGES = {
  code: INVALID_CODE_MESSAGE,
  new_email_code: INVALID_CODE_MESSAGE,
  password: "That password isn’t right. Check it and try again.",
  recovery_code: getErrorMessage({ code: "invalid_recovery_code" }),
};

/**
 * Separates a refused proof from the other failures of `action` (from `useAsyncAction`). Returns `refusals`, the message
 * by field name, and `footerAction`, which keeps only a failure that belongs to none of `fieldNames`.
 */
export function splitProofError(action, fieldNames) {
  const { code, field } = action.error ?? {};
  if (code !== "confirmation_failed" || !fieldNames.includes(field)) return { refusals: {}, footerAction: action };
  return { refusals: { [field]: REFUSAL_MESSAGES[field] }, footerAction: { ...action, error: null } };
}
