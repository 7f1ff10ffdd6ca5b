import { expect } from 'vitest';
import { listTimeZoneNames } from '../../src/features/clubSettings/timeZoneNames.ts';
import { test } from '../support/fixtures.ts';

test('builds one list of time zones, aliases included, for concurrent calls', async ({
  scenario: { db },
}) => {
  const [names, otherNames] = await Promise.all([listTimeZoneNames(db), listTimeZoneNames(db)]);

  expect(otherNames).toBe(names);
  expect(names).toEqual(expect.arrayContaining(['Asia/Tbilisi', 'Asia/Kolkata']));
});
