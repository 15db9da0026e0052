import { ChatError, createChatSessions, isCurrent, isParticipant } from "./chatSessions";
import { createChatStream, describeSession } from "./chatStream";
import { createSocketPair } from "./fakeSocket";

const DAY_MS = 86_400_000;
const WAIT_PER_POSITION_S = 120;

const PUBLIC_DETAILS = {
  name: "Test Counselling",
  phone_number: "0808 157 0192",
  time_zone: "UTC",
  minimum_age: 12,
  confidentiality_limits: "If someone is in serious danger, we may need to tell someone who can help.",
  transcript_retention_days: 90,
};

const COUNSELLOR_DETAILS = {
  escalation_steps: ["Ask whether they are safe right now.", "Tell the supervisor on duty."],
  saved_replies: [{ title: "Welcome", body: "Hi, I’m glad you got in touch." }],
};

/**
 * `GET /service` and `/chat/socket` in memory. Presence leases and rate limits are not modelled. Controls:
 * - `settings.openingIntervals` (null: always open) and `settings.isRefusingSockets`. `sessions`: the stored sessions.
 * - `listConnections(userId)`: each has `socket`, `send(event)`, `close(code)` and the `receivedEvents`.
 * - `expirePresence(userId)`: what the server does 20 s after the user's last heartbeat.
 */
export function createFakeChat({ accounts, getTime }) {
  const settings = { openingIntervals: null, isRefusingSockets: false };
  const connections = new Set();
  const availableIds = new Set();
  const getTimestamp = (offsetMs = 0) => new Date(getTime() + offsetMs).toISOString();
  const listIntervals = () =>
    settings.openingIntervals ?? [{ opens_at: getTimestamp(-DAY_MS), closes_at: getTimestamp(31 * DAY_MS) }];
  const isOpen = () =>
    listIntervals().some(({ opens_at, closes_at }) => opens_at <= getTimestamp() && getTimestamp() < closes_at);
  const store = createChatSessions({ getTimestamp, isOpen });

  const getUser = (token) => accounts.authenticate(token).rows.listRows("profiles")[0];
  const listConnections = (userId) => [...connections].filter(({ user }) => user.id === userId);
  const isCounsellorAvailable = () => [...connections].some(({ user }) => availableIds.has(user.id));
  const estimateWait = (position) => (isCounsellorAvailable() ? position * WAIT_PER_POSITION_S : null);

  function isSignedIn(token) {
    try {
      return Boolean(getUser(token));
    } catch {
      return false;
    }
  }

  function createQueueEvent(user) {
    if (user.role === "counsellor") {
      const items = store.listQueue().map(describeSession);
      return { type: "queue", is_available: availableIds.has(user.id), items, item_count: items.length };
    }
    const waitingSessions = store.sessions.filter(({ state }) => state === "waiting");
    const position = waitingSessions.findIndex((session) => isParticipant(user, session)) + 1;
    if (position === 0) return null;
    const session_id = waitingSessions[position - 1].id;
    return { type: "queued", session_id, position, wait_estimate_s: estimateWait(position), is_open: isOpen() };
  }

  function broadcastChanges() {
    for (const { user, stream } of connections) {
      store.sessions.forEach((session) => stream.sendSession(session));
      stream.sendQueueEvent(createQueueEvent(user));
    }
  }

  function applyEvent({ user, stream, send }, event) {
    const { type, session_id } = event;
    if (type === "heartbeat") {
      send({ type });
    } else if (type === "resume") {
      stream.sendSession(store.getOwnSession(user, session_id), { isAnswer: true, lastSequence: event.last_sequence });
    } else if (type === "typing") {
      const otherUser = store.getOwnSession(user, session_id)[user.role === "member" ? "counsellor" : "member"];
      listConnections(otherUser?.id).forEach((connection) => connection.send({ type, session_id }));
    } else if (type === "message") {
      const previousCount = store.getOwnSession(user, session_id).messages.length;
      const message = store.addMessage(user, event);
      if (message.sequence <= previousCount) send(message);
    } else if (type === "availability" && user.role === "counsellor") {
      availableIds[event.is_available ? "add" : "delete"](user.id);
      stream.sendQueueEvent(createQueueEvent(user), { isAnswer: true });
    } else {
      const runCommand = store.commands[user.role][type];
      if (!runCommand) throw new ChatError("forbidden");
      stream.sendSession(runCommand(user, event), { isAnswer: true });
    }
  }

  function handleEvent(connection, event) {
    connection.receivedEvents.push(event);
    if (!isSignedIn(connection.token)) return connection.close(4401);
    try {
      applyEvent(connection, event);
    } catch (error) {
      if (!(error instanceof ChatError)) throw error;
      const { type: event_type, session_id, client_id } = event;
      const { code, field } = error;
      connection.send({ type: "error", code, message: code, field, event_type, session_id, client_id });
    }
    return broadcastChanges();
  }

  function openSocket(_url, token) {
    const connection = createSocketPair({
      onEvent: (event) => handleEvent(connection, event),
      onClose: () => connections.delete(connection) && broadcastChanges(),
    });
    if (settings.isRefusingSockets || !isSignedIn(token)) {
      connection.close(1006);
      return connection.socket;
    }
    const user = getUser(token);
    const stream = createChatStream(user, connection.send);
    connections.add(Object.assign(connection, { user, token, stream, receivedEvents: [] }));

    const currentSessions = store.sessions.filter((session) => isCurrent(user, session));
    for (const session of currentSessions) {
      session.is_member_present ||= user.role === "member";
      stream.sendPausedSession(session);
    }
    connection.send({ type: "ready", session_ids: currentSessions.map(({ id }) => id), server_time: getTimestamp() });
    broadcastChanges();
    return connection.socket;
  }

  return {
    settings,
    sessions: store.sessions,
    openSocket,
    listConnections,

    getService: ({ token }) => ({
      ...PUBLIC_DETAILS,
      ...(token && getUser(token).role === "counsellor" && COUNSELLOR_DETAILS),
      is_open: isOpen(),
      opening_intervals: listIntervals(),
      is_counsellor_available: isCounsellorAvailable(),
      wait_estimate_s: estimateWait(store.listQueue().length + 1),
      server_time: getTimestamp(),
    }),

    expirePresence(userId) {
      for (const session of store.sessions) {
        if (session.member.id === userId) session.is_member_present = false;
        if (session.counsellor?.id === userId && session.state === "active") {
          store.returnToWaiting(session, "counsellor_disconnected");
        }
      }
      broadcastChanges();
    },
  };
}
