import { filterByRound, hasScore, listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../http/ApiError.ts';
import { findJoinError } from '../ratings/assertCanJoin.ts';
import { getEntry } from './entryRows.ts';
import { getTournamentHistory } from './history.ts';
import { notifyPlayers } from './notifications.ts';
import { assertStatus, type TournamentRow } from './tournamentState.ts';

type SubstituteRequest = { guestName?: string; waitlistEntryId?: string };

/** Returns the player that the request names, and takes them off the waitlist if they are on it. */
async function dequeueSubstitute(
  { db }: Transaction,
  tournamentId: string,
  { guestName, waitlistEntryId }: SubstituteRequest,
) {
  if (guestName && !waitlistEntryId) return { userId: null, guestName };
  if (guestName || !waitlistEntryId)
    throw createValidationError('guestName', 'or waitlistEntryId is required, but not both');
  return db
    .deleteFrom('tournamentEntries')
    .where((eb) => eb.and({ id: waitlistEntryId, tournamentId, isWaitlisted: true }))
    .returning(['userId', 'guestName'])
    .executeTakeFirstOrThrow(() => createNotFoundError('waitlistEntryId'));
}

/** The substitute continues the entry with its points, from its first game without a score. */
export async function substitutePlayer(
  transaction: Transaction,
  tournament: TournamentRow,
  entryId: string,
  request: SubstituteRequest,
): Promise<void> {
  const { db } = transaction;
  const { id: tournamentId, currentRound, organiserId: actorId } = tournament;
  assertStatus(tournament, 'running');
  const { userId, guestName, isWaitlisted } = await getEntry(db, tournamentId, entryId);
  if (isWaitlisted) throw createValidationError('entryId', 'must not be on the waitlist');
  const limit = ACCOUNT_LIMITS.substitutionsPerTournament;
  const substitutionCount = sql<number>`(
    select count(*) from tournament_substitutions where tournament_id = ${tournamentId})`;
  if ((await selectValue(db, substitutionCount)) >= limit)
    throw new ApiError('substitution_limit_reached', { limit });
  const substitute = await dequeueSubstitute(transaction, tournamentId, request);
  if (substitute.userId && (await findJoinError(db, substitute.userId, tournament)))
    throw new ApiError('substitute_not_eligible');

  const { games } = await getTournamentHistory(db, tournamentId);
  const hasUnscoredGame = filterByRound(games, currentRound).some(
    (game) => listPlayers(game).includes(entryId) && !hasScore(game),
  );
  const lastRoundNumber = hasUnscoredGame ? currentRound - 1 : currentRound;
  await db
    .insertInto('tournamentSubstitutions')
    .values({ tournamentId, entryId, lastRoundNumber, userId, guestName })
    .execute();
  await db
    .updateTable('tournamentEntries')
    .set({ ...substitute, isAbsent: false })
    .where('id', '=', entryId)
    .execute();
  await notifyPlayers(transaction, tournament, [substitute], {
    type: 'tournaments.promoted',
    actorId,
  });
}
