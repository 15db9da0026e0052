import { countCodePoints } from "./text";
import { LIMITS } from "./generated/contract";

/**
 * @typedef {object} OutboxMessage
 * @property {string} client_id
 * @property {string} body
 * @property {"sending" | "failed" | "refused"} status "failed" is still retried; "refused" is final
 */

/**
 * The fields of the server's `session` event, and what this device knows besides.
 * @typedef {object} ChatSession
 * @property {object[]} messages `message` events, ordered by `sequence`
 * @property {OutboxMessage[]} outbox
 * @property {{position: number, wait_estimate_s: number | null, is_open: boolean} | null} queued
 * @property {boolean} isTyping whether the other side is typing
 * @property {number} readSequence
 * @property {number} receivedAt server time at which this device learnt of the session
 * @property {boolean} isComplete the `closed` event has arrived, so no message follows
 * @property {boolean} isEnding the member has ended it on this device
 * @property {boolean} isHidden
 */

export const MAX_ACTIVE_CHATS = 3;
export const LONG_WAIT_MS = 10 * 60_000;

export function isValidMessageBody(body) {
  const length = countCodePoints(body);
  return length >= LIMITS.ChatBody.minLength && length <= LIMITS.ChatBody.maxLength;
}

export function isSessionOpen(session) {
  return session.state !== "closed" && !session.isEnding;
}

/** Returns the next message to deliver, or undefined. */
export function getNextUnsentMessage({ outbox }) {
  return outbox.find(({ status }) => status !== "refused");
}

/** Returns the highest sequence number with no gap below it. */
export function getLastSequence({ messages }) {
  const gapIndex = messages.findIndex(({ sequence }, index) => sequence !== index + 1);
  return gapIndex === -1 ? messages.length : gapIndex;
}

/** A message that `role` has replied to counts as read, which matters after a restart resets `readSequence`. */
export function countUnreadMessages({ messages, readSequence }, role) {
  const ownSequence = messages.findLast(({ sender_role }) => sender_role === role)?.sequence ?? 0;
  return messages.filter(({ sequence }) => sequence > Math.max(readSequence, ownSequence)).length;
}

/** Returns why a waiting member is offered the phone line: "hours_ended", "no_counsellor", "long_wait" or null. */
export function getPhoneLineReason({ queued, opened_at }, serverTime) {
  if (queued?.is_open === false) return "hours_ended";
  if (queued?.wait_estimate_s === null) return "no_counsellor";
  return serverTime - Date.parse(opened_at) >= LONG_WAIT_MS ? "long_wait" : null;
}

/** Rounds up, so that the estimate does not promise too much: "about 4 min". */
export function formatWaitEstimate(seconds) {
  return seconds < 60 ? "about a minute" : `about ${Math.ceil(seconds / 60)} min`;
}

/** Returns the session that a member's screens show, or undefined. */
export function selectMemberSession({ sessions }) {
  const visibleSessions = Object.values(sessions).filter(({ isHidden }) => !isHidden);
  return visibleSessions.find(isSessionOpen) ?? visibleSessions.at(-1);
}

/** Returns, for example, "4 min", in whole minutes since `opened_at`. */
export function formatWaitedTime({ opened_at }, serverTime) {
  const minuteCount = Math.floor((serverTime - Date.parse(opened_at)) / 60_000);
  return minuteCount < 1 ? "under 1 min" : `${minuteCount} min`;
}

/** A deleted account leaves no nickname. */
export function getMemberName({ member_nickname }) {
  return member_nickname ?? "Deleted account";
}
