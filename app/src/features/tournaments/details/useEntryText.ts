import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { countSpots, getTeamSize } from '@padel/core/domain/tournaments/formats.ts';
import { countTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { useTranslation } from 'react-i18next';

/** The texts that speak of teams in a tournament for pairs, and otherwise of players. */
export function useEntryText(tournament: Tournament) {
  const { t } = useTranslation();
  const { entries, maxPlayers } = tournament;
  if (getTeamSize(tournament) === 1) {
    return {
      countLabel: t('tournaments.entries.title', { entryCount: entries.length, maxPlayers }),
      joinLabel: t('tournaments.entries.join'),
      addLabel: t('tournaments.entries.addGuest'),
    };
  }
  const counts = { teamCount: countTeams(entries), maxCount: countSpots(tournament) };
  return {
    countLabel: t('teams.title', counts),
    joinLabel: t('teams.entry.enter'),
    addLabel: t('teams.entry.add'),
  };
}
