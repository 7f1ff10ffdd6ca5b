-- The manager or coach whom an action on a club concerns.
alter table admin_actions add column person_id uuid references users;
