import { createStore } from "zustand/vanilla";
import { omitKey } from "../../entities/collections";
import { createTimers } from "./timers";

const TYPING_TIMEOUT_MS = 5_000;

const INITIAL_STATE = { isConnected: false, serverOffsetMs: 0, sessions: {}, queue: null, drafts: {} };

const INITIAL_SESSION = {
  messages: [],
  outbox: [],
  queued: null,
  isTyping: false,
  readSequence: 0,
  isComplete: false,
  isEnding: false,
  isHidden: false,
};

/**
 * The chat state, in memory only, and the effect of each server event on it. `state.sessions` holds a
 * `ChatSession` by id, `state.queue` the last `queue` event, and `state.drafts` typed text by key.
 * @param {(cue: {type: string, session?: object, message?: object}) => void} emitCue
 */
export function createChatStore({ clock, getRole, emitCue }) {
  const state = createStore(() => INITIAL_STATE);
  const typingTimers = createTimers();

  const getSession = (sessionId) => state.getState().sessions[sessionId];
  const listSessions = () => Object.values(state.getState().sessions);
  const getServerTime = () => clock.getDeviceTime() + state.getState().serverOffsetMs;
  const setDraft = (key, text) => state.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: text } }));

  function putSession(session) {
    state.setState(({ sessions }) => ({ sessions: { ...sessions, [session.session_id]: session } }));
  }

  function updateSession(sessionId, fields) {
    if (getSession(sessionId)) putSession({ ...getSession(sessionId), ...fields });
  }

  function removeSession(sessionId) {
    state.setState(({ sessions, drafts }) => ({
      sessions: omitKey(sessions, sessionId),
      drafts: omitKey(drafts, sessionId),
    }));
  }

  /** Discards the transcript. Unsent text becomes the draft, which is there if the counsellor accepts the chat again. */
  function unassignSession(sessionId) {
    const session = getSession(sessionId);
    if (!session) return;
    const unsentTexts = [...session.outbox.map(({ body }) => body), state.getState().drafts[sessionId]];
    removeSession(sessionId);
    setDraft(sessionId, unsentTexts.filter(Boolean).join("\n"));
    emitCue({ type: "unassigned", session });
  }

  function applySession({ type: _type, ...fields }) {
    const previous = getSession(fields.session_id);
    // A session that precedes `ready` gets its `receivedAt` from that event, since the server's time is not yet known.
    const receivedAt = state.getState().isConnected ? getServerTime() : null;
    const session = { ...INITIAL_SESSION, receivedAt, ...previous, ...fields };
    putSession(session.state === "waiting" ? session : { ...session, queued: null });
    if (!previous) return;
    if (previous.state !== session.state) emitCue({ type: session.state, session });
    if (!previous.risk_flag && session.risk_flag) emitCue({ type: "risk_flag", session });
  }

  function applyMessage(message) {
    const session = getSession(message.session_id);
    if (!session) return;
    const isOwn = message.sender_role === getRole();
    const isNew = !session.messages.some(({ sequence }) => sequence === message.sequence);
    putSession({
      ...session,
      messages: isNew ? [...session.messages, message].sort((a, b) => a.sequence - b.sequence) : session.messages,
      outbox: session.outbox.filter(({ client_id }) => !isOwn || client_id !== message.client_id),
      isTyping: isOwn && session.isTyping,
    });
    const isHistory = Date.parse(message.sent_at) < session.receivedAt;
    if (isNew && !isOwn && !isHistory) emitCue({ type: "message", session, message });
  }

  function applyQueue(queue) {
    const { queue: previous } = state.getState();
    const previousIds = new Set(previous?.items.map(({ session_id }) => session_id));
    state.setState({ queue });
    if (queue.items.some(({ session_id }) => !previousIds.has(session_id))) emitCue({ type: "queue_item" });
  }

  const eventHandlers = {
    session: applySession,
    message: applyMessage,
    queue: applyQueue,
    queued: (queued) => updateSession(queued.session_id, { queued }),
    closed: ({ session_id }) => updateSession(session_id, { isComplete: true, isTyping: false }),
    returned_to_waiting: ({ session_id }) => getRole() === "counsellor" && unassignSession(session_id),

    ready({ server_time }) {
      const serverOffsetMs = Date.parse(server_time) - clock.getDeviceTime();
      state.setState({ isConnected: true, serverOffsetMs });
      for (const { session_id, receivedAt } of listSessions()) {
        updateSession(session_id, { receivedAt: receivedAt ?? Date.parse(server_time) });
      }
    },

    typing({ session_id }) {
      updateSession(session_id, { isTyping: true });
      typingTimers.set(session_id, TYPING_TIMEOUT_MS, () => updateSession(session_id, { isTyping: false }));
    },

    error({ code, session_id }) {
      if (code === "not_assigned") unassignSession(session_id);
      if (code === "not_found") removeSession(session_id);
    },
  };

  return {
    state,
    getSession,
    getServerTime,
    setDraft,
    updateSession,
    removeSession,
    listSessions,
    applyEvent: (event) => eventHandlers[event.type]?.(event),

    reset() {
      typingTimers.clearAll();
      state.setState(INITIAL_STATE);
    },
  };
}
