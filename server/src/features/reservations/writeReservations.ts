// The only module that writes `reservations`. A caller that inserts has called `lockCourts`.
import { type CourtSpan, getEnclosingSpan, type TimeSpan } from '@padel/core/domain/dates.ts';
import { type Selectable, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { planBlockCoverage } from './blockCoverage.ts';
import { publishReservations, type ZonedClub } from './publishReservations.ts';
import { isOccupying } from './readReservations.ts';

type Reservation = Selectable<Tables['reservations']>;
export type NewReservation = Omit<Reservation, 'holdExpiresAt'> & Partial<Reservation>;

export type CourtArea = TimeSpan & Readonly<{ courtIds: readonly string[] }>;

const COLUMNS: (keyof Reservation)[] = [
  'courtId',
  'kind',
  'ownerId',
  'startsAt',
  'endsAt',
  'holdExpiresAt',
];

/** For a statement that joins `courts`. */
const CHANGED_ROW_COLUMNS = [
  'clubId',
  'courtId',
  'startsAt',
  'endsAt',
  sql<string>`(select time_zone from clubs where id = courts.club_id)`.as('timeZone'),
] as const;

type ChangedRow = CourtSpan & Readonly<{ clubId: string; timeZone: string }>;

function toZonedClub({ clubId, timeZone }: ChangedRow): ZonedClub {
  return { id: clubId, timeZone };
}

function buildDeletion(db: Database) {
  return db
    .deleteFrom('reservations')
    .using('courts')
    .whereRef('courts.id', '=', 'reservations.courtId')
    .returning(CHANGED_ROW_COLUMNS);
}

/** Holds outside the span are left alone: their owners delete them without the court's lock. */
const deleteExpiredHolds = prepareQuery(
  (db, bindParameter: ParameterBinder<CourtArea & { now: Date }>) =>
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

async function insertBlockCoverage(
  transaction: Transaction,
  clubId: string,
  spans: readonly CourtSpan[],
): Promise<void> {
  const rows = await planBlockCoverage(transaction, clubId, spans);
  if (rows.length > 0)
    await insertWithoutOverlap(transaction.db, { rowsJson: JSON.stringify(rows) });
}

/**
 * Follows every deletion: court blocks cover their part of `releases`. That needs no court lock,
 * because the deleted rows exclude every other writer from this time until the commit.
 */
async function completeReleases(
  transaction: Transaction,
  releases: readonly ChangedRow[],
  actorId: string | null,
): Promise<void> {
  for (const [clubId, clubReleases] of Map.groupBy(releases, (release) => release.clubId))
    await insertBlockCoverage(transaction, clubId, clubReleases);
  for (const releasedTime of releases) {
    publishReservations(transaction, toZonedClub(releasedTime), [releasedTime]);
    await transaction.emitEvent('courtTimeReleased', { ...releasedTime, actorId });
  }
}

/** Reserves the free time of a court block that this transaction has inserted. */
export async function reserveBlockedArea(
  transaction: Transaction,
  club: ZonedClub,
  area: CourtArea,
): Promise<void> {
  const { db, now } = transaction;
  const { courtIds, startsAt, endsAt } = area;
  // A concurrent release of a game in progress either ends first, or waits and then sees the block.
  await db
    .selectFrom('reservations')
    .select('ownerId')
    .where(isAnyOf('courtId', courtIds))
    .where(isOccupying(startsAt, endsAt, now))
    .where('kind', '<>', 'block')
    .forKeyShare()
    .execute();
  await completeReleases(transaction, (await deleteExpiredHolds(db, { ...area, now })).rows, null);
  const spans = courtIds.map((courtId) => ({ courtId, startsAt, endsAt }));
  await insertBlockCoverage(transaction, club.id, spans);
  publishReservations(transaction, club, [area]);
}

/** Inserts those of `reservations` whose time is free, and returns them. Expired holds count as free. */
export async function reserveFreeCourts(
  transaction: Transaction,
  club: ZonedClub,
  reservations: readonly NewReservation[],
) {
  if (reservations.length === 0) return [];
  publishReservations(transaction, club, reservations);
  const rowsJson = JSON.stringify(reservations, COLUMNS);
  const { rows: insertedRows } = await insertWithoutOverlap(transaction.db, { rowsJson });
  if (insertedRows.length === reservations.length) return insertedRows;

  const courtIds = [...new Set(reservations.map(({ courtId }) => courtId))];
  const expiredHolds = await deleteExpiredHolds(transaction.db, {
    courtIds,
    ...getEnclosingSpan(reservations),
    now: transaction.now,
  });
  await completeReleases(transaction, expiredHolds.rows, null);
  // The rows that are already inserted overlap themselves, and are skipped.
  return [...insertedRows, ...(await insertWithoutOverlap(transaction.db, { rowsJson })).rows];
}

/** Inserts all of `reservations`, or throws `slot_taken`. */
export async function reserveCourts(
  transaction: Transaction,
  club: ZonedClub,
  reservations: readonly NewReservation[],
): Promise<void> {
  const insertedReservations = await reserveFreeCourts(transaction, club, reservations);
  if (insertedReservations.length < reservations.length) throw new ApiError('slot_taken');
}

/**
 * Replaces the reservations of `ownerId` with what `mapReservation` returns for each: the same time,
 * another, or none. Throws `slot_taken` unless a new time is free or was the owner's.
 */
export async function replaceReservations(
  transaction: Transaction,
  ownerId: string,
  actorId: string | null,
  mapReservation: (span: CourtSpan) => CourtSpan | undefined,
): Promise<void> {
  const oldRows = await buildDeletion(transaction.db)
    .where('ownerId', '=', ownerId)
    .returning(['kind', 'holdExpiresAt'])
    .execute();
  const newRows = oldRows.flatMap((row) => {
    const span = mapReservation(row);
    return span ? { ...span, ownerId, kind: row.kind, holdExpiresAt: row.holdExpiresAt } : [];
  });
  if (oldRows[0]) await reserveCourts(transaction, toZonedClub(oldRows[0]), newRows);
  await completeReleases(transaction, oldRows, actorId);
}

export function releaseReservations(
  transaction: Transaction,
  ownerId: string,
  actorId: string | null,
): Promise<void> {
  return replaceReservations(transaction, ownerId, actorId, () => undefined);
}

/** Returns whether `ownerId` still had a reservation: another writer may have deleted an expired hold. */
export async function setReservationExpiry(
  transaction: Transaction,
  ownerId: string,
  holdExpiresAt: Date | null,
): Promise<boolean> {
  const rows = await transaction.db
    .updateTable('reservations')
    .set({ holdExpiresAt })
    .from('courts')
    .whereRef('courts.id', '=', 'reservations.courtId')
    .where('ownerId', '=', ownerId)
    .returning(CHANGED_ROW_COLUMNS)
    .execute();
  // The old expiry may pass before the commit, and a grid then shows the time as free.
  for (const row of rows) publishReservations(transaction, toZonedClub(row), [row]);
  return rows.length > 0;
}
