import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound, hasScore } from '@padel/core/domain/tournaments/games.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction, showToast } from '../../../state/overlays';
import { useQueuedScores } from '../scoreQueue';

/** Returns why the current round is not complete yet, if so, and the action that finishes anyway. */
export function useRoundControl({ id: tournamentId, games, currentRound }: Tournament) {
  const { t } = useTranslation();
  const completion = useApiMutation('POST /tournaments/:tournamentId/completion');
  const hasPendingScores = useQueuedScores(tournamentId).pendingScores.length > 0;
  const roundGames = filterByRound(games, currentRound);
  const unscoredCount = roundGames.filter((game) => !hasScore(game)).length;

  let incompleteReason: string | undefined;
  if (unscoredCount > 0)
    incompleteReason = t('tournaments.live.unscored', { count: unscoredCount });
  if (hasPendingScores) incompleteReason = t('tournaments.scores.sending');

  async function finishTournament() {
    if (hasPendingScores) return showToast(t('tournaments.scores.sending'));
    const incompleteOutcome = roundGames.some(hasScore) ? 'partial' : 'discarded';
    const isConfirmed = await confirmAction({
      title: t('tournaments.live.finishTitle'),
      message: t(
        `tournaments.live.finishOutcomes.${unscoredCount > 0 ? incompleteOutcome : 'complete'}`,
      ),
      confirmLabel: t('tournaments.live.finish'),
    });
    if (isConfirmed) await completion.sendRequest({ params: { tournamentId } });
  }
  return { incompleteReason, finishTournament, isFinishing: completion.isPending };
}
