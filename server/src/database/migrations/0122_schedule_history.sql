-- Each history is an array of { lastDate, value }: the replaced values, in ascending order of date.
alter table clubs add column weekly_hours_history jsonb not null default '[]';
alter table courts add column service_history jsonb not null default '[]';

-- The date of archiving was not stored, so an archived court was in service until its last
-- reservation, and until yesterday at the latest. A business date ends by 06:00.
update courts set service_history = jsonb_build_array(jsonb_build_object(
  'lastDate',
  (least(last_reservation.starts_at, now() - interval '24 hours') at time zone clubs.time_zone
    - interval '6 hours')::date,
  'value', true))
from clubs, (
  select court_id, max(starts_at) as starts_at from reservations
  where kind <> 'block' and hold_expires_at is null
    and court_id in (select id from courts where is_archived)
  group by court_id) as last_reservation
where clubs.id = courts.club_id and last_reservation.court_id = courts.id;
