import { buildSlot } from './slots.ts';

export const registerDevice = (player, token = `ExponentPushToken[${player.id}]`) =>
  player.callApi('PUT /me/push-token', { body: { token, platform: 'ios' } });

/** Books a court for a new player who has a push token, unless `hasPushToken` is false. */
export async function createBookedPlayer(
  scenario,
  club,
  { slot, hasPushToken = true, paymentMethod, ...playerOptions } = {},
) {
  const player = await scenario.createPlayer(playerOptions);
  const pushToken = `ExponentPushToken[${player.id}]`;
  if (hasPushToken) await registerDevice(player, pushToken);
  const booking = await player.bookCourt(buildSlot(club, slot), paymentMethod);
  return { ...player, pushToken, booking };
}

/** Books one player on each court of `club`. `buildOptions` receives the court's index. */
export async function bookEveryCourt(scenario, club, buildOptions?) {
  const players = [];
  for (const courtIndex of club.courts.keys()) {
    const { slot, ...options } = buildOptions?.(courtIndex) ?? {};
    players.push(
      await createBookedPlayer(scenario, club, { ...options, slot: { ...slot, courtIndex } }),
    );
  }
  return players;
}

/** Returns the delivery status of each notification of `player`, oldest first. */
export async function listDeliveryStatuses({ db }, player) {
  const rows = await db
    .selectFrom('notifications')
    .select('deliveryStatus')
    .where('userId', '=', player.id)
    .orderBy('id')
    .execute();
  return rows.map(({ deliveryStatus }) => deliveryStatus);
}

export const blockPlayer = (blocker, { id: userId }) =>
  blocker.callApi('PUT /me/blocks/:userId', { params: { userId } });
