import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { MATCH_START } from '../support/matches.ts';

const MIGRATION_URL = new URL(
  '../../src/database/migrations/0172_score_notifications.sql',
  import.meta.url,
);

test("rewrites the first release's score notifications from the recipient's side", async ({
  scenario,
}) => {
  const player = await scenario.createPlayer();
  const params = { clubName: 'Hilltop', startsAt: MATCH_START };
  const rows = [
    ['matches.scoreToConfirm', '6–3 4–6 10–8'],
    ['matches.resultConfirmed', '6–3 (1–5)'],
    ['matches.resultConfirmed', '6–3 3–6'],
  ].map(([type, score]) => ({
    userId: player.id,
    type,
    params: JSON.stringify({ ...params, score }),
    path: '/matches',
    createdAt: MATCH_START,
  }));
  await scenario.db.insertInto('notifications').values(rows).execute();
  for (const statement of (await readFile(MIGRATION_URL, 'utf8')).split(';\n\n'))
    await sql.raw(statement).execute(scenario.db);

  expect((await player.listNotifications()).map(({ title }) => title).toReversed()).toEqual([
    'Confirm your result: Loss 3–6 6–4 8–10',
    'Result confirmed: Win 6–3 (1–5)',
    'Result confirmed: Draw 6–3 3–6',
  ]);
});
