import { readdir, rm } from 'node:fs/promises';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import {
  createUserOfEveryFeature,
  IDENTITY,
  listTablesContaining,
  PUSH_TOKEN,
} from '../support/personalData.ts';

const DELETIONS = {
  'its owner': ({ user }) => user.callApi('DELETE /me'),
  'an administrator': ({ user, manager }) =>
    manager.callApi('DELETE /admin/users/:userId', { params: { userId: user.id } }),
};

test.for(Object.keys(DELETIONS))(
  'leaves no name, phone number, Telegram id or photo of an account deleted by %s',
  async (actorName, { server, scenario }) => {
    const { photoDirectory } = server.context.config;
    await rm(photoDirectory, { recursive: true, force: true });
    const participants = await createUserOfEveryFeature(server, scenario);
    const { id, photoId } = await participants.user.callApi('GET /me');
    const { displayName, phone, telegramId } = IDENTITY;
    const texts = [displayName, phone.slice('+995'.length), telegramId, PUSH_TOKEN];
    // The control: before the deletion, the same scan finds every table that holds such data.
    expect(new Set(await listTablesContaining(scenario.db, texts))).toEqual(
      new Set([
        'public.bookings',
        'public.classes',
        'public.club_invitations',
        'public.clubs',
        'public.coach_applications',
        'public.coaches',
        'public.credit_entries',
        'public.customers',
        'public.idempotency_records',
        'public.ledger_entries',
        'public.lessons',
        'public.match_results',
        'public.matches',
        'public.push_tokens',
        'public.tournaments',
        'public.user_reports',
        'public.users',
      ]),
    );
    expect(await readdir(photoDirectory)).toContain(`${photoId}-large.webp`);

    await DELETIONS[actorName](participants);
    await server.drainJobs();

    expect(await listTablesContaining(scenario.db, texts)).toEqual([]);
    expect(await readdir(photoDirectory)).toEqual([]);
    // The notice's job holds the account's id, which shows that the scan reads the job queue.
    expect(await listTablesContaining(scenario.db, [id])).toContain('pgboss.job');
  },
);

test("exports every section of a user's data, without other people's names or numbers", async ({
  server,
  scenario,
}) => {
  const { user, otherPlayer, coach, manager } = await createUserOfEveryFeature(server, scenario);
  const { body, headers } = await user.sendRequest('GET /me/export');

  expect(headers.get('content-disposition')).toContain('my-data.json');
  expect(body.profile).toMatchObject(IDENTITY);
  expect((await fetch(body.profile.photoUrl)).status).toBe(200);
  expect(body.bookings).toHaveLength(4);
  expect(body.ledgerEntries.map(({ kind, amountTetri }) => [kind, amountTetri])).toEqual([
    ['payment', 7000],
    ['payment', 7000],
    ['return', -7000],
    ['payment', 5000],
    ['reversal', -5000],
    ['payment', 2000],
    ['payment', 5000],
    ['payment', 8000],
  ]);
  expect(body.refunds).toMatchObject([{ amountTetri: 7000 }]);
  expect(Object.keys(body).filter((name) => body[name].length === 0)).toEqual([]);
  const foreignTexts = [otherPlayer, coach, manager].flatMap(({ phone, displayName }) => [
    phone,
    displayName,
  ]);
  for (const text of [...foreignTexts, 'Staff note'])
    expect(JSON.stringify(body)).not.toContain(text);
});
