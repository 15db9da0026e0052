/** The fakes resolve in microtasks, so one macrotask completes all the work that is in progress. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
