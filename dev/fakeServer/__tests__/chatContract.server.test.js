import { randomUUID } from "node:crypto";
import { registerCounsellor, registerMember } from "../../seed/accounts";
import { START_TIMEOUT_MS, startTestBackend } from "../../stack/testBackend";
import { openChatSocket } from "../../testing/chatSocket";
import { declareChatContractTests } from "./chatContractSuite";

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
}, START_TIMEOUT_MS);
afterAll(() => backend?.stop());

async function createToken(role, nickname) {
  const register = role === "member" ? registerMember : registerCounsellor;
  return (await register(backend, { email: `${randomUUID()}@example.com`, nickname, ageBand: "15-17" })).token;
}

declareChatContractTests(() => ({
  apiUrl: backend.apiUrl,
  fetch,
  openSocket: (token) => openChatSocket({ apiUrl: backend.apiUrl, token }),
  createToken,
}));
