import createClient from "openapi-fetch";
import { AppError } from "../../entities/AppError";

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Each method takes a path of server/openapi.yaml and openapi-fetch's `params` and `body`, plus `timeoutMs`, `signal` and
 * `token` (default: the session's; null for none). It resolves with the response's data or rejects with an AppError whose
 * code is the server's, "timeout", "aborted", "network_failed" or "invalid_response".
 *
 * @param {(token: string, code: string) => Promise<void>} onUnauthorized called when the server refuses a token
 */
export function createApiClient({ baseUrl, fetch, getToken, onUnauthorized }) {
  /** @type {import("openapi-fetch").Client<import("./generated/schema").paths>} */
  const client = createClient({ baseUrl, fetch });

  async function fetchWithTimeout(method, path, { timeoutMs = REQUEST_TIMEOUT_MS, signal, ...options }) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener("abort", abortRequest);
    try {
      return await client.request(method, path, { ...options, signal: controller.signal });
    } catch (cause) {
      if (signal?.aborted) throw new AppError("aborted", `${method} ${path} was aborted`);
      if (controller.signal.aborted) throw new AppError("timeout", `${method} ${path} exceeded ${timeoutMs} ms`);
      // The cause is omitted because a JSON syntax error quotes the body.
      if (cause.name === "SyntaxError") throw new AppError("invalid_response", `${method} ${path} did not return JSON`);
      throw new AppError("network_failed", `${method} ${path} did not reach the server`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  async function sendRequest(method, path, { token = getToken(), ...options } = {}) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data, error, response } = await fetchWithTimeout(method, path, { ...options, headers });
    if (response.ok) return data;

    // A proxy or a captive portal can answer with any status. Only the API's own error body is trusted.
    const { code, message, field } = error?.error ?? {};
    if (typeof code !== "string") {
      throw new AppError(
        "invalid_response",
        `${method} ${path} returned status ${response.status} without an error code`,
      );
    }
    if (response.status === 401 && token) await onUnauthorized(token, code);
    throw new AppError(code, message, { field, status: response.status });
  }

  return {
    baseUrl,
    get: (path, options) => sendRequest("GET", path, options),
    post: (path, options) => sendRequest("POST", path, options),
    put: (path, options) => sendRequest("PUT", path, options),
    patch: (path, options) => sendRequest("PATCH", path, options),
    delete: (path, options) => sendRequest("DELETE", path, options),
  };
}
