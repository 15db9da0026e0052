import { isDeepStrictEqual } from "node:util";
import { isCurrent, isParticipant, needsCloseNote } from "./chatSessions";

export function describeSession({ id, state, member, opened_at, risk_flag, is_member_present }) {
  const memberFields = { member_nickname: member.nickname, member_age_band: member.age_band, is_member_present };
  return { session_id: id, state, opened_at, risk_flag, ...memberFields };
}

/** Records what one socket of `user` has been sent, and sends what has changed since. */
export function createChatStream(user, send) {
  const streams = new Map();
  let lastQueueEvent = null;

  function createSessionEvent(session) {
    return {
      type: "session",
      ...describeSession(session),
      counsellor_nickname: session.counsellor?.nickname ?? null,
      return_reason: session.return_reason,
      close_reason: session.close_reason,
      needs_close_note: user.role === "counsellor" && needsCloseNote(session),
    };
  }

  /** With `isAnswer`, `session` and `closed` are repeated. `lastSequence` starts the messages after a `resume`. */
  function sendSession(session, { isAnswer = false, lastSequence } = {}) {
    if (!streams.has(session.id) && !isAnswer && !isCurrent(user, session)) return;
    const session_id = session.id;
    const { event: previous, sentSequence = 0 } = streams.get(session_id) ?? {};
    const returnedEvent = { type: "returned_to_waiting", session_id, reason: session.return_reason };
    if (!isParticipant(user, session)) {
      streams.delete(session_id);
      send(returnedEvent);
      return;
    }

    const event = createSessionEvent(session);
    const hasEntered = (state) => event.state === state && previous?.state !== state;
    if (isAnswer || !isDeepStrictEqual(event, previous)) send(event);
    if (hasEntered("active")) send({ type: "accepted", session_id, counsellor_nickname: event.counsellor_nickname });
    if (hasEntered("waiting") && previous) send(returnedEvent);
    const firstIndex = lastSequence ?? sentSequence;
    session.messages.slice(firstIndex).forEach(send);
    if (hasEntered("closed") || (isAnswer && event.state === "closed")) {
      send({ type: "closed", session_id, reason: session.close_reason });
    }
    streams.set(session_id, { event, sentSequence: Math.max(firstIndex, session.messages.length) });
  }

  return {
    sendSession,

    /** Sends a session that precedes `ready`, and holds back its messages until `resume`. */
    sendPausedSession(session) {
      const event = createSessionEvent(session);
      streams.set(session.id, { event, sentSequence: Infinity });
      send(event);
    },

    /** `event` is `queue`, `queued`, or null for a member who is not waiting. */
    sendQueueEvent(event, { isAnswer = false } = {}) {
      if (event && (isAnswer || !isDeepStrictEqual(event, lastQueueEvent))) send(event);
      lastQueueEvent = event;
    },
  };
}
