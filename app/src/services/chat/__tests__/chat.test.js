import { connectCounsellor, connectWaitingMember } from "../../../../../dev/testing/chatUsers";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listSessions = ({ services }) => Object.values(services.chat.state.getState().sessions);
const listBodies = (device) => listSessions(device)[0].messages.map(({ body }) => body);
const listStatuses = (device) => listSessions(device)[0].outbox.map(({ status }) => status);
const listConnections = ({ server, userId }) => server.chat.listConnections(userId);

function sendText({ services, sessionId }, text) {
  services.chat.setDraft(sessionId, text);
  services.chat.sendDraft(sessionId);
}

async function launchChattingMember() {
  const device = await launchSignedInDevice();
  const counsellor = await connectCounsellor(device.server);
  await device.services.chat.startChat();
  const sessionId = listSessions(device)[0].session_id;
  await counsellor.acceptChat(sessionId);
  await advanceTime();
  return { ...device, counsellor, sessionId };
}

async function launchCounsellor(options) {
  const device = await launchSignedInDevice({ ...options, profile: { role: "counsellor", nickname: "Alex" } });
  await advanceTime();
  return device;
}

async function launchChattingCounsellor() {
  const device = await launchCounsellor();
  const member = await connectWaitingMember(device.server, "Jay");
  await device.services.chat.acceptChat(member.sessionId);
  return { ...device, member, sessionId: member.sessionId };
}

async function setOnline({ platform }, isOnline) {
  platform.network.setOnline(isOnline);
  await advanceTime();
}

describe("a member's socket", () => {
  it("is closed while there is no chat", async () => {
    const device = await launchSignedInDevice();
    await advanceTime();
    expect(listConnections(device)).toEqual([]);
  });

  it("closes after the counsellor closes the chat", async () => {
    const device = await launchChattingMember();
    device.counsellor.send({ type: "close", session_id: device.sessionId });
    await advanceTime();
    expect(listSessions(device)).toMatchObject([{ state: "closed", close_reason: "counsellor_closed" }]);
    expect(listConnections(device)).toEqual([]);
  });

  it("sends a heartbeat every 5 s", async () => {
    const device = await launchChattingMember();
    await advanceTime(15_000);
    expect(listConnections(device)[0].receivedEvents.filter(({ type }) => type === "heartbeat")).toHaveLength(3);
  });

  it("is replaced after 15 s without an event, and resumes without a start", async () => {
    const device = await launchChattingMember();
    listConnections(device)[0].socket.isMuted = true;
    await advanceTime(15_500);
    expect(listConnections(device).map(({ receivedEvents }) => receivedEvents)).toEqual([
      [{ type: "resume", session_id: device.sessionId, last_sequence: 0 }],
    ]);
  });

  it("backs off while the server refuses it", async () => {
    const device = await launchChattingMember();
    const openSocket = jest.spyOn(device.server.chat, "openSocket");
    device.server.chat.settings.isRefusingSockets = true;
    listConnections(device)[0].close(1001);
    await advanceTime(10_000);
    expect(openSocket).toHaveBeenCalledTimes(4);
  });

  it("ignores an event of an unknown type", async () => {
    const device = await launchChattingMember();
    listConnections(device)[0].send({ type: "future_event" });
    await advanceTime();
    expect(device.services.chat.state.getState().isConnected).toBe(true);
  });

  it("signs out and forgets the chat on close code 4401", async () => {
    const device = await launchChattingMember();
    device.server.setRoute("POST /sync", () => new Promise(() => {}));
    device.server.revokeSessions(device.email);
    await advanceTime(5_000);
    expect(device.services.auth.state.getState().signedOutReason).toBe("session_expired");
    expect(listSessions(device)).toEqual([]);
  });

  it("signs out when the handshake fails for a revoked token", async () => {
    const device = await launchCounsellor();
    await setOnline(device, false);
    device.server.revokeSessions(device.email);
    await setOnline(device, true);
    expect(device.services.auth.state.getState().signedOutReason).toBe("session_expired");
  });
});

