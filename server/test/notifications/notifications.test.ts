import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const PUSH_TOKEN = 'ExponentPushToken[a]';
const REMINDER_TIME = buildTbilisiTime(FRIDAY, '16:00');

async function createBookedPlayer(scenario, options?) {
  const player = await scenario.createPlayer(options);
  await player.callApi('PUT /me/push-token', { body: { token: PUSH_TOKEN, platform: 'ios' } });
  return { player, booking: await player.bookCourt(buildSlot(await scenario.createClub())) };
}

test("sends one reminder 2 hours before the start, in the recipient's language", async ({
  scenario,
  clock,
  pushNotifier,
}) => {
  const { player, booking } = await createBookedPlayer(scenario, { language: 'ka' });
  clock.setTime(buildTbilisiTime(FRIDAY, '15:59'));
  await scenario.runJobs();
  expect(pushNotifier.messages).toEqual([]);

  clock.setTime(REMINDER_TIME);
  await Promise.all([scenario.runJobs(), scenario.runJobs()]);
  expect(pushNotifier.messages).toMatchObject([
    {
      address: PUSH_TOKEN,
      path: `/bookings/${booking.id}`,
      title: expect.stringMatching(/\p{Script=Georgian}.*18:00/u),
    },
  ]);

  const [notification] = await player.listNotifications();
  expect(await player.callApi('GET /notifications/unread-count')).toEqual({ unreadCount: 1 });
  await player.callApi('PUT /notifications/read-marker', { body: { lastReadId: notification.id } });
  expect(await player.callApi('GET /notifications/unread-count')).toEqual({ unreadCount: 0 });
});

test('sends no reminder for a cancelled booking', async ({ scenario, clock }) => {
  const { player, booking } = await createBookedPlayer(scenario);
  await player.cancelBooking(booking.id);
  clock.setTime(REMINDER_TIME);
  await scenario.runJobs();
  expect(await player.listNotifications()).toEqual([]);
});

test('keeps a muted category in the inbox and sends no message', async ({
  scenario,
  clock,
  pushNotifier,
}) => {
  const { player } = await createBookedPlayer(scenario, { mutedCategories: ['reminders'] });
  clock.setTime(REMINDER_TIME);
  await scenario.runJobs();
  expect(await player.listNotifications()).toHaveLength(1);
  expect(pushNotifier.messages).toEqual([]);
});

test('sends no push to a device that signed out', async ({ scenario, clock, pushNotifier }) => {
  const { player } = await createBookedPlayer(scenario);
  await player.callApi('DELETE /auth/session');
  clock.setTime(REMINDER_TIME);
  await scenario.runJobs();
  expect(pushNotifier.messages).toEqual([]);
});
