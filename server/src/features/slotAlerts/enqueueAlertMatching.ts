import { fromEpochMinute, toEpochInterval, toEpochMinute } from '@padel/core/domain/dates.ts';
import { type Interval, mergeIntervals, subtractIntervals } from '@padel/core/domain/intervals.ts';
import type { Transaction } from '../../context.ts';
import type { DomainEvents } from '../../events.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { matchSlotAlertsJob, selectCandidates } from './matchSlotAlerts.ts';

type ReleasedTime = DomainEvents['courtTimeReleased'];

async function enqueueClubMatching(
  { db, now, enqueueJob }: Transaction,
  clubId: string,
  releases: readonly ReleasedTime[],
): Promise<void> {
  const candidateIntervals = releases.map(toEpochInterval);
  const startsAt = fromEpochMinute(Math.min(...candidateIntervals.map(({ start }) => start)));
  const endsAt = fromEpochMinute(Math.max(...candidateIntervals.map(({ end }) => end)));
  const release = {
    clubId,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    releasedAt: now.toISOString(),
    actorId: releases.find(({ actorId }) => actorId)?.actorId ?? null,
  };
  if (!(await selectCandidates(db, release).limit(1).executeTakeFirst())) return;

  const courtIds = [...new Set(releases.map(({ courtId }) => courtId))];
  const reservations = await listReservations(db, courtIds, { startsAt, endsAt }, now);
  const reservedByCourtId = Map.groupBy(reservations, ({ courtId }) => courtId);
  const listFreeParts = (time: ReleasedTime): Interval[] =>
    subtractIntervals(
      toEpochInterval(time),
      (reservedByCourtId.get(time.courtId) ?? []).map(toEpochInterval),
    );
  const releasedIntervals = mergeIntervals(releases.flatMap(listFreeParts)).filter(
    ({ end }) => end > toEpochMinute(now),
  );
  if (releasedIntervals.length > 0)
    enqueueJob(matchSlotAlertsJob, { ...release, releasedIntervals });
}

async function enqueueMatchingJobs(transaction: Transaction, releases: ReleasedTime[]) {
  for (const [clubId, clubReleases] of Map.groupBy(releases, (release) => release.clubId))
    await enqueueClubMatching(transaction, clubId, clubReleases);
}

/** At the commit, enqueues one job per club for the released time that the transaction left free. */
export function enqueueAlertMatching(
  transaction: Transaction,
  release: ReleasedTime,
): Promise<void> {
  if (release.endsAt > transaction.now) transaction.deferItem(enqueueMatchingJobs, release);
  return Promise.resolve();
}
