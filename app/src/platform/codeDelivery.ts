// A phone app contains all of its code, so only the web app downloads, caches and replaces it.

/** Calls `loadScreen` with the path of the page's URL. */
export function downloadLinkedCode(_loadScreen: (path: string) => unknown): void {}

/** Downloads the players' screens. The service worker then stores all code. */
export async function downloadRemainingCode(
  _loadPlayerScreens: (waitForNetworkIdle: () => Promise<void>) => Promise<unknown>,
): Promise<void> {}

/** Reloads the page when a chunk is missing because a deployment has removed it. */
export function observeChunkFailures(): void {}
