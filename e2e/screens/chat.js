import { acceptNextChat, joinQueue, sendMessage, test } from "../support/chat";
import { getButton, openTab, pressButton } from "../support/controls";
import { expect, setOffline } from "../support/test";

const HOUR_MS = 3_600_000;

/** Opens a member's device. `cutSocket()` closes its chat socket and refuses every later one. */
async function openMemberWithSocketControl(fretless) {
  let isCut = false;
  const routes = [];
  const prepare = (context) =>
    context.routeWebSocket(/\/chat\/socket$/, (route) => {
      routes.push(route);
      return isCut ? route.close({ code: 1013 }) : route.connectToServer();
    });
  const page = await fretless.openDevice(await fretless.createMember(), { prepare });
  const cutSocket = () => {
    isCut = true;
    return routes.at(-1)?.close({ code: 1013 });
  };
  return { page, cutSocket };
}

test("chat tab without a chat", async ({ fretless, capture }) => {
  const { page, cutSocket } = await openMemberWithSocketControl(fretless);
  await openTab(page, "Chat");
  await expect(page.getByText("Nobody is available just now")).toBeVisible();
  await capture(page, "tab-nobody-available");
  await pressButton(page, "Start a chat");
  await capture(page, "before-chat");
  await cutSocket();
  await pressButton(page, "Join the queue");
  await expect(page.getByText("We can’t reach chat")).toBeVisible();
  await capture(page, "before-chat-refused");
  await page.route("**/service", (route) => route.abort());
  await pressButton(page, "Back");
  await expect(getButton(page, "Try again")).toBeVisible();
  await capture(page, "tab-unreachable");
  await setOffline(page, true);
  await expect(page.getByText("You’re offline – call instead")).toBeVisible();
  await capture(page, "tab-offline");
});

test("chat tab outside opening hours", async ({ fretless, capture }) => {
  const { page } = await fretless.openMember();
  const tomorrow = new Date().setHours(24, 0, 0, 0);
  const opening_intervals = [0, 1, 2, 4, 5].map((dayIndex) => ({
    opens_at: new Date(tomorrow + (dayIndex * 24 + 17) * HOUR_MS).toISOString(),
    closes_at: new Date(tomorrow + (dayIndex * 24 + 25) * HOUR_MS).toISOString(),
  }));
  await page.route("**/service", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), is_open: false, opening_intervals } });
  });
  await openTab(page, "Chat");
  await expect(page.getByText("Chat is closed right now")).toBeVisible();
  await capture(page, "tab-closed");
  await page.getByText("Times are in your time zone.").evaluate((element) => element.scrollIntoView());
  await capture(page, "tab-closed-hours");
});

test("waiting", async ({ fretless, chatUsers, capture }) => {
  const counsellor = await chatUsers.connectCounsellor();
  const otherMember = await chatUsers.connectWaitingMember("Jay");
  const { page } = await fretless.openMember();
  await openTab(page, "Chat");
  await expect(page.getByText("A counsellor is online")).toBeVisible();
  await capture(page, "tab-available");
  await joinQueue(page);
  await expect(page.getByText(/You can start writing/)).toContainText("The wait is");
  await capture(page, "waiting");
  await pressButton(page, "Back");
  await capture(page, "tab-waiting");
  await pressButton(page, "Back to your chat");
  counsellor.send({ type: "availability", is_available: false });
  await expect(page.getByText("No counsellor is available just now")).toBeVisible();
  await capture(page, "waiting-phone-line");

  await otherMember.request({ type: "end", session_id: otherMember.sessionId }, "closed");
  await pressButton(page, "Breathe while you wait");
  const { items } = await counsellor.takeEvent("queue", (queue) => queue.items[0]?.member_nickname === "Sam");
  await counsellor.acceptChat(items[0].session_id);
  await expect(getButton(page, "Go to your chat")).toBeVisible();
  await capture(page, "joined-while-breathing");
});

test("conversation", async ({ fretless, chatUsers, capture }) => {
  const counsellor = await chatUsers.connectCounsellor();
  const { page } = await fretless.openMember();
  await joinQueue(page);
  const session_id = await acceptNextChat(counsellor);
  await counsellor.sendMessage(session_id, "Hi Sam, I’m Alex. Take your time. What’s going on for you tonight?");
  await sendMessage(page, "exams start monday and i cant sleep");
  await sendMessage(page, "i keep thinking im going to let everyone down");
  await counsellor.takeEvent("message", ({ sequence }) => sequence === 3);
  await counsellor.sendMessage(
    session_id,
    "That sounds like a lot to carry on your own. I’m really glad you messaged.",
  );
  counsellor.send({ type: "typing", session_id });
  await capture(page, "conversation");

  counsellor.send({ type: "risk_flag", session_id, risk_flag: true });
  await expect(getButton(page, "Call 000")).toBeVisible();
  await capture(page, "conversation-risk");
  counsellor.send({ type: "risk_flag", session_id, risk_flag: false });
  counsellor.send({ type: "requeue", session_id });
  await expect(page.getByText("Your counsellor is passing you to someone else")).toBeVisible();
  await capture(page, "conversation-returned");

  await counsellor.acceptChat(session_id);
  await expect(getButton(page, "End chat")).toBeVisible();
  await pressButton(page, "Back");
  await counsellor.sendMessage(session_id, "I’m still here. There’s no rush.");
  await expect(page.getByRole("tab", { name: "Chat, 1 new message" })).toBeVisible();
  await capture(page, "tab-active");
  await pressButton(page, "Back to your chat");
  await pressButton(page, "End chat");
  await capture(page, "end-confirmation");
  await pressButton(page, "Yes, end chat");
  await capture(page, "ended");
});

test("conversation on a lost connection", async ({ fretless, chatUsers, capture }) => {
  const counsellor = await chatUsers.connectCounsellor();
  const { page, cutSocket } = await openMemberWithSocketControl(fretless);
  await joinQueue(page);
  await counsellor.sendMessage(await acceptNextChat(counsellor), "Hi Sam. What’s going on for you?");
  await expect(page.getByText("Hi Sam.")).toBeVisible();
  await cutSocket();
  await sendMessage(page, "sorry, bad signal on the bus");
  await expect(getButton(page, "Not sent yet. Retry")).toBeVisible();
  await sendMessage(page, "are you still there?");
  await capture(page, "conversation-reconnecting");
  await setOffline(page, true);
  await page.getByRole("textbox").fill("a long message ".repeat(140));
  await capture(page, "conversation-offline-long-draft");
});
