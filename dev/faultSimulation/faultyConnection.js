import { once } from "node:events";
import http from "node:http";
import { text as readText } from "node:stream/consumers";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

export const FAULTS = ["loseRequest", "loseResponse", "delayRequest", "delayResponse", "captivePortal", "serverError"];

/** A payload that contains this text is made invalid in transit, because the app itself never queues an invalid one. */
export const REJECTION_TRIGGER = "reject me";

/**
 * One device's connection to the real server. Each request takes the next fault in `faults`. A delayed message ignores
 * the abort signal and outlives a kill, as a packet does. `onExchange(request, response)` sees what the server handled.
 */
export function createFaultyConnection({ apiUrl, token, onExchange }) {
  const faults = [];
  const delayedMessages = [];
  const requestsInFlight = new Set();

  const waitForRelease = () => new Promise((resolve) => delayedMessages.push(resolve));

  function trackRequest(request) {
    requestsInFlight.add(request);
    return request.finally(() => requestsInFlight.delete(request));
  }

  async function forwardToServer(requestText) {
    // `node:http` rather than `fetch`, which needs several times the CPU time for each request.
    const request = http.request(`${apiUrl}/sync`, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
    });
    request.end(requestText.replaceAll(REJECTION_TRIGGER, "\\u0000"));
    const [response] = await once(request, "response");
    const responseText = await readText(response);
    onExchange(JSON.parse(requestText), { status: response.statusCode, ...JSON.parse(responseText) });
    return new Response(responseText, { status: response.statusCode });
  }

  return {
    faults,

    async fetch(request) {
      const fault = faults.shift();
      const requestText = await trackRequest(request.text());
      if (fault === "loseRequest") throw new TypeError("Network request failed");
      if (fault === "captivePortal") return new Response("<html>Log in to Wi-Fi</html>");
      if (fault === "delayRequest") await waitForRelease();
      const response = await trackRequest(forwardToServer(requestText));
      if (fault === "loseResponse") throw new TypeError("Network request failed");
      if (fault === "serverError") return new Response("Bad gateway", { status: 502 });
      if (fault === "delayResponse") await waitForRelease();
      return response;
    },

    countDelayedMessages: () => delayedMessages.length,

    /** Delivers the newest delayed message, so that messages can arrive out of order. */
    releaseMessage: () => delayedMessages.pop()?.(),

    /** Resolves when the device has finished its work or waits for a delayed message. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(requestsInFlight);
        await yieldToEventLoop();
      } while (requestsInFlight.size > 0);
    },
  };
}
