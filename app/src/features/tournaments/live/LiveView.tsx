import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { IconButton } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { RejectedScores } from '../RejectedScores';
import { ScoreboardButton } from '../scoreboard/ScoreboardButton';
import { useQueuedScores } from '../scoreQueue';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { LiveActions } from './LiveActions';
import { RedrawNotice } from './RedrawNotice';
import { RoundAction } from './RoundAction';
import { RoundGames } from './RoundGames';
import { StandingsTable } from './StandingsTable';
import { WinnersCard } from './WinnersCard';

export function LiveView({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, formatLabel, statusLabel } = useTournamentText(tournament);
  const { isOrganiser, entryId } = useViewer(tournament);
  const { id: tournamentId, status } = tournament;
  const pendingCount = useQueuedScores(tournamentId).pendingScores.length;
  const isRunning = status === 'running';
  const standings = <StandingsTable scoreboard={tournament} ownEntryId={entryId} />;
  const openDetails = () => navigation.push('Tournament', { tournamentId, section: 'details' });

  function getOfflineMessage(): string | undefined {
    if (pendingCount > 0) return t('tournaments.scores.offlinePending', { count: pendingCount });
    return isRunning && (isOrganiser || entryId) ? t('tournaments.scores.offline') : undefined;
  }
  return (
    <Screen
      scrollKey={statusLabel}
      title={isRunning ? joinDetails(formatLabel, statusLabel) : title}
      offlineMessage={getOfflineMessage()}
      actions={
        <>
          <IconButton icon={Users} label={t('tournaments.live.details')} onPress={openDetails} />
          <ScoreboardButton tournament={tournament} />
        </>
      }
      footer={isRunning && isOrganiser && <RoundAction tournament={tournament} />}
    >
      <RejectedScores tournamentId={tournamentId} />
      {isOrganiser && <RedrawNotice tournament={tournament} />}
      {!isRunning && <WinnersCard scoreboard={tournament} />}
      {!isRunning && standings}
      <RoundGames tournament={tournament} />
      {isRunning && standings}
      <LiveActions tournament={tournament} />
    </Screen>
  );
}
