import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { storePhoto } from '../../src/features/photos/photoStore.ts';
import { createClassScenario } from '../support/classes.ts';
import { createCoach } from '../support/coaches.ts';
import { createImage } from '../support/images.ts';
import { createMatch, createPlayedMatch, STRAIGHT_SETS } from '../support/matches.ts';
import { createTournament } from '../support/tournaments.ts';
import { test } from '../support/webFixtures.ts';

const DEFAULT_PREVIEW = {
  title: 'Padel Tennis Booking',
  image: expect.stringMatching(/icon-512\.png$/),
};

/** Requests `path` as a chat's crawler does, with no session, and returns its Open Graph values. */
async function fetchPreview({ origin }, path, headers?) {
  const html = await (await fetch(origin + path, { headers })).text();
  const tags = html.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g);
  return { html, ...Object.fromEntries(tags.map(([, name, content]) => [name, content])) };
}

test("previews a club with its hours and photo, in the request's language", async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub({
    photoIds: [await storePhoto(server.context, await createImage())],
  });
  const path = `/clubs/${club.id}`;
  const preview = await fetchPreview(server, path, { 'accept-language': 'de, ru-RU;q=0.9' });

  expect(preview).toMatchObject({
    title: 'Blue Ridge Padel',
    description: '12 Ridge Road, Vake · 08:00–02:00 · Свободные корты и бронирование онлайн',
    url: server.origin + path,
  });
  expect((await fetch(preview.image)).headers.get('content-type')).toBe('image/webp');
});

test("previews a match with the club's time and photo, but no player or chat link", async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub({ photoIds: [randomUUID()] });
  const organiser = await scenario.createPlayer();
  const match = await createMatch(club, [organiser], {
    maxRatingMilli: 4000,
    chatUrl: 'https://t.me/private_chat',
  });
  const preview = await fetchPreview(server, match.path);

  expect(preview).toMatchObject({
    title: 'Competitive match',
    description: 'Friday, 5 March, 18:00–19:30 · Blue Ridge Padel · Padel · Level 1.00–4.00',
    image: expect.stringContaining(club.photoIds[0]),
  });
  expect(preview.html).not.toMatch(new RegExp(`${organiser.displayName}|private_chat`));

  await match.sendRequest(organiser, 'POST /matches/:matchId/cancellation');
  expect((await fetchPreview(server, match.path)).title).toBe('Cancelled · Competitive match');
});

test('names the night of a match after midnight', async ({ server, scenario }) => {
  const match = await createMatch(await scenario.createClub(), [await scenario.createPlayer()], {
    startsAt: '2027-03-06T00:30:00+04:00',
  });
  expect((await fetchPreview(server, match.path)).description).toContain(
    'Saturday, 6 March (night from Fri to Sat), 00:30–02:00',
  );
});

test('previews a private match in a chat, but keeps it out of search engines, also once it is scored', async ({
  server,
  scenario,
}) => {
  const club = await scenario.createClub();
  for (const visibility of ['open', 'private']) {
    const openMatch = await createMatch(club, [await scenario.createPlayer()], { visibility });
    const options = { visibility, sets: STRAIGHT_SETS, isConfirmed: true };
    const { match: scoredMatch } = await createPlayedMatch(server, scenario, options);
    for (const { path } of [openMatch, scoredMatch]) {
      const { title, html } = await fetchPreview(server, path);
      expect([title, html.includes('noindex')]).toEqual([
        'Competitive match',
        visibility === 'private',
      ]);
    }
  }
});

test("previews a tournament and its scoreboard in the organiser's language", async ({
  server,
  scenario,
}) => {
  const { path } = await createTournament(scenario, {
    organiser: await scenario.createPlayer({ language: 'ka' }),
  });
  const expected = {
    title: 'ამერიკანო',
    description: 'პარასკევი, 5 მარტი, 18:00–20:00 · Blue Ridge Padel · პადელი',
  };
  expect(await fetchPreview(server, path)).toMatchObject(expected);
  expect(await fetchPreview(server, `${path}/scoreboard`)).toMatchObject(expected);
});

test('previews a coach only while players can book them', async ({ server, scenario }) => {
  const photoId = randomUUID();
  const user = await scenario.createPlayer({ displayName: 'Levan A.', photoId });
  await createCoach(server, scenario, { user, clubs: [await scenario.createClub()] });
  expect(await fetchPreview(server, `/coaches/${user.id}`)).toMatchObject({
    title: 'Levan A. · Coach',
    description: expect.stringMatching(/^Padel · From 60\s₾.* · Blue Ridge Padel$/),
    image: expect.stringContaining(photoId),
  });

  await scenario.db
    .updateTable('users')
    .set({ suspendedAt: new Date(0) })
    .where('id', '=', user.id)
    .execute();
  expect(await fetchPreview(server, `/coaches/${user.id}`)).toMatchObject(DEFAULT_PREVIEW);
});

test("keeps users' text as text", async ({ server, scenario }) => {
  const club = await scenario.createClub({ name: '"></title><script>$& $` {{count}}' });
  const { html, title } = await fetchPreview(server, `/clubs/${club.id}`);
  expect(title).toBe('&#34;&#62;&#60;/title&#62;&#60;script&#62;$&#38; $` {{count}}');
  expect(html.match(/<script|<\/title>|<head>/g)).toEqual([
    '<head>',
    '</title>',
    '<script',
    '<script',
  ]);
  expect(html).toContain(`<h1 class="title">${title}</h1>`);
});

test('serves the default preview for a hidden club, a player and an unknown id', async ({
  server,
  scenario,
}) => {
  for (const path of [
    `/clubs/${(await scenario.createClub({ status: 'hidden' })).id}`,
    `/coaches/${(await scenario.createPlayer()).id}`,
    `/matches/${randomUUID()}`,
    '/tournaments/new',
  ]) {
    expect(await fetchPreview(server, path)).toMatchObject(DEFAULT_PREVIEW);
  }
});

test('serves the page while the database fails', async ({ server, scenario }) => {
  const club = await scenario.createClub();
  vi.spyOn(server.context.db, 'executeQuery').mockRejectedValueOnce(
    new Error('Connection terminated'),
  );
  expect(await fetchPreview(server, `/clubs/${club.id}`)).toMatchObject(DEFAULT_PREVIEW);
});

test('previews a class with its price, time and club', async ({ server, scenario }) => {
  const { club, groupClass } = await createClassScenario(server, scenario);
  expect(await fetchPreview(server, `/classes/${groupClass.id}`)).toMatchObject({
    title: expect.stringMatching(/^Playing off the glass\s· 40\s₾$/),
    description: expect.stringMatching(new RegExp(`5 March, 11:00.*${club.name}`)),
  });
});
