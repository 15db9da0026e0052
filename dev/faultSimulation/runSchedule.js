import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { ENUMS } from "../../app/src/entities/generated/contract";
import { createDataServices } from "../../app/src/services/createDataServices";
import { createFakePlatform } from "../fakes";
import { requestApi } from "../seed/api";
import { receiveCode } from "../stack/mailSink";
import { createEditFields, createSharedIds } from "./edits";
import { REJECTION_TRIGGER } from "./faultyConnection";
import { createHistory } from "./history";
import { DEVICE_COUNT } from "./schedule";
import { createSimulatedDevice } from "./simulatedDevice";

let memberCount = 0;

/** Each member has an address of its own behind the trusted proxy, since sign-ups are limited for each IP address. */
async function signUpMember(backend) {
  memberCount += 1;
  const clientAddress = `198.51.100.${memberCount % 250}`;
  function fetchThroughProxy(request) {
    request.headers.set("X-Forwarded-For", clientAddress);
    return fetch(request);
  }
  const platform = createFakePlatform();
  const { auth, start, stop } = createDataServices({ platform, apiUrl: backend.apiUrl, fetch: fetchThroughProxy });
  await start();
  const email = `${randomUUID()}@example.com`;
  const code = await receiveCode(backend, email, () => auth.register({ nickname: "Sam", age_band: "15-17", email }));
  const profile = await auth.logIn({ email, code });
  stop();
  return { signedInPlatform: platform, userId: profile.id, token: auth.getToken(), apiUrl: backend.apiUrl };
}

async function editRow(device, step, { history, sharedIds, userId }) {
  const { store, clock } = device.services;
  const { table } = step;
  const isDelete = step.action === "delete";
  const marker = `${step.isRejected ? REJECTION_TRIGGER : "edit"} ${history.edits.length}`;
  const fields = createEditFields({ variant: 0, ...step, marker, sharedIds, userId, today: clock.getToday() });
  const visibleRow = store.getRow(table, fields.id);
  if (isDelete && !visibleRow) return;

  const edit = history.recordEdit({ deviceIndex: device.index, table, fields, isDelete, visibleRow });
  const readLastOpId = () => store.runTransaction([], ({ database }) => database.getLastOp(table, fields.id)?.id);
  const previousOpId = await readLastOpId();
  const [outcome, opId] = await Promise.allSettled([
    isDelete ? store.deleteRow(table, fields.id) : store.saveRow(table, fields),
    readLastOpId(),
  ]);
  if (outcome.reason && !["storage_failed", "row_deleted"].includes(outcome.reason.code)) throw outcome.reason;
  edit.isAcknowledged = outcome.status === "fulfilled";
  // A write that was reported as failed can still have been queued.
  if (opId.value !== previousOpId) edit.opId = opId.value;
}

async function generateQuests({ services }, step, { sharedIds, userId }) {
  const quests = [0, 1].map((rowIndex) =>
    createEditFields({ table: "quests", rowIndex, variant: 1, sharedIds, userId }),
  );
  await services.store.saveGeneratedQuests(quests).catch((error) => assert.equal(error.code, "storage_failed"));
}

const ACTIONS = {
  save: editRow,
  delete: editRow,
  generateQuests,
  // Not awaited, because the request may be delayed until a later step.
  sync: ({ services }) => void services.sync.syncNow(),
  setOnline: ({ platform }, { isOnline }) => platform.network.setOnline(isOnline),
  releaseMessage: ({ connection }) => connection.releaseMessage(),
  skewClock: (device, { skewMs }) => Object.assign(device, { clockSkewMs: skewMs }),
  kill: (device) => device.restart(),
};

async function runStep(device, step, context) {
  const { keyValueStorage } = device.platform;
  device.connection.faults.splice(0, Infinity, step.fault);
  if (step.storageFailure) keyValueStorage.failWrites({ afterCount: step.storageFailure.writeCount });

  await ACTIONS[step.action](device, step, context);
  await device.connection.waitUntilIdle();

  if (step.storageFailure?.isKilled) await device.restart();
  keyValueStorage.clearFailures();
}

async function completeSync({ sync }) {
  assert.ok(await sync.syncNow(), `a sync without faults failed with errorCode ${sync.state.getState().errorCode}`);
}

/** Ends every fault, delivers the delayed messages, and lets each device push and then pull. */
async function recoverDevices(devices) {
  for (const { connection, platform, services } of devices) {
    connection.faults.length = 0;
    platform.network.setOnline(true);
    while (connection.countDelayedMessages() > 0) {
      connection.releaseMessage();
      await connection.waitUntilIdle();
    }
    await connection.waitUntilIdle();
    await completeSync(services);
  }
  for (const { services } of devices.slice(0, -1)) await completeSync(services);
}

const sortById = (rows) => rows.toSorted((first, second) => first.id.localeCompare(second.id));
// The JSON copy gives every row the same prototype, which `assert.deepEqual` compares.
const mapTables = (getRows) =>
  Object.fromEntries(ENUMS.TableName.map((table) => [table, sortById(JSON.parse(JSON.stringify(getRows(table))))]));

/**
 * Runs `steps` on three devices of a new member against `backend`, then checks that the devices converge, that no saved
 * edit was lost except to a newer one or a delete, and that XP is not doubled. Resolves with the history.
 */
export async function runSchedule(backend, steps) {
  const member = await signUpMember(backend);
  const history = createHistory();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, (_, index) =>
      createSimulatedDevice({
        ...member,
        index,
        onExchange: (...messages) => history.recordExchange(index, ...messages),
      }),
    ),
  );
  try {
    const context = { history, sharedIds: createSharedIds(), userId: member.userId };
    for (const step of steps) await runStep(devices[step.deviceIndex], step, context);
    await recoverDevices(devices);

    const exported = await requestApi(member, "GET", "/export");
    const serverRows = mapTables((table) => exported[table]);
    const stores = devices.map(({ services }) => services.store);
    const flaggedItemIdsByDevice = stores.map((store) => store.getQueueSummary().flaggedItems.map(({ id }) => id));
    const doneQuestCount = serverRows.quests.filter(({ status }) => status === "done").length;

    for (const store of stores) assert.deepEqual(mapTables(store.getRows), serverRows);
    assert.deepEqual(history.findViolations({ serverRows, flaggedItemIdsByDevice }), []);
    assert.equal(serverRows.profiles[0].xp, 15 * doneQuestCount + 10 * serverRows.goal_checks.length);
    return history;
  } finally {
    devices.forEach(({ services }) => services.stop());
  }
}
