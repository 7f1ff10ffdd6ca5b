// What the checker's triggers know about the request behind a transaction.

/** The columns that every history table fills by itself. */
export const HISTORY_COLUMNS = `
  history_index bigint default nextval('history_indexes'),
  transaction_id xid8 default pg_current_xact_id(),
  actor_id uuid default get_request_value('actor_id')::uuid,
  request_route text default get_request_value('route')`;

/** Runs `statement` after each row of `event` that matches `condition`, or at the commit if `isDeferred`. */
export function defineTrigger(name, event, condition, statement, { isDeferred = false } = {}) {
  return `
    create function ${name}() returns trigger language plpgsql
      as $$ begin ${statement}; return null; end $$;
    create constraint trigger ${name} after ${event} ${isDeferred ? 'initially deferred' : ''}
      for each row when (${condition}) execute function ${name}();`;
}

/** For a deferred trigger on `orders`. A merge also changes `customer_id`, but deletes the old record. */
export const IS_REASSIGNMENT = 'exists (select from customers where id = old.customer_id)';

/**
 * A server calls `begin_request` first in each transaction of a signed-in request. A write that
 * commits after that is concurrent, so the request may or may not have seen it.
 */
export const CREATE_HISTORY_FUNCTIONS = `
  create sequence history_indexes;

  create function begin_request(actor_id uuid, route text) returns text language sql
    return set_config('simulation.actor_id', actor_id::text, true)
      || set_config('simulation.route', route, true)
      || set_config('simulation.snapshot', pg_current_snapshot()::text, true);

  create function get_request_value(name text) returns text language sql stable
    return nullif(current_setting('simulation.' || name, true), '');

  create function precedes_request(transaction_id xid8) returns boolean language sql stable
    return transaction_id is null
      or pg_visible_in_snapshot(transaction_id, get_request_value('snapshot')::pg_snapshot);

  alter table ledger_entries add column request_route text default get_request_value('route');
  alter table club_bans add column written_by xid8 default pg_current_xact_id();
  alter table enrollments add column inserted_by xid8 default pg_current_xact_id(),
    add column insertion_index bigint default nextval('history_indexes');
  alter table customers add column written_by xid8;

  create function set_written_by() returns trigger language plpgsql
    as $$ begin new.written_by = pg_current_xact_id(); return new; end $$;
  create trigger set_written_by before update of user_id, phone, discount_percent on customers
    for each row execute function set_written_by();`;
