import { createApiClient } from "../../../app/src/services/api/apiClient";
import { createChatClient } from "../../testing/chatClient";

const listTypes = (client, types) => client.events.map(({ type }) => type).filter((type) => types.includes(type));

/**
 * Declares the chat behaviour that the in-memory server and the Go server share. The queue is common to all tests, so
 * each looks only at its own sessions.
 * @param {() => {apiUrl: string, fetch: Function, openSocket: (token: string) => WebSocket,
 *   createToken: (role: string, nickname: string) => Promise<string>}} getServer
 */
export function declareChatContractTests(getServer) {
  const clients = [];
  let member;
  let counsellor;
  let session_id;

  async function connect(token) {
    const client = createChatClient(getServer().openSocket(token));
    clients.push(client);
    return { ...client, token, ready: await client.takeEvent("ready") };
  }

  const connectNewUser = async (role, nickname) => connect(await getServer().createToken(role, nickname));
  const getRefusal = async (client, event) => (await client.request({ session_id, ...event }, "error")).code;
  const isOwnItem = (item) => item.session_id === session_id;

  function createApi(token) {
    const { apiUrl, fetch } = getServer();
    return createApiClient({ baseUrl: apiUrl, fetch, getToken: () => token, onUnauthorized: () => {} });
  }

  beforeEach(async () => {
    [member, counsellor] = await Promise.all([connectNewUser("member", "Sam"), connectNewUser("counsellor", "Alex")]);
    session_id = await member.startChat();
  });
  afterEach(() => clients.splice(0).forEach((client) => client.close()));

  describe("waiting", () => {
    test("start answers with a waiting session and then a queue position", async () => {
      expect(await member.takeEvent("queued")).toMatchObject({ session_id, is_open: true });
      expect(listTypes(member, ["ready", "session", "queued"]).slice(0, 3)).toEqual(["ready", "session", "queued"]);
      expect(member.events.find(({ type }) => type === "session")).toEqual({
        type: "session",
        session_id,
        state: "waiting",
        risk_flag: false,
        is_member_present: true,
        member_nickname: "Sam",
        member_age_band: "15-17",
        counsellor_nickname: null,
        opened_at: expect.any(String),
        return_reason: null,
        close_reason: null,
        needs_close_note: false,
      });
    });

    test("a repeated start answers with the same session", async () => {
      expect(await member.startChat()).toBe(session_id);
    });

    test("the queue tells only the nickname and age band of a member", async () => {
      const { items } = await counsellor.takeEvent("queue", (queue) => queue.items.some(isOwnItem));

      expect(items.find(isOwnItem)).toEqual({
        session_id,
        state: "waiting",
        member_nickname: "Sam",
        member_age_band: "15-17",
        opened_at: expect.any(String),
        risk_flag: false,
        is_member_present: true,
      });
    });

    test("an available counsellor gives the member a wait estimate", async () => {
      counsellor.send({ type: "availability", is_available: true });

      const queued = await member.takeEvent("queued", ({ wait_estimate_s }) => wait_estimate_s !== null);
      expect(queued.wait_estimate_s).toBeGreaterThanOrEqual(0);
    });

    test("accept delivers the messages written while waiting", async () => {
      await member.sendMessage(session_id, "  hello  ");
      await counsellor.acceptChat(session_id);

      expect(await counsellor.takeEvent("message")).toMatchObject({
        sequence: 1,
        sender_role: "member",
        body: "hello",
      });
      expect(listTypes(counsellor, ["session", "accepted", "message"])).toEqual(["session", "accepted", "message"]);
      expect(await member.takeEvent("accepted")).toEqual({ type: "accepted", session_id, counsellor_nickname: "Alex" });
    });

    test("a member cannot accept", async () => {
      expect(await getRefusal(member, { type: "accept" })).toBe("forbidden");
    });
  });

  describe("an active session", () => {
    beforeEach(async () => {
      await counsellor.acceptChat(session_id);
      await member.takeEvent("accepted");
    });

    test("a repeated client_id repeats the acknowledgement", async () => {
      const acknowledgement = await member.sendMessage(session_id, "once", "a");

      expect(await member.sendMessage(session_id, "once", "a")).toEqual(acknowledgement);
      expect((await member.sendMessage(session_id, "next")).sequence).toBe(2);
    });

    test("a body of 2,001 code points is refused with its client_id", async () => {
      const event = { type: "message", session_id, client_id: "a", body: "a".repeat(2001) };

      expect(await member.request(event, "error")).toMatchObject({
        code: "invalid_event",
        event_type: "message",
        client_id: "a",
      });
    });

    test("typing reaches the other side", async () => {
      member.send({ type: "typing", session_id });

      expect(await counsellor.takeEvent("typing")).toEqual({ type: "typing", session_id });
    });

    test("a new socket gets the session before ready, and only the missed messages after resume", async () => {
      await counsellor.sendMessage(session_id, "A");
      await counsellor.sendMessage(session_id, "B");
      const reconnected = await connect(member.token);
      await reconnected.request({ type: "resume", session_id, last_sequence: 1 }, "message");

      expect(reconnected.ready.session_ids).toEqual([session_id]);
      expect(listTypes(reconnected, ["session", "ready", "message"])).toEqual([
        "session",
        "ready",
        "session",
        "message",
      ]);
      expect(reconnected.listMessageBodies()).toEqual(["B"]);
    });

    test("another counsellor can neither accept nor read it", async () => {
      const other = await connectNewUser("counsellor", "Theo");

      expect(await getRefusal(other, { type: "accept" })).toBe("already_taken");
      expect(await getRefusal(other, { type: "resume", last_sequence: 0 })).toBe("not_assigned");
    });

    test("requeue tells both sides that it was handed back", async () => {
      counsellor.send({ type: "requeue", session_id });

      const expected = { type: "returned_to_waiting", session_id, reason: "handed_back" };
      expect(await counsellor.takeEvent("returned_to_waiting")).toEqual(expected);
      expect(await member.takeEvent("returned_to_waiting")).toEqual(expected);
    });

    test("end closes it for both sides and refuses new messages", async () => {
      await member.request({ type: "end", session_id }, "closed");

      expect(await counsellor.takeEvent("closed")).toEqual({ type: "closed", session_id, reason: "member_ended" });
      expect(await getRefusal(member, { type: "message", client_id: "a", body: "late" })).toBe("session_closed");
    });

    test("close after the member's end keeps the member's reason", async () => {
      member.send({ type: "end", session_id });
      await counsellor.takeEvent("closed");

      const closed = await counsellor.request({ type: "close", session_id, note: null }, "closed");
      expect(closed.reason).toBe("member_ended");
    });

    test("a flagged session needs a close note, also after the member ends it", async () => {
      await counsellor.request({ type: "risk_flag", session_id, risk_flag: true }, "session");
      member.send({ type: "end", session_id });

      expect((await counsellor.takeEvent("session", ({ state }) => state === "closed")).needs_close_note).toBe(true);
      expect(await getRefusal(counsellor, { type: "close", note: null })).toBe("note_required");
      const session = await counsellor.request({ type: "close", session_id, note: "Safe at home." }, "session");
      expect(session.needs_close_note).toBe(false);
    });
  });

  describe("the connection", () => {
    test("a heartbeat is answered", async () => {
      expect(await member.request({ type: "heartbeat" }, "heartbeat")).toEqual({ type: "heartbeat" });
    });

    test("a revoked token closes the socket with 4401", async () => {
      await createApi(member.token).post("/auth/logout");
      member.send({ type: "heartbeat" });

      expect(await member.closed).toBe(4401);
    });

    test("an unknown token fails the handshake, and GET /service tells why", async () => {
      expect(await createChatClient(getServer().openSocket("unknown")).closed).toBe(1006);
      await expect(createApi("unknown").get("/service")).rejects.toMatchObject({ status: 401 });
    });

    test("GET /service adds the escalation steps and saved replies for a counsellor only", async () => {
      const memberFields = Object.keys(await createApi(member.token).get("/service"));
      const counsellorFields = Object.keys(await createApi(counsellor.token).get("/service"));

      expect(counsellorFields.filter((name) => !memberFields.includes(name)).sort()).toEqual([
        "escalation_steps",
        "saved_replies",
      ]);
    });
  });
}
