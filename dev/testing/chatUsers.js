import { randomUUID } from "node:crypto";
import { FAKE_API_URL } from "../fakeServer";
import { createChatClient } from "./chatClient";

/** Adds an account to the fake `server`, and returns its token. */
export async function addSignedInUser(server, profile) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  server.addAccount({ ...credentials, age_band: "15-17", ...profile });
  const request = new Request(`${FAKE_API_URL}/auth/login`, {
    method: "POST",
    body: JSON.stringify(credentials),
  });
  return (await (await server.fetch(request)).json()).token;
}

async function connectUser(server, profile) {
  const client = createChatClient(server.chat.openSocket("", await addSignedInUser(server, profile)));
  await client.takeEvent("ready");
  return client;
}

/** Returns the chat client of a new counsellor who is available. */
export async function connectCounsellor(server, nickname = "Alex") {
  const client = await connectUser(server, { nickname, role: "counsellor" });
  await client.request({ type: "availability", is_available: true }, "queue", (queue) => queue.is_available);
  return client;
}

/** Returns the chat client of a new member who is in the queue, with its `sessionId`. */
export async function connectWaitingMember(server, nickname) {
  const client = await connectUser(server, { nickname });
  return { ...client, sessionId: await client.startChat() };
}
