import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import { isAnyOf, type Operand } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';

/** Matches the reservations that occupy part of [`startsAt`, `endsAt`) at the time `now`. */
export function isOccupying(
  startsAt: Operand<Date>,
  endsAt: Operand<Date>,
  now: Operand<Date>,
): RawBuilder<SqlBool> {
  // The first condition follows from the 24-hour limit on a row, and bounds the index scan.
  return sql`reservations.starts_at > ${startsAt}::timestamptz - interval '24 hours'
    and reservations.starts_at < ${endsAt} and reservations.ends_at > ${startsAt}
    and (reservations.hold_expires_at is null or reservations.hold_expires_at > ${now})`;
}

const selectReservations = prepareQuery(
  (db, bindParameter: ParameterBinder<TimeSpan & { courtIds: readonly string[]; now: Date }>) =>
    db
      .selectFrom('reservations')
      .select(['courtId', 'kind', 'ownerId', 'startsAt', 'endsAt', 'holdExpiresAt'])
      .where(isAnyOf('courtId', bindParameter('courtIds')))
      .where(isOccupying(bindParameter('startsAt'), bindParameter('endsAt'), bindParameter('now')))
      .orderBy('startsAt'),
);

export async function listReservations(
  db: Database,
  courtIds: readonly string[],
  { startsAt, endsAt }: TimeSpan,
  now: Date,
) {
  return (await selectReservations(db, { courtIds, startsAt, endsAt, now })).rows;
}

type SpanListParams = { courtIds: readonly string[]; starts: Date[]; ends: Date[]; now: Date };

const selectReservationsInSpans = prepareQuery(
  (db, bindParameter: ParameterBinder<SpanListParams>) => {
    const spans = sql<TimeSpan>`(select unnest(${bindParameter('starts')}::timestamptz[]) as starts_at,
      unnest(${bindParameter('ends')}::timestamptz[]) as ends_at)`;
    return db
      .selectFrom(['reservations', spans.as('spans')])
      .select(['courtId', 'ownerId', 'reservations.startsAt', 'reservations.endsAt'])
      .where(isAnyOf('courtId', bindParameter('courtIds')))
      .where(
        isOccupying(
          sql.ref<Date>('spans.startsAt'),
          sql.ref<Date>('spans.endsAt'),
          bindParameter('now'),
        ),
      );
  },
);

/** Returns a reservation once for each of `spans` that it overlaps, and none of the time between them. */
export async function listReservationsInSpans(
  db: Database,
  courtIds: readonly string[],
  spans: readonly TimeSpan[],
  now: Date,
) {
  const starts = spans.map(({ startsAt }) => startsAt);
  const ends = spans.map(({ endsAt }) => endsAt);
  return (await selectReservationsInSpans(db, { courtIds, starts, ends, now })).rows;
}

/** Selects the booking or lesson that `userId` holds by card. Its time is free for them. */
export function selectOwnHoldId(
  userId: string | null | Expression<string>,
): RawBuilder<string | null> {
  return sql`(select id from orders where booker_id = ${userId} and status = 'held')`;
}
