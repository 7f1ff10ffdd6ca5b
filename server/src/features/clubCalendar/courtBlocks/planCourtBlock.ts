// What a court block does to the games in its area. Its preview and its creation both use this plan.
import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { listOpenCourts } from '@padel/core/domain/clubSetup.ts';
import { assignFreeCourts, MAX_COURT_BLOCK_DAYS } from '@padel/core/domain/courtBlocks.ts';
import { getDurationMinutes, getEnclosingSpan, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { QueryContext } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../../database/prepareQuery.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { assertHasCourts, type Club, getCourt } from '../../clubs/clubSnapshots.ts';
import { listReservations } from '../../reservations/readReservations.ts';
import type { CourtArea } from '../../reservations/writeReservations.ts';
import {
  type CourtWithdrawal,
  planCourtWithdrawal,
} from '../../tournaments/courts/courtWithdrawal.ts';
import type { Reservation } from '../calendarEntries.ts';

type MoveFilter = (orderId: string, courtId: string) => boolean;

export type DisplacedReservation = Reservation &
  Readonly<{ outcome: Displacement['outcome']; targetCourtId: string | null }>;

/** Both lists of reservations have the first one of each order, by time and court. */
type CourtBlockPlan = Readonly<{
  displacements: DisplacedReservation[];
  startedReservations: Reservation[];
  withdrawals: CourtWithdrawal[];
}>;

export function assertCourtBlockArea(club: Club, area: CourtArea): void {
  assertHasCourts(club, area.courtIds);
  const durationMinutes = getDurationMinutes(area);
  if (durationMinutes <= 0 || durationMinutes > MAX_COURT_BLOCK_DAYS * MINUTES_PER_DAY)
    throw new ApiError('block_span_invalid', { field: 'endsAt', maxDays: MAX_COURT_BLOCK_DAYS });
}

const selectGameStates = prepareQuery(
  (db, bindParameter: ParameterBinder<{ orderIds: string[] }>) =>
    db
      .selectFrom('orders')
      .leftJoin('bookings', 'bookings.id', 'orders.id')
      .leftJoin('tournaments', (join) =>
        join.on('tournaments.id', '=', sql<string>`coalesce(bookings.tournament_id, orders.id)`),
      )
      .select(['orders.id', 'orders.status', 'tournaments.id as tournamentId'])
      .select('tournaments.status as tournamentStatus')
      .select(({ fn }) => fn.coalesce('tournaments.startsAt', 'orders.startsAt').as('gameStartsAt'))
      .where(isAnyOf('orders.id', bindParameter('orderIds'))),
);

/**
 * Returns the reservations of the games in `area`. Those with `hasStarted` stay, as does every part of
 * a tournament that was started early. A card hold always leaves, because it expires with no
 * transaction in which the block could cover its time.
 */
export async function listAffectedReservations({ db, now }: QueryContext, area: CourtArea) {
  const reservations = await listReservations(db, area.courtIds, area, now);
  const orderIds = reservations.map(({ ownerId }) => ownerId);
  const { rows: orders } = await selectGameStates(db, { orderIds });
  const orderById = new Map(orders.map((order) => [order.id, order]));
  return reservations.flatMap(({ holdExpiresAt, ...reservation }) => {
    const order = orderById.get(reservation.ownerId);
    if (!order) return [];
    const { status, gameStartsAt, tournamentId, tournamentStatus } = order;
    const isHold = status === 'held';
    const hasStarted = !isHold && (gameStartsAt <= now || tournamentStatus === 'running');
    return { reservation, isHold, hasStarted, tournamentId };
  });
}

/** Finds a free court of the same sport for as many of `games` as possible, indoor courts first. */
async function planMoves(
  { db, now }: QueryContext,
  club: Club,
  { courtIds: blockedIds }: CourtArea,
  games: readonly Reservation[],
  isMoveAllowed: MoveFilter,
): Promise<Map<string, string>> {
  if (games.length === 0) return new Map();
  const courts = listOpenCourts(club)
    .filter(({ id }) => !blockedIds.includes(id))
    .sort((first, second) => Number(second.isIndoor) - Number(first.isIndoor));
  const listCandidateIds = ({ ownerId, courtId }: Reservation) =>
    courts
      .filter(
        ({ id, sport }) => sport === getCourt(club, courtId).sport && isMoveAllowed(ownerId, id),
      )
      .map(({ id }) => id);
  const courtIds = courts.map(({ id }) => id);
  return assignFreeCourts(
    games.map((game) => ({ ...game, id: game.ownerId, candidateCourtIds: listCandidateIds(game) })),
    await listReservations(db, courtIds, getEnclosingSpan(games), now),
  );
}

function listFirstReservations(rows: readonly { reservation: Reservation }[]): Reservation[] {
  const groups = Map.groupBy(rows, ({ reservation }) => reservation.ownerId);
  return [...groups.values()].flatMap(([first]) => first?.reservation ?? []);
}

export async function planCourtBlock(
  queryContext: QueryContext,
  club: Club,
  area: CourtArea,
  isMoveAllowed: MoveFilter,
): Promise<CourtBlockPlan> {
  const getCourtIndex = ({ courtId }: Reservation) => club.courts.indexOf(getCourt(club, courtId));
  const allRows = (await listAffectedReservations(queryContext, area)).sort(
    ({ reservation: first }, { reservation: second }) =>
      first.startsAt.getTime() - second.startsAt.getTime() ||
      getCourtIndex(first) - getCourtIndex(second),
  );
  const rows = allRows.filter(({ hasStarted }) => !hasStarted);
  const withdrawals: CourtWithdrawal[] = [];
  for (const [tournamentId, group] of Map.groupBy(rows, (row) => row.tournamentId)) {
    const courtIds = group.map(({ reservation }) => reservation.courtId);
    if (tournamentId)
      withdrawals.push(await planCourtWithdrawal(queryContext, club, tournamentId, courtIds));
  }
  const movableGames = rows.flatMap(({ reservation, isHold, tournamentId }) =>
    !isHold && !tournamentId ? reservation : [],
  );
  const targetByOrderId = await planMoves(queryContext, club, area, movableGames, isMoveAllowed);

  const displacements = listFirstReservations(rows).map((reservation): DisplacedReservation => {
    const targetCourtId = targetByOrderId.get(reservation.ownerId) ?? null;
    if (targetCourtId) return { ...reservation, targetCourtId, outcome: 'moved' };
    const isReduced = withdrawals.some(
      ({ tournament, isCancelled }) => tournament.id === reservation.ownerId && !isCancelled,
    );
    return { ...reservation, targetCourtId, outcome: isReduced ? 'reduced' : 'cancelled' };
  });
  const startedReservations = listFirstReservations(
    allRows.filter(
      ({ hasStarted, reservation }) => hasStarted && reservation.endsAt > queryContext.now,
    ),
  );
  return { displacements, startedReservations, withdrawals };
}
