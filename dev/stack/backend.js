const { createHash } = require("node:crypto");
const { createDatabaseIfMissing, getDatabaseName } = require("./database");
const { startMailSink } = require("./mailSink");
const { LOOPBACK_HOST } = require("./network");
const { resolveFromRoot } = require("./paths");
const { runCommand, startProcess } = require("./processes");

const SERVER_BINARY = resolveFromRoot("build", process.platform === "win32" ? "fretless.exe" : "fretless");

/**
 * @typedef {object} Backend Plain data that addresses a running server and its mail sink.
 * @property {string} apiUrl
 * @property {string} inboxUrl
 * @property {string} databaseUrl
 * @property {Record<string, string>} environment The server's environment variables.
 */

/** Development keys are constant, so that sessions and encrypted rows survive a restart. */
function deriveDevelopmentKey(purpose) {
  return createHash("sha256").update(`fretless development ${purpose}`).digest("base64");
}

function isInfoLogLine(line) {
  return line.includes('"level":"INFO"');
}

/** Runs `fretless <args>` with the backend's configuration and returns its output. */
function runServerCommand({ environment }, args) {
  return runCommand(SERVER_BINARY, args, { env: environment });
}

/**
 * Builds the Go server, prepares the database, imports the content, and starts the server with a mail sink.
 * `environment` adds to or overrides the server's variables.
 * @returns {Promise<Backend & {exited: Promise<unknown>, stop: () => Promise<void>}>}
 */
async function startBackend({
  databaseUrl,
  host = LOOPBACK_HOST,
  port,
  mailSinkOptions,
  environment: overrides,
  onLogLine,
}) {
  await createDatabaseIfMissing(databaseUrl);
  await runCommand("go", ["build", "-buildvcs=false", "-o", SERVER_BINARY, "./cmd/fretless"], {
    cwd: resolveFromRoot("server"),
  });

  const mailSink = await startMailSink(mailSinkOptions);
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    HTTP_ADDRESS: `${host}:${port}`,
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: "hello@fretless.test",
    TOKEN_SECRET: deriveDevelopmentKey("token secret"),
    ENCRYPTION_KEYS: deriveDevelopmentKey("encryption key"),
    MEDIA_DIRECTORY: resolveFromRoot("build/media", getDatabaseName(databaseUrl)),
    SERVICE_CONFIG_PATH: resolveFromRoot("dev/service.yaml"),
    ...overrides,
  };
  const backend = { apiUrl, inboxUrl: mailSink.inboxUrl, databaseUrl, environment };

  try {
    await runServerCommand(backend, ["migrate"]);
    await runServerCommand(backend, ["content", "import", resolveFromRoot("server/content")]);
    const server = await startProcess({
      name: "The API server",
      command: SERVER_BINARY,
      args: ["serve"],
      env: environment,
      readyUrl: `${apiUrl}/readyz`,
      onLine: onLogLine,
    });
    const stop = async () => {
      await server.stop();
      await mailSink.stop();
    };
    return { ...backend, ...server, stop };
  } catch (error) {
    await mailSink.stop();
    throw error;
  }
}

module.exports = { SERVER_BINARY, isInfoLogLine, runServerCommand, startBackend };
