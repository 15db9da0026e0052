import { randomUUID } from "node:crypto";

/**
 * The other side of a chat in a test, on a socket of the fake server or of the `ws` package. `takeEvent(type, isMatch)`
 * resolves with the oldest matching event that has not been taken, and `closed` with the close code.
 */
export function createChatClient(socket) {
  const events = [];
  const takenEvents = new Set();
  let waiters = [];

  socket.onmessage = ({ data }) => {
    events.push(JSON.parse(data));
    waiters = waiters.filter((tryResolve) => !tryResolve());
  };
  // A failed handshake also closes the socket, which `closed` reports.
  socket.onerror = () => {};
  const closed = new Promise((resolve) => (socket.onclose = ({ code }) => resolve(code)));

  function takeEvent(type, isMatch = () => true) {
    return new Promise((resolve) => {
      function tryResolve() {
        const event = events.find((other) => other.type === type && !takenEvents.has(other) && isMatch(other));
        if (!event) return false;
        takenEvents.add(event);
        resolve(event);
        return true;
      }
      if (!tryResolve()) waiters.push(tryResolve);
    });
  }

  const send = (event) => socket.send(JSON.stringify(event));

  /** Sends `event` and resolves with the first later event of `answerType` for the same session. */
  function request(event, answerType, isMatch = () => true) {
    const earlierEvents = new Set(events);
    send(event);
    const isSameSession = ({ session_id }) => !event.session_id || session_id === event.session_id;
    return takeEvent(answerType, (answer) => !earlierEvents.has(answer) && isSameSession(answer) && isMatch(answer));
  }

  return {
    events,
    closed,
    send,
    request,
    takeEvent,
    close: () => socket.close(),
    startChat: async () => (await request({ type: "start" }, "session")).session_id,
    acceptChat: (session_id) => request({ type: "accept", session_id }, "session"),
    listMessageBodies: () => events.filter(({ type }) => type === "message").map(({ body }) => body),
    sendMessage: (session_id, body, client_id = randomUUID()) =>
      request({ type: "message", session_id, client_id, body }, "message", (answer) => answer.client_id === client_id),
  };
}
