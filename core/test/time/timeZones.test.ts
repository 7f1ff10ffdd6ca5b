import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromEpochMinute, getWallDate, getWallMinute } from '../../src/domain/dates.ts';
import { formatTimestamp, resolveInstant } from '../../src/domain/timeZones.ts';

test('formats the wall time that Intl gives, and resolves it back', async () => {
  const instant = fc.integer({ min: 29_900_000, max: 30_500_000 }).map(fromEpochMinute);
  const timeZones = fc.constantFrom(
    'Asia/Tbilisi',
    'Europe/Kyiv',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'UTC',
  );
  await fc.assert(
    fc.property(instant, timeZones, (date, timeZone) => {
      const timestamp = formatTimestamp(date, timeZone);
      const wallTime = date.toLocaleString('sv', { timeZone }).replace(' ', 'T');
      expect(timestamp.slice(0, 19)).toBe(wallTime);
      expect(new Date(timestamp)).toEqual(date);
      const resolvedInstant = resolveInstant(
        getWallDate(timestamp),
        getWallMinute(timestamp),
        timeZone,
      );
      expect(formatTimestamp(resolvedInstant, timeZone).slice(0, 19)).toBe(wallTime);
    }),
  );
});
