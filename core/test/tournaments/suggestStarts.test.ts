import { expect, test } from 'vitest';
import { suggestStarts } from '../../src/domain/tournaments/suggestStarts.ts';

const toTimestamp = (time) => `2027-03-05T${time}:00+04:00`;
const COURTS = [
  '10:00 10:30 11:00 11:30 16:00 16:30 17:00 21:00',
  '10:30 11:00 11:30 16:00 16:30 17:00 18:30 21:00',
].map((times) => ({
  slots: times.split(' ').map((time) => ({ startsAt: toTimestamp(time) })),
}));

test.for([
  [2, 120, ['10:30', '16:00']],
  [2, 60, ['16:00', '16:30', '17:00', '21:00']],
  [1, 150, ['10:00']],
  [3, 60, []],
])(
  'suggests the nearest starts with %i courts free for %i minutes',
  ([courtCount, durationMinutes, expectedTimes]) => {
    expect(
      suggestStarts(COURTS, { startsAt: toTimestamp('19:00'), courtCount, durationMinutes }),
    ).toEqual(expectedTimes.map(toTimestamp));
  },
);
