import { AppError } from "../../entities/AppError";

const VERSION_KEY = "schema_version";

/**
 * Element N upgrades version N + 1 to N + 2. A migration receives `keyValueStorage` and must be idempotent, because
 * the app can be killed before the new version is stored.
 * @type {Array<(keyValueStorage: object) => Promise<void>>}
 */
const MIGRATIONS = [];

/** Brings stored data to the current schema version. Refuses data from a newer app rather than misreading it. */
export async function migrateStorage({ keyValueStorage, deviceStorage, migrations = MIGRATIONS }) {
  const currentVersion = migrations.length + 1;
  const storedVersion = await deviceStorage.getValue(VERSION_KEY);
  if (storedVersion === null) {
    await deviceStorage.setValue(VERSION_KEY, currentVersion);
    return;
  }
  if (storedVersion > currentVersion) {
    throw new AppError("storage_too_new", `${VERSION_KEY} is ${storedVersion}; this app reads up to ${currentVersion}`);
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](keyValueStorage);
    await deviceStorage.setValue(VERSION_KEY, version + 1);
  }
}
