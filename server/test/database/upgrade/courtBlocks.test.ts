import { expect } from 'vitest';
import { executeSql } from './releasedDatabase.ts';
import { test } from './upgradeFixtures.ts';

test('gives a block its courts, except a removed one, and covers the time that was freed in it', async ({
  databaseUrl,
  runUpgrade,
}) => {
  const [removedRow, { court_id: courtId, owner_id: blockId }] = await executeSql(
    databaseUrl,
    `select court_id, owner_id from reservations where kind = 'block'`,
  );
  await executeSql(
    databaseUrl,
    `delete from reservations where kind = 'block' and court_id = '${removedRow.court_id}';
     update reservations set starts_at = starts_at + '1 hour', ends_at = ends_at - interval '1 hour'
     where kind = 'block'`,
  );

  const { callClubApi } = await runUpgrade();
  const { courts, startsAt, endsAt } = await callClubApi(
    'GET /clubs/:clubId/court-blocks/:blockId',
    { params: { blockId } },
  );
  const { entries } = await callClubApi('GET /clubs/:clubId/calendar', {
    query: { date: startsAt.slice(0, 10) },
  });
  expect(courts).toMatchObject([{ id: courtId }]);
  expect(entries.filter(({ kind }) => kind === 'block')).toMatchObject([
    { courtId, startsAt, endsAt },
  ]);
});
