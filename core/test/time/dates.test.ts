import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS, formatAtOffset } from '../../src/domain/dates.ts';

const instants = fc.nat(4_000_000_000).map((epochSeconds) => new Date(epochSeconds * 1000));

test('formatAtOffset gives an ISO 8601 timestamp of the same instant', async () => {
  await fc.assert(
    fc.property(instants, fc.integer({ min: -720, max: 840 }), (instant, offsetMinutes) => {
      const timestamp = formatAtOffset(instant, offsetMinutes);
      expect(timestamp).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/);
      expect(new Date(timestamp)).toEqual(instant);
    }),
  );
});

test('addDays agrees with toISOString', async () => {
  const formatDate = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);
  await fc.assert(
    fc.property(instants, fc.integer({ min: -4000, max: 4000 }), (instant, dayCount) => {
      expect(addDays(formatDate(instant), dayCount)).toBe(
        formatDate(instant.getTime() + dayCount * DAY_MS),
      );
    }),
  );
});
