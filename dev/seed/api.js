/**
 * Calls the HTTP API and returns the JSON body, or null for a response without one.
 * A refusal throws an error with the response's `status` and error `code`.
 */
async function requestApi({ apiUrl, token }, method, path, body) {
  const response = await fetch(apiUrl + path, {
    method,
    headers: { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  const json = text ? JSON.parse(text) : null;
  if (response.ok) return json;
  const error = new Error(`${method} ${path} returned ${response.status}: ${text.trim()}`);
  throw Object.assign(error, { status: response.status, code: json?.error?.code });
}

module.exports = { requestApi };
