import { AppError } from "../../entities/AppError";

const ANSWER_TIMEOUT_MS = 10_000;

const ANSWER_TYPES = {
  start: "session",
  accept: "session",
  risk_flag: "session",
  availability: "queue",
  requeue: "returned_to_waiting",
  close: "closed",
};

/** Promises for server events. Each rejects with an AppError: the server's code, "timeout" or "network_failed". */
export function createRequests({ connection }) {
  const waiters = new Set();

  function waitForEvent(isMatch) {
    return new Promise((resolve, reject) => {
      const settle = (callback) => (value) => {
        clearTimeout(timer);
        waiters.delete(waiter);
        callback(value);
      };
      const waiter = { isMatch, resolve: settle(resolve), reject: settle(reject) };
      const rejectOnTimeout = () => waiter.reject(new AppError("timeout", `no chat event in ${ANSWER_TIMEOUT_MS} ms`));
      const timer = setTimeout(rejectOnTimeout, ANSWER_TIMEOUT_MS);
      waiters.add(waiter);
    });
  }

  return {
    waitForEvent,

    /** Sends `request` and resolves with its answer. It is never repeated on a later socket. */
    async sendRequest(request) {
      if (!connection.send(request)) throw new AppError("network_failed", `no socket for event "${request.type}"`);
      const answer = await waitForEvent(
        ({ type, event_type, session_id }) =>
          (type === "error" ? event_type === request.type : type === ANSWER_TYPES[request.type]) &&
          (!request.session_id || session_id === request.session_id),
      );
      if (answer.type === "error") throw new AppError(answer.code, answer.message);
      return answer;
    },

    handleEvent(event) {
      for (const waiter of [...waiters]) if (waiter.isMatch(event)) waiter.resolve(event);
    },

    rejectAll() {
      for (const waiter of [...waiters]) waiter.reject(new AppError("network_failed", "the chat socket closed"));
    },
  };
}
