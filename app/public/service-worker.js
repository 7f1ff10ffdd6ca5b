// Keeps the app's code available offline. API responses are not handled here: the app stores them
// per account. The server prepends `const BUILD = { id, offlinePaths }` to this file.
const PAGE_PATH = '/';
const PAGE_TIMEOUT_MS = 4000;
const SCREEN_PATH = /^\/(?!(?:api|dev)(?:\/|$))[^.]*$/;

/** Downloads one file at a time, and the page last, so a cache that has the page is complete. */
async function cacheBuild() {
  const cache = await caches.open(BUILD.id);
  for (const path of BUILD.offlinePaths) {
    const unchangedFile = await caches.match(path);
    if (unchangedFile) await cache.put(path, unchangedFile);
    else await cache.add(new Request(path, { priority: 'low' }));
  }
  await cache.add(PAGE_PATH);
}

/** Runs once no open page uses the previous worker. `caches.keys()` is in creation order. */
async function deleteOlderBuilds() {
  const buildIds = await caches.keys();
  for (const buildId of buildIds.slice(0, buildIds.indexOf(BUILD.id))) await caches.delete(buildId);
}

async function findNewestCachedPage() {
  for (const cacheName of (await caches.keys()).reverse()) {
    const page = await caches.match(PAGE_PATH, { cacheName });
    if (page) return page;
  }
  return undefined;
}

/** Prefers the server's page, so that a deployment takes effect on the next load. */
async function getPage(request) {
  const serverPage = fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const response = await Promise.race([serverPage, timeout]).catch(() => undefined);
  if (response && response.status < 500) return response;
  return (await findNewestCachedPage()) ?? serverPage;
}

async function getChunk(request) {
  return (await caches.match(request.url)) ?? fetch(request);
}

addEventListener('install', (event) => event.waitUntil(cacheBuild()));
addEventListener('activate', (event) =>
  event.waitUntil(deleteOlderBuilds().then(() => clients.claim())),
);
addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin) return;
  if (pathname.startsWith('/_expo/')) event.respondWith(getChunk(request));
  else if (request.mode === 'navigate' && SCREEN_PATH.test(pathname))
    event.respondWith(getPage(request));
});
