// A promise, because Jest's fake timers also replace `queueMicrotask`.
const defer = (callback) => Promise.resolve().then(callback);

/**
 * Returns the two ends of a WebSocket. `socket` has the part of the client interface that the app uses, and
 * `isMuted`, which discards the frames that the server sends.
 */
export function createSocketPair({ onEvent, onClose }) {
  let isOpen = true;

  function close(code = 1000) {
    if (!isOpen) return;
    isOpen = false;
    defer(() => {
      onClose();
      socket.onclose?.({ code });
    });
  }

  function send(event) {
    const data = JSON.stringify(event);
    if (isOpen && !socket.isMuted) defer(() => socket.onmessage?.({ data }));
  }

  const socket = { isMuted: false, close, send: (data) => isOpen && defer(() => onEvent(JSON.parse(data))) };
  return { socket, send, close };
}
