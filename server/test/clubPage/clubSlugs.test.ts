import { expect } from 'vitest';
import { createFrontDesk } from '../support/frontDesk.ts';
import { test } from '../support/webFixtures.ts';

const setSlug = (desk, slug) =>
  desk.sendClubRequest('PATCH /clubs/:clubId/settings', { body: { slug } });
const getSlug = async (desk) => (await desk.sendClubRequest('GET /clubs/:clubId/settings')).slug;

test('derives a distinct slug from a name in any script', async ({ scenario }) => {
  const expectedSlugs = [
    ['Blue Ridge Padel', 'blue-ridge'],
    ['Blue Ridge Padel', 'blue-ridge-padel'],
    ['Blue Ridge Padel', 'blue-ridge-padel-2'],
    ['ვაკის ჩოგბურთი', 'vakis-chogburti'],
    ['«Щасливий М’яч» Падел Клуб', 'shchaslivii-myach'],
    ['Երևան Սպորտ', 'erevan-sport'],
    ['Ψυχικό Café', 'psychiko-cafe'],
    ['X Padel', 'x-padel'],
    ['网球 🎾', 'club'],
    ['<>', 'club-2'],
    ['ш'.repeat(80), 'sh'.repeat(17)],
  ];
  for (const [name, expectedSlug] of expectedSlugs)
    expect((await scenario.createClub({ name, courtCount: 0 })).slug).toBe(expectedSlug);
});

test('keeps an earlier slug for its club, in the API and in link previews', async ({
  server,
  scenario,
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  const { desk: otherDesk } = await createFrontDesk(scenario, { name: 'Hilltop' });
  await setSlug(desk, ' Vake Courts ');
  expect(await getSlug(desk)).toBe('vake-courts');
  for (const slug of [club.slug, 'Vake-Courts']) {
    expect(await scenario.anonymous.callApi('GET /club-slugs/:slug', { params: { slug } })).toEqual(
      { clubId: club.id },
    );
    expect(await (await fetch(`${server.origin}/c/${slug}`)).text()).toContain(
      'property="og:title" content="Blue Ridge Padel"',
    );
    expect(await setSlug(otherDesk, slug)).toMatchObject({
      code: 'club_slug_taken',
      field: 'slug',
    });
  }
  expect(await setSlug(desk, '../admin')).toMatchObject({ code: 'validation_failed' });
});

test('limits a club to 10 slugs, and lets it return to an earlier one', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario);
  for (let index = 1; index < 10; index += 1) await setSlug(desk, `ridge-${index}`);
  expect(await setSlug(desk, 'ridge-10')).toMatchObject({
    code: 'club_slug_limit_reached',
    limit: 10,
  });
  await setSlug(desk, club.slug);
  expect(await getSlug(desk)).toBe(club.slug);
});

test('gives an application no slug until it becomes active', async ({ scenario }) => {
  const { club, desk } = await createFrontDesk(scenario, { name: 'Depot', status: 'pending' });
  expect(await setSlug(desk, 'hilltop')).toMatchObject({ code: 'club_page_unlisted' });
  expect(await getSlug(desk)).toBeNull();
  await scenario.db
    .updateTable('clubs')
    .set({ status: 'active' })
    .where('id', '=', club.id)
    .execute();
  expect(await getSlug(desk)).toBe('depot');
});
