import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { IconButton } from '../../../ui/Button';
import { Screen, type ScreenFrameProps } from '../../../ui/layout/Screen';
import { RejectedScores } from '../RejectedScores';
import { ScoreboardButton } from '../scoreboard/ScoreboardButton';
import { useQueuedScores } from '../scoreQueue';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { LiveActions } from './LiveActions';
import { WinnersCard } from './WinnersCard';

type LiveScreenProps = Pick<ScreenFrameProps, 'title' | 'subtitle' | 'footer' | 'children'> & {
  tournament: Tournament;
};

/** The frame of a running or finished tournament of any format. */
export function LiveScreen({ tournament, children, ...frame }: LiveScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { statusLabel } = useTournamentText(tournament);
  const { isOrganiser, entryId } = useViewer(tournament);
  const { id: tournamentId, status } = tournament;
  const pendingCount = useQueuedScores(tournamentId).pendingScores.length;
  const isRunning = status === 'running';
  const openDetails = () => navigation.push('Tournament', { tournamentId, section: 'details' });

  function getOfflineMessage(): string | undefined {
    if (pendingCount > 0) return t('tournaments.scores.offlinePending', { count: pendingCount });
    return isRunning && (isOrganiser || entryId) ? t('tournaments.scores.offline') : undefined;
  }
  return (
    <Screen
      {...frame}
      scrollKey={statusLabel}
      offlineMessage={getOfflineMessage()}
      actions={
        <>
          <IconButton icon={Users} label={t('tournaments.live.details')} onPress={openDetails} />
          <ScoreboardButton tournament={tournament} />
        </>
      }
    >
      <RejectedScores tournamentId={tournamentId} />
      {!isRunning && <WinnersCard scoreboard={tournament} />}
      {children}
      <LiveActions tournament={tournament} />
    </Screen>
  );
}
