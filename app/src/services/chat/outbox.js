import { getNextUnsentMessage } from "../../entities/chat";
import { createTimers } from "./timers";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/**
 * Delivers each session's `outbox` in order, one unacknowledged message at a time, and then the `end` of a session
 * that the member has ended. The store removes a message from the outbox when its acknowledgement arrives.
 */
export function createOutbox({ store, connection, random }) {
  const timers = createTimers();
  /** The `client_id` of each message, and the `session_id` of each `end`, that the current socket has carried. */
  const sentIds = new Set();

  function sendOnce(id, event) {
    if (!sentIds.has(id) && connection.send(event)) sentIds.add(id);
  }

  function flush() {
    for (const session of store.listSessions()) {
      const { session_id } = session;
      const message = getNextUnsentMessage(session);
      if (message) {
        const { client_id, body } = message;
        sendOnce(client_id, { type: "message", session_id, client_id, body });
      } else if (session.isEnding && !session.isComplete) {
        sendOnce(session_id, { type: "end", session_id });
      }
    }
  }

  function setStatus(sessionId, clientId, status) {
    const outbox = store.getSession(sessionId)?.outbox ?? [];
    if (!outbox.some((message) => message.client_id === clientId && message.status !== "refused")) return;
    store.updateSession(sessionId, {
      outbox: outbox.map((message) => (message.client_id === clientId ? { ...message, status } : message)),
    });
  }

  function markSending(sessionId, clientId) {
    setStatus(sessionId, clientId, "sending");
    timers.set(clientId, ACKNOWLEDGEMENT_TIMEOUT_MS, () => setStatus(sessionId, clientId, "failed"));
  }

  function handleRefusal({ code, session_id, client_id, retry_after_s }) {
    if (code !== "rate_limited") {
      setStatus(session_id, client_id, "refused");
      return;
    }
    timers.set(`rate_limit/${client_id}`, retry_after_s * 1000, () => {
      sentIds.delete(client_id);
      flush();
    });
  }

  return {
    flush,

    addMessage(sessionId, body) {
      const message = { client_id: random.createUuid(), body, status: "sending" };
      store.updateSession(sessionId, { outbox: [...store.getSession(sessionId).outbox, message] });
      markSending(sessionId, message.client_id);
      flush();
    },

    /** Retries all of the session's messages, because a later one cannot be sent before an earlier one. */
    retryMessages(sessionId) {
      for (const { client_id } of store.getSession(sessionId).outbox) {
        sentIds.delete(client_id);
        markSending(sessionId, client_id);
      }
      connection.skipBackoff();
      flush();
    },

    handleEvent(event) {
      if (event.type === "ready") sentIds.clear();
      if (event.type === "error" && event.event_type === "message") handleRefusal(event);
      flush();
    },

    reset() {
      timers.clearAll();
      sentIds.clear();
    },
  };
}
