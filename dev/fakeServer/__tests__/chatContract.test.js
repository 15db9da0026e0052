import { FAKE_API_URL, createFakeServer } from "..";
import { addSignedInUser } from "../../testing/chatUsers";
import { declareChatContractTests } from "./chatContractSuite";

const server = createFakeServer();

declareChatContractTests(() => ({
  apiUrl: FAKE_API_URL,
  fetch: server.fetch,
  openSocket: (token) => server.chat.openSocket("", token),
  createToken: (role, nickname) => addSignedInUser(server, { role, nickname }),
}));
