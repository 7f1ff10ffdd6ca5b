import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../../ui/layout/List';
import { DrawTabs } from '../live/DrawTabs';
import { useDrawView } from '../useDrawView';

export function PhoneDraw({ scoreboard }: { scoreboard: Scoreboard }) {
  const { t } = useTranslation();
  const view = useDrawView(scoreboard);
  const { teams, teamGames } = scoreboard;
  if (teamGames.length > 0) return <DrawTabs view={view} />;
  return (
    <Section title={t('teams.count', { teamCount: teams.length })}>
      {teams.length > 0 && (
        <ListCard>
          {teams.map(({ id, seed }) => (
            <ListRow key={id} label={view.formatTeam(seed)} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
