import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildBotApiFault } from '../mocks/telegramBotMock.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { test } from '../support/jobQueues.ts';
import { bookEveryCourt, createBookedPlayer } from '../support/recipients.ts';
import { buildTbilisiTime, FRIDAY, START_TIME } from '../support/slots.ts';

const START_TIMES = ['17:00', '18:00', '19:00', '20:00'];

/** Inserts players with a push token, Telegram and an alert for Friday from 18:00 to 19:00. */
function insertAlerts({ db }, club, alertCount) {
  const expiresAt = buildTbilisiTime(FRIDAY, '18:00');
  return sql`
    with new_users as (
      insert into users (language, telegram_id, created_at)
      select 'en', 9000000 + generate_series(1, ${alertCount}), ${START_TIME} returning id
    ), new_sessions as (
      insert into sessions (user_id, created_at, expires_at)
      select id, ${START_TIME}, ${expiresAt} from new_users returning id
    ), new_tokens as (insert into push_tokens select 'alert-' || id, id, 'ios' from new_sessions)
    insert into slot_alerts (user_id, city_id, sport, is_indoor_only, date, from_minute, to_minute,
      duration_minutes, expires_at, created_at)
    select id, ${club.cityId}, 'padel', false, ${FRIDAY}, 1080, 1140, 60, ${expiresAt}, ${START_TIME}
    from new_users`.execute(db);
}

test('sends a closure of 200 bookings by the bot when push answers 503, and lists whom it missed', async ({
  server,
  scenario,
  mocks: { push, bot },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 50 });
  const [[unreachedPlayer]] = await Promise.all(
    START_TIMES.map((startTime, timeIndex) =>
      bookEveryCourt(scenario, club, (courtIndex) => ({
        slot: { startTime },
        telegramId: String(1000 + 50 * timeIndex + courtIndex),
        phone: `+995555${100_000 + 50 * timeIndex + courtIndex}`,
      })),
    ),
  );
  push.setFaultSelector(() => ({ status: 503 }));
  bot.setFaultSelector(({ json }) =>
    json.chat_id === '1000' ? buildBotApiFault(403, 'Forbidden') : undefined,
  );
  const courtBlock = await desk.createCourtBlock();
  await server.drainJobs();

  expect(push.requests.map(({ json }) => json.length)).toEqual([100, 100, 100, 100]);
  expect(new Set(bot.requests.map(({ json }) => json.chat_id)).size).toBe(200);
  expect(bot.requests).toHaveLength(200);
  const { cancellations } = await desk.getCourtBlock(courtBlock.id);
  expect(cancellations).toHaveLength(200);
  expect(cancellations.filter(({ needsCall, isSending }) => needsCall || isSending)).toMatchObject([
    { needsCall: true, entry: { id: unreachedPlayer.booking.id } },
  ]);
});

test('sends a cancellation while 40 earlier ones hang', async ({
  server,
  scenario,
  mocks: { push },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 41 });
  const [player, ...otherPlayers] = await bookEveryCourt(scenario, club);
  const { heldRequests, releaseRequests } = push.holdRequests(({ json }) =>
    json.some(({ to }) => to !== player.pushToken),
  );
  for (const [index, { booking }] of otherPlayers.entries()) {
    await desk.cancelBooking(booking.id);
    await expect.poll(() => heldRequests, { interval: 5 }).toHaveLength(index + 1);
  }

  await desk.cancelBooking(player.booking.id);
  await expect.poll(() => push.messages).toMatchObject([{ to: player.pushToken }]);
  releaseRequests();
  await server.drainJobs();
  expect(push.messages).toHaveLength(41);
});

test('sends by the bot while the push of the same batch hangs', async ({
  scenario,
  mocks: { push, bot },
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  await bookEveryCourt(scenario, club, (index) => ({
    hasPushToken: index === 0,
    telegramId: `10${index}`,
  }));
  const { releaseRequests } = push.holdRequests();
  await desk.createCourtBlock();
  await expect.poll(() => bot.requests).toMatchObject([{ json: { chat_id: '101' } }]);
  releaseRequests();
});

test('sends a cancellation ahead of 2,000 alerts for a freed hour', async ({
  server,
  scenario,
  mocks: { push },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 1 });
  const releasedBooking = await desk.createBooking();
  const player = await createBookedPlayer(scenario, club, { slot: { startTime: '21:00' } });
  await insertAlerts(scenario, club, 2000);
  const { heldRequests, releaseRequests } = push.holdRequests(({ json }) =>
    json.some(({ to }) => to.startsWith('alert-')),
  );
  await desk.cancelBooking(releasedBooking.id);
  await expect.poll(() => heldRequests).toHaveLength(1);

  await desk.cancelBooking(player.booking.id);
  await expect.poll(() => push.messages).toMatchObject([{ to: player.pushToken }]);
  releaseRequests();
  await server.drainJobs();
  expect(push.messages).toHaveLength(2001);
});

test('sends a cancellation by the bot ahead of the alerts that fell back to it', async ({
  server,
  scenario,
  mocks: { push, bot },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 1 });
  const releasedBooking = await desk.createBooking();
  const player = await createBookedPlayer(scenario, club, {
    slot: { startTime: '21:00' },
    telegramId: '1001',
  });
  await insertAlerts(scenario, club, 20);
  push.setFaultSelector(() => ({ status: 503 }));
  const { heldRequests, releaseRequests } = bot.holdRequests(({ json }) => json.chat_id !== '1001');
  await desk.cancelBooking(releasedBooking.id);
  await expect.poll(() => heldRequests).toHaveLength(1);

  await desk.cancelBooking(player.booking.id);
  await expect.poll(() => bot.requests[1]?.json.chat_id).toBe('1001');
  releaseRequests();
  await server.drainJobs();
  expect(bot.requests).toHaveLength(21);
});

test('matches none of 2,000 alerts when a court block cancels 200 bookings, and all in one job when it is removed', async ({
  server,
  scenario,
  boss,
  mocks: { push },
}) => {
  const { club, desk } = await createFrontDesk(scenario, { courtCount: 50 });
  for (const startTime of START_TIMES)
    for (const courtIndex of club.courts.keys())
      await desk.createBooking({ courtIndex, startTime });
  await insertAlerts(scenario, club, 2000);

  const courtBlock = await desk.createCourtBlock();
  expect(courtBlock.cancellations).toHaveLength(200);
  expect(await boss.findJobs('matchSlotAlerts')).toEqual([]);

  await desk.removeCourtBlock(courtBlock.id);
  await server.drainJobs();
  expect(await boss.findJobs('matchSlotAlerts')).toHaveLength(1);
  expect(push.messages).toHaveLength(2000);
});

test('matches, in one job, the time of cancelled bookings that a court block does not take', async ({
  server,
  scenario,
  boss,
  mocks: { push },
}) => {
  const { club, desk } = await createFrontDesk(scenario);
  await desk.createBooking({ durationMinutes: 120 });
  await desk.createBooking({ courtIndex: 1, durationMinutes: 90 });
  await insertAlerts(scenario, club, 1);
  await desk.createCourtBlock({ startTime: '19:00' });
  await server.drainJobs();
  expect(await boss.findJobs('matchSlotAlerts')).toHaveLength(1);
  expect(push.messages).toMatchObject([{ title: 'A court has freed up' }]);
});
