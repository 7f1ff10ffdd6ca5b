import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { canWithdraw } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import { hasWithdrawn } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../api/useApiMutation';
import { PrimaryAction } from '../../../../ui/PrimaryAction';
import { useQueuedScores } from '../../scoreQueue';
import { useOwnDrawView } from '../useDrawView';

const PATH = '/tournaments/:tournamentId/teams/:teamId/withdrawal';

type WithdrawalActionProps = {
  tournament: Tournament;
  teamId: string;
  seed: number;
  name: string;
  onClose: () => void;
};

/** A team's players or the organiser withdraw it. Only the organiser brings it back. */
export function WithdrawalAction({
  tournament,
  teamId,
  seed,
  name,
  onClose,
}: WithdrawalActionProps) {
  const { t } = useTranslation();
  const { draw, viewer } = useOwnDrawView(tournament);
  const hasPendingScores = useQueuedScores(tournament.id).pendingScores.length > 0;
  const isWithdrawn = hasWithdrawn(draw, seed);
  const { sendRequest, isPending, error } = useApiMutation(
    isWithdrawn ? `DELETE ${PATH}` : `PUT ${PATH}`,
    {
      isErrorInline: true,
      onSuccess: onClose,
    },
  );
  const isAllowed = isWithdrawn
    ? viewer.isOrganiser
    : (viewer.isOrganiser || viewer.seed === seed) && canWithdraw(draw, seed);
  if (!isAllowed) return null;

  const label = t(isWithdrawn ? 'teams.entry.reinstate' : 'teams.entry.withdraw');
  const dialog = { title: name, confirmLabel: label, isDestructive: !isWithdrawn };
  return (
    <PrimaryAction
      variant={isWithdrawn ? 'secondary' : 'secondaryDestructive'}
      label={label}
      disabledReason={hasPendingScores ? t('tournaments.scores.sending') : undefined}
      isPending={isPending}
      error={error}
      onPress={() => sendRequest({ params: { tournamentId: tournament.id, teamId } }, dialog)}
    />
  );
}
