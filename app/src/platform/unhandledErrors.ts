const MAX_FATAL_DELAY_MS = 2000;

/** React Native's handler ends the process after a fatal error, so it waits for `handleError`. */
export function observeUnhandledErrors(handleError: (error: unknown) => Promise<void>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeoutPromise = new Promise((resolve) =>
      setTimeout(resolve, isFatal ? MAX_FATAL_DELAY_MS : 0),
    );
    void Promise.race([handleError(error), timeoutPromise]).finally(() =>
      defaultHandler(error, isFatal),
    );
  });
}
