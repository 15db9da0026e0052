const http = require("node:http");
const { simpleParser } = require("mailparser");
const { SMTPServer } = require("smtp-server");
const { renderInboxPage } = require("./inboxPage");
const { LOOPBACK_HOST, closeServer, listenOnLoopback } = require("./network");
const { waitUntil } = require("./waitUntil");

function createSmtpServer(onMessage) {
  return new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const code = text.match(/\b\d{6}\b/)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ to: address.toLowerCase(), subject, text, code, receivedAt: new Date().toISOString() });
        }
        callback();
      }, callback);
    },
  });
}

function createInboxServer(messages) {
  return http.createServer((request, response) => {
    const url = new URL(request.url, `http://${LOOPBACK_HOST}`);
    if (url.pathname === "/messages") {
      const recipient = url.searchParams.get("to")?.trim().toLowerCase();
      response.setHeader("Content-Type", "application/json");
      response.end(JSON.stringify(messages.filter(({ to }) => to === recipient)));
    } else {
      response.setHeader("Content-Type", "text/html; charset=utf-8");
      response.end(renderInboxPage(messages));
    }
  });
}

/** Starts a loopback SMTP server that keeps mail in memory, and an HTTP inbox that shows it. */
async function startMailSink({ smtpPort = 0, inboxPort = 0, onMessage } = {}) {
  const messages = [];
  const smtpServer = createSmtpServer((message) => {
    messages.push(message);
    onMessage?.(message);
  });
  // A sender that is stopped during a delivery resets its connection, which must not end this process.
  smtpServer.on("error", (error) => console.error(`Mail sink: ${error.message}`));
  const inboxServer = createInboxServer(messages);
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(smtpServer.server, smtpPort)}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${await listenOnLoopback(inboxServer, inboxPort)}`,
    stop: () => Promise.all([new Promise((resolve) => smtpServer.close(resolve)), closeServer(inboxServer)]),
  };
}

/** Returns the messages sent to `email`, oldest first. */
async function listMessages({ inboxUrl }, email) {
  const response = await fetch(`${inboxUrl}/messages?${new URLSearchParams({ to: email })}`);
  return response.json();
}

/** Runs `requestCode`, then returns the six-digit code of the next message that reaches `email`. */
async function receiveCode(backend, email, requestCode) {
  const earlierCount = (await listMessages(backend, email)).length;
  await requestCode();
  return waitUntil(`a code sent to ${email}`, async () => {
    const newMessages = (await listMessages(backend, email)).slice(earlierCount);
    return newMessages.find(({ code }) => code)?.code;
  });
}

module.exports = { listMessages, receiveCode, startMailSink };
