create table account_deletions (
  user_id uuid primary key references users,
  actor_id uuid not null references users,
  created_at timestamptz not null
);
create index on account_deletions (created_at);

create table daily_job_runs (
  name text primary key,
  started_at timestamptz not null
);

create table user_reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  reported_id uuid not null references users check (reported_id <> reporter_id),
  reason text not null check (reason in ('profile', 'abuse', 'cheating', 'spam', 'other')),
  comment text not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on user_reports (reporter_id);
create index on user_reports (reported_id);
create index on user_reports (closed_at, created_at);

-- Account deletion finds a user's rows through these indexes.
create index on user_blocks (blocked_id);
create index on match_results (disputed_by) where disputed_by is not null;

-- Retention finds expired rows through these.
create index on sessions (expires_at);
create index on idempotency_records (created_at);
create index on notifications (created_at);

-- The amounts owed for a period are read through these.
create index on payments (paid_at) where paid_at is not null;
create index on refunds (created_at);
