import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { LiveScreen } from './LiveScreen';
import { RedrawNotice } from './RedrawNotice';
import { RoundAction } from './RoundAction';
import { RoundGames } from './RoundGames';
import { StandingsTable } from './StandingsTable';

export function LiveView({ tournament }: { tournament: Tournament }) {
  const { title, formatLabel, statusLabel } = useTournamentText(tournament);
  const { isOrganiser, entryId } = useViewer(tournament);
  const isRunning = tournament.status === 'running';
  const standings = <StandingsTable scoreboard={tournament} ownEntryId={entryId} />;
  return (
    <LiveScreen
      tournament={tournament}
      title={isRunning ? joinDetails(formatLabel, statusLabel) : title}
      footer={isRunning && isOrganiser && <RoundAction tournament={tournament} />}
    >
      {isOrganiser && <RedrawNotice tournament={tournament} />}
      {!isRunning && standings}
      <RoundGames tournament={tournament} />
      {isRunning && standings}
    </LiveScreen>
  );
}
