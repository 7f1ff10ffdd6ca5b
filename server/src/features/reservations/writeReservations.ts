// The only module that writes `reservations`. A caller that inserts has called `lockCourts`.
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { type Selectable, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';

type Reservation = Selectable<Tables['reservations']>;
export type NewReservation = Omit<Reservation, 'holdExpiresAt'> & Partial<Reservation>;

const COLUMNS: (keyof Reservation)[] = [
  'courtId',
  'kind',
  'ownerId',
  'startsAt',
  'endsAt',
  'holdExpiresAt',
];

function buildDeletion(db: Database) {
  return db
    .deleteFrom('reservations')
    .using('courts')
    .whereRef('courts.id', '=', 'reservations.courtId')
    .returning(['clubId', 'courtId', 'startsAt', 'endsAt']);
}

/** Holds outside the span are left alone: their owners delete them without the court's lock. */
const deleteExpiredHolds = prepareQuery(
  (db, bindParameter: ParameterBinder<TimeSpan & { courtIds: string[]; now: Date }>) =>
    buildDeletion(db)
      .where(isAnyOf('courtId', bindParameter('courtIds')))
      .where('startsAt', '<', bindParameter('endsAt'))
      .where('endsAt', '>', bindParameter('startsAt'))
      .where('holdExpiresAt', '<=', bindParameter('now')),
);

/** The rows are one JSON parameter, so that any number of them shares a prepared statement. */
const insertWithoutOverlap = prepareQuery(
  (db, bindParameter: ParameterBinder<{ rowsJson: string }>) =>
    db
      .insertInto('reservations')
      .columns(COLUMNS)
      .expression(sql`select * from json_to_recordset(${bindParameter('rowsJson')}) as reservation(
      "courtId" uuid, kind text, "ownerId" uuid, "startsAt" timestamptz, "endsAt" timestamptz,
      "holdExpiresAt" timestamptz)`)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['ownerId', 'courtId']),
);

async function emitReleases(
  transaction: Transaction,
  releases: readonly (TimeSpan & { clubId: string; courtId: string })[],
  actorId: string | null,
): Promise<void> {
  for (const releasedTime of releases) {
    transaction.publishUpdate(`club:${releasedTime.clubId}`);
    await transaction.emitEvent('courtTimeReleased', { ...releasedTime, actorId });
  }
}

/** Inserts those of `reservations` whose time is free, and returns them. Expired holds count as free. */
export async function reserveFreeCourts(
  transaction: Transaction,
  clubId: string,
  reservations: readonly NewReservation[],
) {
  if (reservations.length === 0) return [];
  transaction.publishUpdate(`club:${clubId}`);
  const rowsJson = JSON.stringify(reservations, COLUMNS);
  const { rows: insertedRows } = await insertWithoutOverlap(transaction.db, { rowsJson });
  if (insertedRows.length === reservations.length) return insertedRows;

  const courtIds = [...new Set(reservations.map(({ courtId }) => courtId))];
  const expiredHolds = await deleteExpiredHolds(transaction.db, {
    courtIds,
    startsAt: new Date(Math.min(...reservations.map(({ startsAt }) => startsAt.getTime()))),
    endsAt: new Date(Math.max(...reservations.map(({ endsAt }) => endsAt.getTime()))),
    now: transaction.now,
  });
  await emitReleases(transaction, expiredHolds.rows, null);
  // The rows that are already inserted overlap themselves, and are skipped.
  return [...insertedRows, ...(await insertWithoutOverlap(transaction.db, { rowsJson })).rows];
}

/** Inserts all of `reservations`, or throws `slot_taken`. */
export async function reserveCourts(
  transaction: Transaction,
  clubId: string,
  reservations: readonly NewReservation[],
): Promise<void> {
  const insertedReservations = await reserveFreeCourts(transaction, clubId, reservations);
  if (insertedReservations.length < reservations.length) throw new ApiError('slot_taken');
}

/** Deletes the reservations of `ownerId`, and emits `courtTimeReleased` for each. */
export async function releaseReservations(
  transaction: Transaction,
  ownerId: string,
  actorId: string | null,
): Promise<void> {
  const deletion = buildDeletion(transaction.db).where('ownerId', '=', ownerId);
  await emitReleases(transaction, await deletion.execute(), actorId);
}

/** Returns whether `ownerId` still had a reservation: another writer may have deleted an expired hold. */
export async function setReservationExpiry(
  { db }: Transaction,
  ownerId: string,
  holdExpiresAt: Date | null,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('reservations')
    .set({ holdExpiresAt })
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
