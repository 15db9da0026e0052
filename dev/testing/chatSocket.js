import { WebSocket } from "ws";

/** Opens the real server's chat socket from Node, with the header that a phone sends. */
export function openChatSocket({ apiUrl, token }) {
  return new WebSocket(`${apiUrl.replace(/^http/, "ws")}/chat/socket`, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
