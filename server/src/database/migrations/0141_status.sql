create table component_health (
  component text primary key,
  last_success_at timestamptz,
  last_failure_at timestamptz,
  last_failure_reason text,
  consecutive_failure_count integer not null
);

create table incidents (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  subject text not null,
  opened_at timestamptz not null,
  -- Null if no check yields the incident, so that only an administrator closes it.
  last_failing_at timestamptz,
  closed_at timestamptz
);
-- A dismissed incident stays in this index, so a repeated report does not reopen it.
create unique index on incidents (kind, subject) where closed_at is null or last_failing_at is null;
create index on incidents (closed_at);

-- An outbox that does not depend on the job queue.
create table incident_announcements (
  id bigint primary key generated always as identity,
  incident_id uuid not null references incidents on delete cascade,
  transition text not null check (transition in ('incidentOpened', 'incidentResolved')),
  channel text not null check (channel in ('notification', 'mail')),
  leased_until timestamptz
);
create index on incident_announcements (incident_id);

create table app_crashes (
  id bigint primary key generated always as identity,
  platform text not null,
  app_version text,
  screen_name text,
  error_name text not null,
  frames text[] not null,
  window_index integer not null,
  address_bucket integer not null,
  created_at timestamptz not null,
  unique (window_index, address_bucket)
);
create index on app_crashes (created_at);

create table photo_uploads (
  photo_id uuid primary key,
  created_at timestamptz not null
);
