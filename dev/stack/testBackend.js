const { randomBytes } = require("node:crypto");
const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");
const { startBackend } = require("./backend");
const { dropDatabase, getDatabaseUrl, replaceDatabaseName } = require("./database");
const { findFreePort } = require("./network");

/** A timeout for the hook that calls `startTestBackend`, which compiles the server when Go's build cache is empty. */
const START_TIMEOUT_MS = 600_000;

/**
 * Starts the real server on free ports and a new database, on the PostgreSQL server that `DATABASE_URL` names.
 * The result's `stop` also drops the database.
 */
async function startTestBackend({ environment, onLogLine } = {}) {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `fretless_test_${randomBytes(6).toString("hex")}`);
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "fretless-media-"));
  const deleteData = () => Promise.all([dropDatabase(databaseUrl), fs.rm(mediaDirectory, { recursive: true })]);

  try {
    const backend = await startBackend({
      databaseUrl,
      port: await findFreePort(),
      environment: { MEDIA_DIRECTORY: mediaDirectory, ...environment },
      onLogLine,
    });
    const stop = async () => {
      await backend.stop();
      await deleteData();
    };
    return { ...backend, stop };
  } catch (error) {
    await deleteData();
    throw error;
  }
}

module.exports = { START_TIMEOUT_MS, startTestBackend };
