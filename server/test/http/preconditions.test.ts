import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';

test('refuses an edit whose expected value has changed, but not its repetition or another field', async ({
  scenario,
}) => {
  const club = await scenario.createClub();
  const manager = await scenario.createManager(club);
  const params = { clubId: club.id };
  const sendEdit = (body) => manager.sendRequest('PATCH /clubs/:clubId/settings', { params, body });
  const expected = { bookingHorizonDays: 14 };

  expect((await sendEdit({ bookingHorizonDays: 30, expected })).status).toBe(204);
  expect((await sendEdit({ bookingHorizonDays: 30, expected })).status).toBe(204);
  expect((await sendEdit({ bookingHorizonDays: 7, expected })).error).toMatchObject({
    code: 'value_changed',
    currentValues: { bookingHorizonDays: 30 },
  });
  await sendEdit({ maxUnpaidBookings: 5, expected: { maxUnpaidBookings: 3 } });
  expect((await sendEdit({ expected: { unknownField: 1 } })).error.code).toBe('validation_failed');

  expect(await manager.callApi('GET /clubs/:clubId/settings', { params })).toMatchObject({
    bookingHorizonDays: 30,
    maxUnpaidBookings: 5,
  });
});
