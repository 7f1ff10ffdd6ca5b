import { toEpochInterval } from '@padel/core/domain/dates.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context, Job, Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { DomainEvents } from '../../events.ts';
import { isUserBanned } from '../customers/bans.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { findMatchingSlot, listClubsWithReservedTime, SEARCH_COLUMNS } from './findMatchingSlot.ts';

/** The instants are ISO 8601 strings, because a job's payload is stored as JSON. */
type Release = {
  clubId: string;
  startsAt: string;
  endsAt: string;
  releasedAt: string;
  actorId: string | null;
};

/** Selects the alerts whose window overlaps the released time, in the club's time zone. */
function selectCandidates(db: Database, { clubId, startsAt, endsAt, releasedAt }: Release) {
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
        and (date + make_interval(mins => from_minute)) at time zone time_zone < ${endsAt}
        and (date + make_interval(mins => to_minute)) at time zone time_zone > ${startsAt}`,
    );
}

/** Leaves out the users whom the club has banned, and the one who released the time. */
function listEligibleAlerts(db: Database, release: Release) {
  return selectCandidates(db, release)
    .where('userId', 'is distinct from', release.actorId)
    .where((eb) => eb.not(isUserBanned(release.clubId, eb.ref('slotAlerts.userId'))))
    .orderBy('slotAlerts.createdAt')
    .execute();
}

async function sendAlert(
  transaction: Transaction,
  alertId: string,
  slot: NonNullable<ReturnType<typeof findMatchingSlot>>,
): Promise<void> {
  // Of several concurrent jobs, only the one that deletes the row notifies.
  const alert = await transaction.db
    .deleteFrom('slotAlerts')
    .where('id', '=', alertId)
    .returning('userId')
    .executeTakeFirst();
  if (!alert) return;
  await notifyUsers(transaction, [alert.userId], {
    type: 'slotAlerts.courtFreed',
    params: slot,
    path: `/book/${slot.courtId}?startsAt=${encodeURIComponent(slot.startsAt)}&duration=${slot.durationMinutes}`,
    actorId: null,
  });
}

/** Reads availability again: the releasing transaction, or a later one, may have reserved the time. */
async function matchSlotAlerts(context: Context, release: Release): Promise<void> {
  const { db, clock } = context;
  const now = clock.getTime();
  const released = toEpochInterval({
    startsAt: new Date(release.startsAt),
    endsAt: new Date(release.endsAt),
  });
  const alertsByDate = Map.groupBy(await listEligibleAlerts(db, release), (alert) => alert.date);
  for (const [date, alerts] of alertsByDate) {
    const [club] = await listClubsWithReservedTime(db, release.clubId, date, now);
    for (const alert of alerts) {
      const slot = club && findMatchingSlot(club, alert, now, released);
      if (slot)
        await runTransaction(context, (transaction) => sendAlert(transaction, alert.id, slot));
    }
  }
}

export const matchSlotAlertsJob: Job<Release> = {
  name: 'matchSlotAlerts',
  retryLimit: 2,
  handler: matchSlotAlerts,
};

export async function enqueueAlertMatching(
  { db, now, enqueueJob }: Transaction,
  { clubId, startsAt, endsAt, actorId }: DomainEvents['courtTimeReleased'],
): Promise<void> {
  if (endsAt <= now) return;
  const release = {
    clubId,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    releasedAt: now.toISOString(),
    actorId,
  };
  if (await selectCandidates(db, release).limit(1).executeTakeFirst())
    await enqueueJob(matchSlotAlertsJob, release);
}
