-- Unlinking Telegram ends the sessions that it started.
alter table sessions
  add column source text not null default 'phone' check (source in ('phone', 'telegram'));
