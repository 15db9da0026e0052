import { randomUUID } from "node:crypto";
import { MAX_ACTIVE_CHATS, isValidMessageBody } from "../../app/src/entities/chat";

/** Thrown by a command to answer with an `error` event. */
export class ChatError extends Error {
  constructor(code, field) {
    super(code);
    Object.assign(this, { code, field });
  }
}

export const isParticipant = (user, session) => session?.[user.role]?.id === user.id;
export const needsCloseNote = (session) => session.state === "closed" && session.risk_flag && !session.note;
export const isCurrent = (user, session) =>
  isParticipant(user, session) &&
  (session.state !== "closed" || (user.role === "counsellor" && needsCloseNote(session)));

/** The sessions and the rules that change them. A `user` is a profile. Each command returns the session that it changed. */
export function createChatSessions({ getTimestamp, isOpen }) {
  const sessions = [];
  const findSession = (sessionId) => sessions.find(({ id }) => id === sessionId);
  const listQueue = () =>
    sessions.filter((session) => session.state === "waiting" || (needsCloseNote(session) && !session.counsellor));

  function getOwnSession(user, sessionId) {
    const session = findSession(sessionId);
    if (!isParticipant(user, session)) throw new ChatError(user.role === "member" ? "not_found" : "not_assigned");
    return session;
  }

  function closeSession(session, close_reason) {
    if (session.state === "closed") return session;
    return Object.assign(session, { state: "closed", close_reason, return_reason: null });
  }

  function returnToWaiting(session, return_reason) {
    return Object.assign(session, { state: "waiting", counsellor: null, return_reason });
  }

  function addMessage(user, { session_id, client_id, body }) {
    if (!isValidMessageBody(body)) throw new ChatError("invalid_event", "body");
    const { messages, state } = getOwnSession(user, session_id);
    const storedMessage = messages.find((message) => message.client_id === client_id);
    if (storedMessage) return storedMessage;
    if (state === "closed") throw new ChatError("session_closed");
    const fields = { sequence: messages.length + 1, sender_role: user.role, sent_at: getTimestamp() };
    messages.push({ type: "message", session_id, client_id, body: body.trim(), ...fields });
    return messages.at(-1);
  }

  const member = {
    start(user) {
      const openSession = sessions.find((session) => isCurrent(user, session));
      if (openSession) return openSession;
      if (!isOpen()) throw new ChatError("service_closed");
      const unsetFields = { counsellor: null, return_reason: null, close_reason: null, note: null };
      const fields = { state: "waiting", risk_flag: false, is_member_present: true, opened_at: getTimestamp() };
      sessions.push({ id: randomUUID(), member: user, messages: [], ...unsetFields, ...fields });
      return sessions.at(-1);
    },
    end: (user, { session_id }) => closeSession(getOwnSession(user, session_id), "member_ended"),
  };

  const counsellor = {
    accept(user, { session_id }) {
      const session = findSession(session_id);
      if (isParticipant(user, session)) return session;
      if (!listQueue().includes(session)) throw new ChatError("already_taken");
      if (session.state === "closed") return Object.assign(session, { counsellor: user });
      const activeSessions = sessions.filter((other) => isParticipant(user, other) && other.state === "active");
      if (activeSessions.length >= MAX_ACTIVE_CHATS) throw new ChatError("at_capacity");
      return Object.assign(session, { counsellor: user, state: "active", return_reason: null });
    },
    risk_flag: (user, { session_id, risk_flag }) => Object.assign(getOwnSession(user, session_id), { risk_flag }),
    requeue(user, { session_id }) {
      const session = getOwnSession(user, session_id);
      if (session.state === "closed") throw new ChatError("session_closed");
      return returnToWaiting(session, "handed_back");
    },
    close(user, { session_id, note }) {
      const session = getOwnSession(user, session_id);
      if (session.risk_flag && !note && !session.note) throw new ChatError("note_required", "note");
      session.note ??= note ?? null;
      return closeSession(session, "counsellor_closed");
    },
  };

  return { sessions, listQueue, getOwnSession, addMessage, returnToWaiting, commands: { member, counsellor } };
}
