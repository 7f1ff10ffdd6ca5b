import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createUnpaidBooking } from '../support/orders.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const NEW_START = buildTbilisiTime(FRIDAY, '20:00');

test('keeps an extension, a move and a note that were all made from the same view', async ({
  scenario,
}) => {
  const { desk, id, startsAt } = await createUnpaidBooking(scenario);
  await desk.updateBooking(id, { durationMinutes: 120, expected: { durationMinutes: 60 } });
  await desk.updateBooking(id, { startsAt: NEW_START, expected: { startsAt } });
  expect(await desk.updateBooking(id, { note: 'Rackets', expected: { note: '' } })).toMatchObject({
    startsAt: NEW_START,
    durationMinutes: 120,
    priceTetri: 14_000,
    note: 'Rackets',
  });
});

test('refuses a change of a value that a colleague has changed, but not its own repetition', async ({
  scenario,
}) => {
  const { desk, id, startsAt } = await createUnpaidBooking(scenario);
  const change = {
    startsAt: NEW_START,
    durationMinutes: 120,
    expected: { startsAt, durationMinutes: 60 },
  };
  const expectedBooking = await desk.updateBooking(id, change);
  for (const staleChange of [
    { durationMinutes: 90, expected: { durationMinutes: 60 } },
    { priceTetri: 4000, expected: { priceTetri: 7000 } },
    { startsAt: buildTbilisiTime(FRIDAY, '10:00'), expected: { startsAt } },
  ]) {
    const { code, currentValues } = await desk.updateBooking(id, staleChange);
    expect([code, Object.keys(currentValues)]).toEqual([
      'value_changed',
      Object.keys(staleChange.expected),
    ]);
  }
  expect(await desk.updateBooking(id, change)).toEqual(expectedBooking);
});
