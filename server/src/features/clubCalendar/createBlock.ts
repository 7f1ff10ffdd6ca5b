import type { CourtBlock } from '@padel/core/contract/clubCalendar.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { listBlockIntervals } from '@padel/core/domain/calendarDay.ts';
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
import {
  assertBlockArea,
  type BlockArea,
  listRevocableReservations,
} from './blockCancellations.ts';
import { attachCancellationMessages } from './callList.ts';
import { getBlock } from './readBlocks.ts';
import { cancelReservationOwner } from './staffCancellations.ts';
import { lockClubCourts } from './staffLocks.ts';

type BlockRequest = RouteBody<'POST /clubs/:clubId/court-blocks'>;

/** Reserves the time of `area` that nothing occupies. */
async function reserveRemainingTime(
  transaction: Transaction,
  clubId: string,
  blockId: string,
  area: BlockArea,
): Promise<void> {
  for (const courtId of area.courtIds) {
    const reserved = await listReservations(transaction.db, [courtId], area, transaction.now);
    const intervals = listBlockIntervals(toEpochInterval(area), reserved.map(toEpochInterval));
    await reserveCourts(
      transaction,
      clubId,
      intervals.map((interval) => ({
        kind: 'block',
        ownerId: blockId,
        courtId,
        ...fromEpochInterval(interval),
      })),
    );
  }
}

async function insertBlock(
  transaction: Transaction,
  blockId: string,
  staff: Staff,
  request: BlockRequest,
): Promise<void> {
  const { db, now } = transaction;
  const { clubId, userId: actorId } = staff;
  const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
  assertBlockArea(club, request);
  // Interval arithmetic is exact only on whole minutes.
  const span = {
    startsAt: fromEpochMinute(Math.floor(toEpochMinute(request.startsAt))),
    endsAt: fromEpochMinute(Math.ceil(toEpochMinute(request.endsAt))),
  };
  await db
    .insertInto('courtBlocks')
    .values({
      id: blockId,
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
      .values({ ...reservation, blockId })
      .execute();
  }
  await attachCancellationMessages(transaction, blockId, actorId);
  await reserveRemainingTime(transaction, clubId, blockId, area);
}

export async function createBlock(
  context: Context,
  staff: Staff,
  request: BlockRequest,
  idempotency?: IdempotentRequest,
): Promise<CourtBlock> {
  const blockId = await runIdempotentWrite(context, idempotency, (transaction, id) =>
    insertBlock(transaction, id, staff, request),
  );
  return getBlock(context, staff.clubId, blockId);
}