describe("the outbox", () => {
  it("regression case 17: keeps one message when its acknowledgement is lost", async () => {
    const device = await launchChattingMember();
    listConnections(device)[0].socket.isMuted = true;
    sendText(device, "hello");
    await advanceTime(16_000);
    expect(listBodies(device)).toEqual(["hello"]);
    expect(listStatuses(device)).toEqual([]);
    expect(device.counsellor.listMessageBodies()).toEqual(["hello"]);
  });

  it("regression case 18: delivers A, B and C in order after a reconnect", async () => {
    const device = await launchChattingMember();
    await setOnline(device, false);
    ["A", "B", "C"].forEach((text) => sendText(device, text));
    expect(listStatuses(device)).toEqual(["sending", "sending", "sending"]);
    await setOnline(device, true);
    expect(listBodies(device)).toEqual(["A", "B", "C"]);
    expect(device.counsellor.listMessageBodies()).toEqual(["A", "B", "C"]);
  });

  it("marks a message as failed after 10 s, and sends it on retry", async () => {
    const device = await launchChattingMember();
    const [{ socket }] = listConnections(device);
    socket.isMuted = true;
    sendText(device, "hello");
    await advanceTime(10_000);
    expect(listStatuses(device)).toEqual(["failed"]);
    socket.isMuted = false;
    device.services.chat.retryMessages(device.sessionId);
    await advanceTime();
    expect(listBodies(device)).toEqual(["hello"]);
  });

  it("resends a rate-limited message after retry_after_s, ahead of the next", async () => {
    const device = await launchChattingMember();
    const [connection] = listConnections(device);
    jest.spyOn(connection.socket, "send").mockImplementationOnce((data) => {
      const { session_id, client_id } = JSON.parse(data);
      const fields = { session_id, client_id, retry_after_s: 2 };
      connection.send({ type: "error", code: "rate_limited", event_type: "message", ...fields });
    });
    ["A", "B"].forEach((text) => sendText(device, text));
    await advanceTime(1_999);
    expect(listBodies(device)).toEqual([]);
    await advanceTime(1);
    expect(listBodies(device)).toEqual(["A", "B"]);
  });

  it("keeps a message as refused when the chat closed first", async () => {
    const device = await launchChattingMember();
    await setOnline(device, false);
    sendText(device, "wait");
    await device.counsellor.request({ type: "close", session_id: device.sessionId }, "closed");
    await setOnline(device, true);
    expect(listSessions(device)[0].outbox).toMatchObject([{ body: "wait", status: "refused" }]);
  });

  it.each([
    ["blank", " \r\n"],
    ["of 2,001 code points", "a".repeat(2001)],
  ])("leaves a draft that is %s unsent", async (_name, text) => {
    const device = await launchChattingMember();
    sendText(device, text);
    expect(listStatuses(device)).toEqual([]);
    expect(device.services.chat.state.getState().drafts[device.sessionId]).toBe(text);
  });

  it("delivers unsent messages before the end of the chat", async () => {
    const device = await launchChattingMember();
    await setOnline(device, false);
    ["thanks", "bye"].forEach((text) => sendText(device, text));
    device.services.chat.endChat(device.sessionId);
    await setOnline(device, true);
    expect(device.server.chat.sessions).toMatchObject([
      { state: "closed", messages: [{ body: "thanks" }, { body: "bye" }] },
    ]);
  });
});

describe("a member's session", () => {
  it("regression case 19: shows two replies once after a drop of 60 s", async () => {
    const device = await launchChattingMember();
    await device.counsellor.sendMessage(device.sessionId, "before");
    await setOnline(device, false);
    await device.counsellor.sendMessage(device.sessionId, "first");
    await device.counsellor.sendMessage(device.sessionId, "second");
    await advanceTime(60_000);
    await setOnline(device, true);
    expect(listBodies(device)).toEqual(["before", "first", "second"]);
  });

  it("is found after a restart, with no cue for its history", async () => {
    const device = await launchChattingMember();
    await device.counsellor.sendMessage(device.sessionId, "hello");
    await advanceTime(1_000);
    await setOnline(device, false);
    const restarted = await device.restart();
    const listener = jest.fn();
    restarted.services.chat.subscribeToCues(listener);
    await setOnline(restarted, true);
    expect(listBodies(restarted)).toEqual(["hello"]);
    expect(listener).not.toHaveBeenCalled();
  });

  it("leaves no message, draft or session id in storage", async () => {
    const device = await launchChattingMember();
    sendText(device, "private message");
    device.services.chat.setDraft(device.sessionId, "private draft");
    await advanceTime(5_000);
    const { keyValueStorage, secureStore } = device.platform;
    const storedText = JSON.stringify([...keyValueStorage.values, ...secureStore.values]);
    expect(storedText).not.toMatch(new RegExp(`private|${device.sessionId}`));
  });

  it("is a new one when started straight after an end that was not yet delivered", async () => {
    const device = await launchChattingMember();
    await setOnline(device, false);
    device.services.chat.endChat(device.sessionId, { isHidden: true });
    device.platform.network.setOnline(true);
    await device.services.chat.startChat();
    expect(device.server.chat.sessions.map(({ state }) => state)).toEqual(["closed", "waiting"]);
    expect(listSessions(device)).toMatchObject([{ state: "waiting", isHidden: false }]);
  });

  it("shows typing for 5 s", async () => {
    const device = await launchChattingMember();
    device.counsellor.send({ type: "typing", session_id: device.sessionId });
    await advanceTime(4_999);
    expect(listSessions(device)[0].isTyping).toBe(true);
    await advanceTime(1);
    expect(listSessions(device)[0].isTyping).toBe(false);
  });
});

describe("a counsellor", () => {
  it("regression case 20: loses a simultaneous accept, and cannot read the chat", async () => {
    const winner = await launchCounsellor();
    const loser = await launchCounsellor({ server: winner.server, email: "theo@example.com" });
    const member = await connectWaitingMember(winner.server, "Jay");
    const results = await Promise.allSettled(
      [winner, loser].map(({ services }) => services.chat.acceptChat(member.sessionId)),
    );
    await member.sendMessage(member.sessionId, "hello");
    await advanceTime();
    expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "already_taken" } }]);
    expect(listBodies(winner)).toEqual(["hello"]);
    expect(listSessions(loser)).toEqual([]);
  });

  it("loses the transcript but keeps unsent text when the chat returned to the queue during an outage", async () => {
    const device = await launchChattingCounsellor();
    await setOnline(device, false);
    sendText(device, "Are you there?");
    device.server.chat.expirePresence(device.userId);
    await setOnline(device, true);
    expect(listSessions(device)).toEqual([]);
    expect(device.services.chat.state.getState().drafts[device.sessionId]).toBe("Are you there?");
  });

  it("cannot close a chat that has an unsent message", async () => {
    const device = await launchChattingCounsellor();
    listConnections(device)[0].socket.isMuted = true;
    sendText(device, "Take care");
    await expect(device.services.chat.closeChat(device.sessionId, "")).rejects.toMatchObject({
      code: "messages_unsent",
    });
  });
});
