import { createChatClient } from "../../dev/testing/chatClient";
import { openChatSocket } from "../../dev/testing/chatSocket";
import { test as chatTest } from "../support/chat";
import { fillField, getButton, pressButton } from "../support/controls";
import { openSettingsPage, SAFETY_PLAN, switchAppAndReturn, typeWorry } from "../support/safety";
import { PASSWORD, readSharedFile } from "../support/settings";
import { expect, getDayBeforeToday, requestApi, test } from "../support/test";

const MEMBER_TABLES = ["accounts", "worries", "mood_entries", "journal_entries", "goals", "safety_plans"];

async function countRows(fretless, userId) {
  const selects = MEMBER_TABLES.map((table) => `SELECT 1 FROM ${table} WHERE user_id = $1`);
  return (await fretless.queryDatabase(selects.join(" UNION ALL "), [userId])).length;
}

const listAccountKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("account/")));

test("acceptance check 12: Delete account", async ({ fretless, backend }) => {
  const rows = {
    worries: [{ title: "Exam stress" }],
    mood_entries: [{ logged_for: getDayBeforeToday(0) }],
    journal_entries: [{ body: "Dear diary" }],
    goals: [{ title: "Bed by ten" }],
    safety_plans: [SAFETY_PLAN],
  };
  const { account, page } = await fretless.openMember({ password: PASSWORD, rows });
  const otherPage = await fretless.openDevice(account);
  expect(await countRows(fretless, account.userId)).toBe(6);

  await openSettingsPage(page, "Delete account");
  await expect(page.getByText(/keeps each chat.* for 90 days/)).toBeVisible();
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete for good");

  await expect(page.getByText(/Your account has been deleted/)).toBeVisible();
  expect(await countRows(fretless, account.userId)).toBe(0);
  await expect(
    requestApi(backend, "POST", "/auth/login", { email: account.email, password: PASSWORD }),
  ).rejects.toMatchObject({ code: "invalid_credentials" });
  await switchAppAndReturn(otherPage);
  await expect(getButton(otherPage, "Sign in")).toBeVisible();
  await expect.poll(() => listAccountKeys(page)).toEqual([]);
  await expect.poll(() => listAccountKeys(otherPage)).toEqual([]);
});

test("the export holds the server's data, an unsynced change and a draft", async ({ fretless, backend }) => {
  const { account, page } = await fretless.openMember({ rows: { journal_entries: [{ body: "Dear diary" }] } });
  await page.route(`${backend.apiUrl}/sync`, (route) => route.abort());
  await typeWorry(page, "Only a draft");
  await pressButton(page, "Back");
  await openSettingsPage(page, /^Sam, Age/);
  await fillField(page, "Nickname", "Riley");
  await pressButton(page, "Save");
  await pressButton(page, "Export my data");

  expect(JSON.parse(await readSharedFile(page, "Export everything"))).toMatchObject({
    account: { email: account.email },
    chats: [],
    profiles: [{ nickname: "Sam" }],
    journal_entries: [{ body: "Dear diary" }],
    device_data: {
      unsynced_changes: expect.arrayContaining([
        expect.objectContaining({ table: "profiles", payload: expect.objectContaining({ nickname: "Riley" }) }),
      ]),
      drafts: { "worry/new": { title: "Only a draft" } },
    },
  });
});

chatTest("the export holds a chat", async ({ fretless }) => {
  const account = await fretless.createMember();
  const client = createChatClient(openChatSocket(account));
  await client.takeEvent("ready");
  const sessionId = await client.startChat();
  await client.sendMessage(sessionId, "I can’t sleep");
  await client.request({ type: "end", session_id: sessionId }, "closed");
  client.close();
  const page = await fretless.openDevice(account);
  await openSettingsPage(page, "Export my data");

  expect(JSON.parse(await readSharedFile(page, "Export everything")).chats).toMatchObject([
    { messages: [{ sender_role: "member", body: "I can’t sleep" }] },
  ]);
});
