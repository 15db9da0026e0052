const CONNECTION_MESSAGE = "We can’t reach Fretless right now. Check your connection and try again.";

const ERROR_MESSAGES = {
  network_failed: CONNECTION_MESSAGE,
  invalid_response: CONNECTION_MESSAGE,
  unavailable: "Fretless is having a moment. Try again in a minute.",
  timeout: "That’s taking too long. Check your connection and try again.",
  rate_limited: "That’s a lot of tries at once. Wait a minute, then try again.",
  too_many_attempts: "There have been too many wrong tries. Try again tomorrow, or sign in another way.",
  invalid_code: "That code isn’t right, or it has run out. Check it, or ask for a new one.",
  invalid_credentials: "That e-mail and password don’t match. Check them and try again.",
  invalid_recovery_code: "That recovery code isn’t right. Check it and try again.",
  below_minimum_age: "You’re not old enough for an account here yet. The helplines are for you too.",
  storage_failed: "That didn’t save. Your phone may be full. Free up some space and try again.",
  export_failed: "We couldn’t make the file. Your phone may be full. Free up some space and try again.",
  sharing_failed: "Your phone couldn’t share the file. Please try again.",
  validation_failed: "Something here doesn’t look right. Check it and try again.",
  date_in_future: "That day hasn’t happened yet. Pick today or an earlier day.",
  date_too_old: "You can only fill in the last 7 days.",
  goal_ended: "That’s after this goal’s end date. Edit the goal to keep going.",
  row_deleted: "This was deleted, maybe on another device, before your changes could be added.",
  already_taken: "That chat is no longer in the queue. Another counsellor may have accepted it.",
  at_capacity: "You have three chats open. Close one or hand it back first.",
  not_assigned: "That chat has gone back to the queue.",
  session_closed: "That chat has already ended.",
  note_required: "Risk is flagged, so write what happened and what you did.",
  messages_unsent: "A message hasn’t been sent yet. Wait for it to go, then try again.",
  row_limit_reached: "Your account is full. Delete a few old things to make room.",
};

/** The words that a user sees for an error's `code`. */
export function getErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? "Something went wrong on our side. Please try again.";
}

export const INCOMPLETE_CODE_MESSAGE = "The code has six digits.";
export const MISSING_PASSWORD_MESSAGE = "Type your password.";

const FIELD_ERROR_MESSAGES = {
  required: "Fill this in to carry on.",
  too_long: "That’s a bit long. Trim it to fit.",
  too_many: "That’s too many. Take one away.",
  invalid: "That doesn’t look right. Check it and try again.",
};

/**
 * The words for a result of `getFieldErrors`, or undefined for a valid field.
 * @param {string} [requiredMessage] the form's own words for an empty field
 */
export function getFieldErrorMessage(fieldError, requiredMessage = FIELD_ERROR_MESSAGES.required) {
  return fieldError === "required" ? requiredMessage : FIELD_ERROR_MESSAGES[fieldError];
}
