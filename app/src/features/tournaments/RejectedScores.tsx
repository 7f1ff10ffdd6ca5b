import { formatResult } from '@padel/core/domain/tournaments/teams/results.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../state/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { removeScore, translateRejection, useQueuedScores } from './scoreQueue';
import { formatScoredGame } from './useTournamentText';

/** The queued scores that the server refused: those of one tournament, or all. */
export function RejectedScores({ tournamentId }: { tournamentId?: string }) {
  const { t } = useTranslation();
  const userId = useUserId();
  return useQueuedScores(tournamentId).rejectedScores.map((score) => {
    const { body, rejection } = score;
    return (
      <Notice
        key={body.operationId}
        tone="danger"
        icon={CircleAlert}
        title={`${t('tournaments.scores.rejected')}: ${formatResult(body) || t('teams.scores.clear')}`}
        message={`${joinDetails(score.teamNames, formatScoredGame(t, score))}. ${translateRejection(rejection)}`}
      >
        <Button
          label={t('tournaments.scores.dismiss')}
          onPress={() => userId && removeScore(userId, score)}
        />
      </Notice>
    );
  });
}
