import { HttpError } from "../../../../../dev/fakeServer";
import { createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const CHATS = [{ messages: [{ sender_role: "member", body: "Hi" }] }];

async function launchExportDevice() {
  const device = await launchSignedInDevice();
  device.server.setRoute("GET /export", () => ({ chats: CHATS }));
  return device;
}

async function readExport({ services, platform }) {
  await services.exporter.shareData();
  return JSON.parse(platform.sharing.sharedFiles[0].text);
}

it("regression case 24: has written parseable JSON before sharing", async () => {
  expect(await readExport(await launchExportDevice())).toEqual({
    chats: CHATS,
    device_data: { unsynced_changes: [], flagged_items: [], drafts: {} },
  });
});

it("includes unsynced changes and drafts", async () => {
  const device = await launchExportDevice();
  device.server.setRoute("POST /sync", () => {
    throw new HttpError(503, "unavailable");
  });
  await device.services.store.saveRow("worries", createWorryFields({ title: "Not synced" }));
  await device.services.drafts.setValue("journal/new", { body: "Half a thought" });

  expect((await readExport(device)).device_data).toMatchObject({
    unsynced_changes: [{ table: "worries", payload: { title: "Not synced" } }],
    drafts: { "journal/new": { body: "Half a thought" } },
  });
});

it("includes flagged items", async () => {
  const device = await launchExportDevice();
  device.server.setRoute("POST /sync", ({ body }) => ({
    results: body.ops.map(({ id }) => ({ id, status: "rejected", error: { code: "validation_failed" } })),
    changes: [],
    sync_cursor: body.sync_cursor,
    has_more: false,
    server_time: new Date().toISOString(),
  }));
  await device.services.store.saveRow("worries", createWorryFields({ title: "Refused" }));
  await device.services.sync.syncNow();

  expect((await readExport(device)).device_data.flagged_items).toMatchObject([{ payload: { title: "Refused" } }]);
});

it("removes the file after sharing", async () => {
  const device = await launchExportDevice();
  await readExport(device);
  expect(device.platform.files.entries.size).toBe(0);
});

it("removes the file when sharing fails", async () => {
  const { services, platform } = await launchExportDevice();
  platform.sharing.shareFile = () => Promise.reject(new Error("no activity"));
  await expect(services.exporter.shareSummary("<p>Hi</p>")).rejects.toMatchObject({ code: "sharing_failed" });
  expect(platform.files.entries.size).toBe(0);
});

it("removes a file at the next launch when the app was killed while sharing", async () => {
  const device = await launchExportDevice();
  await new Promise((resolve) => {
    device.platform.sharing.shareFile = () => new Promise(() => resolve());
    device.services.exporter.shareData();
  });
  expect(device.platform.files.entries.size).toBe(1);

  expect((await device.restart()).platform.files.entries.size).toBe(0);
});
