import type { DeletionPreview } from '@padel/core/contract/privacy.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import type { OrderKind } from '@padel/core/domain/orders.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { countUpcomingLessons } from '../coaches/queries.ts';
import { listOwnCredits } from '../ledger/readCredit.ts';
import { hasParticipant } from '../matches/listMatches.ts';
import { involvesUser, IS_ACTIVE } from '../tournaments/listTournaments.ts';
import { listAdminIds } from '../users/administrators.ts';
import { getAccount } from './ownRows.ts';
import { previewCoachAmounts, previewOwnOrders, sumCustomerAmounts } from './previewMoney.ts';
import { previewOwnShares } from './previewShares.ts';

async function countUpcomingActivities(db: Database, userId: string, now: Date) {
  const counts = [
    sql<number>`count(*) filter (where organiser_id = ${userId})`.as('organisedCount'),
    sql<number>`count(*) filter (where organiser_id <> ${userId})`.as('joinedCount'),
  ];
  const matches = await db
    .selectFrom('matches')
    .select(counts)
    .where(hasParticipant(userId))
    .where('status', 'in', ['open', 'full'])
    .where('startsAt', '>', now)
    .executeTakeFirstOrThrow();
  const tournaments = await db
    .selectFrom('tournaments')
    .select(counts)
    .where(IS_ACTIVE)
    .where(involvesUser(userId))
    .executeTakeFirstOrThrow();
  const { taughtLessons } = await db
    .selectNoFrom(countUpcomingLessons(sql`coach_id = ${userId}`, now).as('taughtLessons'))
    .executeTakeFirstOrThrow();
  return {
    matchSeats: matches.joinedCount,
    organisedMatches: matches.organisedCount,
    tournamentEntries: tournaments.joinedCount,
    organisedTournaments: tournaments.organisedCount,
    taughtLessons,
  };
}

async function listSolelyManagedClubNames(db: Database, userId: string): Promise<string[]> {
  const clubs = await db
    .selectFrom('clubStaff')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select('name')
    .where((eb) => eb.and({ userId, kind: 'managed', role: 'manager' }))
    .where(
      sql<SqlBool>`(select count(*) from club_staff where club_id = clubs.id and role = 'manager') = 1`,
    )
    .orderBy('name')
    .execute();
  return clubs.map(({ name }) => name);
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
