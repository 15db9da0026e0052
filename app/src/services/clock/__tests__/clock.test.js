import { createFakeKeyValueStorage } from "../../../../../dev/fakes/keyValueStorage";
import { createJsonStorage } from "../../storage/jsonStorage";
import { createClock } from "../clock";

function createTestClock(keyValueStorage = createFakeKeyValueStorage()) {
  return createClock({ deviceStorage: createJsonStorage(keyValueStorage, "device"), getDeviceTime: () => 100_000 });
}

test.each([
  ["slow", { serverTime: 500_000, sentAt: 99_900, receivedAt: 100_000 }, 500_000],
  ["fast", { serverTime: 20_000, sentAt: 99_900, receivedAt: 100_000 }, 20_100],
])("corrects a %s device clock to within the round trip", async (_name, sample, expectedTime) => {
  const clock = createTestClock();

  await clock.correctOffset(sample);

  expect(clock.getTime()).toBe(expectedTime);
});

test("leaves a correct clock alone after a slow response", async () => {
  const clock = createTestClock();

  await clock.correctOffset({ serverTime: 91_100, sentAt: 91_000, receivedAt: 100_000 });

  expect(clock.getTime()).toBe(100_000);
});

test("keeps the offset across a restart", async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  await createTestClock(keyValueStorage).correctOffset({ serverTime: 500_000, sentAt: 100_000, receivedAt: 100_000 });
  const clock = createTestClock(keyValueStorage);

  await clock.load();

  expect(clock.getTime()).toBe(500_000);
});
