import pg from "pg";
import { createChatClient } from "../../dev/testing/chatClient";
import { openChatSocket } from "../../dev/testing/chatSocket";
import { openTab, pressButton } from "./controls";
import { test as baseTest, expect } from "./test";

const HEARTBEAT_INTERVAL_MS = 5_000;
const LOCK_TIMEOUT_MS = 900_000;

export const test = baseTest.extend({
  /** The queue and availability are common to the whole server, so chat tests take turns, each on empty chat tables. */
  exclusiveQueue: [
    async ({ backend }, use) => {
      const client = new pg.Client(backend.databaseUrl);
      await client.connect();
      await client.query("SELECT pg_advisory_lock(hashtext('e2e chat queue'))");
      await client.query("DELETE FROM chat_messages; DELETE FROM chat_sessions; DELETE FROM chat_presence");
      await use();
      await client.end();
    },
    { auto: true, timeout: LOCK_TIMEOUT_MS },
  ],

  /** Users who chat without a browser. Each method returns a client from dev/testing/chatClient.js. */
  async chatUsers({ fretless }, use) {
    const clients = [];
    const sendHeartbeats = () => clients.forEach((client) => client.send({ type: "heartbeat" }));
    const interval = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);

    async function connect(account) {
      const client = createChatClient(openChatSocket(account));
      await client.takeEvent("ready");
      clients.push(client);
      return client;
    }

    await use({
      async connectCounsellor(nickname = "Alex") {
        const client = await connect(await fretless.createCounsellor({ nickname }));
        await client.request({ type: "availability", is_available: true }, "queue", (queue) => queue.is_available);
        return client;
      },
      async connectWaitingMember(nickname, ageBand) {
        const client = await connect(await fretless.createMember({ nickname, ageBand, isOnboarded: false }));
        return { ...client, sessionId: await client.startChat() };
      },
    });
    clearInterval(interval);
    clients.forEach((client) => client.close());
  },
});

export async function joinQueue(page) {
  await openTab(page, "Chat");
  await pressButton(page, "Start a chat");
  await pressButton(page, "Join the queue");
  await expect(page.getByRole("textbox", { name: "Write a message" })).toBeVisible();
}

/** Accepts the longest wait for a counsellor's `client`, and returns its session id. */
export async function acceptNextChat(client) {
  const { items } = await client.takeEvent("queue", (queue) => queue.items.length > 0);
  return (await client.acceptChat(items[0].session_id)).session_id;
}

export async function sendMessage(page, text) {
  await page.getByRole("textbox").fill(text);
  await pressButton(page, "Send");
}

/** Locates the bubbles of a transcript. Each is labelled "<sender>: <text>". */
export function getBubbles(page) {
  return page.getByRole("group", { name: /^[^:]+: / });
}
