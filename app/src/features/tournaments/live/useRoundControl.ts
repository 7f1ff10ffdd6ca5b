import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound, hasScore } from '@padel/core/domain/tournaments/games.ts';
import { canUndoRound } from '@padel/core/domain/tournaments/rounds.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { showToast } from '../../../state/overlays';
import { useQueuedScores } from '../scoreQueue';

/** Returns the current round's state, counting this device's pending scores, and the action that finishes the tournament. */
export function useRoundControl(tournament: Tournament) {
  const { t } = useTranslation();
  const { id: tournamentId, games, currentRound } = tournament;
  const completion = useApiMutation('POST /tournaments/:tournamentId/completion');
  const hasPendingScores = useQueuedScores(tournamentId).pendingScores.length > 0;
  const roundGames = filterByRound(games, currentRound);
  const unscoredCount = roundGames.filter((game) => !hasScore(game)).length;

  let incompleteReason: string | undefined;
  if (unscoredCount > 0)
    incompleteReason = t('tournaments.live.unscored', { count: unscoredCount });
  if (hasPendingScores) incompleteReason = t('tournaments.scores.sending');

  function finishTournament() {
    if (hasPendingScores) return showToast(t('tournaments.scores.sending'));
    return completion.sendRequest(
      { params: { tournamentId } },
      {
        title: t('tournaments.live.finishTitle'),
        message: t('tournaments.live.finishMessage'),
        confirmLabel: t('tournaments.live.finish'),
      },
    );
  }
  const canUndo = canUndoRound(tournament) && !hasPendingScores;
  return { incompleteReason, canUndo, finishTournament, isFinishing: completion.isPending };
}
