import { fromEpochMinute, toEpochMinute } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { getUtcOffsetMinutes } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import type { Staff } from '../../../http/defineRoute.ts';
import { getCourt } from '../../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../../clubs/staff.ts';
import { replaceReservations } from '../../reservations/writeReservations.ts';
import { lockClubCourts } from '../staffLocks.ts';

function floorToGrid(instant: Date, timeZone: string): Date {
  const minute = Math.floor(toEpochMinute(instant));
  const wallMinute = minute + getUtcOffsetMinutes(instant, timeZone);
  return fromEpochMinute(minute - (wallMinute % GRID_STEP_MINUTES));
}

/** Removes the block from `courtId`, or else from every court. Its call list stays, and its elapsed time for the reports. */
export function removeCourtBlock(
  context: Context,
  staff: Staff,
  courtBlockId: string,
  courtId: string | undefined,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
    const releasedIds = (courtId ? [getCourt(club, courtId)] : club.courts).map(({ id }) => id);
    // This update comes first: it waits for a concurrent release that is adding rows of this block.
    const { courtIds } = await transaction.db
      .updateTable('courtBlocks')
      .set({
        courtIds: sql`array(select unnest(court_ids) except select unnest(${releasedIds}::uuid[]))`,
      })
      .where((eb) => eb.and({ id: courtBlockId, clubId: club.id }))
      .returning('courtIds')
      .executeTakeFirstOrThrow(() => createNotFoundError('blockId'));

    const releaseStart = floorToGrid(transaction.now, club.timeZone);
    await replaceReservations(transaction, courtBlockId, staff.userId, (span) => {
      if (courtIds.includes(span.courtId) || span.endsAt <= releaseStart) return span;
      return span.startsAt < releaseStart ? { ...span, endsAt: releaseStart } : undefined;
    });
  });
}
