import { getWallDate, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { findEveningDate, LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { IS_SHIFT_ENTRY } from '../ledger/shiftMembership.ts';

export type ShiftRange = Pick<
  Tables['shifts'],
  'clubId' | 'afterEntryId' | 'lastEntryId' | 'afterEventId' | 'lastEventId'
>;

// Each of these four is the `from` and `where` of a query.
const buildEntrySource = (clubId: RawBuilder<string>) =>
  sql`from ledger_entries where club_id = ${clubId} and ${IS_SHIFT_ENTRY}`;
const buildEventSource = (clubId: RawBuilder<string>) =>
  sql`from order_events where club_id = ${clubId} and reduction_tetri is not null`;

export const buildEntryRange = (bindParameter: ParameterBinder<ShiftRange>) =>
  sql`${buildEntrySource(bindParameter('clubId'))}
    and id > ${bindParameter('afterEntryId')} and id <= ${bindParameter('lastEntryId')}`;
export const buildEventRange = (bindParameter: ParameterBinder<ShiftRange>) =>
  sql`${buildEventSource(bindParameter('clubId'))}
    and id > ${bindParameter('afterEventId')} and id <= ${bindParameter('lastEventId')}`;

export function selectClosedShifts(db: Database) {
  return db
    .selectFrom('shifts')
    .select(['id', 'clubId', 'shiftNumber', 'openedAt', 'closedAt', 'note'])
    .select(['afterEntryId', 'lastEntryId', 'afterEventId', 'lastEventId'])
    .select(['openingCashTetri', 'expectedCashTetri', 'countedCashTetri', 'remainingCashTetri'])
    .select(
      sql<string | null>`(select display_name from users where id = closed_by)`.as('closerName'),
    )
    .orderBy('shiftNumber', 'desc');
}

export type ClosedShiftRow = InferResult<ReturnType<typeof selectClosedShifts>>[number];

const selectLastShift = prepareQuery((db, bindParameter: ParameterBinder<{ clubId: string }>) =>
  selectClosedShifts(db).where('clubId', '=', bindParameter('clubId')).limit(sql.lit(1)),
);

const selectLastIds = prepareQuery(
  (db, bindParameter: ParameterBinder<{ clubId: string; before: Date | 'infinity' }>) => {
    const selectLastId = (source: RawBuilder<unknown>, timeColumn: string) =>
      sql<number | null>`(select id ${source}
        and ${sql.ref(timeColumn)} < ${bindParameter('before')} order by id desc limit 1)`;
    return db.selectNoFrom([
      selectLastId(buildEntrySource(bindParameter('clubId')), 'occurredAt').as('entryId'),
      selectLastId(buildEventSource(bindParameter('clubId')), 'createdAt').as('eventId'),
    ]);
  },
);

async function getLastIds(db: Database, clubId: string, before: Date | 'infinity') {
  const [ids] = (await selectLastIds(db, { clubId, before })).rows;
  return { lastEntryId: ids?.entryId ?? 0, lastEventId: ids?.eventId ?? 0 };
}

/**
 * Until a club's first closing, its shift begins anew at the end of each night, so that a club that
 * does not use shifts sees one day. Returns that instant in the form of a closing with an empty drawer.
 */
async function getImplicitClosing(db: Database, { id, timeZone }: Club, now: Date) {
  const timestamp = formatTimestamp(now, timeZone);
  const date = findEveningDate(timestamp) ?? getWallDate(timestamp);
  const closedAt = resolveInstant(date, LATEST_CLOSING_MINUTE - MINUTES_PER_DAY, timeZone);
  return {
    ...(await getLastIds(db, id, closedAt)),
    closedAt,
    shiftNumber: 0,
    remainingCashTetri: 0,
  };
}

/** The range ends at the last committed rows. It is final only under `lockShift`. */
export async function getOpenShift(db: Database, club: Club, now: Date) {
  const clubId = club.id;
  const [previousShift] = (await selectLastShift(db, { clubId })).rows;
  const closing = previousShift ?? (await getImplicitClosing(db, club, now));
  const shift = {
    clubId,
    shiftNumber: closing.shiftNumber + 1,
    openedAt: closing.closedAt,
    openingCashTetri: closing.remainingCashTetri,
    afterEntryId: closing.lastEntryId,
    afterEventId: closing.lastEventId,
    ...(await getLastIds(db, clubId, 'infinity')),
  };
  return { shift, previousShift };
}
