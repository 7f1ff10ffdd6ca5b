// The server inlines this script, without comments and indentation, before a link's first view.
// The view covers the app until the app has rendered the current URL's screen.
{
  const root = document.getElementById('root');
  const launchParams = new URLSearchParams(location.hash.slice(1));
  const getView = (page = document) => page.getElementById('first-view');
  const observer = new MutationObserver(handOverIfRendered);

  // Telegram's theme overrides the system's. Its green channel approximates its luminance.
  function isDarkScheme() {
    const background = launchParams.get('tgWebAppThemeParams')?.match(/"bg_color":"#..(..)/);
    return background
      ? parseInt(background[1], 16) < 128
      : matchMedia('(prefers-color-scheme: dark)').matches;
  }

  // Telegram covers a Mini App with its own placeholder until this event.
  function notifyTelegram() {
    const eventType = 'web_app_ready';
    if (window.TelegramWebviewProxy) window.TelegramWebviewProxy.postEvent(eventType, '{}');
    else if (parent !== window) parent.postMessage(JSON.stringify({ eventType }), '*');
  }

  // Returns the topmost scroll container of `axis`, at a point that is inside a club's grid.
  function findScroller(axis) {
    return document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.75)
      .find((element) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]));
  }

  function replaceView(...replacements) {
    const top = findScroller('Y')?.scrollTop;
    const left = findScroller('X')?.scrollLeft;
    getView().replaceWith(...replacements);
    if (top) findScroller('Y')?.scrollBy({ top });
    if (left) findScroller('X')?.scrollBy({ left });
  }

  // Every screen is a `main`, and every skeleton a busy progress bar.
  function handOverIfRendered() {
    if (!root.querySelector('main') || root.querySelector('[role=progressbar][aria-busy]')) return;
    // A busy grid has rendered only its first rows and columns.
    const isGridBusy = root.querySelector('[aria-busy=true]');
    if (isGridBusy && (findScroller('Y')?.scrollTop || findScroller('X')?.scrollLeft)) return;
    observer.disconnect();
    root.ariaHidden = null;
    replaceView();
  }

  async function loadView(url) {
    const source = await (await fetch(url)).text();
    const view = getView(new DOMParser().parseFromString(source, 'text/html'));
    if (view && getView()?.querySelector('.pending')?.href === url) replaceView(view);
  }

  // Following the link would restart the app's download. The app reads the URL when it starts, and
  // from then on after `popstate`.
  function handleClick(event) {
    const link = event.target.closest('#first-view a[href^="/"]');
    if (!link || event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    const isInPlace = 'inPlace' in link.dataset;
    const isReplacing = isInPlace || getView().querySelector('.pending:not([data-in-place])');
    history[isReplacing ? 'replaceState' : 'pushState'](null, '', link.href + location.hash);
    dispatchEvent(new PopStateEvent('popstate'));
    link.classList.add('pending');
    // After a failure, the link stays pending until the app shows its screen.
    if (isInPlace) loadView(link.href).catch(() => {});
  }

  document.documentElement.classList.toggle('dark', isDarkScheme());
  root.replaceChildren();
  root.ariaHidden = 'true';
  observer.observe(root, { childList: true, subtree: true, attributeFilter: ['aria-busy'] });
  addEventListener('click', handleClick);
  addEventListener('popstate', () =>
    getView()?.querySelector('.pending')?.classList.remove('pending'),
  );
  // The startup bundle is a deferred script, so it has downloaded by now.
  addEventListener('DOMContentLoaded', () =>
    document.head.append(document.getElementById('lazy-preloads').content),
  );
  if (launchParams.has('tgWebAppData')) notifyTelegram();
}
