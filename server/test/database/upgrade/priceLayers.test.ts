import { addDays, listDates } from '@padel/core/domain/dates.ts';
import { getWeeklyRules } from '@padel/core/domain/priceEditing.ts';
import { flattenSegments } from '@padel/core/domain/pricing.ts';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { getClub } from '../../../src/features/clubs/clubSnapshots.ts';
import { executeSql, releasedFixture } from './releasedDatabase.ts';
import { test } from './upgradeFixtures.ts';

const CLUB_ID = releasedFixture.ids.club;
const DATES = listDates('2027-02-27', '2027-03-08');

const dayRules = fc
  .array(fc.tuple(fc.nat(59), fc.integer({ min: 1, max: 30 }), fc.constantFrom(0, 5000, 7000)), {
    maxLength: 4,
  })
  .map((rules) =>
    flattenSegments(
      rules.map(([index, stepCount, hourlyRateTetri]) => ({
        start: index * 30,
        end: Math.min(60, index + stepCount) * 30,
        hourlyRateTetri,
      })),
    ),
  );
const courtTables = fc.uniqueArray(
  fc.record({
    effectiveDate: fc.constantFrom(...DATES),
    weeklyRules: fc.array(dayRules, { minLength: 7, maxLength: 7 }),
  }),
  { selector: ({ effectiveDate }) => effectiveDate, maxLength: 4 },
);

test('keeps the prices of every date, for any history of price tables', async ({
  databaseUrl,
  runUpgrade,
}) => {
  const histories = await fc.sample(courtTables, 60);
  const statements = histories.flatMap((tables, index) => [
    `insert into courts (club_id, name, sport, is_indoor, sort_index)
     values ('${CLUB_ID}', 'Sample ${index}', 'padel', false, ${100 + index})`,
    ...tables.map(
      ({ effectiveDate, weeklyRules }) => `insert into price_tables
       select club_id, id, '${effectiveDate}', '${JSON.stringify(weeklyRules)}'
       from courts where name = 'Sample ${index}'`,
    ),
  ]);
  await executeSql(databaseUrl, statements.join(';'));
  const tables = await executeSql(databaseUrl, 'table price_tables order by effective_date');

  const { courts } = await getClub((await runUpgrade()).scenario.db, CLUB_ID);
  expect(courts.length).toBeGreaterThan(histories.length);
  for (const court of courts) {
    for (const date of [addDays(DATES[0], -1), ...DATES]) {
      const table = tables.findLast(
        (row) => row.court_id === court.id && row.effective_date <= date,
      );
      expect(getWeeklyRules(court, date)).toEqual(
        table?.weekly_rules ?? Array.from({ length: 7 }, () => []),
      );
    }
  }
});
