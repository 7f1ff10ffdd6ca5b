import { LIMITS } from '@padel/core/limits.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { listClubs } from '../admin/listClubs.ts';
import { listReviewedCoaches } from '../coaches/certification/reviewCoach.ts';
import { listClubCoaches } from '../coaches/clubs/listClubCoaches.ts';
import { listDisputes } from '../matches/listMatches.ts';
import { listFailingRefunds } from '../payouts/failingRefunds.ts';
import { listOpenIncidents } from '../status/incidents.ts';
import { listComplaints } from './complaints.ts';

/** Counts the first page of each section's own list, so that a count never disagrees with its list. */
export async function countPendingWork(context: Context, admin: SessionUser) {
  const page = { limit: LIMITS.pageSize };
  const [clubs, coaches, coachRequests, disputes, complaints, refunds, incidents] =
    await Promise.all([
      listClubs(context, { ...page, status: 'pending' }),
      listReviewedCoaches(context, '', page),
      listClubCoaches(context, { kind: 'external', isAccepted: false }, page),
      listDisputes(context, admin, page),
      listComplaints(context.db, { ...page, isClosed: false }),
      listFailingRefunds(context.db, page),
      listOpenIncidents(context.db),
    ]);
  const applicants = coaches.items.filter(({ application }) => application.status === 'pending');
  return {
    clubs: clubs.items.filter(({ missingSteps }) => missingSteps.length === 0).length,
    coaches: applicants.length + coachRequests.items.length,
    disputes: disputes.items.length,
    reports: complaints.items.length,
    refunds: refunds.items.length,
    status: incidents.length,
  };
}
