import type { CourtBlock } from '@padel/core/contract/clubCalendar.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { fromEpochMinute, toEpochMinute } from '@padel/core/domain/dates.ts';
import { splitIntoChunks } from '../../../chunks.ts';
import type { Context, Transaction } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { ApiError } from '../../../http/ApiError.ts';
import type { Staff } from '../../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../../http/idempotency.ts';
import { listParticipants } from '../../calls/participants.ts';
import { storeCalls } from '../../calls/writeCalls.ts';
import { type Club, getCourt } from '../../clubs/clubSnapshots.ts';
import { recordSubjectEffect } from '../../clubs/recordSubjectEffect.ts';
import { beginStaffWrite } from '../../clubs/staff.ts';
import { cancelOrder } from '../../orders/cancelOrder.ts';
import { hasOrderId, lockOrderIds, selectOrders } from '../../orders/orderRows.ts';
import { type CourtArea, reserveBlockedArea } from '../../reservations/writeReservations.ts';
import { applyCourtWithdrawal } from '../../tournaments/courts/courtWithdrawal.ts';
import { lockTournament } from '../../tournaments/tournamentState.ts';
import { lockClubCourts } from '../staffLocks.ts';
import {
  assertCourtBlockArea,
  type DisplacedReservation,
  listAffectedReservations,
  planCourtBlock,
} from './planCourtBlock.ts';
import { getCourtBlock } from './readCourtBlocks.ts';

type CourtBlockRequest = RouteBody<'POST /clubs/:clubId/court-blocks'>;

/** The court locks keep new reservations out of `area`. These keep the present ones unchanged. */
async function lockAffectedOwners(transaction: Transaction, area: CourtArea): Promise<void> {
  const rows = await listAffectedReservations(transaction, area);
  const tournamentIds = [...new Set(rows.flatMap(({ tournamentId }) => tournamentId ?? []))].sort();
  for (const tournamentId of tournamentIds) await lockTournament(transaction, tournamentId);
  const orderIds = [...tournamentIds, ...rows.map(({ reservation }) => reservation.ownerId)];
  await lockOrderIds(transaction, isAnyOf('id', orderIds));
}

/** A requested move that is no longer possible refuses the block, instead of cancelling that game. */
async function planRequestedMoves(
  transaction: Transaction,
  club: Club,
  area: CourtArea,
  moves: CourtBlockRequest['moves'] = [],
) {
  const courtIdByOrderId = new Map(moves.map(({ orderId, courtId }) => [orderId, courtId]));
  const isRequested = (orderId: string, courtId: string) =>
    courtIdByOrderId.get(orderId) === courtId;
  const plan = await planCourtBlock(transaction, club, area, isRequested);
  const orderIds = plan.displacements.flatMap(({ ownerId, outcome }) =>
    outcome !== 'moved' && courtIdByOrderId.has(ownerId) ? ownerId : [],
  );
  if (orderIds.length > 0) throw new ApiError('block_move_unavailable', { orderIds });
  return plan;
}

async function displaceOrder(
  transaction: Transaction,
  club: Club,
  { ownerId, targetCourtId: courtId }: DisplacedReservation,
  actorId: string,
): Promise<void> {
  const { name, ...order } = await selectOrders(transaction.db)
    .select('customers.name')
    .where(hasOrderId(ownerId))
    .executeTakeFirstOrThrow();
  if (!courtId) {
    await cancelOrder(transaction, order, { reason: 'club', actorId });
    return;
  }
  const courtName = getCourt(club, courtId).name;
  await recordSubjectEffect(transaction, order, 'movedToCourt', { name, courtName });
  await transaction.orderHandlers[order.kind]?.moveToCourt?.(transaction, order, {
    courtId,
    actorId,
  });
}

async function insertCourtBlock(
  transaction: Transaction,
  id: string,
  staff: Staff,
  request: CourtBlockRequest,
): Promise<void> {
  const { db, now } = transaction;
  const { clubId, userId: actorId } = staff;
  const club = await lockClubCourts(transaction, await beginStaffWrite(transaction, staff));
  assertCourtBlockArea(club, request);
  const area = {
    courtIds: [...new Set(request.courtIds)],
    // Interval arithmetic is exact only on whole minutes.
    startsAt: fromEpochMinute(Math.floor(toEpochMinute(request.startsAt))),
    endsAt: fromEpochMinute(Math.ceil(toEpochMinute(request.endsAt))),
  };
  await lockAffectedOwners(transaction, area);
  const { displacements, withdrawals } = await planRequestedMoves(
    transaction,
    club,
    area,
    request.moves,
  );
  const orderIds = displacements.map(({ ownerId }) => ownerId);
  // Read before the cancellations, which end the matches.
  const participants = await listParticipants(db, isAnyOf('orders.id', orderIds));
  // Tournaments come first, because cancelling a booking that is still linked cancels its tournament.
  for (const withdrawal of withdrawals)
    await applyCourtWithdrawal(transaction, withdrawal, actorId);
  for (const displacement of displacements.filter(({ kind }) => kind !== 'tournament'))
    await displaceOrder(transaction, club, displacement, actorId);

  await db
    .insertInto('courtBlocks')
    .values({ ...area, id, clubId, reason: request.reason, createdBy: actorId, createdAt: now })
    .execute();
  for (const chunk of splitIntoChunks(displacements)) {
    const rows = chunk.map((displacement) => ({ ...displacement, blockId: id }));
    await db.insertInto('revokedReservations').values(rows).execute();
  }
  await storeCalls(transaction, staff, { blockId: id }, participants);
  await reserveBlockedArea(transaction, club, area);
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
