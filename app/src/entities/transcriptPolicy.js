import { formatCount } from "./formatting";

/** The words for how long `service` keeps a chat, and for what deleting the account does to it. */
export function formatTranscriptPolicy({ name, transcript_retention_days: retentionDays }) {
  return (
    `${name} keeps each chat, and the counsellor’s note on it, for ${formatCount(retentionDays, "day")} after it ends. ` +
    "If you delete your account, they’re kept until then without your nickname, age or e-mail. " +
    "Anything you typed in the chat stays in it."
  );
}
