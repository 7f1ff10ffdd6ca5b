import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { useRoundControl } from './useRoundControl';

/** The organiser's main button: the next round, or the finish after the last one. */
export function RoundAction({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { incompleteReason, finishTournament, isFinishing } = useRoundControl(tournament);
  const nextRoundCreation = useApiMutation('PUT /tournaments/:tournamentId/rounds/:roundNumber');
  const { id: tournamentId, currentRound, roundCount } = tournament;
  const isLastRound = currentRound === roundCount;
  const startNextRound = () =>
    nextRoundCreation.sendRequest({ params: { tournamentId, roundNumber: currentRound + 1 } });
  return (
    <PrimaryAction
      label={t(isLastRound ? 'tournaments.live.finish' : 'tournaments.live.nextRound')}
      disabledReason={incompleteReason}
      isPending={nextRoundCreation.isPending || isFinishing}
      onPress={isLastRound ? finishTournament : startNextRound}
    />
  );
}
