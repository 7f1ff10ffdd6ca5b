import type { RouteBody } from '@padel/core/contract/types.ts';
import { findOverlapRefusal } from '@padel/core/domain/overlaps.ts';
import {
  findTeamSeed,
  hasEnteredResult,
  hasTeam,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { selectValue } from '../../../database/expressions.ts';
import { ApiError, createNotFoundError, createValidationError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { findJoinError } from '../../ratings/assertCanJoin.ts';
import type { PlayedTournament } from '../FormatHandler.ts';
import { getFormatHandler } from '../formatHandlers.ts';
import { getTournamentHistory } from '../history.ts';
import { notifyParticipants } from '../notifications.ts';
import { assertStatus, type TournamentRow } from '../tournamentState.ts';
import { deleteEntries } from './deleteEntries.ts';
import { findUserEntry, getEntry, listEntries } from './entryRows.ts';
import { lockUpcomingEntries } from './schedules.ts';

type SubstituteRequest =
  RouteBody<'POST /tournaments/:tournamentId/entries/:entryId/substitutions'>;

/** Returns the player that the request names, and takes them off the waitlist or the list of replaced players. */
async function dequeueSubstitute(
  transaction: Transaction,
  tournament: TournamentRow,
  { guestName, waitlistEntryId, substitutionId }: SubstituteRequest,
) {
  const { db } = transaction;
  const tournamentId = tournament.id;
  if (
    [guestName, waitlistEntryId, substitutionId].filter((value) => value !== undefined).length !== 1
  )
    throw createValidationError(
      'guestName',
      'or waitlistEntryId or substitutionId is required, but only one',
    );
  if (waitlistEntryId !== undefined) {
    const entry = (await listEntries(db, tournamentId)).waitlist.find(
      ({ id }) => id === waitlistEntryId,
    );
    if (!entry) throw createNotFoundError('waitlistEntryId');
    await deleteEntries(transaction, tournament, [entry], tournament.organiserId);
    return { userId: entry.userId, guestName: entry.guestName, hasPaid: entry.hasPaid };
  }
  if (substitutionId !== undefined) {
    return db
      .updateTable('tournamentSubstitutions')
      .set({ hasReturned: true })
      .where((eb) => eb.and({ id: substitutionId, tournamentId, hasReturned: false }))
      .returning(['userId', 'guestName', 'hasPaid'])
      .executeTakeFirstOrThrow(() => createNotFoundError('substitutionId'));
  }
  return { userId: null, guestName, hasPaid: false };
}

/** A replaced player may since have lost their account, or entered this or another tournament. */
async function canSubstitute(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<boolean> {
  const { db } = transaction;
  const isActiveAccount = sql<boolean>`exists (
    select from users where id = ${userId} and deleted_at is null and suspended_at is null)`;
  return (
    !findOverlapRefusal(
      'tournament',
      await lockUpcomingEntries(transaction, [userId]),
      tournament,
    ) &&
    (await selectValue(db, isActiveAccount)) &&
    !(await findUserEntry(db, tournament.id, userId)) &&
    !(await findJoinError(db, userId, tournament))
  );
}

function listScoredTeamGameIds(tournament: PlayedTournament, teamId: string): string[] {
  const draw = getFormatHandler(tournament).deriveResults(tournament);
  const seed = findTeamSeed(draw, teamId);
  return draw.teamGames
    .filter((game) => hasEnteredResult(game) && hasTeam(game, seed))
    .map(({ id }) => id);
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
  const entry = await getEntry(db, tournamentId, entryId);
  assertUnchanged({ userId: entry.userId, displayName: entry.displayName }, request);
  if (entry.isWaitlisted) throw createValidationError('entryId', 'must not be on the waitlist');
  const limit = ACCOUNT_LIMITS.substitutionsPerTournament;
  const substitutionCount = sql<number>`(
    select count(*) from tournament_substitutions where tournament_id = ${tournamentId})`;
  if ((await selectValue(db, substitutionCount)) >= limit)
    throw new ApiError('substitution_limit_reached', { limit });
  const substitute = await dequeueSubstitute(transaction, tournament, request);
  if (substitute.userId && !(await canSubstitute(transaction, tournament, substitute.userId)))
    throw new ApiError('substitute_not_eligible');

  const playedTournament = { ...tournament, ...(await getTournamentHistory(db, tournamentId)) };
  const team = getFormatHandler(tournament).findPlayingTeam(playedTournament, entry);
  const teamGameIds = listScoredTeamGameIds(playedTournament, entry.teamId);
  const { userId, guestName, hasPaid } = entry;
  const lastRoundNumber = team ? currentRound - 1 : currentRound;
  await db
    .insertInto('tournamentSubstitutions')
    .values({ tournamentId, entryId, lastRoundNumber, teamGameIds, userId, guestName, hasPaid })
    .execute();
  await db
    .updateTable('tournamentEntries')
    .set({ ...substitute, isAbsent: false, isPartnerGuest: false })
    .where('id', '=', entryId)
    .execute();

  const { entries } = await listEntries(db, tournamentId);
  const partners = entries.filter(({ id }) => id !== entryId && team?.includes(id));
  for (const message of [
    { type: 'tournaments.replaced', players: [entry] },
    { type: 'tournaments.promoted', players: [substitute] },
    { type: 'tournaments.partnerChanged', players: partners },
  ] as const)
    await notifyParticipants(transaction, tournament, { ...message, actorId });
}
