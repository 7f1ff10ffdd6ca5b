// What an agenda item shows besides its time. These selections need a `CommitmentRow` as `items` in their query.
import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import type { ClassStudent } from '@padel/core/contract/classes.ts';
import type { MatchScore } from '@padel/core/domain/matchScore.ts';
import type { CommitmentKind } from '@padel/core/domain/overlaps.ts';
import { type RawBuilder, sql } from 'kysely';
import type { OrderRow } from '../../orderHandlers.ts';
import { selectStudents } from '../classes/classRows.ts';
import { selectChargeSum, SHARE_RETURN_SUM } from '../ledger/readLedger.ts';
import { OCCUPANTS } from '../matches/seats/occupants.ts';
import { belongsToUser } from '../orders/orderRows.ts';
import { ENTRY_COUNT } from '../tournaments/listTournaments.ts';

const SHOWN_ENTRY_COUNT = 3;

export type ItemDetails = Pick<AgendaItem, 'sport' | 'classId' | 'title' | 'format'> &
  Partial<Pick<AgendaItem, 'people' | 'isNoShow' | 'cancellationReason'>> & {
    courtId?: string | null;
    students?: ClassStudent[];
    /** By default, the number of `people` or `students`. */
    playerCount?: number;
    maxPlayers?: number;
    /** The games of team A come first. */
    result?: MatchScore | null;
  };

function selectClassDetails(classId: RawBuilder<string>, students: RawBuilder<ClassStudent[]>) {
  return sql`
    select sport, court_id, title, classes.id as class_id, is_no_show, cancellation_reason,
      ${students} as students, max_students as max_players
    from orders, classes where orders.id = items.id and classes.id = ${classId}`;
}

const DETAILS_BY_KIND: Record<CommitmentKind, RawBuilder<unknown>> = {
  booking: sql`
    select sport, court_id, is_no_show, cancellation_reason
    from bookings join orders using (id) join courts on courts.id = court_id
    where bookings.id = items.id`,
  lesson: sql`
    select sport, court_id, is_no_show, cancellation_reason,
      json_build_array(json_build_object('userId', users.id, 'photoId', photo_id, 'displayName',
        case when users.id is null then (select name from customers where id = customer_id)
          else display_name end)) as people
    from lessons join orders using (id)
    left join users on users.id = case items.role when 'coach' then booker_id else lessons.coach_id end
    where lessons.id = items.id`,
  class: selectClassDetails(sql`items.id`, selectStudents({ hasTypedNames: true })),
  enrollment: selectClassDetails(
    sql`(select class_id from enrollments where id = items.id)`,
    selectStudents({ hasTypedNames: false }),
  ),
  match: sql`
    select sport, (select court_id from bookings where id = matches.booking_id),
      ${OCCUPANTS} as people, seat_count as max_players,
      (select json_build_object('sets', sets, 'isLastSetUnfinished', is_last_set_unfinished)
        from match_results where match_id = matches.id and matches.status = 'scored') as result
    from matches where matches.id = items.id`,
  tournament: sql`
    select sport, title, format, ${ENTRY_COUNT} as player_count, max_players,
      array(
        select json_build_object('userId', user_id, 'photoId', photo_id,
          'displayName', coalesce(guest_name, display_name))
        from tournament_entries left join users on users.id = user_id
        where tournament_id = tournaments.id and not is_waitlisted
        order by join_order limit ${sql.lit(SHOWN_ENTRY_COUNT)}) as people
    from tournaments where tournaments.id = items.id`,
};

export const ITEM_DETAILS = sql<ItemDetails>`case items.kind ${sql.join(
  Object.entries(DETAILS_BY_KIND).map(
    ([kind, details]) =>
      sql`when ${sql.lit(kind)} then (select to_json(details) from (${details}) as details)`,
  ),
  sql` `,
)} end`;

export type OwnOrder = Pick<OrderRow, 'status' | 'dueTetri'> & {
  priceTetri: number;
  shareReturnTetri: number;
  holdExpiresAt: string | null;
};

/** Selects the item's order and the bookings that it uses, as far as they belong to `userId`. */
export function selectOwnOrders(userId: RawBuilder<string>): RawBuilder<OwnOrder[]> {
  return sql`to_json(array(
    select json_build_object('status', status, 'dueTetri', due_tetri, 'shareReturnTetri', ${SHARE_RETURN_SUM},
      'priceTetri', ${selectChargeSum()}, 'holdExpiresAt', hold_expires_at)
    from orders
    where id = any(array[items.id, items.booking_id]
        || array(select id from bookings where items.kind = 'tournament' and tournament_id = items.id))
      -- "is true" keeps the planner from the owner's indexes, which hold their whole history.
      and ${belongsToUser(userId)} is true))`;
}
