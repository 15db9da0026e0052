import { createFakeServer } from "../../../../../dev/fakeServer";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

it("ignores a counsellor's response that arrives after they logged out", async () => {
  const server = createFakeServer();
  const fetch = jest.fn(server.fetch);
  const { services } = await launchSignedInDevice({ server, fetch, profile: { role: "counsellor" } });
  fetch.mockImplementationOnce(async (request) => {
    const response = await server.fetch(request);
    await services.auth.logOut();
    return response;
  });

  await services.serviceInfo.refresh();

  expect(services.serviceInfo.state.getState().service).toBeNull();
});
