import { leaveUnanswered } from "../../../../../dev/testing/unansweredRequest";
import { createApiClient } from "../apiClient";

function createClient(fetch) {
  const onUnauthorized = jest.fn();
  const api = createApiClient({ baseUrl: "http://api.test", fetch, getToken: () => "secret", onUnauthorized });
  return { api, onUnauthorized };
}

const respondWithError = (status, error) => async () => Response.json({ error }, { status });

afterEach(() => jest.useRealTimers());

test("sends the token as a bearer header and returns the data", async () => {
  const { api } = createClient(async ({ url, headers }) => Response.json([url, headers.get("Authorization")]));

  expect(await api.get("/content-items/{id}", { params: { path: { id: "a" } } })).toEqual([
    "http://api.test/content-items/a",
    "Bearer secret",
  ]);
});

test("rejects with the server's code, field and status", async () => {
  const { api } = createClient(respondWithError(422, { code: "validation_failed", message: "", field: "email" }));

  await expect(api.post("/auth/code")).rejects.toMatchObject({
    code: "validation_failed",
    field: "email",
    status: 422,
  });
});

test("rejects with timeout after 10 s", async () => {
  jest.useFakeTimers();
  const outcome = createClient(leaveUnanswered)
    .api.get("/service")
    .catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe("timeout");
});

test("rejects with network_failed when the server is unreachable", async () => {
  const { api } = createClient(() => Promise.reject(new TypeError("Network request failed")));

  await expect(api.get("/service")).rejects.toMatchObject({ code: "network_failed" });
});

test.each([200, 401, 502])("treats a captive portal's page with status %d as an invalid response", async (status) => {
  const { api, onUnauthorized } = createClient(async () => new Response("<html>Log in to Wi-Fi</html>", { status }));

  await expect(api.get("/service")).rejects.toMatchObject({ code: "invalid_response" });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("reports a refused token", async () => {
  const { api, onUnauthorized } = createClient(respondWithError(401, { code: "unauthorized", message: "" }));

  await expect(api.get("/export")).rejects.toMatchObject({ code: "unauthorized" });
  expect(onUnauthorized).toHaveBeenCalledWith("secret", "unauthorized");
});
