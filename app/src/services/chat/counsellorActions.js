import { AppError } from "../../entities/AppError";
import { getNextUnsentMessage } from "../../entities/chat";
import { normaliseText } from "../../entities/text";

/** The key of a session's close note in `state.drafts`. */
export const getNoteDraftKey = (sessionId) => `note/${sessionId}`;

/** Each action resolves once the server has confirmed it, and otherwise rejects with an AppError. */
export function createCounsellorActions({ store, requests: { sendRequest } }) {
  function requireEmptyOutbox(sessionId) {
    if (getNextUnsentMessage(store.getSession(sessionId))) {
      throw new AppError("messages_unsent", `session ${sessionId} has unacknowledged messages`);
    }
  }

  return {
    setAvailability: (is_available) => sendRequest({ type: "availability", is_available }),
    acceptChat: (session_id) => sendRequest({ type: "accept", session_id }),
    setRiskFlag: (session_id, risk_flag) => sendRequest({ type: "risk_flag", session_id, risk_flag }),

    async requeueChat(session_id) {
      requireEmptyOutbox(session_id);
      await sendRequest({ type: "requeue", session_id });
    },

    async closeChat(session_id, note) {
      requireEmptyOutbox(session_id);
      await sendRequest({ type: "close", session_id, note: normaliseText(note) || null });
      store.removeSession(session_id);
      store.setDraft(getNoteDraftKey(session_id), "");
    },
  };
}
