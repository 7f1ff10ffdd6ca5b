import type { DeletionPreview } from '@padel/core/contract/privacy.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import type { OrderKind } from '@padel/core/domain/orders.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { countMatchingRows } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { countUpcomingLessons } from '../coaches/queries.ts';
import { listOwnCredits } from '../ledger/readCredit.ts';
import { hasParticipant } from '../matches/listMatches.ts';
import { involvesUser, IS_ACTIVE } from '../tournaments/listTournaments.ts';
import { listAdminIds } from '../users/administrators.ts';
import { getAccount, type PreviewParams } from './ownRows.ts';
import { previewCoachAmounts, previewOwnOrders, sumCustomerAmounts } from './previewMoney.ts';
import { previewOwnShares } from './previewShares.ts';

type ActivityCounts = Omit<DeletionPreview['counts'], 'bookings' | 'lessons'>;

const selectActivityCounts = prepareQuery((_db, bindParameter: ParameterBinder<PreviewParams>) => {
  const [userId, now] = [bindParameter('userId'), bindParameter('now')];
  const organisedCount = countMatchingRows(sql`organiser_id = ${userId}`);
  const joinedCount = countMatchingRows(sql`organiser_id <> ${userId}`);
  return sql<ActivityCounts>`
    select *, ${countUpcomingLessons(sql`coach_id = ${userId}`, now)} as taught_lessons
    from (
      select ${organisedCount} as organised_matches, ${joinedCount} as match_seats from matches
      where ${hasParticipant(userId)} and status in ('open', 'full') and starts_at > ${now}
    ) as match_counts, (
      select ${organisedCount} as organised_tournaments, ${joinedCount} as tournament_entries
      from tournaments where ${IS_ACTIVE} and ${involvesUser(userId)}
    ) as tournament_counts`;
});

async function countUpcomingActivities(db: Database, userId: string, now: Date) {
  const [counts] = (await selectActivityCounts(db, { userId, now })).rows;
  if (!counts) throw new Error('selectActivityCounts must return one row');
  return counts;
}

const selectSolelyManagedClubs = prepareQuery(
  (db, bindParameter: ParameterBinder<{ userId: string }>) =>
    db
      .selectFrom('clubStaff')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select('name')
      .where((eb) => eb.and({ userId: bindParameter('userId'), kind: 'managed', role: 'manager' }))
      .where(
        sql<SqlBool>`(select count(*) from club_staff where club_id = clubs.id and role = 'manager') = 1`,
      )
      .orderBy('name'),
);

async function listSolelyManagedClubNames(db: Database, userId: string): Promise<string[]> {
  return (await selectSolelyManagedClubs(db, { userId })).rows.map(({ name }) => name);
}

export async function previewDeletion(
  { db, clock }: Context,
  userId: string,
): Promise<DeletionPreview> {
  const now = clock.getTime();
  const account = await getAccount(db, userId);
  const orders = await previewOwnOrders(db, userId, now);
  const shares = await previewOwnShares(db, userId, now);
  const cancellations = orders.filter(({ order }) => order.isCancelled);
  const countOrders = (kind: OrderKind) =>
    cancellations.filter(({ order }) => order.kind === kind).length;
  const returns = cancellations.flatMap((cancellation) => cancellation.returns);
  return {
    counts: {
      bookings: countOrders('booking'),
      lessons: countOrders('lesson'),
      ...(await countUpcomingActivities(db, userId, now)),
    },
    refundTetri: shares.refundTetri + sumAmounts(returns.filter(({ method }) => method === 'card')),
    forfeitedTetri: cancellations.reduce(
      (totalTetri, { feeTetri, dueTetri }) => totalTetri + feeTetri - dueTetri,
      shares.forfeitedTetri,
    ),
    openAmounts: [
      ...sumCustomerAmounts(orders, [...(await listOwnCredits(db, userId)), ...shares.credits]),
      ...shares.openAmounts,
      ...(account.isCoach ? await previewCoachAmounts(db, userId, now) : []),
    ],
    hiddenClubNames: await listSolelyManagedClubNames(db, userId),
    isLastAdministrator: account.isAdmin && (await listAdminIds(db)).every((id) => id === userId),
  };
}
