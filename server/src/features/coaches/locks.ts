import type { Context, Transaction } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { publishListChange } from '../clubs/markListChanged.ts';
import { lockActingUser } from '../users/locks.ts';
import { IS_BOOKABLE, selectCoaches } from './queries.ts';

function selectCoach(db: Database, coachId: string) {
  return selectCoaches(db)
    .select(['isCertified', 'sports', 'isAutoAccepting', IS_BOOKABLE.as('isBookable')])
    .where('userId', '=', coachId);
}

export function getCoach(db: Database, coachId: string) {
  return selectCoach(db, coachId).executeTakeFirstOrThrow(() => createNotFoundError('coachId'));
}

export type Coach = Awaited<ReturnType<typeof getCoach>>;

/** Serializes the writes to a coach's time, clubs and certification. Subscribers refetch on commit. */
export function lockCoach({ db, publishUpdate }: Transaction, coachId: string): Promise<Coach> {
  publishUpdate(`coach:${coachId}`);
  return selectCoach(db, coachId)
    .forNoKeyUpdate('coaches')
    .executeTakeFirstOrThrow(() => createNotFoundError('coachId'));
}

/** Makes the coach's screen refetch, and the lists of their clubs. */
export async function publishCoachListing(
  transaction: Transaction,
  coachId: string,
): Promise<void> {
  transaction.publishUpdate(`coach:${coachId}`);
  const clubs = await transaction.db
    .selectFrom('coachClubs')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubId', 'cityId'])
    .where('coachId', '=', coachId)
    .execute();
  for (const club of clubs) publishListChange(transaction, 'coach', club);
}

/** Like `lockCoach`, for a write that can change where or how the coach is listed. */
export async function lockCoachListing(transaction: Transaction, coachId: string): Promise<Coach> {
  const coach = await lockCoach(transaction, coachId);
  await publishCoachListing(transaction, coachId);
  return coach;
}

export async function lockActingCoach(transaction: Transaction, coachId: string): Promise<Coach> {
  await lockActingUser(transaction, coachId);
  return lockCoach(transaction, coachId);
}

/** Runs a coach's change to their own account under its lock. Their other devices then refetch. */
export function editCoach<Result>(
  context: Context,
  coachId: string,
  writeChange: (transaction: Transaction, coach: Coach) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    transaction.publishUpdate(`user:${coachId}`);
    await lockActingUser(transaction, coachId);
    return writeChange(transaction, await lockCoachListing(transaction, coachId));
  });
}
