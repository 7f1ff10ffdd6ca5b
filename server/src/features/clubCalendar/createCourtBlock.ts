import type { CourtBlock } from '@padel/core/contract/clubCalendar.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { listCourtBlockIntervals } from '@padel/core/domain/calendarDay.ts';
import {
  fromEpochInterval,
  fromEpochMinute,
  toEpochInterval,
  toEpochMinute,
} from '@padel/core/domain/dates.ts';
import type { Context, Transaction } from '../../context.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { reserveCourts } from '../reservations/writeReservations.ts';
import { attachCancellationMessages } from './callList.ts';
import {
  assertCourtBlockArea,
  type CourtBlockArea,
  listRevocableReservations,
} from './courtBlockCancellations.ts';
import { getCourtBlock } from './readCourtBlocks.ts';
import { cancelReservationOwner } from './staffCancellations.ts';
import { lockClubCourts } from './staffLocks.ts';

type CourtBlockRequest = RouteBody<'POST /clubs/:clubId/court-blocks'>;

/** Reserves the time of `area` that nothing occupies. */
async function reserveRemainingTime(
  transaction: Transaction,
  clubId: string,
  courtBlockId: string,
  area: CourtBlockArea,
): Promise<void> {
  for (const courtId of area.courtIds) {
    const existingReservations = await listReservations(
      transaction.db,
      [courtId],
      area,
      transaction.now,
    );
    const intervals = listCourtBlockIntervals(
      toEpochInterval(area),
      existingReservations.map(toEpochInterval),
    );
    await reserveCourts(
      transaction,
      clubId,
      intervals.map((interval) => ({
        kind: 'block',
        ownerId: courtBlockId,
        courtId,
        ...fromEpochInterval(interval),
      })),
    );
  }
}

async function insertCourtBlock(
  transaction: Transaction,
  courtBlockId: string,
  staff: Staff,
  request: CourtBlockRequest,
): Promise<void> {
  const { db, now } = transaction;
  const { clubId, userId: actorId } = staff;
  const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
  assertCourtBlockArea(club, request);
  // Interval arithmetic is exact only on whole minutes.
  const span = {
    startsAt: fromEpochMinute(Math.floor(toEpochMinute(request.startsAt))),
    endsAt: fromEpochMinute(Math.ceil(toEpochMinute(request.endsAt))),
  };
  await db
    .insertInto('courtBlocks')
    .values({
      id: courtBlockId,
      clubId,
      reason: request.reason,
      ...span,
      createdBy: actorId,
      createdAt: now,
    })
    .execute();

  const area = { ...span, courtIds: request.courtIds };
  for (const reservation of await listRevocableReservations(db, area, now)) {
    await cancelReservationOwner(transaction, reservation, { reason: 'club', actorId });
    await db
      .insertInto('revokedReservations')
      .values({ ...reservation, blockId: courtBlockId })
      .execute();
  }
  await attachCancellationMessages(transaction, courtBlockId, actorId);
  await reserveRemainingTime(transaction, clubId, courtBlockId, area);
}

export async function createCourtBlock(
  context: Context,
  staff: Staff,
  request: CourtBlockRequest,
  idempotency?: IdempotentRequest,
): Promise<CourtBlock> {
  const courtBlockId = await runIdempotentWrite(context, idempotency, (transaction, id) =>
    insertCourtBlock(transaction, id, staff, request),
  );
  return getCourtBlock(context, staff.clubId, courtBlockId);
}
