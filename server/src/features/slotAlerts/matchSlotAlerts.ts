import { addMinutes, toEpochInterval } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { GAP_EXEMPTION_MINUTES, GAP_MARGIN_MINUTES } from '@padel/core/domain/slotOffers.ts';
import { sql, type SqlBool } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Context, Job, Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { isUserBanned } from '../customers/bans.ts';
import { selectPlayerDiscount } from '../customers/discounts.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import {
  type ClubWithReservedTime,
  findMatchingSlot,
  listClubsWithReservedTime,
  SEARCH_COLUMNS,
} from './findMatchingSlot.ts';

/** The instants are ISO 8601 strings, because a job's payload is stored as JSON. */
type Release = {
  clubId: string;
  startsAt: string;
  endsAt: string;
  releasedAt: string;
  actorId: string | null;
  /** The free parts of the span, in epoch minutes. Absent in a job of the first release. */
  releasedIntervals?: Interval[];
};

/** Where gaps are avoided, released time can also make a slot beside it bookable. */
const MARGIN = sql`avoids_gaps::int * ${sql.lit(GAP_MARGIN_MINUTES)}`;

function addMargins({ avoidsGaps }: Club, intervals: readonly Interval[]): Interval[] {
  const marginMinutes = avoidsGaps ? GAP_MARGIN_MINUTES : 0;
  return intervals.map(({ start, end }) => ({
    start: start - marginMinutes,
    end: end + marginMinutes,
  }));
}

/** Selects the alerts whose window overlaps the released time or its margin, in the club's time zone. */
export function selectCandidates(db: Database, { clubId, startsAt, endsAt, releasedAt }: Release) {
  return db
    .selectFrom('slotAlerts')
    .innerJoin('clubs', 'clubs.cityId', 'slotAlerts.cityId')
    .select(['slotAlerts.id', 'userId', ...SEARCH_COLUMNS])
    .where('clubs.id', '=', clubId)
    .where((eb) => eb('clubId', 'is', null).or('clubId', '=', clubId))
    .where('expiresAt', '>', new Date(releasedAt))
    .where(
      // The first condition follows from the other two, and bounds the index scan.
      sql<SqlBool>`date between ${startsAt}::timestamptz::date - 2 and ${endsAt}::timestamptz::date + 1
        and (date + make_interval(mins => from_minute - ${MARGIN})) at time zone time_zone < ${endsAt}
        and (date + make_interval(mins => to_minute + ${MARGIN})) at time zone time_zone > ${startsAt}`,
    );
}

/** Leaves out the users whom the club has banned, and the one who released the time. */
function listEligibleAlerts(db: Database, release: Release) {
  return selectCandidates(db, release)
    .select((eb) =>
      selectPlayerDiscount(release.clubId, eb.ref('slotAlerts.userId')).as('discountPercent'),
    )
    .where('userId', 'is distinct from', release.actorId)
    .where((eb) => eb.not(isUserBanned(release.clubId, eb.ref('slotAlerts.userId'))))
    .orderBy('slotAlerts.createdAt')
    .execute();
}

async function sendAlerts(
  transaction: Transaction,
  alertIds: readonly string[],
  club: Club,
  { clubName, ...slot }: NonNullable<ReturnType<typeof findMatchingSlot>>,
): Promise<void> {
  // Of several concurrent jobs, only the one that deletes a row notifies.
  const alerts = await transaction.db
    .deleteFrom('slotAlerts')
    .where(isAnyOf('id', alertIds))
    .returning('userId')
    .execute();
  const userIds = alerts.map(({ userId }) => userId);
  await notifyUsers(transaction, userIds, {
    type: 'slotAlerts.courtFreed',
    club,
    params: slot,
    path: `/book/${slot.courtId}?startsAt=${encodeURIComponent(slot.startsAt)}&duration=${slot.durationMinutes}`,
    actorId: null,
  });
}

/** Returns batches of alerts with the same search and price. A batch has the fields of its first alert. */
function groupBySearch(alerts: Awaited<ReturnType<typeof listEligibleAlerts>>) {
  const groups = Map.groupBy(alerts, (alert) =>
    [alert.discountPercent, ...SEARCH_COLUMNS.map((column) => alert[column])].join(),
  );
  return [...groups.values()]
    .flatMap((group) => splitIntoChunks(group))
    .flatMap((batch) => (batch[0] ? { ...batch[0], alertIds: batch.map(({ id }) => id) } : []));
}

/** Reads availability again, because a later transaction may have reserved the time. */
async function matchSlotAlerts(context: Context, release: Release): Promise<void> {
  const { db, clock } = context;
  const now = clock.getTime();
  const span = { startsAt: new Date(release.startsAt), endsAt: new Date(release.endsAt) };
  const { releasedIntervals = [toEpochInterval(span)] } = release;
  const batches = groupBySearch(await listEligibleAlerts(db, release));
  const clubsByDate = new Map<string, ClubWithReservedTime[]>();
  for (const date of new Set(batches.map((batch) => batch.date)))
    clubsByDate.set(date, await listClubsWithReservedTime(db, release.clubId, date, now));

  await processRows(context, batches, async (batch) => {
    const clubDay = clubsByDate.get(batch.date)?.[0];
    const slot =
      clubDay && findMatchingSlot(clubDay, batch, now, addMargins(clubDay.club, releasedIntervals));
    if (!slot) return;
    await runTransaction(context, (transaction) =>
      sendAlerts(transaction, batch.alertIds, clubDay.club, slot),
    );
  });
}

/** A start that leaves a gap becomes bookable as it approaches, without any release. */
export async function matchGapExemptSlots(context: Context, now: Date): Promise<void> {
  const clubs = await context.db
    .selectFrom('clubs')
    .select('id')
    .where('avoidsGaps', '=', true)
    .execute();
  const startsAt = now.toISOString();
  const endsAt = addMinutes(now, GAP_EXEMPTION_MINUTES).toISOString();
  await processRows(context, clubs, ({ id: clubId }) =>
    matchSlotAlerts(context, { clubId, startsAt, endsAt, releasedAt: startsAt, actorId: null }),
  );
}

export const matchSlotAlertsJob: Job<Release> = {
  name: 'matchSlotAlerts',
  retryLimit: 2,
  // Leaves half of the jobs' connections to the delivery of messages.
  concurrency: 2,
  handler: matchSlotAlerts,
};
