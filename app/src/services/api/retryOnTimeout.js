const MAX_ATTEMPT_COUNT = 3;

/** Repeats a request that timed out. `sendRequest` must be idempotent. */
export async function retryOnTimeout(sendRequest) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== "timeout" || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
