import { AppError } from "../../entities/AppError";
import { getLastSequence, getNextUnsentMessage, isSessionOpen, isValidMessageBody } from "../../entities/chat";
import { normaliseText } from "../../entities/text";
import { createChatStore } from "./chatStore";
import { createConnection } from "./connection";
import { createCounsellorActions } from "./counsellorActions";
import { createOutbox } from "./outbox";
import { createRequests } from "./requests";
import { createTimers } from "./timers";

const TYPING_INTERVAL_MS = 2_000;

const isAwaitingServer = (session) => !session.isComplete || Boolean(getNextUnsentMessage(session));

/**
 * Live chat for both roles, as docs/chat.md describes. A counsellor is connected from `enable` to `disable`. A member
 * is connected only to look for an open chat, to start one, and until it has closed.
 */
export function createChatService({ api, auth, serviceInfo, clock, platform }) {
  const cueListeners = new Set();
  const typingTimers = createTimers();
  let role = null;
  let needsLookup = false;
  let pendingStart = null;

  const store = createChatStore({ clock, getRole: () => role, emitCue });
  const connection = createConnection({
    url: `${api.baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/chat/socket`,
    getToken: auth.getToken,
    platform,
    onEvent: handleEvent,
    onDisconnect: handleDisconnect,
    // The API client signs out if the token is the cause.
    onHandshakeFailure: serviceInfo.refresh,
    onUnauthorized: handleUnauthorized,
  });
  const outbox = createOutbox({ store, connection, random: platform.random });
  const requests = createRequests({ connection });

  function emitCue(cue) {
    if (!cue.session?.isEnding) cueListeners.forEach((listener) => listener(cue));
  }

  function updateConnection() {
    for (const session of store.listSessions()) {
      if (session.isHidden && !isAwaitingServer(session)) store.removeSession(session.session_id);
    }
    const isNeeded =
      role === "counsellor" || needsLookup || pendingStart || store.listSessions().some(isAwaitingServer);
    if (role && isNeeded) connection.open();
    else connection.close();
  }

  function resumeSessions(currentIds) {
    for (const session of store.listSessions()) {
      const { session_id, isComplete } = session;
      if (isComplete && !currentIds.includes(session_id)) continue;
      connection.send({ type: "resume", session_id, last_sequence: getLastSequence(session) });
    }
  }

  function handleEvent(event) {
    store.applyEvent(event);
    if (event.type === "ready") {
      needsLookup = false;
      resumeSessions(event.session_ids);
    }
    outbox.handleEvent(event);
    requests.handleEvent(event);
    updateConnection();
  }

  function handleDisconnect() {
    store.state.setState({ isConnected: false });
    requests.rejectAll();
  }

  async function handleUnauthorized(token) {
    disable();
    // The close code does not say whether the account was deleted, which must wipe the device. The API's 401 does.
    await serviceInfo.refresh();
    await auth.handleUnauthorized(token, "unauthorized");
  }

  /** Connects until the server has said whether the member has an open chat. */
  function findOpenChat() {
    needsLookup = !store.state.getState().isConnected;
    updateConnection();
  }

  async function requestStart() {
    if (!platform.network.isOnline()) throw new AppError("network_failed", "the device is offline");
    findOpenChat();
    connection.skipBackoff();
    if (!store.state.getState().isConnected) await requests.waitForEvent(({ type }) => type === "ready");
    // The server would answer `start` with a session whose `end` it has not yet received.
    if (store.listSessions().some(({ isEnding, isComplete }) => isEnding && !isComplete)) {
      await requests.waitForEvent(({ type }) => type === "closed");
    }
    for (const session of store.listSessions()) {
      if (!isSessionOpen(session)) store.updateSession(session.session_id, { isHidden: true });
    }
    await requests.sendRequest({ type: "start" });
  }

  /** Takes effect on this device at once. The server is told after the unsent messages, on any later socket if need be. */
  function endChat(sessionId, { isHidden = false } = {}) {
    store.updateSession(sessionId, { isEnding: true, isHidden });
    outbox.flush();
    updateConnection();
  }

  function disable() {
    role = null;
    connection.close();
    requests.rejectAll();
    outbox.reset();
    typingTimers.clearAll();
    store.reset();
  }

  return {
    ...createCounsellorActions({ store, requests }),
    state: store.state,
    getServerTime: store.getServerTime,
    setDraft: store.setDraft,
    retryMessages: outbox.retryMessages,
    findOpenChat,
    endChat,
    disable,

    /** @param {"member" | "counsellor"} userRole */
    enable(userRole) {
      role = userRole;
      findOpenChat();
    },

    /**
     * Calls `listener({type, session, message})` on news. `type` is a session's new state, "message", "risk_flag",
     * "queue_item" or "unassigned". Returns the function that unsubscribes.
     */
    subscribeToCues(listener) {
      cueListeners.add(listener);
      return () => cueListeners.delete(listener);
    },

    startChat() {
      // After a lost answer the server can hold a session that this device does not know, hence the lookup.
      pendingStart ??= requestStart().finally(() => {
        pendingStart = null;
        findOpenChat();
      });
      return pendingStart;
    },

    /** Moves the session's draft to its outbox. An empty or overlong draft stays where it is. */
    sendDraft(sessionId) {
      const body = normaliseText(store.state.getState().drafts[sessionId] ?? "");
      if (!isValidMessageBody(body)) return;
      outbox.addMessage(sessionId, body);
      store.setDraft(sessionId, "");
    },

    reportTyping(session_id) {
      if (typingTimers.has(session_id) || !connection.send({ type: "typing", session_id })) return;
      typingTimers.set(session_id, TYPING_INTERVAL_MS);
    },

    markRead(sessionId) {
      const session = store.getSession(sessionId);
      if (session) store.updateSession(sessionId, { readSequence: getLastSequence(session) });
    },
  };
}
