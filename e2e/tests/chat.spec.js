import { acceptNextChat, getBubbles, joinQueue, sendMessage, test } from "../support/chat";
import { getButton, openTab, pressButton } from "../support/controls";
import { expect, getDayBeforeToday, setOffline } from "../support/test";

async function openChat(fretless) {
  const member = await fretless.openMember({ nickname: "Sam" });
  const counsellor = await fretless.openCounsellor({ nickname: "Alex" });
  await counsellor.page.getByRole("switch", { name: "Available for chats" }).click();
  await joinQueue(member.page);
  await pressButton(counsellor.page, "Accept Sam");
  await expect(member.page.getByRole("heading", { name: "Alex", exact: true })).toBeVisible();
  return { member, counsellor };
}

test("acceptance check 9: Member starts a chat and the counsellor accepts in the console", async ({ fretless }) => {
  const { member, counsellor } = await openChat(fretless);

  await sendMessage(member.page, "i cant sleep");
  await expect(getBubbles(counsellor.page)).toHaveText(["i cant sleep"]);
  await sendMessage(counsellor.page, "I’m here. Take your time.");
  await expect(getBubbles(member.page)).toHaveText(["i cant sleep", "I’m here. Take your time."]);
  await pressButton(member.page, "End chat");
  await pressButton(member.page, "Yes, end chat");

  await expect(member.page.getByText("You ended the chat")).toBeVisible();
  await expect(counsellor.page.getByText("Sam ended the chat")).toBeVisible();
  expect(
    await fretless.queryDatabase("SELECT state FROM chat_sessions WHERE member_id = $1", [member.account.userId]),
  ).toEqual([{ state: "closed" }]);
});

test("acceptance check 10: Counsellor account tries to open a member's mood data", async ({ fretless, backend }) => {
  const member = await fretless.openMember({
    rows: { mood_entries: [{ mood: 2, note: "Private mood note", logged_for: getDayBeforeToday(0) }] },
  });
  const { account, page } = await fretless.openCounsellor();
  await joinQueue(member.page);
  await pressButton(page, "Accept Sam");
  await expect(page.getByRole("textbox", { name: "Message Sam" })).toBeVisible();

  const requestStatus = (method, path) =>
    page.evaluate(
      async ([url, options]) => (await fetch(url, options)).status,
      [
        backend.apiUrl + path,
        {
          method,
          headers: { Authorization: `Bearer ${account.token}`, "Content-Type": "application/json" },
          body: method === "POST" ? JSON.stringify({ sync_cursor: null, ops: [] }) : undefined,
        },
      ],
    );
  expect(await requestStatus("GET", "/mood-entries")).toBe(403);
  expect(await requestStatus("GET", `/mood-entries/${member.account.rows.mood_entries[0].id}`)).toBe(403);
  expect(await requestStatus("POST", "/sync")).toBe(403);
  await pressButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Queue" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await expect(page.getByText("Private mood note")).toHaveCount(0);
});

test("messages written offline arrive once and in order on both sides", async ({ fretless }) => {
  const { member, counsellor } = await openChat(fretless);

  await setOffline(member.page, true);
  await expect(member.page.getByText("Reconnecting…").last()).toBeVisible();
  for (const text of ["A", "B", "C"]) await sendMessage(member.page, text);
  await setOffline(member.page, false);

  await expect(getBubbles(counsellor.page)).toHaveText(["A", "B", "C"]);
  await expect(getBubbles(member.page)).toHaveText(["A", "B", "C"]);
  await expect(member.page.getByText(/^Sent \d/)).toBeVisible();
});

test("a restarted app finds its chat, though the device stores none of it", async ({ fretless, chatUsers }) => {
  const counsellor = await chatUsers.connectCounsellor();
  const { page } = await fretless.openMember();
  await joinQueue(page);
  const sessionId = await acceptNextChat(counsellor);
  await sendMessage(page, "private question");
  await counsellor.takeEvent("message");
  await counsellor.sendMessage(sessionId, "private answer");
  await page.getByRole("textbox").fill("private draft");

  await page.reload();
  await openTab(page, "Chat, 1 new message");
  await pressButton(page, "Back to your chat");

  await expect(getBubbles(page)).toHaveText(["private question", "private answer"]);
  expect(await page.evaluate(() => JSON.stringify(window.localStorage))).not.toContain("private ");
});

test("the newest message, the box and Send stay in view at keyboard height", async ({ fretless, chatUsers }) => {
  const counsellor = await chatUsers.connectCounsellor();
  const { page } = await fretless.openMember();
  await joinQueue(page);
  const session_id = await acceptNextChat(counsellor);
  for (let number = 1; number <= 25; number += 1) await counsellor.sendMessage(session_id, `Message ${number}`);
  await expect(page.getByText("Message 25")).toBeInViewport();

  await page.setViewportSize({ width: 320, height: 300 });
  await expect(page.getByText("Message 25")).toBeInViewport();
  counsellor.send({ type: "risk_flag", session_id, risk_flag: true });

  await expect(getButton(page, "Call 000")).toBeVisible();
  await expect(page.getByRole("textbox")).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Send")).toBeInViewport({ ratio: 1 });
});
