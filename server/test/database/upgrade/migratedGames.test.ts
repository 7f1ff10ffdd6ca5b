import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { buildExpectedGamesBody } from './expectedResponses.ts';
import { executeSql, gamesFixture, releasedFixture } from './releasedDatabase.ts';
import { createUpgradeTest } from './upgradeFixtures.ts';

const { ids, photoFiles } = gamesFixture;

const test = createUpgradeTest(gamesFixture).extend({
  photoDirectory: async ({}, use) => {
    const directory = await mkdtemp(join(tmpdir(), 'padel-photos-'));
    for (const [fileName, content] of Object.entries(photoFiles))
      await writeFile(join(directory, fileName), content, 'base64');
    await use(directory);
    await rm(directory, { recursive: true });
  },
});

test('has rows of every released table in one of the fixtures', async ({ databaseUrl }) => {
  const tables = await executeSql(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const dumps = releasedFixture.dump + gamesFixture.dump;
  expect(tables.filter(({ tablename }) => !dumps.includes(`INSERT INTO ${tablename} `))).toEqual(
    [],
  );
});

test("returns the released version's responses, and accepts its unused sign-in code", async ({
  runUpgrade,
}) => {
  const { repeatReads, scenario } = await runUpgrade();
  for await (const { description, body, releasedBody } of repeatReads())
    expect.soft(body, description).toMatchObject(buildExpectedGamesBody(releasedBody));
  expect(
    await scenario.anonymous.callApi('POST /auth/phone-sessions', { body: gamesFixture.signIn }),
  ).toHaveProperty('token');
});

test("continues a running tournament with a device's queued scores, one of which had arrived", async ({
  runUpgrade,
}) => {
  const { organiser } = await runUpgrade();
  const callTournamentApi = (method, path, params?, body?) =>
    organiser.callApi(`${method} /tournaments/:tournamentId${path}`, {
      params: { tournamentId: ids.runningTournament, ...params },
      body,
    });
  for (const [gameId, operationId] of [
    [ids.scoredGame, ids.sentScoreOperation],
    [ids.unscoredGame, randomUUID()],
  ]) {
    const score = { scoreA: 11, scoreB: 10, operationId };
    await callTournamentApi('PUT', '/games/:gameId/score', { gameId }, score);
  }
  await callTournamentApi('PUT', '/rounds/:roundNumber', { roundNumber: 3 });
  const { status, games, standings } = await callTournamentApi('POST', '/completion');

  expect(status).toBe('finished');
  // The score that had arrived was corrected to 12-9 afterwards.
  expect(games.map(({ scoreA }) => scoreA)).toEqual([15, 15, 12, 11]);
  expect(standings).toMatchObject(gamesFixture.standingsAfterRound);
});

test('rates a pending and a disputed result, and undoes a verification', async ({
  runUpgrade,
  fakes,
}) => {
  const { scenario, admin, nino, elene } = await runUpgrade();
  await admin.callApi('PUT /admin/disputes/:matchId/resolution', {
    params: { matchId: ids.disputedMatch },
    body: { resolution: 'upheld' },
  });
  await admin.callApi('DELETE /admin/verifications/:verificationId', {
    params: { verificationId: ids.verification },
  });
  fakes.clock.advanceMinutes(2 * MINUTES_PER_DAY);
  await scenario.runJobs();

  expect((await nino.callApi('GET /me')).ratings).toMatchObject([{ ratedMatchCount: 5 + 2 }]);
  expect((await elene.callApi('GET /me')).ratings).toMatchObject([
    { ratingMilli: 3000, isVerified: false },
  ]);
});

test("keeps the photo files in use, and runs a deleted account's queued jobs", async ({
  runUpgrade,
  fakes,
  photoDirectory,
}) => {
  const { scenario } = await runUpgrade({ PHOTO_DIRECTORY: photoDirectory });
  fakes.clock.advanceMinutes(7 * MINUTES_PER_DAY);
  await scenario.runJobs();

  for (const photoId of [ids.profilePhoto, ids.clubPhoto])
    for (const size of ['large', 'small']) {
      const content = await scenario.anonymous.callApi('GET /photos/:photoId/:size', {
        params: { photoId, size },
      });
      expect(content.toString('base64')).toBe(photoFiles[`${photoId}-${size}.webp`]);
    }
  expect((await readdir(photoDirectory)).join()).not.toContain(ids.deletedPhoto);
  expect(fakes.mailer.listMails()).toMatchObject([{ text: expect.stringContaining(ids.deleted) }]);
});
