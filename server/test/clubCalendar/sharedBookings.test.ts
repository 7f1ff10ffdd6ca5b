import { expect } from 'vitest';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createSharedBooking, describeLatestNotification } from '../support/shares.ts';

test('tells the other players their new share when staff extend or re-price the booking', async ({
  scenario,
}) => {
  const { id, desk, booker, friends } = await createSharedBooking(scenario, { friendCount: 1 });
  await desk.updateBooking(id, { durationMinutes: 120 });
  expect(await describeLatestNotification(friends[0])).toEqual([
    'matches.courtChanged',
    'A share is now 35 ₾.',
  ]);
  await desk.updateBooking(id, { priceTetri: 16_000 });
  expect(await describeLatestNotification(friends[0])).toEqual([
    'matches.shareChanged',
    'A share is now 40 ₾.',
  ]);
  expect(await friends[0].listNotifications()).toHaveLength(2);
  expect(await listNotificationTypes(booker)).toEqual([
    'bookings.changedByClub',
    'matches.seatTaken',
  ]);
});

test('returns each share by its own method when a court block cancels the booking', async ({
  scenario,
}) => {
  const { desk, booker, friends, payShare, listPaidAmounts } = await createSharedBooking(scenario);
  for (const [index, method] of ['card', 'credit', 'cash'].entries())
    await payShare(friends[index], method);
  const { effects } = await desk.createCourtBlock({}, { 'confirmed-effects': 'none' });
  const returns = effects.flatMap(({ outcome }) => outcome?.returns ?? []);
  expect(returns.map(({ method }) => method).sort()).toEqual(['card', 'cash', 'credit']);

  const earlierTypes = await listNotificationTypes(booker);
  await desk.createCourtBlock();
  expect(await listNotificationTypes(booker)).toEqual([
    'bookings.cancelledByClub',
    ...earlierTypes,
  ]);
  expect(await listPaidAmounts(friends)).toEqual([0, 0, 1750]);
  expect(await Promise.all(friends.map(describeLatestNotification))).toEqual(
    Array(3).fill(['matches.cancelled', expect.stringContaining('17.50 ₾')]),
  );
});
