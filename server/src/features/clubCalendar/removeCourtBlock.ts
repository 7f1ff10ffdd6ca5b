import { fromEpochMinute, toEpochMinute } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { getCourt } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { releaseReservations, reserveCourts } from '../reservations/writeReservations.ts';
import { getCourtBlockRows } from './readCourtBlocks.ts';
import { lockClubCourts } from './staffLocks.ts';

function floorToGrid(instant: Date, timeZone: string): Date {
  const minute = Math.floor(toEpochMinute(instant));
  const wallMinute = minute + getUtcOffsetMinutes(instant, timeZone);
  return fromEpochMinute(minute - (wallMinute % GRID_STEP_MINUTES));
}

/** Frees `courtId`, or else every court. Elapsed time stays blocked, as a record for the reports. */
export function removeCourtBlock(
  context: Context,
  staff: Staff,
  courtBlockId: string,
  courtId: string | undefined,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
    const releasedCourts = courtId ? [getCourt(club, courtId)] : club.courts;
    const releaseStart = floorToGrid(transaction.now, club.timeZone);
    const { reservations } = await getCourtBlockRows(transaction.db, club.id, courtBlockId);

    await releaseReservations(transaction, courtBlockId, staff.userId);
    for (const court of club.courts) {
      const rows = reservations.filter((row) => row.courtId === court.id);
      const elapsedRows = rows
        .filter(({ startsAt }) => startsAt < releaseStart)
        .map((row) => ({ ...row, endsAt: row.endsAt < releaseStart ? row.endsAt : releaseStart }));
      await reserveCourts(
        transaction,
        club.id,
        releasedCourts.includes(court) ? elapsedRows : rows,
      );
    }
  });
}
