/** Returns a WebSocket to `url`. React Native's third constructor argument carries `token` as a bearer header. */
export function openSocket(url, token) {
  return new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
