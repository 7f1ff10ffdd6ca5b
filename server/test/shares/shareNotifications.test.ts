import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { listNotificationTypes } from '../support/matches.ts';
import { createSharedBooking, describeLatestNotification } from '../support/shares.ts';
import { buildTbilisiTime, FRIDAY } from '../support/slots.ts';

test.for([
  [
    'an extension during play',
    { durationMinutes: 90 },
    '18:50',
    'matches.shareChanged',
    /now 26\.25\s₾/,
  ],
  [
    'a new start',
    { startsAt: buildTbilisiTime(FRIDAY, '20:00') },
    '12:00',
    'matches.moved',
    /17\.50\s₾\. You can leave/,
  ],
])(
  "names a player's share in one notification after %s by staff",
  async ([, update, time, expectedType, expectedText], { scenario, clock }) => {
    const { id, desk, friends } = await createSharedBooking(scenario, { friendCount: 1 });
    clock.setTime(buildTbilisiTime(FRIDAY, time));
    await desk.updateBooking(id, update);

    const notifications = await friends[0].listNotifications();
    expect(notifications.map(({ type, title, body }) => [type, `${title} ${body}`])).toEqual([
      [expectedType, expect.stringMatching(expectedText)],
    ]);
  },
);

test('tells no player of a price that staff correct after the end', async ({ scenario, clock }) => {
  const { id, booking, desk, friends } = await createSharedBooking(scenario, { friendCount: 1 });
  clock.setTime(booking.endsAt);
  expect((await desk.updateBooking(id, { priceTetri: 8000 })).priceTetri).toBe(8000);
  expect(await listNotificationTypes(friends[0])).toEqual([]);
});

test('tells a player that the desk has reversed the payment of their share', async ({
  scenario,
}) => {
  const { id, desk, booker, friends, payShare } = await createSharedBooking(scenario);
  await payShare(friends[0], 'cash');
  await desk.reverseTransfer(id, (await desk.getOrder(id)).transfers[0].id);
  for (const player of [booker, friends[0]])
    expect(await describeLatestNotification(player)).toEqual(['bookings.paymentCorrected']);
});
