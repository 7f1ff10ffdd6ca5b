import { expect } from 'vitest';
import { createMatchOnBooking } from '../support/matches.ts';
import { buildSlot, FRIDAY } from '../support/slots.ts';
import { createTournament } from '../support/tournaments.ts';
import { test } from '../support/webFixtures.ts';

const MARKUP = '"><b>$&</script><!--';
const ESCAPED_MARKUP = '&#34;&#62;&#60;b&#62;$&#38;';

/** Requests `path` as a browser does. `text` is that of the first view, if the page has one. */
async function fetchPage({ origin }, path, headers?) {
  const response = await fetch(origin + path, {
    headers: { 'accept-encoding': 'gzip, br', ...headers },
  });
  const html = await response.text();
  const listMatches = (pattern) =>
    Array.from(html.matchAll(pattern), ([, value]) => value.replace(/\s/g, ' '));
  return {
    html,
    headers: Object.fromEntries(response.headers),
    text: html
      .match(/id="first-view".*?<\/style>(.*)<script/s)?.[1]
      .replace(/(?:<[^>]*>|\s)+/g, ' '),
    slots: listMatches(/aria-label="(.*?)"/g),
    pageData: JSON.parse(html.match(/id="page-data">(.*?)<\/script>/s)?.[1] ?? 'null'),
    preloads: listMatches(/rel="preload"[^>]*\/(\w+)-/g),
  };
}

test("shows a club's slots that are free at the time of each request, and forbids storing them", async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub();
  const path = `/clubs/${club.id}?date=${FRIDAY}`;
  expect((await fetchPage(server, path)).slots).toContain('Court 1, 18:00, 70 ₾');

  await (await scenario.createPlayer()).bookCourt(buildSlot(club));
  const { slots, headers } = await fetchPage(server, path);
  expect(slots.filter((slot) => slot.includes('18:00'))).toEqual(['Court 2, 18:00, 70 ₾']);
  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'content-encoding': 'br' });
});

test('blocks rendering until the element after the view has been parsed', async ({
  server,
  scenario,
}) => {
  const { html } = await fetchPage(server, `/clubs/${(await scenario.createClub()).id}`);
  const [, id] = html.match(/rel="expect" blocking="render" href="#(.*?)"/);
  expect(html.indexOf(`id="${id}"`)).toBeGreaterThan(html.lastIndexOf('</a'));
});

test("shows today's slots for a slug, a Telegram start parameter, and a past or malformed date", async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub();
  const { slots } = await fetchPage(server, `/clubs/${club.id}`);
  expect(slots[0]).toBe('Court 1, 10:30, 50 ₾');
  for (const path of [
    `/c/${club.slug}`,
    `/?tgWebAppStartParam=club_${club.id}`,
    `/clubs/${club.id}?date=2027-02-20`,
    `/clubs/${club.id}?date=tomorrow`,
  ])
    expect((await fetchPage(server, path)).slots, path).toEqual(slots);
});

test("applies the link's sport, duration and time", async ({ server, scenario }) => {
  const club = await scenario.createClub({ courts: [{ sport: 'padel' }, { sport: 'tennis' }] });
  const { slots } = await fetchPage(
    server,
    `/clubs/${club.id}?section=tennis&duration=90&from=1080&to=1200`,
  );
  expect(slots.slice(0, 2)).toEqual(['Court 2, 18:00, 105 ₾', 'Court 2, 18:30, 105 ₾']);
});

test.for([
  { courtCount: 4, start: 480, maxBytes: 6000 },
  { courtCount: 64, start: 0, maxBytes: 10_000 },
])(
  'sends a whole day of $courtCount courts, as markup and as a response, in under $maxBytes bytes',
  async ({ courtCount, start, maxBytes }, { server, scenario }) => {
    const club = await scenario.createClub({
      courtCount,
      dailyHours: [{ start, end: 1440 }],
      priceRules: [{ start, end: 1440, hourlyRateTetri: 5000 }],
    });
    const { headers, slots } = await fetchPage(server, `/clubs/${club.id}?date=${FRIDAY}`);
    expect(slots).toContain('Court 4, 23:00, 50 ₾');
    expect(Number(headers['content-length'])).toBeLessThan(maxBytes);
  },
);

test("omits a club's hidden phone number", async ({ server, scenario }) => {
  for (const isPhoneHidden of [false, true]) {
    const club = await scenario.createClub({ phone: '+995555010203', isPhoneHidden });
    const { text, html } = await fetchPage(server, `/clubs/${club.id}?section=info`);
    expect(html.includes('555010203')).toBe(!isPhoneHidden);
    expect(text.includes('555 01 02 03')).toBe(!isPhoneHidden);
  }
});

