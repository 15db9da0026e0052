/** Returns a function that runs async tasks one at a time, in call order, and settles as its task does. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not fail the tasks that follow.
    lastTask = result.catch(() => {});
    return result;
  };
}
