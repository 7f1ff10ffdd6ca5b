import { listCourtsInPlay } from '@padel/core/domain/tournaments/courtsInPlay.ts';
import { hasScore, listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { pairRound } from '@padel/core/domain/tournaments/pairRound.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { getClub, getCourt } from '../../clubs/clubSnapshots.ts';
import { listEntries } from '../entries/entryRows.ts';
import { getTournamentHistory } from '../history.ts';
import { notifyParticipants } from '../notifications.ts';
import type { TournamentRow } from '../tournamentState.ts';

/** Pairs and stores the round after the current one. */
export async function insertNextRound({ db }: Transaction, tournament: TournamentRow) {
  const tournamentId = tournament.id;
  const courtIds = listCourtsInPlay(tournament);
  const roundNumber = tournament.currentRound + 1;
  const { entries } = await listEntries(db, tournamentId);
  const history = await getTournamentHistory(db, tournamentId);
  if (!history.games.every(hasScore)) throw new ApiError('round_incomplete');

  const { pairings, byeEntryIds } = pairRound({
    ...tournament,
    ...history,
    entryIds: entries.map(({ id }) => id),
    roundNumber,
    courtCount: courtIds.length,
    absentEntryIds: entries.filter(({ isAbsent }) => isAbsent).map(({ id }) => id),
  });
  if (pairings.length === 0) throw new ApiError('round_too_few_players');
  const games = courtIds.flatMap((courtId, gameIndex) => {
    const pairing = pairings[gameIndex];
    return pairing ? { ...pairing, tournamentId, roundNumber, courtId, gameIndex } : [];
  });
  const byes = byeEntryIds.map((entryId) => ({ tournamentId, roundNumber, entryId }));
  await db.insertInto('tournamentGames').values(games).execute();
  if (byes.length > 0) await db.insertInto('tournamentByes').values(byes).execute();
  await db
    .updateTable('tournaments')
    .set({ status: 'running', currentRound: roundNumber })
    .where('id', '=', tournamentId)
    .execute();
  return { entries, games, byeEntryIds };
}

/** Pairs the next round, and tells each player their court. */
export async function publishNextRound(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<void> {
  const { entries, games, byeEntryIds } = await insertNextRound(transaction, tournament);
  const roundNumber = tournament.currentRound + 1;
  const actorId = tournament.organiserId;
  const club = await getClub(transaction.db, tournament.clubId);
  const findPlayers = (entryIds: string[]) => entries.filter(({ id }) => entryIds.includes(id));
  for (const game of games) {
    await notifyParticipants(transaction, tournament, {
      type: 'tournaments.roundStarted',
      actorId,
      players: findPlayers(listPlayers(game)),
      params: { roundNumber, courtName: getCourt(club, game.courtId).name },
    });
  }
  await notifyParticipants(transaction, tournament, {
    type: 'tournaments.bye',
    actorId,
    players: findPlayers(byeEntryIds),
    params: { roundNumber },
  });
}

/** Deletes the rounds after `lastRoundNumber`, none of which may have a score. */
export async function deleteLaterRounds(
  { db }: Transaction,
  tournamentId: string,
  lastRoundNumber: number,
): Promise<void> {
  for (const table of ['tournamentGames', 'tournamentByes'] as const) {
    await db
      .deleteFrom(table)
      .where('tournamentId', '=', tournamentId)
      .where('roundNumber', '>', lastRoundNumber)
      .execute();
  }
  await db
    .updateTable('tournamentSubstitutions')
    .set({ lastRoundNumber })
    .where('tournamentId', '=', tournamentId)
    .where('lastRoundNumber', '>', lastRoundNumber)
    .execute();
}
