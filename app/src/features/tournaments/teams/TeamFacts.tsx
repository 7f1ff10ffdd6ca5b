import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../ui/layout/List';

export function TeamFacts({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { teamSize, groupCount, qualifiersPerGroup, gameLength, pointsPerGame } = tournament;
  return (
    <>
      <DetailRow
        label={t('teams.form.teamSize')}
        value={t(teamSize === 1 ? 'teams.form.singles' : 'teams.form.pairs')}
      />
      <DetailRow
        label={t('teams.tabs.groups')}
        value={groupCount > 0 ? String(groupCount) : t('teams.form.noGroups')}
      />
      {groupCount > 0 && (
        <DetailRow label={t('teams.form.qualifiers')} value={String(qualifiersPerGroup)} />
      )}
      <DetailRow
        label={t('teams.form.gameLength')}
        value={t(`teams.gameLengths.${gameLength}`, { pointsPerGame })}
      />
    </>
  );
}
