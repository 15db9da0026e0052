import { createFakeKeyValueStorage } from "../../../../../dev/fakes/keyValueStorage";
import { createJsonStorage } from "../jsonStorage";
import { migrateStorage } from "../migrations";

function createMigrator() {
  const keyValueStorage = createFakeKeyValueStorage();
  const deviceStorage = createJsonStorage(keyValueStorage, "device");
  return (migrations) => migrateStorage({ keyValueStorage, deviceStorage, migrations });
}

test("runs no migration on a new install", async () => {
  const migration = jest.fn();

  await createMigrator()([migration]);

  expect(migration).not.toHaveBeenCalled();
});

test("resumes at the migration that was interrupted", async () => {
  const migrate = createMigrator();
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error("killed"))];
  await migrate([]);
  await expect(migrate(migrations)).rejects.toThrow("killed");

  await migrate(migrations);
  await migrate(migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
});

test("refuses data from a newer version of the app", async () => {
  const migrate = createMigrator();
  await migrate([jest.fn()]);

  await expect(migrate([])).rejects.toMatchObject({ code: "storage_too_new" });
});
