import type { MatchSeat } from '@padel/core/contract/matchViews.ts';
import { sql } from 'kysely';
import { OCCUPANT_ID } from '../matchState.ts';

export type Occupant = Omit<MatchSeat, 'ratingMilli' | 'ratingChange'>;

/** The occupied seats of the `matches` row in scope, by `seatIndex` and without ratings. */
export const OCCUPANTS = sql<Occupant[]>`to_json(array(
  select json_build_object('seatIndex', seat_index, 'occupantId', ${OCCUPANT_ID}, 'userId', user_id,
    'displayName', coalesce(guest_name, display_name), 'photoId', photo_id)
  from match_seats left join users on users.id = user_id
  where match_id = matches.id order by seat_index))`;

/** `OCCUPANTS` of the match of the `orders` row in scope, or null if it has none. */
export const BOOKING_OCCUPANTS = sql<Occupant[] | null>`(
  select ${OCCUPANTS} from matches where booking_id = orders.id and matches.status <> 'cancelled')`;
