<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Group chat preview</title>
  <style>
    body {
      margin: 0;
      font: 15px/1.4 system-ui;
      background: #d9e4ee;
      color: #101828;
    }
    header {
      position: sticky;
      top: 0;
      padding: 8px 12px;
      background: white;
    }
    select,
    button {
      font: inherit;
      max-width: 100%;
    }
    [role='status'] {
      color: #1c6fb0;
      white-space: pre-wrap;
    }
    main {
      display: grid;
      gap: 16px;
      padding: 12px;
      max-width: 340px;
    }
    main:empty::before {
      content: 'In the Mini App, open a match and press "Share to Telegram".';
    }
    article {
      display: grid;
      gap: 4px;
    }
    article p {
      display: grid;
      margin: 0;
      padding: 8px 12px;
      border-radius: 14px;
      background: white;
      white-space: pre-wrap;
    }
    small {
      justify-self: end;
      color: #5b6474;
    }
    article button {
      padding: 10px;
      border: 0;
      border-radius: 10px;
      background: #4f6a82;
      color: white;
      cursor: pointer;
    }
  </style>
  <header>
    <label
      >Group chat, seen by
      <select></select
    ></label>
    <div role="status"></div>
  </header>
  <main></main>
  <script type="module">
    const UNLINKED_MEMBER = { telegramId: '9999', displayName: 'Someone new' };
    const select = document.querySelector('select');
    const status = document.querySelector('[role=status]');
    let stateJson;

    function createElement(tagName, properties, ...children) {
      const element = Object.assign(document.createElement(tagName), properties);
      element.append(...children);
      return element;
    }

    /** Launches the Mini App preview for a `t.me` link, as the selected member. */
    function openMiniApp(url) {
      const [startParam] = new URL(url).searchParams.values();
      const launch = new URLSearchParams({ telegramId: select.value, startParam });
      open(`/dev/telegram?${launch}`, 'telegram');
    }

    async function pressJoin(messageId) {
      const response = await fetch(`/dev/telegram-chat/messages/${messageId}/presses`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ telegramId: select.value }),
      });
      const { text = '', url } = await response.json();
      status.textContent = text;
      if (url) openMiniApp(url);
    }

    function renderMessage({ id, editCount, card: { title, body, footer, joinLabel, link } }) {
      const texts = { b: title, span: body, i: footer, small: `Edits: ${editCount}` };
      return createElement(
        'article',
        {},
        createElement(
          'p',
          {},
          ...Object.entries(texts).map(([tagName, text]) => createElement(tagName, {}, text)),
        ),
        createElement(
          'button',
          { hidden: !joinLabel, onclick: () => pressJoin(id) },
          joinLabel ?? '',
        ),
        createElement('button', { onclick: () => openMiniApp(link.url) }, link.label),
      );
    }

    async function refreshState() {
      const text = await (await fetch('/dev/telegram-chat/state')).text();
      if (text === stateJson) return;
      stateJson = text;
      const { members, messages } = JSON.parse(text);
      const selectedId = select.value;
      select.replaceChildren(
        ...[...members, UNLINKED_MEMBER].map(
          ({ telegramId, displayName }) =>
            new Option(displayName, telegramId, false, telegramId === selectedId),
        ),
      );
      document.querySelector('main').replaceChildren(...messages.toReversed().map(renderMessage));
    }

    await refreshState();
    setInterval(refreshState, 500);
  </script>
</html>
