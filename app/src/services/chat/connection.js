import { getBackoffMs } from "../backoff";
import { createTimers } from "./timers";

const HEARTBEAT_INTERVAL_MS = 5_000;
const IDLE_TIMEOUT_MS = 15_000;
const MIN_BACKOFF_MS = 500;
// Well below the server's presence lease of 20 s, so that a counsellor keeps their chats through a short outage.
const MAX_BACKOFF_MS = 8_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

function parseEvent(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/**
 * Keeps one socket open between `open()` and `close()`, with a heartbeat and reconnection.
 *
 * @param {object} dependencies
 * @param {(event: object) => void} dependencies.onEvent
 * @param {() => void} dependencies.onDisconnect called when a socket or an attempt to open one ends
 * @param {() => void} dependencies.onHandshakeFailure the cause can be a refused token, which a socket cannot report
 * @param {(token: string) => void} dependencies.onUnauthorized
 */
export function createConnection({
  url,
  getToken,
  platform,
  onEvent,
  onDisconnect,
  onHandshakeFailure,
  onUnauthorized,
}) {
  const timers = createTimers();
  let subscriptions = null;
  let socket = null;
  let isReady = false;
  let failureCount = 0;

  function send(event) {
    if (isReady) socket.send(JSON.stringify(event));
    return isReady;
  }

  function scheduleHeartbeat() {
    timers.set("heartbeat", HEARTBEAT_INTERVAL_MS, () => {
      send({ type: "heartbeat" });
      scheduleHeartbeat();
    });
  }

  function discardSocket() {
    timers.clearAll();
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
    isReady = false;
    onDisconnect();
  }

  function scheduleReconnect() {
    discardSocket();
    failureCount += 1;
    timers.set("reconnect", getBackoffMs(failureCount, MIN_BACKOFF_MS, MAX_BACKOFF_MS), connect);
  }

  function handleMessage({ data }) {
    timers.set("idle", IDLE_TIMEOUT_MS, scheduleReconnect);
    const event = parseEvent(data);
    if (event?.type === "ready") {
      isReady = true;
      scheduleHeartbeat();
    }
    // Not reset at `ready`, so that a server that accepts sockets and then drops them still gets the backoff.
    if (event?.type === "heartbeat") failureCount = 0;
    if (event) onEvent(event);
  }

  function handleClose(code, token) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      close();
      onUnauthorized(token);
      return;
    }
    if (!isReady) onHandshakeFailure();
    scheduleReconnect();
  }

  function connect() {
    discardSocket();
    if (!platform.network.isOnline()) return;
    const token = getToken();
    socket = platform.openSocket(url, token);
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => handleClose(code, token);
    timers.set("idle", IDLE_TIMEOUT_MS, scheduleReconnect);
  }

  function skipBackoff() {
    if (subscriptions && !socket) connect();
  }

  function close() {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = null;
    failureCount = 0;
    discardSocket();
  }

  return {
    /** Returns false, and sends nothing, until the server has sent `ready`. */
    send,
    skipBackoff,
    close,

    open() {
      if (subscriptions) return;
      subscriptions = [
        // A socket survives an "offline" report, which can be wrong on a weak connection, but not a change of network.
        platform.network.subscribe((isOnline) => isOnline && connect()),
        platform.appState.subscribe((isActive) => isActive && skipBackoff()),
      ];
      connect();
    },
  };
}
