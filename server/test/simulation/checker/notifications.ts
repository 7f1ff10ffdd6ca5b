// Whoever is affected by someone else's request is notified in its transaction, and a held notification follows.
import { defineTrigger, HISTORY_COLUMNS } from './history.ts';

const recordMessage = (state, content) =>
  `insert into messages (user_id, state, content) values (new.user_id, ${state}, ${content})`;

export const CREATE_NOTIFICATION_HISTORY = [
  `create table messages (user_id uuid, state text, content jsonb, ${HISTORY_COLUMNS});`,
  defineTrigger(
    'record_sent_message',
    'insert on notifications',
    'true',
    recordMessage(
      `'sent'`,
      `jsonb_build_object('type', new.type, 'path', new.path, 'params', new.params)`,
    ),
  ),
  // A return to the state that was sent first needs no second message.
  defineTrigger(
    'record_held_message',
    'update on notification_windows',
    'new.held_content is not null',
    recordMessage(
      `case new.held_content when new.sent_content then 'sent' else 'held' end`,
      'new.held_content',
    ),
  ),
  // To a coach, a lesson that is booked again replaces the cancelled one.
  defineTrigger(
    'record_discarded_message',
    'update on notification_windows',
    `old.held_content ->> 'path' <> coalesce(new.held_content ->> 'path', '')`,
    recordMessage(`'discarded'`, 'old.held_content'),
  ),
].join('');

/** One message can cover the weeks of a series, or a coach's lessons and classes. */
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
  ), imposed_changes as (
    select changes.*, coalesce(group_id, subject_id) as group_id
    from changes left join groups using (subject_id) join users on users.id = user_id
    where actor_id <> user_id and deleted_at is null and not exists (
      select from order_events where transaction_id = changes.transaction_id and created_at >= deadline))`;

const TRANSACTION_CHECKS = Object.fromEntries(
  ['an order', 'a seat', 'an entry'].map((kind) => [
    `someone else changed ${kind} without a notification`,
    `${WITH_HISTORY}
    select change, request_route, subject_id, user_id
    from imposed_changes left join subject_messages using (transaction_id, user_id, group_id)
    where kind = '${kind}' and content is null`,
  ]),
);

export const NOTIFICATION_CHECKS = {
  ...TRANSACTION_CHECKS,
  // A held message may also give way to its recipient's own action, or to another message.
  "the held notification of a subject's last change was never sent": `${WITH_HISTORY},
    outcomes as (
      select user_id, content, max(history_index) as outcome_index from messages
      where state = 'sent' or state = 'discarded' and (actor_id = user_id
        or (transaction_id, user_id) in (select transaction_id, user_id from subject_messages))
      group by user_id, content)
    select change, request_route, subject_id, user_id
    from imposed_changes join subject_messages using (transaction_id, user_id, group_id)
      left join outcomes using (user_id, content)
    where history_index in (select max(history_index) from changes group by subject_id, user_id)
      and (change <> 'missed' or subject_id in (select id from orders where is_no_show))
    group by change, request_route, subject_id, user_id
    having bool_or(outcome_index >= message_index) is not true`,
};
