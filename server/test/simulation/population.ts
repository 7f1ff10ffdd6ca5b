// Accounts and clubs are inserted directly. Every other write goes through the API.
import { randomUUID } from 'node:crypto';
import { insertCoach } from '../../dev/coachFixtures.ts';
import { insertClub, insertStaffMember, insertPlayer } from '../../dev/fixtures.ts';
import { createSession } from '../../src/features/auth/sessions.ts';

export const TIME_ZONE = 'Asia/Tbilisi';
export const HOURLY_RATE_TETRI = 6000;
export const PRODUCT_PRICE_TETRI = 1000;
export const CREDIT_PACKAGE = { amountTetri: 12_000, bonusTetri: 2000 };

const CLUB_COUNT = 6;
const MANAGERS_PER_CLUB = 2;
const COACH_COUNT = 10;
const PLAYER_COUNT = 60;
/** 06:00 to 06:00, so that there is something to book at every hour. */
export const ALL_DAY = { start: 360, end: 1800 };

export function createPhone({ getNextIndex }) {
  return `+995${599_000_000 + getNextIndex()}`;
}

async function createAccount(simulation, options?) {
  const { fixtureContext, random } = simulation;
  const user = await insertPlayer(fixtureContext, {
    phone: createPhone(simulation),
    ratingMilli: random.pickInteger(1500, 4500),
    ...options,
  });
  const account = { ...user, token: (await createSession(fixtureContext, user.id)).token };
  simulation.accounts.storeItem(account);
  return account;
}

export async function addPlayer(simulation) {
  const player = await createAccount(simulation);
  simulation.players.storeItem(player);
  return player;
}

export async function addCoach(simulation, isAutoAccepting) {
  const account = await createAccount(simulation);
  const lessonTypes = await insertCoach(simulation.fixtureContext, account.id, {
    clubs: [...simulation.clubs.listItems(), ...simulation.externalClubs.listItems()],
    dailyHours: [ALL_DAY],
    isAutoAccepting,
  });
  simulation.coaches.storeItem({ ...account, lessonTypes, isAutoAccepting });
}

async function addClub(simulation, chargesLateCancellations) {
  const { id, courts } = await insertClub(simulation.fixtureContext, {
    courtCount: 5,
    dailyHours: [ALL_DAY],
    priceRules: [{ ...ALL_DAY, hourlyRateTetri: HOURLY_RATE_TETRI }],
    freeCancellationHours: 4,
    chargesLateCancellations,
  });
  const managers = [];
  while (managers.length < MANAGERS_PER_CLUB) {
    managers.push(await createAccount(simulation));
    await insertStaffMember(simulation.fixtureContext, id, managers.at(-1).id);
  }
  const { db } = simulation.fixtureContext;
  const product = { id: randomUUID(), clubId: id, name: 'Racket', priceTetri: PRODUCT_PRICE_TETRI };
  await db.insertInto('products').values(product).execute();
  await db
    .insertInto('creditPackages')
    .values({ id: randomUUID(), clubId: id, ...CREDIT_PACKAGE })
    .execute();
  simulation.clubs.storeItem({
    id,
    productId: product.id,
    courtIds: courts.map((court) => court.id),
    managers,
  });
}

export async function insertPopulation(simulation) {
  for (let index = 0; index < CLUB_COUNT; index += 1) await addClub(simulation, index % 2 === 0);
  simulation.externalClubs.storeItem(
    await insertClub(simulation.fixtureContext, { kind: 'external', dailyHours: [ALL_DAY] }),
  );
  for (let index = 0; index < COACH_COUNT; index += 1) await addCoach(simulation, index % 2 === 0);
  for (let index = 0; index < PLAYER_COUNT; index += 1) await addPlayer(simulation);
  simulation.admins.storeItem(await createAccount(simulation, { isAdmin: true }));
  simulation.admins.storeItem(await createAccount(simulation, { isAdmin: true }));
}
