import { sendMessage, test } from "../support/chat";
import { getButton, pressButton } from "../support/controls";
import { expect, setOffline } from "../support/test";

const TABLET = { hasTabletLayout: true };

/** Returns the client of a member whose chat opened `minuteCount` minutes ago. */
async function addWaitingMember({ fretless, chatUsers }, nickname, ageBand, minuteCount) {
  const member = await chatUsers.connectWaitingMember(nickname, ageBand);
  await fretless.queryDatabase("UPDATE chat_sessions SET opened_at = now() - make_interval(mins => $2) WHERE id = $1", [
    member.sessionId,
    minuteCount,
  ]);
  return member;
}

test("console with an empty queue", async ({ fretless, capture }) => {
  const { page } = await fretless.openCounsellor();
  await expect(page.getByText("The queue is empty")).toBeVisible();
  await capture(page, "queue-empty", TABLET);
  await setOffline(page, true);
  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await capture(page, "queue-offline");
});

test("console on a phone", async ({ fretless, chatUsers, capture }) => {
  const fixtures = { fretless, chatUsers };
  await addWaitingMember(fixtures, "Jay", "12-14", 11);
  await addWaitingMember(fixtures, "Mo", "18-25", 4);
  await addWaitingMember(fixtures, "Riley-with-a-very-long-name-30", "15-17", 1);
  const sam = await chatUsers.connectWaitingMember("Sam");
  await sam.sendMessage(sam.sessionId, "exams start monday and i cant sleep");
  const { page } = await fretless.openCounsellor();
  await page.getByRole("switch", { name: "Available for chats" }).click();

  await pressButton(page, "Accept Sam");
  await pressButton(page, "Saved replies");
  await capture(page, "saved-replies");
  await pressButton(page, /^Welcome/);
  await pressButton(page, "Send");
  await capture(page, "session");
  await page.getByRole("switch", { name: "Risk flag" }).click();
  await expect(page.getByText("Tell the supervisor on duty.")).toBeVisible();
  await capture(page, "escalation-steps");
  await pressButton(page, "Back to the chat");
  await pressButton(page, "Hand back");
  await capture(page, "hand-back");
  await pressButton(page, "Cancel");

  await pressButton(page, "Back");
  await sam.sendMessage(sam.sessionId, "i dont know where to start");
  await expect(getButton(page, /^Sam, .*1 unread$/)).toBeVisible();
  await capture(page, "queue");

  await pressButton(page, /^Sam, /);
  sam.send({ type: "end", session_id: sam.sessionId });
  await expect(page.getByText("Sam ended the chat")).toBeVisible();
  await capture(page, "session-ended");
  await pressButton(page, "Close with a note");
  await pressButton(page, "Save and close");
  await expect(page.getByText(/^Risk is flagged/)).toBeVisible();
  await capture(page, "close-note");
});

test("console on a tablet", async ({ fretless, chatUsers, capture }) => {
  const members = [];
  for (const nickname of ["Jay", "Mo", "Sam"]) members.push(await chatUsers.connectWaitingMember(nickname));
  await addWaitingMember({ fretless, chatUsers }, "Riley", "18-25", 12);
  const [jay, , sam] = members;
  const page = await fretless.openDevice(await fretless.createCounsellor(), { viewport: { width: 1024, height: 768 } });
  await page.getByRole("switch", { name: "Available for chats" }).click();
  for (const nickname of ["Jay", "Mo", "Sam"]) {
    await pressButton(page, `Accept ${nickname}`);
    await expect(page.getByRole("textbox", { name: `Message ${nickname}` })).toBeVisible();
  }
  await sendMessage(page, "Hi Sam, I’m Maya. Take your time. What’s going on for you tonight?");
  await sam.takeEvent("message");
  await sam.sendMessage(sam.sessionId, "exams start monday and i cant sleep");
  await jay.sendMessage(jay.sessionId, "are you there");
  await page.getByRole("switch", { name: "Risk flag" }).click();
  await pressButton(page, "Back to the chat");
  await capture(page, "three-chats", TABLET);
});
