// The server inlines this script, without comments and indentation, before a link's first view.
// It handles the view's taps until the app removes the view, in `platform/firstView.web.ts`.
{
  const { classList } = document.documentElement;
  const launchParams = new URLSearchParams(location.hash.slice(1));
  const isInTelegram = launchParams.has('tgWebAppData');
  const findInView = (selector) => document.querySelector(`#first-view ${selector}`);

  // Telegram's theme overrides the system's. Its green channel approximates its luminance.
  function isDarkScheme() {
    const background = launchParams.get('tgWebAppThemeParams')?.match(/"bg_color":"#..(..)/);
    return background
      ? parseInt(background[1], 16) < 128
      : matchMedia('(prefers-color-scheme: dark)').matches;
  }

  function postTelegramEvent(eventType, eventData = {}) {
    const proxy = window.TelegramWebviewProxy;
    if (proxy) proxy.postEvent(eventType, JSON.stringify(eventData));
    else parent.postMessage(JSON.stringify({ eventType, eventData }), '*');
  }

  async function loadView(url) {
    const page = new DOMParser().parseFromString(await (await fetch(url)).text(), 'text/html');
    if (!page.querySelector('#first-view') || findInView('.pending')?.href !== url) return;
    const { scrollTop } = findInView('.screen');
    for (const selector of ['#first-view', '#page-data'])
      document.querySelector(selector).replaceWith(page.querySelector(selector));
    findInView('.screen').scrollTop = scrollTop;
  }

  // Following the link would restart the app's download. The app reads the URL when it starts, and
  // from then on after `popstate`.
  function openScreen(link) {
    const isInPlace = 'inPlace' in link.dataset;
    const isReplacing = isInPlace || findInView('.pending:not([data-in-place])');
    history[isReplacing ? 'replaceState' : 'pushState'](null, '', link.href + location.hash);
    dispatchEvent(new PopStateEvent('popstate'));
    link.classList.add('pending');
    // After a failure, the link stays pending until the app shows its screen.
    if (isInPlace) loadView(link.href).catch(() => {});
  }

  // Opens another site or a phone number in Telegram as `openExternalUrl` does.
  function handleClick(event) {
    const link = event.target.closest('#first-view a');
    const isScreenLink = link?.origin === location.origin;
    if (!link || !(isScreenLink || isInTelegram)) return;
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    if (isScreenLink) openScreen(link);
    else if (link.protocol === 'tel:') open(link.href, '_blank', 'noopener');
    else postTelegramEvent('web_app_open_link', { url: link.href });
  }

  // If the app's download has failed, a tap loads a new page, which repeats that download.
  function handleLoadError({ target }) {
    if (target.src?.endsWith('.js')) removeEventListener('click', handleClick);
  }

  classList.toggle('dark', isDarkScheme());
  classList.toggle('telegram', isInTelegram);
  classList.add('firstFrame');
  requestAnimationFrame(() => setTimeout(() => classList.remove('firstFrame')));
  addEventListener('click', handleClick);
  addEventListener('error', handleLoadError, true);
  addEventListener('popstate', () => findInView('.pending')?.classList.remove('pending'));
  // Telegram covers a Mini App with its own placeholder until this event.
  if (isInTelegram) postTelegramEvent('web_app_ready');
}
