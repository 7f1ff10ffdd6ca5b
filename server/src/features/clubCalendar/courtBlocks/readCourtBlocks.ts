import type { CourtBlock, Displacement } from '@padel/core/contract/clubCalendar.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { previewCancellation } from '@padel/core/domain/billing/fees.ts';
import { formatTimeSpan, formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { type Club, getClub, getCourt } from '../../clubs/clubSnapshots.ts';
import { LEDGER_SELECTIONS } from '../../ledger/readLedger.ts';
import { selectOrders } from '../../orders/orderRows.ts';
import { toCalendarEntries } from '../calendarEntries.ts';
import {
  type ContactStateByOrderId,
  getContactStates,
  predictContactStates,
  type ReservingOrder,
} from '../contactStates.ts';
import {
  assertCourtBlockArea,
  type DisplacedReservation,
  planCourtBlock,
} from './planCourtBlock.ts';

const selectLedgers = prepareQuery((db, bindParameter: ParameterBinder<{ orderIds: string[] }>) =>
  selectOrders(db)
    .select(LEDGER_SELECTIONS)
    .$narrowType<Pick<ReservingOrder, 'kind'>>()
    .where(isAnyOf('orders.id', bindParameter('orderIds'))),
);

async function toDisplacements(
  { db, clock }: Context,
  club: Club,
  reservations: readonly DisplacedReservation[],
  readContactStates: (orders: readonly ReservingOrder[]) => Promise<ContactStateByOrderId>,
): Promise<Displacement[]> {
  const entries = await toCalendarEntries(db, club, reservations, clock.getTime());
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const { rows: orders } = await selectLedgers(db, { orderIds: [...entryById.keys()] });
  const orderById = new Map(orders.map((order) => [order.id, order]));
  const contactStateByOrderId = await readContactStates(orders);
  return reservations.flatMap(({ ownerId, courtId, outcome, targetCourtId }) => {
    const entry = entryById.get(ownerId);
    const order = orderById.get(ownerId);
    if (!entry || !order || entry.kind === 'block') return [];
    return {
      entry,
      outcome,
      courtName: getCourt(club, courtId).name,
      targetCourt: targetCourtId ? getCourt(club, targetCourtId) : null,
      ...(contactStateByOrderId.get(ownerId) ?? { needsCall: true, isSending: false }),
      returns: previewCancellation(order, { ...order, isFree: true }).returns,
    };
  });
}

export async function getCourtBlock(
  context: Context,
  clubId: string,
  courtBlockId: string,
): Promise<CourtBlock> {
  const { db, clock } = context;
  const club = await getClub(db, clubId);
  const courtBlock = await db
    .selectFrom('courtBlocks')
    .innerJoin('users', 'users.id', 'courtBlocks.createdBy')
    .select(['reason', 'courtIds', 'startsAt', 'endsAt', 'courtBlocks.createdAt', 'displayName'])
    .where('courtBlocks.id', '=', courtBlockId)
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow(() => createNotFoundError('blockId'));
  const reservations = await db
    .selectFrom('revokedReservations')
    .select(['kind', 'ownerId', 'courtId', 'startsAt', 'endsAt', 'outcome', 'targetCourtId'])
    .where('blockId', '=', courtBlockId)
    .orderBy('startsAt')
    .orderBy('ownerId')
    .execute();
  const displacements = await toDisplacements(context, club, reservations, () =>
    getContactStates(context, courtBlockId),
  );
  const courtIds = courtBlock.endsAt > clock.getTime() ? courtBlock.courtIds : [];
  return {
    id: courtBlockId,
    reason: courtBlock.reason,
    ...formatTimeSpan(courtBlock, club.timeZone),
    courts: club.courts.filter(({ id }) => courtIds.includes(id)),
    creator: { displayName: courtBlock.displayName },
    createdAt: formatTimestamp(courtBlock.createdAt, club.timeZone),
    displacements,
    cancellations: displacements.filter(({ outcome }) => outcome === 'cancelled'),
  };
}

export async function previewCourtBlock(
  context: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/court-block-preview'>,
): Promise<RouteResponse<'GET /clubs/:clubId/court-block-preview'>> {
  const { db, clock } = context;
  const club = await getClub(db, clubId);
  const area = {
    courtIds: query.courtIds,
    startsAt: resolveInstant(query.startDate, query.startMinute, club.timeZone),
    endsAt: resolveInstant(query.endDate, query.endMinute, club.timeZone),
  };
  assertCourtBlockArea(club, area);
  const isMoveAllowed = (orderId: string) => !query.unmovedOrderIds?.includes(orderId);
  const now = clock.getTime();
  const plan = await planCourtBlock({ db, now }, club, area, isMoveAllowed);
  const displacements = await toDisplacements(context, club, plan.displacements, (orders) =>
    predictContactStates(context, orders),
  );
  return {
    ...formatTimeSpan(area, club.timeZone),
    displacements,
    cancellations: displacements.filter(({ outcome }) => outcome !== 'reduced'),
    startedEntries: await toCalendarEntries(db, club, plan.startedReservations, now),
    tournaments: plan.withdrawals.map(({ tournament: { id, title, startsAt }, ...withdrawal }) => ({
      ...withdrawal,
      id,
      title,
      startsAt: formatTimestamp(startsAt, club.timeZone),
    })),
  };
}