test("shows a match's terms and seats, but no player", async ({ server, scenario }) => {
  const players = await scenario.createPlayers(2, { displayName: 'Nino Kapanadze' });
  const match = await createMatchOnBooking(await scenario.createClub(), players, {
    description: 'Ask for Nino',
  });
  const { text, html } = await fetchPage(server, match.path);

  expect(text).toContain('Fri, 5 Mar, 18:00 Blue Ridge Padel · Padel · 60 min');
  expect(text).toMatch(/2 seats left .* 17\.50 ₾/);
  expect(html).not.toMatch(new RegExp(['Nino', ...players.map(({ id }) => id)].join('|')));
});

test("shows a tournament's terms in the visitor's language, but no player", async ({
  server,
  scenario,
}) => {
  const [organiser, player] = await scenario.createPlayers(2, {
    displayName: 'Nino',
    language: 'ka',
  });
  const { path } = await createTournament(scenario, {
    organiser,
    players: [player],
    entryFeeTetri: 3000,
  });
  const { text, html } = await fetchPage(server, path);

  expect(text).toMatch(
    /Americano Fri, 5 Mar, 18:00–20:00 Blue Ridge Padel .* 7 spots left .* 30 ₾/,
  );
  expect(html).not.toContain('Nino');
});

test("keeps users' text and the link's query as text", async ({ server, scenario }) => {
  const club = await scenario.createClub({ name: MARKUP, address: MARKUP, description: MARKUP });
  await scenario.db
    .updateTable('courts')
    .set({ name: MARKUP })
    .where('id', '=', club.courts[0].id)
    .execute();
  const tournament = await createTournament(scenario, { club, title: MARKUP, startTime: '12:00' });
  const match = await createMatchOnBooking(club, [await scenario.createPlayer()]);
  for (const path of [
    `/clubs/${club.id}?${new URLSearchParams({ [MARKUP]: MARKUP, date: MARKUP })}`,
    `/clubs/${club.id}?section=info`,
    tournament.path,
    match.path,
  ]) {
    const { text, html } = await fetchPage(server, path);
    expect(text, path).toContain(ESCAPED_MARKUP);
    expect(html, path).not.toContain('<b>');
  }
});

test('contains the responses of its screen exactly as the API gives them to an anonymous visitor', async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub();
  const match = await createMatchOnBooking(club, [await scenario.createPlayer()]);
  const apiPathsByPagePath = {
    [`/c/${club.slug}?date=${FRIDAY}`]: [
      `/club-slugs/${club.slug}`,
      `/clubs/${club.id}`,
      `/clubs/${club.id}/availability?date=${FRIDAY}&durationMinutes=60`,
    ],
    [match.path]: [`${match.path}/preview`],
  };
  for (const [pagePath, apiPaths] of Object.entries<string[]>(apiPathsByPagePath)) {
    const responseByUrl = {};
    for (const url of [...apiPaths, '/config'].map((path) => `/api/v1${path}`))
      responseByUrl[url] = await (await fetch(server.origin + url)).json();
    expect((await fetchPage(server, pagePath)).pageData).toEqual({
      serverTimeMs: server.context.clock.getTime().getTime(),
      responseByUrl,
    });
  }
});

test("preloads the visitor's catalog, and the SDK for a link from Telegram", async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub();
  const listPreloads = async (pagePath, language) =>
    (await fetchPage(server, pagePath, { 'accept-language': language })).preloads;

  expect(await listPreloads(`/clubs/${club.id}`, 'en')).toEqual([]);
  expect(await listPreloads('/', 'ka-GE')).toEqual(['kaStartup']);
  expect(await listPreloads(`/?tgWebAppStartParam=club_${club.id}`, 'ka')).toEqual([
    'kaStartup',
    'createTelegramClient',
  ]);
});

test('reveals nothing of a hidden club, or of its match and tournament', async ({
  server,
  scenario,
}) => {
  const { club, ...tournament } = await createTournament(scenario, { startTime: '12:00' });
  const match = await createMatchOnBooking(club, [await scenario.createPlayer()]);
  await scenario.db
    .updateTable('clubs')
    .set({ status: 'hidden' })
    .where('id', '=', club.id)
    .execute();
  for (const path of [`/c/${club.slug}`, `/clubs/${club.id}`, match.path, tournament.path])
    expect((await fetchPage(server, path)).html, path).not.toMatch(/Blue Ridge|page-data/);
});

test("has no first view in the page that the service worker stores, or in a subject's other screens", async ({
  server,
  scenario,
}) => {
  const { path, club } = await createTournament(scenario);
  for (const pagePath of ['/', `/clubs/${club.id}/console`, `${path}/scoreboard`])
    expect((await fetchPage(server, pagePath)).html, pagePath).not.toContain('first-view');
});
