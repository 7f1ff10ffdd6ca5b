// No court or coach is booked twice, and no class, match or tournament is overfilled.

const COURT_USERS = `(
  select id, court_id, starts_at, ends_at, status from orders
    join (select id, court_id from bookings union all select id, court_id from lessons
      union all select id, court_id from classes) as courts using (id)
  where court_id is not null)`;

/** Selects the rows of `source` that start before an earlier row with the same `column` ends. */
const selectOverlaps = (column, source) => `
  select * from (
    select *, max(ends_at) over (
      partition by ${column} order by starts_at rows between unbounded preceding and 1 preceding
    ) as previous_ends_at
    from (${source}) as spans) as ordered_spans
  where starts_at < previous_ends_at`;

export const CAPACITY_CHECKS = {
  'a court is booked twice': selectOverlaps(
    'court_id',
    `select id, court_id, starts_at, ends_at from ${COURT_USERS} as owners where status = 'confirmed'
     union select owner_id, court_id, starts_at, ends_at from reservations`,
  ),
  'a coach is booked twice': selectOverlaps(
    'coach_id',
    `select id, coach_id, starts_at, ends_at from orders where kind in ('lesson', 'class') and status <> 'cancelled'`,
  ),
  'a player sits in two matches at once': selectOverlaps(
    'user_id',
    `select id, user_id, matches.starts_at, matches.ends_at
     from matches join match_seats on match_id = id
     where status in ('open', 'full') and user_id is not null`,
  ),
  'a confirmed booking or lesson has no reservation': `
    select id, court_id, starts_at, ends_at from ${COURT_USERS} as owners where status = 'confirmed'
    except select owner_id, court_id, starts_at, ends_at from reservations`,
  'a reservation has no booking or lesson': `
    select owner_id, court_id, starts_at, ends_at from reservations where kind in ('booking', 'lesson', 'class')
    except select id, court_id, starts_at, ends_at from ${COURT_USERS} as owners
      where status <> 'cancelled'`,
  'a tournament lacks some of its court time': `
    select id, court from tournaments, unnest(court_ids) as court
    where status in ('open', 'running') and not tstzrange(starts_at, ends_at) <@ (
      select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from reservations
      where court_id = court and owner_id in (
        select tournaments.id union all select id from bookings where tournament_id = tournaments.id))`,
  'a class is overfilled, or is cancelled and has a student': `
    select class_id from enrollments join orders using (id)
      join classes on classes.id = class_id join orders as class_orders on class_orders.id = class_id
    where orders.status <> 'cancelled' group by class_id
    having count(*) > min(max_students) or bool_or(class_orders.status = 'cancelled')`,
  "an enrollment's seat disagrees with its order": `
    select id from enrollments join orders using (id) where (seat_index is null) <> (status = 'cancelled')`,
  'an enrollment has another time than its class': `
    select class_id, starts_at, ends_at from enrollments join orders using (id) where status <> 'cancelled'
    except select id, starts_at, ends_at from orders where kind = 'class'`,
  "a match's status disagrees with its seat count": `
    select id, status, count(match_id) from matches left join match_seats on match_id = id
    where status <> 'cancelled' group by id
    having count(match_id) > matches.seat_count
      or (status = 'open') = (count(match_id) = matches.seat_count)`,
  'an invitation or a subscription outlives a seat, a score or a cancellation': `
    select id, candidates.user_id from matches join (
      select subject_id, user_id from invitations union select subject_id, user_id from seat_subscriptions
    ) as candidates on subject_id = id
    where status = 'cancelled' or id in (select match_id from match_results)
      or (id, candidates.user_id) in (select match_id, user_id from match_seats)`,
  'a tournament is overfilled, or has both a free spot and a waitlist': `
    select * from (
      select tournaments.id, bool_or(is_waitlisted) as has_waitlist,
        max_players / case format when 'groups_knockout' then team_size else 1 end as spot_count,
        count(distinct team_id) filter (where not is_waitlisted) as team_count
      from tournaments join tournament_entries on tournament_id = tournaments.id
      group by tournaments.id) as totals
    where team_count > spot_count or (has_waitlist and team_count < spot_count)`,
  'a game names a missing entry, or an entry plays twice in a round': `
    select entry_id, round_number
    from tournament_games cross join unnest(team_a || team_b) as entry_id
      left join tournament_entries as entries on entries.id = entry_id and not is_waitlisted
    group by entry_id, round_number having count(entries.id) <> 1`,
};
