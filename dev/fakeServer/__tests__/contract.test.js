import { randomUUID } from "node:crypto";
import { FAKE_API_URL, createFakeServer } from "..";
import { declareContractTests } from "./contractSuite";

const server = createFakeServer({
  contentItems: [{ id: randomUUID(), type: "article", title: "Sleep", body_md: "Rest helps." }],
  questTemplates: [{ id: randomUUID(), title: "Take a walk", stage: "action", area: "movement", xp: 10 }],
});

async function receiveCode(email, requestCode) {
  await requestCode();
  return server.getCode(email);
}

declareContractTests(() => ({ apiUrl: FAKE_API_URL, fetch: server.fetch, receiveCode }));
