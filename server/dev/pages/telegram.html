<!doctype html>
<!-- Hosts the Mini App as Telegram does: https://core.telegram.org/api/web-events -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Mini App preview</title>
  <style>
    body {
      display: flex;
      flex-direction: column;
      height: 100dvh;
      margin: 0;
      font: 15px system-ui;
    }
    header {
      display: flex;
      justify-content: end;
    }
    button {
      font: inherit;
      padding: 12px;
      border: 0;
      background: none;
      color: light-dark(#1c6fb0, #6ab3f3);
      cursor: pointer;
    }
    #back {
      margin-right: auto;
    }
    iframe {
      flex: 1;
      border: 0;
    }
    dialog {
      max-width: 280px;
      border: 0;
      border-radius: 12px;
      overflow-wrap: anywhere;
    }
  </style>
  <header>
    <button id="back" hidden>Back</button>
    <button id="theme">Switch theme</button>
    <button id="reload">Reload</button>
  </header>
  <iframe title="Mini App"></iframe>
  <dialog>
    <p></p>
    <form method="dialog">
      <button value="cancel">Cancel</button><button value="ok">OK</button>
    </form>
  </dialog>
  <script type="module">
    const THEMES = {
      light: { bg_color: '#ffffff', text_color: '#000000' },
      dark: { bg_color: '#17212b', text_color: '#f5f5f5' },
    };
    const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
    const LOCATION = { latitude: 41.7095, longitude: 44.7512 };

    const launch = {
      telegramId: '1001',
      name: 'Ann',
      phone: '+995555123456',
      language: 'en',
      startParam: '',
      path: '/',
      colorScheme: 'light',
      ...Object.fromEntries(new URLSearchParams(location.search)),
    };
    const response = await fetch('/dev/telegram-launches', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(launch),
    });
    const { initData, contactData } = await response.json();

    const frame = document.querySelector('iframe');
    const dialog = document.querySelector('dialog');
    const backButton = document.querySelector('#back');
    const { style } = document.documentElement;
    const permissions = {};

    function sendEvent(eventType, eventData) {
      frame.contentWindow.postMessage(JSON.stringify({ eventType, eventData }));
    }

    function confirmRequest(question) {
      dialog.querySelector('p').textContent = question;
      dialog.returnValue = 'cancel';
      dialog.showModal();
      return new Promise(
        (resolve) => (dialog.onclose = () => resolve(dialog.returnValue === 'ok')),
      );
    }

    const EVENT_HANDLERS = {
      web_app_request_viewport: () =>
        sendEvent('viewport_changed', {
          height: frame.clientHeight,
          is_expanded: true,
          is_state_stable: true,
        }),
      web_app_request_safe_area: () => sendEvent('safe_area_changed', { ...NO_INSETS, bottom: 20 }),
      web_app_request_content_safe_area: () => sendEvent('content_safe_area_changed', NO_INSETS),
      web_app_setup_back_button: ({ is_visible }) => (backButton.hidden = !is_visible),
      web_app_set_header_color: ({ color }) => (style.background = color),
      web_app_open_link: ({ url }) => open(url, '_blank', 'noopener'),
      web_app_open_tg_link: ({ path_full }) =>
        confirmRequest(`Open t.me${decodeURIComponent(path_full)}`),
      web_app_request_file_download: async ({ url, file_name }) => {
        const isAccepted = await confirmRequest(`Download ${file_name}?`);
        if (isAccepted)
          Object.assign(document.createElement('a'), { href: url, download: file_name }).click();
        sendEvent('file_download_requested', { status: isAccepted ? 'downloading' : 'cancelled' });
      },
      web_app_send_prepared_message: async ({ id }) => {
        if (!(await confirmRequest('Post the card in the group chat?')))
          return sendEvent('prepared_message_failed', { error: 'USER_DECLINED' });
        await fetch(`/dev/telegram-chat/messages/${id}`, { method: 'PUT' });
        sendEvent('prepared_message_sent');
      },
      web_app_request_phone: async () => {
        permissions.contact = await confirmRequest(`Share ${launch.phone} with the bot?`);
        sendEvent('phone_requested', { status: permissions.contact ? 'sent' : 'cancelled' });
      },
      // The app's only custom method is `getRequestedContact`.
      web_app_invoke_custom_method: ({ req_id }) =>
        sendEvent('custom_method_invoked', {
          req_id,
          result: permissions.contact ? contactData : '',
        }),
      web_app_request_write_access: async () => {
        const isAllowed = await confirmRequest('Allow the bot to message you?');
        sendEvent('write_access_requested', { status: isAllowed ? 'allowed' : 'cancelled' });
      },
      web_app_check_location: () =>
        sendEvent('location_checked', {
          available: true,
          access_requested: 'location' in permissions,
          access_granted: Boolean(permissions.location),
        }),
      web_app_request_location: async () => {
        permissions.location ??= await confirmRequest('Allow the bot to see your location?');
        sendEvent(
          'location_requested',
          permissions.location ? { available: true, ...LOCATION } : { available: false },
        );
      },
    };

    // The SDK addresses its events to https://web.telegram.org, so the browser would drop them.
    // The frame has this page's origin, so `parent.postMessage` there calls this function instead.
    window.postMessage = (message) => {
      const { eventType, eventData } = JSON.parse(message);
      EVENT_HANDLERS[eventType]?.(eventData);
    };

    backButton.onclick = () => sendEvent('back_button_pressed');
    document.querySelector('#reload').onclick = () => sendEvent('reload_iframe');
    document.querySelector('#theme').onclick = () => {
      style.colorScheme = style.colorScheme === 'dark' ? 'light' : 'dark';
      sendEvent('theme_changed', { theme_params: THEMES[style.colorScheme] });
    };
    // Otherwise the app, opened later in this tab, would restore the launch.
    addEventListener('pagehide', () => sessionStorage.clear());

    style.colorScheme = launch.colorScheme;
    const appUrl = new URL(location.origin);
    appUrl.pathname = launch.path;
    if (launch.startParam) appUrl.searchParams.set('tgWebAppStartParam', launch.startParam);
    appUrl.hash = new URLSearchParams({
      tgWebAppData: initData,
      tgWebAppVersion: '8.0',
      tgWebAppPlatform: 'ios',
      tgWebAppThemeParams: JSON.stringify(THEMES[launch.colorScheme]),
    }).toString();
    frame.src = appUrl;
  </script>
</html>
