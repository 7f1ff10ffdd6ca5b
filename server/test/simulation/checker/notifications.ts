// Whoever is affected by someone else's request is notified in its transaction, and a held notification follows.
import { defineTrigger, HISTORY_COLUMNS } from './history.ts';

/** `source` selects the state and the content. */
const recordMessages = (source) =>
  `insert into messages (user_id, state, content) select new.user_id, * from (${source}) as contents`;

export const CREATE_NOTIFICATION_HISTORY = [
  `create table messages (user_id uuid, state text, content jsonb, ${HISTORY_COLUMNS});

  -- Unlike the inbox, this outlives retention and the deletion of an account.
  create view sent_messages as
  select user_id, content ->> 'type' as type, content ->> 'path' as path from messages where state = 'sent';`,
  defineTrigger(
    'record_sent_message',
    'insert on notifications',
    'true',
    recordMessages(
      `select 'sent', jsonb_build_object('type', new.type, 'path', new.path, 'params', new.params)`,
    ),
  ),
  // A return to the state that was sent first needs no second message. Only an upsert holds one.
  defineTrigger(
    'record_held_messages',
    'update on notification_windows',
    `current_query() like '%on conflict%'`,
    recordMessages(`select case value when new.sent_content then 'sent' else 'held' end, value
      from jsonb_each(new.held_contents)`),
  ),
  // To a coach, a lesson that is booked again replaces the cancelled one.
  defineTrigger(
    'record_discarded_messages',
    'update on notification_windows',
    'true',
    recordMessages(`select 'discarded', value from jsonb_each(old.held_contents)
      where value -> 'path' is distinct from new.held_contents -> key -> 'path'`),
  ),
].join('');

/**
 * One message can cover the weeks of a series, or a coach's lessons and classes. A booker is told about a
 * match through its booking, so `booking_group_id` is a second group whose messages announce a change.
 */
const WITH_HISTORY = `
  with groups as (
    select id as subject_id, coalesce(series_id, coach_id) as group_id
    from orders left join bookings using (id)
  ), subject_messages as (
    select transaction_id, user_id, content, history_index as message_index,
      coalesce(group_id, subject_id) as group_id
    from (select *, substring(content ->> 'path' from '[0-9a-f-]{36}')::uuid as subject_id from messages) as parsed
      left join groups using (subject_id)
    where state <> 'discarded'
  ), grouped_changes as (
    select changes.*, coalesce(group_id, subject_id) as group_id,
      coalesce(series_id, booking_id) as booking_group_id,
      history_index = max(history_index) over (partition by user_id, coalesce(booking_id, subject_id)) as is_last
    from changes left join groups using (subject_id)
      left join matches on matches.id = subject_id left join bookings on bookings.id = booking_id
  ), imposed_changes as (
    select changes.*, content, message_index
    from grouped_changes as changes join users on users.id = user_id
      left join subject_messages as messages
        on (messages.transaction_id, messages.user_id) = (changes.transaction_id, changes.user_id)
          and messages.group_id in (changes.group_id, booking_group_id)
    where actor_id <> changes.user_id and deleted_at is null and not exists (
      select from order_events as events
      where events.transaction_id = changes.transaction_id and events.created_at >= deadline))`;

const TRANSACTION_CHECKS = Object.fromEntries(
  ['an order', 'a seat', 'an entry'].map((kind) => [
    `someone else changed ${kind} without a notification`,
    `${WITH_HISTORY}
    select change, request_route, subject_id, user_id from imposed_changes
    where kind = '${kind}' and content is null`,
  ]),
);

export const NOTIFICATION_CHECKS = {
  ...TRANSACTION_CHECKS,
  // A held message may also give way to its recipient's own action, or to another message.
  "the held notification of a subject's last change was never sent": `${WITH_HISTORY},
    outcomes as (
      select user_id as recipient_id, content as outcome, history_index as outcome_index from messages
      where state = 'sent' or state = 'discarded' and (actor_id = user_id
        or (transaction_id, user_id) in (select transaction_id, user_id from subject_messages)))
    select change, request_route, subject_id, user_id
    from imposed_changes left join outcomes
      on recipient_id = user_id and outcome -> 'path' = content -> 'path' and (outcome @> content
        or content ->> 'type' = any(string_to_array(outcome #>> '{params, addedTypes}', ',')))
    where is_last and content is not null
    group by change, request_route, subject_id, user_id
    having bool_or(outcome_index >= message_index) is not true`,
};
