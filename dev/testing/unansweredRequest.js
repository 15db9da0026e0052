/** Never resolves, and rejects when `request` is aborted, as `fetch` does when the server does not answer. */
export function leaveUnanswered(request) {
  return new Promise((_resolve, reject) => {
    request.signal.addEventListener("abort", () => reject(request.signal.reason));
  });
}
