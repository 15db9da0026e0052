export const uncaughtErrors = {
  /**
   * Calls `listener(error)` for each exception outside rendering, and awaits it before React Native's own handler,
   * which ends the app on a fatal one. Returns the unsubscribe function.
   */
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      try {
        await listener(error);
      } finally {
        defaultHandler(error, isFatal);
      }
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
