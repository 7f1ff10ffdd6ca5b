// A club's configuration changes rarely and is read by almost every request. A query selects
// `clubs.revision`, and this module returns the immutable snapshot of that revision.
import type { Interval } from '@padel/core/domain/intervals.ts';
import type { PriceLayer } from '@padel/core/domain/pricing.ts';
import { type Selectable, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

export type Court = Readonly<Selectable<Tables['courts']> & { priceLayers: PriceLayer[] }>;

export type Club = Readonly<
  Omit<Selectable<Tables['clubs']>, 'createdAt'> & {
    hoursByDate: Record<string, Interval[]>;
    /** In display order, archived courts included. */
    courts: Court[];
  }
>;

type ClubReference = Readonly<{ clubId: string; revision: string }>;

const snapshotByRevision = new LRUCache<string, Club>({ max: 2000 });

async function readSnapshots(db: Database, clubIds: readonly string[]): Promise<Club[]> {
  const rows = await db
    .selectFrom('clubs')
    .select(
      sql<Club>`to_jsonb(clubs) || jsonb_build_object(
        'hoursByDate', (
          select coalesce(jsonb_object_agg(date, intervals), '{}')
          from hours_overrides where club_id = clubs.id),
        'courts', array(
          select to_jsonb(courts) || jsonb_build_object('priceLayers', array(
            select to_jsonb(price_layers) - 'club_id' - 'court_id' from price_layers
            where court_id = courts.id order by first_date, last_date desc nulls first))
          from courts where club_id = clubs.id order by sort_index, id))`.as('club'),
    )
    .where(isAnyOf('id', clubIds))
    .execute();
  return rows.map(({ club }) => club);
}

/** Adds `club` to each row: the snapshot of the row's `revision`, or a newer one. */
export async function attachClubs<Row extends ClubReference>(
  db: Database,
  rows: readonly Row[],
): Promise<(Row & { club: Club })[]> {
  const clubById = new Map(
    rows.map(({ clubId, revision }) => [clubId, snapshotByRevision.get(revision)]),
  );
  const missingIds = [...clubById.keys()].filter((clubId) => !clubById.get(clubId));
  for (const club of missingIds.length > 0 ? await readSnapshots(db, missingIds) : []) {
    snapshotByRevision.set(club.revision, club);
    clubById.set(club.id, club);
  }
  return rows.flatMap((row) => {
    const club = clubById.get(row.clubId);
    return club ? { ...row, club } : [];
  });
}

/** Selects the columns that `attachClubs` needs. */
export function selectActiveClubs(db: Database) {
  return db
    .selectFrom('clubs')
    .select(['id as clubId', 'revision'])
    .where('status', '=', sql.lit('active'));
}

const selectRevision = prepareQuery((db, bindParameter: ParameterBinder<{ clubId: string }>) =>
  db
    .selectFrom('clubs')
    .select(['id as clubId', 'revision'])
    .where('id', '=', bindParameter('clubId')),
);

/** Returns a club of any status. */
export async function getClub(db: Database, clubId: string): Promise<Club> {
  const [row] = await attachClubs(db, (await selectRevision(db, { clubId })).rows);
  if (!row) throw createNotFoundError('clubId');
  return row.club;
}

export async function getActiveClub(db: Database, clubId: string): Promise<Club> {
  const club = await getClub(db, clubId);
  if (club.status !== 'active') throw createNotFoundError('clubId');
  return club;
}

export function getCourt(club: Club, courtId: string): Court {
  const court = club.courts.find(({ id }) => id === courtId);
  if (!court) throw createNotFoundError('courtId');
  return court;
}

export function assertHasCourts(club: Club, courtIds: readonly string[]): void {
  if (!courtIds.every((courtId) => club.courts.some(({ id }) => id === courtId)))
    throw createNotFoundError('courtIds');
}
