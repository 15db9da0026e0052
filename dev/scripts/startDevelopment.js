// `npm run dev [-- --browser-only]`: the server, the mail sink, the test logins and the app.
const { parseArgs } = require("node:util");
const qrCode = require("qrcode-terminal");
const { TEST_LOGINS, TEST_PASSWORD, seedTestLogins } = require("../seed/testLogins");
const { isInfoLogLine, startBackend } = require("../stack/backend");
const { getDatabaseUrl } = require("../stack/database");
const { writeDevelopmentState } = require("../stack/developmentState");
const { startExpo } = require("../stack/expo");
const { LOOPBACK_HOST, getLanAddress } = require("../stack/network");
const { resolvePorts } = require("../stack/ports");
const { runScript } = require("../stack/runScript");
const { SetupError } = require("../stack/SetupError");

const services = [];
let isReady = false;

/** Start-up output is dropped, so that the instructions stay visible. A start-up failure reports its own output. */
function createLogger(label) {
  return (line) => isReady && line.trim() && console.log(`[${label}] ${line}`);
}

async function stopServices() {
  await Promise.all(services.map((service) => service.stop()));
}

function printInstructions({ previewUrl, phoneUrl, apiUrl, inboxUrl }) {
  console.log("\nFretless is running. Ctrl-C stops everything.\n");
  if (phoneUrl) {
    qrCode.generate(phoneUrl, { small: true });
    console.log(`  Phone     ${phoneUrl} (scan with Expo Go for SDK 57; docs/development.md says how to get it)`);
  }
  console.log(`  Browser   ${previewUrl}`);
  console.log(`  Inbox     ${inboxUrl} (each code is also printed here)`);
  console.log(`  API       ${apiUrl}`);
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}\n`);
  for (const { email, description } of TEST_LOGINS) console.log(`  ${email.padEnd(20)} ${description}`);
  console.log();
}

async function startPhoneApp(ports) {
  const host = getLanAddress() ?? LOOPBACK_HOST;
  const apiUrl = `http://${host}:${ports.API_PORT}`;
  const options = { directory: "app", hostType: "lan", port: ports.PHONE_PORT, apiUrl, onLine: createLogger("phone") };
  services.push(await startExpo({ name: "Metro for the phone app", ...options }));
  return `exp://${host}:${ports.PHONE_PORT}`;
}

async function startDevelopment() {
  const isBrowserOnly = parseArgs({ options: { "browser-only": { type: "boolean" } } }).values["browser-only"];
  const ports = await resolvePorts([
    "API_PORT",
    "INBOX_PORT",
    "PREVIEW_PORT",
    ...(isBrowserOnly ? [] : ["PHONE_PORT"]),
  ]);
  const previewUrl = `http://localhost:${ports.PREVIEW_PORT}`;
  const logMail = createLogger("mail");
  const logServer = createLogger("server");

  console.log("Starting Fretless. The first build of the server takes a minute or two.");
  const backend = await startBackend({
    databaseUrl: getDatabaseUrl(),
    host: isBrowserOnly ? LOOPBACK_HOST : "0.0.0.0",
    port: ports.API_PORT,
    environment: { ALLOWED_ORIGINS: `${previewUrl},http://${LOOPBACK_HOST}:${ports.PREVIEW_PORT}` },
    mailSinkOptions: {
      inboxPort: ports.INBOX_PORT,
      onMessage: ({ to, code, subject }) => logMail(code ? `Code for ${to}: ${code}` : `To ${to}: ${subject}`),
    },
    // Each open app polls every 10 s, and those request lines would bury the codes.
    onLogLine: (line) => !isInfoLogLine(line) && logServer(line),
  });
  services.push(backend);
  await seedTestLogins(backend);

  const previewOptions = { directory: "dev", hostType: "localhost", port: ports.PREVIEW_PORT, apiUrl: backend.apiUrl };
  services.push(
    await startExpo({ name: "Metro for the browser preview", ...previewOptions, onLine: createLogger("browser") }),
  );
  const phoneUrl = isBrowserOnly ? null : await startPhoneApp(ports);

  const { apiUrl, inboxUrl, databaseUrl, environment } = backend;
  writeDevelopmentState({ apiUrl, inboxUrl, databaseUrl, environment, previewUrl });
  printInstructions({ previewUrl, phoneUrl, apiUrl, inboxUrl });
  isReady = true;

  const exitedName = await Promise.race(services.map(({ name, exited }) => exited.then(() => name)));
  throw new SetupError(`${exitedName} stopped. Its output is above.`);
}

runScript(startDevelopment, stopServices);
