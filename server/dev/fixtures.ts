// Inserts rows directly. The demo seed, the tests and the benchmark share these builders.
import { randomInt } from 'node:crypto';
import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import type { PriceRule } from '@padel/core/domain/pricing.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Insertable } from 'kysely';
import type { Context } from '../src/context.ts';
import { toJsonb } from '../src/database/expressions.ts';
import type { Tables } from '../src/database/schema.ts';
import { runTransaction } from '../src/database/transaction.ts';
import { type Club, getClub } from '../src/features/clubs/clubSnapshots.ts';
import { writeRating } from '../src/features/ratings/ratingStore.ts';
import { getCity } from '../src/features/users/cities.ts';

/** 08:00 to 02:00, at 50 GEL an hour before 17:00 and 70 GEL from then on. */
const DEFAULT_HOURS = [{ start: 480, end: 1560 }];
const DEFAULT_PRICE_RULES = [
  { start: 480, end: 1020, hourlyRateTetri: 5000 },
  { start: 1020, end: 1560, hourlyRateTetri: 7000 },
];

export type ClubOptions = Partial<Omit<Insertable<Tables['clubs']>, 'weeklyHours'>> & {
  dailyHours?: Interval[];
  priceRules?: PriceRule[];
  courtCount?: number;
  /** Overrides `courtCount`. */
  courts?: { sport?: Sport; isIndoor?: boolean; priceRules?: PriceRule[] }[];
};

function repeatDaily<Value>(value: Value) {
  return toJsonb(Array.from({ length: 7 }, () => value));
}

export async function insertClub({ db, clock }: Context, options: ClubOptions = {}): Promise<Club> {
  const {
    dailyHours = DEFAULT_HOURS,
    priceRules = DEFAULT_PRICE_RULES,
    courtCount = 2,
    courts,
    ...columns
  } = options;
  const { id: cityId, latitude, longitude, timeZone } = await getCity(db, columns.cityId);
  const { id: clubId } = await db
    .insertInto('clubs')
    .values({
      cityId,
      latitude,
      longitude,
      timeZone,
      kind: 'managed',
      status: 'active',
      name: 'Blue Ridge Padel',
      address: '12 Ridge Road, Vake',
      weeklyHours: repeatDaily(dailyHours),
      createdAt: clock.getTime(),
      ...columns,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  for (let sortIndex = 0; sortIndex < (courts?.length ?? courtCount); sortIndex += 1) {
    const {
      sport = 'padel',
      isIndoor = false,
      priceRules: courtRules = priceRules,
    } = courts?.[sortIndex] ?? {};
    const { id: courtId } = await db
      .insertInto('courts')
      .values({ clubId, name: `Court ${sortIndex + 1}`, sport, isIndoor, sortIndex })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('priceLayers')
      .values({
        clubId,
        courtId,
        firstDate: '2024-01-01',
        weeklySegments: repeatDaily(courtRules),
      })
      .execute();
  }
  return getClub(db, clubId);
}

const OPERATOR_CODES = [551, 557, 558, 568, 571, 574, 577, 591, 592, 593, 595, 597, 598, 599];

export type PlayerOptions = Partial<Insertable<Tables['users']>> & {
  ratingMilli?: number;
  reliability?: number;
  isVerified?: boolean;
};

/** Inserts an onboarded player with a rating in `mainSport`. */
export function insertPlayer(context: Context, options: PlayerOptions = {}) {
  const { ratingMilli = 3000, reliability, isVerified, ...columns } = options;
  const suffix = String(randomInt(1_000_000)).padStart(6, '0');
  const operatorCode = OPERATOR_CODES[randomInt(OPERATOR_CODES.length)];
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const city = await getCity(db);
    const user = await db
      .insertInto('users')
      .values({
        phone: `+995${operatorCode}${suffix}`,
        displayName: `Player ${suffix}`,
        language: 'en',
        cityId: city.id,
        createdAt: now,
        ...columns,
      })
      .returning(['id', 'phone', 'displayName', 'language', 'cityId', 'mainSport', 'isAdmin'])
      .executeTakeFirstOrThrow();
    await writeRating(
      transaction,
      { userId: user.id, sport: user.mainSport, ratingMilli, reliability, isVerified },
      { reason: 'questionnaire' },
    );
    return user;
  });
}

export async function insertStaffMember(
  { db, clock }: Context,
  clubId: string,
  userId: string,
  role: ClubRole = 'manager',
): Promise<void> {
  await db
    .insertInto('clubStaff')
    .values({ clubId, userId, role, createdAt: clock.getTime() })
    .execute();
}
