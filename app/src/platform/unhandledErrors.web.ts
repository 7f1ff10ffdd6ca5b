import type * as Native from './unhandledErrors';

export const observeUnhandledErrors: typeof Native.observeUnhandledErrors = (handleError) => {
  // Browser extensions and scripts that a web view injects raise errors in the page too.
  function handleOwnError(error: unknown) {
    if (error instanceof Error && error.stack?.includes(location.origin)) void handleError(error);
  }
  addEventListener('error', (event) => handleOwnError(event.error));
  addEventListener('unhandledrejection', (event) => handleOwnError(event.reason));
};
