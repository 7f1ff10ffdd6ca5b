import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isDecided } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { useTranslation } from 'react-i18next';
import { LiveCardFrame, type LiveCardProps } from '../../live/LiveCardFrame';
import { useOwnDrawView } from '../useDrawView';

function DetailedCard({ tournament, details }: LiveCardProps & { details: Tournament }) {
  const { t } = useTranslation();
  const { draw, ownGame, formatCourt, formatOpponents } = useOwnDrawView(details);
  const { teamGames } = draw;
  const stage = (teamGames.find((game) => !isDecided(game)) ?? teamGames.at(-1))?.stage ?? 'group';
  const label = t(`teams.stages.${stage}`);
  return (
    <LiveCardFrame
      tournament={tournament}
      progress={{ label, value: teamGames.filter(isDecided).length, max: teamGames.length }}
      ownGameText={
        ownGame &&
        t('teams.games.ownCourt', {
          courtName: formatCourt(ownGame),
          names: formatOpponents(ownGame),
        })
      }
    />
  );
}

export function TeamLiveCard({ tournament, details }: LiveCardProps) {
  if (!details) return <LiveCardFrame tournament={tournament} />;
  return <DetailedCard tournament={tournament} details={details} />;
}
