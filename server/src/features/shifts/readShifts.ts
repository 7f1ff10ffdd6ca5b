import type {
  ClosedShift,
  CurrentShift,
  ShiftClosing,
  ShiftQuery,
} from '@padel/core/contract/shifts.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { listShiftLines } from './listShiftLines.ts';
import { type ClosedShiftRow, getOpenShift, selectClosedShifts } from './shiftRanges.ts';
import { getShiftTotals } from './shiftTotals.ts';

function formatShiftTimes({ timeZone }: Club, row: ClosedShiftRow) {
  return {
    ...row,
    openedAt: formatTimestamp(row.openedAt, timeZone),
    closedAt: formatTimestamp(row.closedAt, timeZone),
  };
}

export async function getCurrentShift(
  { db, clock }: Context,
  clubId: string,
  query: ShiftQuery,
): Promise<CurrentShift> {
  const club = await getClub(db, clubId);
  const { shift, previousShift } = await getOpenShift(db, club, clock.getTime());
  return {
    ...shift,
    ...(await getShiftTotals(db, shift)),
    ...(await listShiftLines(db, club, shift, query)),
    openedAt: formatTimestamp(shift.openedAt, club.timeZone),
    previousClosing: previousShift ?? null,
  };
}

export async function getShiftClosing(db: Database, club: Club, shiftId: string) {
  const row = await selectClosedShifts(db)
    .where((eb) => eb.and({ id: shiftId, clubId: club.id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('shiftId'));
  return formatShiftTimes(club, row);
}

export async function getClosedShift(
  db: Database,
  { clubId, shiftId }: { clubId: string; shiftId: string },
  query: ShiftQuery,
): Promise<ClosedShift> {
  const club = await getClub(db, clubId);
  const shift = await getShiftClosing(db, club, shiftId);
  return {
    ...(await getShiftTotals(db, shift)),
    ...(await listShiftLines(db, club, shift, query)),
    ...shift,
  };
}

export async function listClosedShifts(
  db: Database,
  clubId: string,
  page: PageRequest,
): Promise<Page<ShiftClosing>> {
  const club = await getClub(db, clubId);
  const shifts = selectClosedShifts(db).where('clubId', '=', clubId);
  const { items, nextCursor } = await selectPage(shifts, page);
  return { items: items.map((row) => formatShiftTimes(club, row)), nextCursor };
}
