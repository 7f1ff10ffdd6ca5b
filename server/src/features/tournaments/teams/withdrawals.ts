import {
  applyWithdrawal,
  undoWithdrawal,
} from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import { hasWithdrawn } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import {
  findTeamSeed,
  hasTeam,
  isDecided,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { Transaction } from '../../../context.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { listTeamMembers } from '../entries/entryRows.ts';
import { announceDeparture } from '../entries/removeEntries.ts';
import { notifyParticipants } from '../notifications.ts';
import {
  assertOrganiser,
  assertStatus,
  incrementUndoCount,
  type TournamentRow,
} from '../tournamentState.ts';
import { getDraw, storeDrawChange } from './draw.ts';

/** A team that is already in the requested state is left unchanged. */
async function setWithdrawn(
  transaction: Transaction,
  tournament: TournamentRow,
  { teamId, actorId, isWithdrawn }: { teamId: string; actorId: string; isWithdrawn: boolean },
): Promise<void> {
  const { db, recordEffect } = transaction;
  const players = await listTeamMembers(db, tournament.id, [teamId]);
  if (!players.some(({ userId }) => userId === actorId)) assertOrganiser(tournament, actorId);
  assertStatus(tournament, 'running');
  const draw = await getDraw(db, tournament);
  const seed = findTeamSeed(draw, teamId);
  if (!seed || draw.teamGames.length === 0) throw createNotFoundError('teamId');
  if (hasWithdrawn(draw, seed) === isWithdrawn) return;

  if (isWithdrawn) {
    const games = draw.teamGames.filter((game) => hasTeam(game, seed) && !isDecided(game));
    recordEffect({ type: 'teamWithdrawn', params: { gameCount: games.length } });
    await announceDeparture(transaction, tournament, actorId);
  } else await incrementUndoCount(transaction, tournament);
  const type = isWithdrawn ? 'tournaments.teamWithdrawn' : 'tournaments.teamReinstated';
  await notifyParticipants(transaction, tournament, { type, actorId, players });
  const change = isWithdrawn ? applyWithdrawal(draw, seed) : undoWithdrawal(draw, seed);
  const { teams } = await storeDrawChange(transaction, tournament, { draw, change, actorId });
  await db
    .updateTable('tournamentSeeds')
    .set({ withdrawal: teams[seed - 1]?.withdrawal })
    .where('teamId', '=', teamId)
    .execute();
}

/** `actorId` is the organiser, or plays in the team. */
export function withdrawTeam(
  transaction: Transaction,
  tournament: TournamentRow,
  teamId: string,
  actorId: string,
): Promise<void> {
  return setWithdrawn(transaction, tournament, { teamId, actorId, isWithdrawn: true });
}

export function reinstateTeam(
  transaction: Transaction,
  tournament: TournamentRow,
  teamId: string,
): Promise<void> {
  const actorId = tournament.organiserId;
  return setWithdrawn(transaction, tournament, { teamId, actorId, isWithdrawn: false });
}
