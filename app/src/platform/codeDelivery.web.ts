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

/** Once the first screen has loaded, downloads the players' screens. The worker then stores all code. */
async function downloadRemainingCode(loadPlayerScreens: () => Promise<unknown>): Promise<void> {
  await waitForNetworkIdle();
  await loadPlayerScreens();
  await navigator.serviceWorker.register('/service-worker.js');
}

async function reloadIfOutdated(buildId: string): Promise<void> {
  const response = await fetch('/');
  if (response.ok && !(await response.text()).includes(buildId)) location.reload();
}

export const manageCodeDelivery: typeof Native.manageCodeDelivery = ({
  preloadCatalog,
  loadPlayerScreens,
}) => {
  preloadCatalog().catch(() => {});
  // The server adds this tag to the page of an exported build.
  const buildId = document.querySelector<HTMLMetaElement>('meta[name="build-id"]')?.content;
  if (!buildId) return;
  // Some embedded browsers and private windows have no service workers, and work only online.
  downloadRemainingCode(loadPlayerScreens).catch(() => {});
  // A deployment removes the previous build's chunks. Offline, the screen offers a retry instead.
  addEventListener(
    'error',
    ({ target }) => {
      if (target instanceof HTMLScriptElement) reloadIfOutdated(buildId).catch(() => {});
    },
    { capture: true },
  );
};
