<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Development tools</title>
  <style>
    body {
      font: 15px/1.5 system-ui;
      max-width: 720px;
      margin: 32px auto;
      padding: 0 16px;
      background: #f5f6f8;
      color: #101828;
    }
    section {
      margin: 16px 0;
      padding: 4px 20px 20px;
      background: white;
      border: 1px solid #e3e6ec;
      border-radius: 16px;
    }
    button {
      font: inherit;
      margin: 4px 4px 0 0;
      padding: 10px 16px;
      border: 0;
      border-radius: 12px;
      background: #e9eefd;
      color: #1546d2;
      cursor: pointer;
    }
    #mini-app {
      display: flex;
      flex-wrap: wrap;
      gap: 20px;
    }
    #mini-app form {
      flex: 1 1 220px;
    }
    #mini-app iframe {
      width: 390px;
      height: 760px;
      border: 1px solid #e3e6ec;
      border-radius: 16px;
    }
    #mini-app form iframe {
      width: 100%;
      height: 580px;
    }
    label {
      display: grid;
      margin-bottom: 8px;
    }
    input,
    select {
      font: inherit;
      padding: 6px;
    }
    ul:empty::before {
      content: 'None yet';
      color: #5b6474;
    }
  </style>
  <main>
    <h1>Development tools</h1>
    <p><a href="/">Open the app</a> · <a href="/api/v1/openapi.json">OpenAPI document</a></p>
    <section>
      <h2>Sign in as</h2>
      <button data-role="player">Player</button>
      <button data-role="coach">Coach</button>
      <button data-role="manager">Club manager</button>
      <button data-role="receptionist">Receptionist</button>
      <button data-role="admin">Administrator</button>
    </section>
    <section>
      <h2>Clock</h2>
      <p id="clock"></p>
      <button data-minutes="11">+11 minutes</button>
      <button data-minutes="60">+1 hour</button>
      <button data-minutes="1440">+1 day</button>
      <button id="reset-clock">Real time</button>
    </section>
    <section>
      <h2>Sign-in codes</h2>
      <ul id="codes"></ul>
    </section>
    <section>
      <h2>Notifications</h2>
      <ul id="notifications"></ul>
    </section>
    <section>
      <h2>Telegram Mini App</h2>
      <div id="mini-app">
        <form action="/dev/telegram" target="telegram">
          <label
            >Telegram id <input name="telegramId" value="1001" pattern="[1-9]\d*" required
          /></label>
          <label>Name <input name="name" value="Ann" required /></label>
          <label>Phone number <input name="phone" value="+995555000001" required /></label>
          <label
            >Language
            <select name="language">
              <option>en</option>
              <option>ka</option>
              <option>ru</option>
              <option>uk</option>
            </select></label
          >
          <label>startapp <input name="startParam" placeholder="club_&lt;id&gt;" /></label>
          <button>Launch</button>
          <p>The default number is the demo player's, so sharing it asks for the code above.</p>
          <iframe src="/dev/telegram-chat" title="Group chat"></iframe>
        </form>
        <iframe name="telegram" title="Telegram"></iframe>
      </div>
    </section>
  </main>
  <script type="module">
    async function sendRequest(method, url, body) {
      const response = await fetch(url, {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      return response.json();
    }

    function renderList(selector, lines) {
      const list = document.querySelector(selector);
      if (list.textContent === lines.join('')) return;
      list.replaceChildren(
        ...lines.map((textContent) => Object.assign(document.createElement('li'), { textContent })),
      );
    }

    async function refreshState() {
      const { now, codes, notifications } = await sendRequest('GET', '/dev/state');
      const format = { timeZone: 'Asia/Tbilisi', dateStyle: 'full', timeStyle: 'short' };
      document.querySelector('#clock').textContent =
        `${new Date(now).toLocaleString('en-GB', format)} in Tbilisi`;
      renderList(
        '#codes',
        codes.map(({ phone, code }) => `${phone}: ${code}`),
      );
      renderList(
        '#notifications',
        notifications.map(
          ({ recipientName, title, body }) => `To ${recipientName}: ${title}. ${body}`,
        ),
      );
      return Date.parse(now);
    }

    async function setClock(epochMs) {
      await sendRequest('PUT', '/dev/clock', { now: new Date(epochMs) });
      await refreshState();
    }

    document.addEventListener('click', async ({ target: { id, dataset } }) => {
      if (id === 'reset-clock') await setClock(Date.now());
      if (dataset.minutes) await setClock((await refreshState()) + dataset.minutes * 60_000);
      if (dataset.role) {
        const { token, user } = await sendRequest('POST', '/dev/sessions', { role: dataset.role });
        localStorage.setItem('session', JSON.stringify({ token, user: { id: user.id } }));
        location.assign(dataset.role === 'player' ? '/' : '/profile');
      }
    });
    await refreshState();
    setInterval(refreshState, 2000);
  </script>
</html>
