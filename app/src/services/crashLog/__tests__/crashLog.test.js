import { launchDevice } from "../../../../../dev/testing/testDevice";

function createError(message, frameLines) {
  return Object.assign(new TypeError(message), { stack: [`TypeError: ${message}`, ...frameLines].join("\n") });
}

async function listEntries({ services: { crashLog } }) {
  await crashLog.load();
  return crashLog.state.getState().entries;
}

test("keeps the type and position of an uncaught error through a restart, and sends nothing", async () => {
  const device = await launchDevice();
  await device.platform.uncaughtErrors.emitError(
    createError("failed", ["    at drawChart (address at index.android.bundle:1:52310)", "    at map (native)"]),
  );
  expect(await listEntries(await device.restart())).toEqual([
    { time: expect.any(String), name: "TypeError", frames: ["drawChart:1:52310", "map"], componentNames: [] },
  ]);
  expect(device.server.requests).toEqual([]);
});

test.each([
  ["a message", createError("cannot parse my secret", ["    at parse (bundle:1:2)"])],
  ["a message that looks like a frame", createError("note\n    at secret (school:1:2)", [])],
  ["a message that was replaced", Object.assign(createError("a\n    at secret (b:1:2)", []), { message: "other" })],
  ["a name", Object.assign(new Error("failed"), { name: "my secret" })],
  ["a thrown string", "my secret"],
  ["a thrown object", { stack: "    at secret (b:1:2)" }],
])("stores no text from %s", async (_name, thrownValue) => {
  const device = await launchDevice();
  await device.services.crashLog.recordError(thrownValue);
  expect(await listEntries(device)).toHaveLength(1);
  expect([...device.platform.keyValueStorage.values.values()].join()).not.toContain("secret");
});

test("keeps the 20 newest entries", async () => {
  const device = await launchDevice();
  for (let index = 1; index <= 21; index += 1) {
    await device.services.crashLog.recordError(createError("failed", [`    at step${index} (native)`]));
  }
  const frames = (await listEntries(device)).flatMap((entry) => entry.frames);
  expect([frames.length, frames[0], frames.at(-1)]).toEqual([20, "step21", "step2"]);
});

test("does not reject when the disk is full", async () => {
  const { services, platform } = await launchDevice();
  platform.keyValueStorage.failWrites({ afterCount: 0 });
  await expect(services.crashLog.recordError(new Error("failed"))).resolves.toBeUndefined();
});
