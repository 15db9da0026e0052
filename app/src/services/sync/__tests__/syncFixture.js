import { randomUUID } from "node:crypto";
import { createFakeServer } from "../../../../../dev/fakeServer";
import { TEST_EMAIL, createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";
import { createDataServices } from "../../createDataServices";

export const TODAY = "2027-01-10";
export const WORRY_ID = randomUUID();

/** A new fake server for each test, which also runs on fake timers from 09:00 on `TODAY`. */
export let server;

export async function launchMember(options) {
  const fetch = jest.fn(server.fetch);
  const device = await launchSignedInDevice({ server, fetch, createServices: createDataServices, ...options });
  fetch.mockClear();
  return { ...device, ...device.services, network: device.platform.network, fetch };
}

export const launchMemberWithWorry = (options) =>
  launchMember({ rows: { worries: [createWorryFields({ id: WORRY_ID })] }, ...options });
export const advanceTime = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
export const listSentOps = () => server.requests.flatMap(({ body }) => body.ops ?? []);
export const listServerRows = (table) => server.listRows(TEST_EMAIL, table);

export async function reconnect({ network, sync }) {
  network.setOnline(true);
  await sync.syncNow();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00Z`) });
  server = createFakeServer();
});
afterEach(() => jest.useRealTimers());
