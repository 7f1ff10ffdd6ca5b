// Nobody gets an order, a seat or an entry at a club that had banned their number before the request began.
import { defineTrigger, HISTORY_COLUMNS, IS_REASSIGNMENT } from './history.ts';

/** `source` selects the subject, its club and the admitted number. */
const recordAdmissions = (kind, source) => `
  insert into banned_admissions (kind, subject_id)
  select '${kind}', subject_id
  from (${source}) as admissions (subject_id, club_id, phone) join club_bans using (club_id), phone_hash_key
  where phone_hash = sha256(key || convert_to(phone, 'utf8')) and precedes_request(written_by)`;

const ORDER = `select new.id, new.club_id, phone from customers where id = new.customer_id
  and (precedes_request(written_by) or written_by = pg_current_xact_id())`;

const selectPlayer = (table, idColumn) => `select subjects.id, club_id, phone
  from ${table} as subjects, users where subjects.id = new.${idColumn} and users.id = new.user_id`;

const RECORD_ENTRY = recordAdmissions('an entry', selectPlayer('tournaments', 'tournament_id'));

export const CREATE_BAN_HISTORY = [
  `create table banned_admissions (kind text, subject_id uuid, ${HISTORY_COLUMNS});`,
  // A ban does not cover the sale of a product.
  defineTrigger(
    'admit_order',
    'insert on orders',
    `new.kind <> 'sale'`,
    recordAdmissions('an order', ORDER),
  ),
  defineTrigger(
    'admit_new_customer',
    'update on orders',
    'new.customer_id <> old.customer_id',
    recordAdmissions('an order', `${ORDER} and ${IS_REASSIGNMENT}`),
    { isDeferred: true },
  ),
  defineTrigger(
    'admit_seat',
    'insert on match_seats',
    'true',
    recordAdmissions('a seat', selectPlayer('matches', 'match_id')),
  ),
  defineTrigger(
    'admit_moved_seats',
    'update on matches',
    'new.club_id <> old.club_id',
    recordAdmissions(
      'a seat',
      'select new.id, new.club_id, phone from match_seats join users on id = user_id where match_id = new.id',
    ),
  ),
  defineTrigger('admit_entry', 'insert on tournament_entries', 'true', RECORD_ENTRY),
  defineTrigger(
    'admit_changed_entry',
    'update on tournament_entries',
    'new.user_id is distinct from old.user_id or old.is_waitlisted and not new.is_waitlisted',
    RECORD_ENTRY,
  ),
].join('');

export const BAN_CHECKS = Object.fromEntries(
  ['an order', 'a seat', 'an entry'].map((kind) => [
    `a banned customer got ${kind}`,
    `select * from banned_admissions where kind = '${kind}'`,
  ]),
);
