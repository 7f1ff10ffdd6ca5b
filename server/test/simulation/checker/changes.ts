// Records whose order, seat or entry each request cancels, moves, takes away or reprices.
import { defineTrigger, HISTORY_COLUMNS, IS_REASSIGNMENT } from './history.ts';

/** `source` selects the subject and the user. A change after `deadline` only corrects the past. */
const recordChanges = (kind, change, source, deadline = 'null') => `
  insert into changes (kind, change, subject_id, user_id, deadline)
  select '${kind}', '${change}', subject_id, user_id, ${deadline}
  from (${source}) as affected (subject_id, user_id) where user_id is not null`;

const selectOwnerId = (order) => `coalesce(${order}.booker_id,
  (select user_id from customers where id = ${order}.customer_id and precedes_request(written_by)))`;

const selectOwner = (orderId) => `select id, ${selectOwnerId('orders')}, ends_at from orders
  where id = ${orderId} and submitted_at is not null and kind not in ('sale', 'credit_purchase')`;

const OWNER_AND_COACH = `${selectOwner('new.id')} union select id, coach_id, ends_at from orders
  where id = new.id and submitted_at is not null and kind in ('lesson', 'class')`;

const selectSeatsOnBooking = (bookingId) => `select id, user_id, matches.starts_at
  from matches join match_seats on match_id = id
  where booking_id = ${bookingId} and status in ('open', 'full')`;

const selectParticipants = (table, idColumn) =>
  `select new.id, new.organiser_id union select new.id, user_id from ${table} where ${idColumn} = new.id`;
const MATCH_PARTICIPANTS = selectParticipants('match_seats', 'match_id');
const TOURNAMENT_PARTICIPANTS = selectParticipants('tournament_entries', 'tournament_id');

const IS_CANCELLED = `new.status = 'cancelled' and old.status <> 'cancelled'`;
const HAS_NEW_TIME = '(new.starts_at, new.ends_at) <> (old.starts_at, old.ends_at)';
const HAS_NEW_COURT = 'new.court_id <> old.court_id';
const REPRICING_KINDS = `'extension', 'shortening', 'adjustment'`;
const RECORD_ORDER_MOVE = recordChanges('an order', 'moved', OWNER_AND_COACH, 'ends_at');

const TRIGGERS = [
  ['update on orders', IS_CANCELLED, recordChanges('an order', 'cancelled', OWNER_AND_COACH)],
  ['update on orders', HAS_NEW_TIME, RECORD_ORDER_MOVE],
  ...['bookings', 'lessons', 'classes'].map((table) => [
    `update on ${table}`,
    HAS_NEW_COURT,
    RECORD_ORDER_MOVE,
  ]),
  [
    'update on orders',
    'new.customer_id <> old.customer_id',
    recordChanges(
      'an order',
      'reassigned',
      `select old.id, ${selectOwnerId('old')} where ${IS_REASSIGNMENT}`,
      'new.ends_at',
    ),
    { isDeferred: true },
  ],
  [
    'insert on charges',
    `new.amount_tetri <> 0 and new.kind in (${REPRICING_KINDS}, 'product', 'waiver')`,
    recordChanges('an order', 'repriced', selectOwner('new.order_id')),
  ],
  [
    'update on orders',
    'new.is_no_show <> old.is_no_show',
    recordChanges('an order', 'marked or unmarked', selectOwner('new.id')),
  ],

  // A request also stores the cancellation of any match that the clock has cancelled.
  [
    'update on matches',
    `${IS_CANCELLED} and new.cancellation_reason <> 'not_filled'`,
    recordChanges('a seat', 'cancelled', MATCH_PARTICIPANTS),
  ],
  [
    'update on matches',
    `${HAS_NEW_TIME} or new.club_id <> old.club_id`,
    recordChanges('a seat', 'moved', MATCH_PARTICIPANTS),
  ],
  [
    'update on bookings',
    HAS_NEW_COURT,
    recordChanges('a seat', 'moved', selectSeatsOnBooking('new.id'), 'starts_at'),
  ],
  [
    'insert on charges',
    `new.amount_tetri <> 0 and new.kind in (${REPRICING_KINDS})`,
    recordChanges('a seat', 'repriced', selectSeatsOnBooking('new.order_id'), 'starts_at'),
  ],
  [
    'delete on match_seats',
    'true',
    recordChanges('a seat', 'removed', 'select old.match_id, old.user_id'),
  ],

  [
    'update on tournaments',
    IS_CANCELLED,
    recordChanges('an entry', 'cancelled', TOURNAMENT_PARTICIPANTS),
  ],
  [
    'update on tournaments',
    HAS_NEW_TIME,
    recordChanges('an entry', 'moved', TOURNAMENT_PARTICIPANTS),
  ],
  [
    'update on tournaments',
    'new.entry_fee_tetri <> old.entry_fee_tetri',
    recordChanges('an entry', 'repriced', TOURNAMENT_PARTICIPANTS),
  ],
  [
    'delete on tournament_entries',
    'true',
    recordChanges('an entry', 'removed', 'select old.tournament_id, old.user_id'),
  ],
  [
    'update on tournament_entries',
    'new.user_id is distinct from old.user_id',
    recordChanges('an entry', 'substituted', 'select old.tournament_id, old.user_id'),
  ],
];

export const CREATE_CHANGE_HISTORY = `
  create table changes (
    kind text, change text, subject_id uuid, user_id uuid, deadline timestamptz, ${HISTORY_COLUMNS});
  ${TRIGGERS.map((trigger, index) => defineTrigger(`record_change_${index}`, ...trigger)).join('')}`;
