import { hasScore, listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { pairRound } from '@padel/core/domain/tournaments/pairRound.ts';
import { countMissingPlayers } from '@padel/core/domain/tournaments/setup.ts';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getClub, getCourt } from '../clubs/clubSnapshots.ts';
import { listEntries } from './entryRows.ts';
import { getTournamentHistory } from './history.ts';
import { notifyPlayers } from './notifications.ts';
import { assertStatus, type TournamentRow } from './tournamentState.ts';

/** Pairs and stores the round after the current one. */
export async function insertNextRound({ db }: Transaction, tournament: TournamentRow) {
  const { id: tournamentId, courtIds } = tournament;
  const roundNumber = tournament.currentRound + 1;
  const { entries } = await listEntries(db, tournamentId);
  const history = await getTournamentHistory(db, tournamentId);
  const missingCount = countMissingPlayers(entries.length);
  if (missingCount > 0) throw new ApiError('tournament_players_missing', { missingCount });
  if (!history.games.every(hasScore)) throw new ApiError('round_incomplete');

  const { pairings, byeEntryIds } = pairRound({
    ...tournament,
    ...history,
    roundNumber,
    courtCount: courtIds.length,
    absentEntryIds: entries.filter(({ isAbsent }) => isAbsent).map(({ id }) => id),
  });
  if (pairings.length === 0) throw new ApiError('round_too_few_players');
  const games = courtIds.flatMap((courtId, courtIndex) => {
    const pairing = pairings[courtIndex];
    return pairing ? { ...pairing, tournamentId, roundNumber, courtId, courtIndex } : [];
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

/** Publishes `roundNumber` and tells each player their court. A published round is left unchanged. */
export async function startRound(
  transaction: Transaction,
  tournament: TournamentRow,
  roundNumber: number,
): Promise<void> {
  const { currentRound, roundCount, organiserId: actorId } = tournament;
  if (roundNumber <= currentRound) return;
  assertStatus(tournament, 'open', 'running');
  if (roundNumber > Math.min(currentRound + 1, roundCount))
    throw new ApiError('round_not_next', { field: 'roundNumber', currentRound, roundCount });
  const { entries, games, byeEntryIds } = await insertNextRound(transaction, tournament);

  const club = await getClub(transaction.db, tournament.clubId);
  const findPlayers = (entryIds: string[]) => entries.filter(({ id }) => entryIds.includes(id));
  for (const game of games) {
    await notifyPlayers(transaction, tournament, findPlayers(listPlayers(game)), {
      type: 'tournaments.roundStarted',
      actorId,
      params: { roundNumber, courtName: getCourt(club, game.courtId).name },
    });
  }
  await notifyPlayers(transaction, tournament, findPlayers(byeEntryIds), {
    type: 'tournaments.bye',
    actorId,
    params: { roundNumber },
  });
}
