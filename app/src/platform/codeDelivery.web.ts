import type * as Native from './codeDelivery';

const NETWORK_IDLE_MS = 1000;

/** Resolves once no download has finished for `NETWORK_IDLE_MS`. */
function waitForNetworkIdle(): Promise<void> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    new PerformanceObserver((_, observer) => {
      clearTimeout(timer);
      timer = setTimeout(() => resolve(observer.disconnect()), NETWORK_IDLE_MS);
    }).observe({ type: 'resource', buffered: true });
  });
}

/** The server adds this tag to the page of an exported build. */
function findBuildId(): string | undefined {
  return document.querySelector<HTMLMetaElement>('meta[name="build-id"]')?.content;
}

async function reloadIfOutdated(): Promise<void> {
  const buildId = findBuildId();
  if (!buildId) return;
  const response = await fetch('/');
  if (response.ok && !(await response.text()).includes(buildId)) location.reload();
}

export const downloadLinkedCode: typeof Native.downloadLinkedCode = (loadScreen) => {
  loadScreen(location.pathname);
};

export const downloadRemainingCode: typeof Native.downloadRemainingCode = async (
  loadPlayerScreens,
) => {
  if (!findBuildId()) return;
  await loadPlayerScreens(waitForNetworkIdle);
  // Some embedded browsers and private windows have no service workers, and work only online.
  if ('serviceWorker' in navigator)
    await navigator.serviceWorker.register('/service-worker.js').catch(() => {});
};

export const observeChunkFailures: typeof Native.observeChunkFailures = () => {
  // Offline, the screen offers a retry instead.
  addEventListener(
    'error',
    ({ target }) => {
      if (target instanceof HTMLScriptElement) reloadIfOutdated().catch(() => {});
    },
    { capture: true },
  );
};
