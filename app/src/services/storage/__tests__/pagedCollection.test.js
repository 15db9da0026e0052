import fc from "fast-check";
import { createFakeKeyValueStorage } from "../../../../../dev/fakes/keyValueStorage";
import { createJsonStorage } from "../jsonStorage";
import { createPagedCollection } from "../pagedCollection";

async function openCollection(keyValueStorage) {
  const storage = createJsonStorage(keyValueStorage, "test");
  const storedKeys = await storage.listKeys();
  const collection = createPagedCollection({ storage, name: "notes", storedKeys, onChange: () => {} });
  await collection.load();
  return collection;
}

const describeRecords = (collection) =>
  collection
    .listRecords()
    .map(({ id, text }) => `${id}:${text.length}`)
    .sort();

const IDS = ["a", "b", "c", "d", "e"];
const stepArbitrary = fc.record({
  textLengths: fc.dictionary(fc.constantFrom(...IDS), fc.constantFrom(null, 10, 5_000, 9_000, 30_000)),
  successfulWriteCount: fc.constantFrom(0, 1, 2, Infinity),
  isRestarted: fc.boolean(),
});

test("holds each record's old or new version, in memory and in storage, wherever a write is interrupted", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
    const keyValueStorage = createFakeKeyValueStorage();
    let collection = await openCollection(keyValueStorage);
    const getTextLength = (id) => collection.getRecord(id)?.text.length ?? null;

    for (const { textLengths, successfulWriteCount, isRestarted } of steps) {
      const oldLengths = Object.fromEntries(IDS.map((id) => [id, getTextLength(id)]));
      const newLengths = { ...oldLengths, ...textLengths };
      keyValueStorage.failWrites({ afterCount: successfulWriteCount });
      const isWritten = await collection
        .write(Object.entries(textLengths).map(([id, length]) => [id, length && { id, text: "x".repeat(length) }]))
        .then(
          () => true,
          () => false,
        );

      const reopened = await openCollection(keyValueStorage);
      expect(describeRecords(reopened)).toEqual(describeRecords(collection));
      if (isRestarted) collection = reopened;
      for (const id of IDS)
        expect([newLengths[id], ...(isWritten ? [] : [oldLengths[id]])]).toContain(getTextLength(id));
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test("splits a page whose records grow", async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  const collection = await openCollection(keyValueStorage);
  const ids = Array.from({ length: 100 }, (_, index) => String(index));
  await collection.write(ids.map((id) => [id, { id, text: "" }]));

  for (const id of ids) await collection.write([[id, { id, text: "x".repeat(30_000) }]]);

  expect(Math.max(...keyValueStorage.writes.map(({ byteCount }) => byteCount))).toBeLessThan(31_000);
});
