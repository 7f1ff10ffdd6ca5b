import { randomUUID } from 'node:crypto';
import type { ResolvedDraw } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import { startDraw } from '@padel/core/domain/tournaments/teams/startDraw.ts';
import type { Transaction } from '../../../context.ts';
import type { TournamentRow } from '../tournamentState.ts';
import { announceDraw } from './announceDraw.ts';
import { endInvitations } from './invitationRows.ts';
import { listSeededTeamIds, storeSeeds } from './seeds.ts';

async function insertDraw(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<ResolvedDraw> {
  const { db } = transaction;
  const teamIds = await listSeededTeamIds(db, tournament);
  const draw = startDraw(tournament, teamIds, () => randomUUID());
  const round = { tournamentId: tournament.id, roundNumber: 1 };
  const games = draw.teamGames.map(({ id, stage, sourceA, sourceB, courtId }, gameIndex) => ({
    ...round,
    id,
    gameIndex,
    stage,
    sourceA,
    sourceB,
    courtId,
  }));
  await storeSeeds(transaction, tournament.id, teamIds);
  await db.insertInto('tournamentGames').values(games).execute();
  await db
    .updateTable('tournaments')
    .set({ status: 'running', currentRound: 1 })
    .where('id', '=', tournament.id)
    .execute();
  return draw;
}

/** Starts the tournament. Each player is told their court, or that they wait for one. */
export async function publishDraw(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<void> {
  const draw = await insertDraw(transaction, tournament);
  await endInvitations(transaction, tournament);
  await announceDraw(transaction, tournament, { draw, actorId: tournament.organiserId });
}
