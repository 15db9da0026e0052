import { createWorryFields } from "../../../../../dev/testing/testDevice";
import {
  WORRY_ID,
  server,
  launchMember,
  launchMemberWithWorry,
  advanceTime,
  listServerRows,
  reconnect,
} from "./syncFixture";

describe("a rejected op", () => {
  /** The app validates as the server does, so the request is altered in transit to be invalid. */
  async function launchMemberWithFlaggedEdit() {
    const phone = await launchMemberWithWorry();
    phone.fetch.mockImplementationOnce(async (request) => {
      const body = (await request.text()).replace('"intensity":7', '"intensity":99');
      return server.fetch(new Request(request.url, { method: "POST", headers: request.headers, body }));
    });
    await phone.store.saveRow("worries", { id: WORRY_ID, notes: "Long notes" });
    await advanceTime(0);
    return phone;
  }

  test("is dropped and kept as a flagged item across a restart", async () => {
    const { store } = (await (await launchMemberWithFlaggedEdit()).restart()).services;

    expect(store.getRow("worries", WORRY_ID).notes).toBeNull();
    expect(store.getQueueSummary()).toMatchObject({
      pendingCount: 0,
      flaggedItems: [{ table: "worries", payload: { notes: "Long notes" }, error: { field: "intensity" } }],
    });
  });

  test("syncs once it is fixed", async () => {
    const { store } = await launchMemberWithFlaggedEdit();

    await store.fixFlaggedItem(store.getQueueSummary().flaggedItems[0].id, { intensity: 5 });
    await advanceTime(0);

    expect(listServerRows("worries")).toMatchObject([{ notes: "Long notes", intensity: 5 }]);
    expect(store.getQueueSummary().flaggedItems).toEqual([]);
  });

  test("stays flagged when the fix is invalid", async () => {
    const { store } = await launchMemberWithFlaggedEdit();

    const fix = store.fixFlaggedItem(store.getQueueSummary().flaggedItems[0].id, { title: "" });

    await expect(fix).rejects.toMatchObject({ field: "title" });
    expect(store.getQueueSummary().flaggedItems).toHaveLength(1);
  });

  test("can be discarded", async () => {
    const { store } = await launchMemberWithFlaggedEdit();

    await store.discardFlaggedItem(store.getQueueSummary().flaggedItems[0].id);

    expect(store.getQueueSummary().flaggedItems).toEqual([]);
  });
});

describe("an edit of a row that another device deleted", () => {
  const listFlaggedItems = ({ store }) => store.getQueueSummary().flaggedItems;

  async function syncOfflineEdit(fields) {
    const phone = await launchMemberWithWorry();
    const tablet = await launchMember();
    phone.network.setOnline(false);
    await phone.store.saveRow("worries", { id: WORRY_ID, ...fields });
    await tablet.store.deleteRow("worries", WORRY_ID);
    await tablet.sync.syncNow();
    await reconnect(phone);
    return phone;
  }

  test("is kept as a flagged item when it holds new words", async () => {
    const phone = await syncOfflineEdit({ notes: "Written on the bus" });

    expect(listFlaggedItems(phone)).toMatchObject([
      { payload: { notes: "Written on the bus" }, error: { code: "row_deleted" } },
    ]);
  });

  test("leaves none of the row's text on the device when it holds no new words", async () => {
    const phone = await syncOfflineEdit({ status: "resolved" });

    expect([...phone.platform.keyValueStorage.values.values()].join()).not.toContain("Exam stress");
  });

  test("syncs as a new row once it is saved again", async () => {
    const phone = await syncOfflineEdit({ notes: "Written on the bus" });

    await phone.store.fixFlaggedItem(listFlaggedItems(phone)[0].id);
    await phone.sync.syncNow();

    expect(listServerRows("worries")).toMatchObject([{ title: "Exam stress", notes: "Written on the bus" }]);
  });

  test("is flagged when it is saved after the delete was pulled", async () => {
    const phone = await syncOfflineEdit({ status: "resolved" });

    await phone.store.saveRow("worries", createWorryFields({ id: WORRY_ID, notes: "Saved too late" }));
    await phone.sync.syncNow();

    expect(listFlaggedItems(phone)).toMatchObject([{ payload: { notes: "Saved too late" } }]);
  });
});
