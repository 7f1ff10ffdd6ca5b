import { randomUUID } from 'node:crypto';
import type { ResolvedDraw } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import { startDraw } from '@padel/core/domain/tournaments/teams/startDraw.ts';
import {
  findTeamSeed,
  hasTeam,
  isOnCourt,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { Transaction } from '../../../context.ts';
import { listEntries } from '../entryRows.ts';
import { notifyParticipants } from '../notifications.ts';
import type { TournamentRow } from '../tournamentState.ts';
import { announceCourts } from './draw.ts';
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
  const actorId = tournament.organiserId;
  const draw = await insertDraw(transaction, tournament);
  await endInvitations(transaction, tournament);
  await announceCourts(transaction, tournament, draw, { previousGames: [], actorId });
  const liveGames = draw.teamGames.filter(isOnCourt);
  const { entries } = await listEntries(transaction.db, tournament.id);
  const players = entries.filter(
    ({ teamId }) => !liveGames.some((game) => hasTeam(game, findTeamSeed(draw, teamId))),
  );
  await notifyParticipants(transaction, tournament, {
    type: 'tournaments.drawPublished',
    actorId,
    players,
  });
}
