import type { Tournament, TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { countTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';

export function toSummary(tournament: Tournament): TournamentSummary {
  const { entries } = tournament;
  const counts = { entryCount: entries.length, teamCount: countTeams(entries) };
  return { ...tournament, ...counts, firstPlayers: entries.slice(0, 3), ownRole: null };
}
