import type { DeletionPreview } from '@padel/core/contract/privacy.ts';
import { getCardPaidTetri } from '@padel/core/domain/cardPayments.ts';
import { isLessonCancellationFree } from '@padel/core/domain/lessons.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { countUpcomingLessons } from '../coaches/queries.ts';
import { hasParticipant } from '../matches/listMatches.ts';
import { selectPayment } from '../payments/paymentView.ts';
import { involvesUser, IS_ACTIVE } from '../tournaments/listTournaments.ts';
import { listAdminIds } from '../users/administrators.ts';
import { getAccount, isCancellable, type Account } from './ownRows.ts';

function listCancellable(db: Database, table: 'bookings' | 'lessons', account: Account, now: Date) {
  return db
    .selectFrom(table)
    .select(['status', 'freeCancellationUntil', selectPayment(`${table}.id`).as('payment')])
    .where(isCancellable(table, account, now))
    .execute();
}

function sumPaidTetri(rows: Awaited<ReturnType<typeof listCancellable>>): number {
  return rows.reduce((total, row) => total + getCardPaidTetri(row), 0);
}

async function countEvents(db: Database, userId: string, now: Date) {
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
  const bookings = await listCancellable(db, 'bookings', account, now);
  const lessons = await listCancellable(db, 'lessons', account, now);
  const refundTetri = sumPaidTetri([
    ...bookings.filter(({ freeCancellationUntil }) => now <= freeCancellationUntil),
    ...lessons.filter((lesson) => isLessonCancellationFree(lesson, now)),
  ]);
  return {
    counts: {
      bookings: bookings.length,
      lessons: lessons.length,
      ...(await countEvents(db, userId, now)),
    },
    refundTetri,
    forfeitedTetri: sumPaidTetri([...bookings, ...lessons]) - refundTetri,
    hiddenClubNames: await listSolelyManagedClubNames(db, userId),
    isLastAdministrator: account.isAdmin && (await listAdminIds(db)).every((id) => id === userId),
  };
}
