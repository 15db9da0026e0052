function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMessage({ to, subject, text, code, receivedAt }) {
  return `<article>
    <h2>${escapeHtml(code ?? subject)}</h2>
    <p>To ${escapeHtml(to)} at ${new Date(receivedAt).toLocaleTimeString()}</p>
    <details><summary>${escapeHtml(subject)}</summary><pre>${escapeHtml(text)}</pre></details>
  </article>`;
}

/** Returns the HTML page that lists `messages`, newest first. */
function renderInboxPage(messages) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Fretless development inbox</title>
  <style>
    body { font-family: system-ui, sans-serif; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
    article { border-top: 1px solid gray; padding-bottom: 1rem; }
    pre { white-space: pre-wrap; }
  </style>
  <h1>Development inbox</h1>
  <p>No mail leaves this machine. <a href="/">Refresh</a></p>
  ${messages.toReversed().map(renderMessage).join("") || "<p>No messages yet. Ask for a code in the app.</p>"}
</html>`;
}

module.exports = { escapeHtml, renderInboxPage };
