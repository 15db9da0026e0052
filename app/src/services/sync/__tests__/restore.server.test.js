import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { registerMember, setPassword } from "../../../../../dev/seed/accounts";
import { runServerCommand, startBackend } from "../../../../../dev/stack/backend";
import { createDatabaseIfMissing, dropDatabase } from "../../../../../dev/stack/database";
import { findFreePort } from "../../../../../dev/stack/network";
import { runCommand } from "../../../../../dev/stack/processes";
import { START_TIMEOUT_MS, startTestBackend } from "../../../../../dev/stack/testBackend";
import { TEST_PASSWORD, createWorryFields, launchDevice } from "../../../../../dev/testing/testDevice";
import { createDataServices } from "../../createDataServices";

const CREDENTIALS = { email: "sam@example.com", password: TEST_PASSWORD };

let originalBackend;
let restoredBackend;
let backupDirectory;
let apiUrl;

/** The restored server has another port, so requests are redirected as a load balancer would. */
async function fetchFromCurrentServer(request) {
  const { method, headers } = request;
  return fetch(apiUrl + new URL(request.url).pathname, { method, headers, body: await request.text() });
}

async function launchMember() {
  const { services, platform } = await launchDevice({
    fetch: fetchFromCurrentServer,
    createServices: createDataServices,
  });
  await services.auth.logIn(CREDENTIALS);
  await services.sync.syncNow();
  return { ...services, network: platform.network };
}

async function syncInOrder(...devices) {
  for (const { sync } of devices) await sync.syncNow();
}

async function restoreBackup(backupPath) {
  const databaseUrl = `${originalBackend.databaseUrl}_restored`;
  await createDatabaseIfMissing(databaseUrl);
  await runCommand("pg_restore", ["--exit-on-error", "--dbname", databaseUrl, backupPath]);
  await runServerCommand({ environment: { DATABASE_URL: databaseUrl } }, ["finish-restore"]);
  const { MEDIA_DIRECTORY } = originalBackend.environment;
  restoredBackend = await startBackend({ databaseUrl, port: await findFreePort(), environment: { MEDIA_DIRECTORY } });
  apiUrl = restoredBackend.apiUrl;
}

beforeAll(async () => {
  backupDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "fretless-backup-"));
  originalBackend = await startTestBackend();
  apiUrl = originalBackend.apiUrl;
  const account = await registerMember(originalBackend, {
    email: CREDENTIALS.email,
    nickname: "Sam",
    ageBand: "15-17",
  });
  await setPassword(account, TEST_PASSWORD);
}, START_TIMEOUT_MS);

afterAll(async () => {
  await restoredBackend?.stop();
  await originalBackend?.stop();
  await dropDatabase(`${originalBackend.databaseUrl}_restored`);
  await fs.rm(backupDirectory, { recursive: true });
});

test(
  "after a restore, devices upload the rows, edits and deletes that the backup lacked",
  async () => {
    const [phone, tablet] = [await launchMember(), await launchMember()];
    const editedWorry = await phone.store.saveRow("worries", createWorryFields({ title: "Before the backup" }));
    const deletedEntry = await phone.store.saveRow("journal_entries", { body: "Deleted after the backup" });
    const deletedFavourite = await phone.store.saveRow("favourites", { item_id: randomUUID() });
    await syncInOrder(phone, tablet);
    const backupPath = path.join(backupDirectory, "backup.dump");
    await runCommand("pg_dump", ["--format=custom", "--file", backupPath, originalBackend.databaseUrl]);

    await phone.store.saveRow("worries", { id: editedWorry.id, title: "Older edit" });
    await phone.store.saveRow("mood_entries", { mood: 2, logged_for: phone.clock.getToday() });
    await phone.store.saveRow("profiles", { nickname: "Sammy" });
    await phone.store.deleteRow("journal_entries", deletedEntry.id);
    await phone.store.deleteRow("favourites", deletedFavourite.id);
    await syncInOrder(phone, tablet);
    phone.network.setOnline(false);
    await phone.store.saveRow("journal_entries", { body: "Never synced" });
    await tablet.store.saveRow("worries", { id: editedWorry.id, title: "Newer edit" });
    await syncInOrder(tablet);

    await restoreBackup(backupPath);
    phone.network.setOnline(true);
    for (const { auth, sync } of [tablet, phone]) {
      await sync.syncNow();
      expect(auth.state.getState().signedOutReason).toBe("session_expired");
      await auth.logIn(CREDENTIALS);
      await sync.syncNow();
    }
    await syncInOrder(tablet);

    for (const { store } of [phone, tablet, await launchMember()]) {
      expect(store.getRows("worries")).toMatchObject([{ title: "Newer edit" }]);
      expect(store.getRows("mood_entries")).toMatchObject([{ mood: 2 }]);
      expect(store.getRows("journal_entries")).toMatchObject([{ body: "Never synced" }]);
      expect(store.getRows("favourites")).toEqual([]);
      expect(store.getProfile().nickname).toBe("Sammy");
      expect(store.getQueueSummary()).toEqual({ pendingCount: 0, flaggedItems: [] });
    }
  },
  START_TIMEOUT_MS,
);
