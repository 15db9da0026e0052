const { Client, escapeIdentifier } = require("pg");
const { SetupError } = require("./SetupError");

const DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/fretless_dev";
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns `DATABASE_URL`, or the local default when it is unset. */
function getDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || !/^postgres(ql)?:/.test(databaseUrl) || !getDatabaseName(databaseUrl)) {
    throw new SetupError(
      `DATABASE_URL is not a PostgreSQL URL with a database name. Use the form ${DEFAULT_DATABASE_URL}.`,
    );
  }
  return databaseUrl;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Runs one statement on its own connection and returns the rows. */
async function queryDatabase(databaseUrl, text, values) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(databaseUrl, text, values) {
  return queryDatabase(replaceDatabaseName(databaseUrl, "postgres"), text, values);
}

async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(databaseUrl, "SELECT 1 FROM pg_database WHERE datname = $1", [name]);
  if (rows.length === 0) await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

async function dropDatabase(databaseUrl) {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

module.exports = {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
};
