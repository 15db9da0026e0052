import { renderInboxPage } from "../inboxPage";

test("shows markup in a message as text", () => {
  const message = {
    to: "a@fretless.test",
    subject: "Hi",
    text: "<b>Sam</b>",
    code: null,
    receivedAt: "2026-01-01T00:00:00Z",
  };

  expect(renderInboxPage([message])).toContain("<pre>&#60;b&#62;Sam&#60;/b&#62;</pre>");
});
