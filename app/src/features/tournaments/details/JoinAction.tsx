import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { findEntryRefusal } from '@padel/core/domain/commitments.ts';
import { hasFreeSpot } from '@padel/core/domain/tournaments/formats.ts';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../api/RequestError';
import { useApiMutation } from '../../../api/useApiMutation';
import { FindCoachButton } from '../../../components/FindCoachButton';
import { useIneligibility } from '../../../components/LevelRequirement';
import { LimitNotice } from '../../../components/LimitNotice';
import { useCommitments } from '../../../components/useCommitments';
import { useUserId } from '../../../state/session';
import type { ButtonProps } from '../../../ui/Button';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';
import { QuestionnaireAction } from '../../ratings/QuestionnaireAction';
import { useEntryNames } from '../useEntryNames';
import { useEntryText } from './useEntryText';

type JoinActionProps = Pick<ButtonProps, 'variant'> & {
  tournament: Tournament;
  /** The team whose open seat the viewer takes. */
  teamId?: string;
};

export function JoinAction({ tournament, teamId, variant = 'primary' }: JoinActionProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { formatTeam } = useEntryNames(tournament);
  const { joinLabel } = useEntryText(tournament);
  const ineligibility = useIneligibility(tournament);
  const otherEntries =
    useCommitments()?.entries.filter(({ tournamentId }) => tournamentId !== tournament.id) ?? [];
  const refusal = findEntryRefusal(otherEntries, tournament);
  const entry = useApiMutation('POST /tournaments/:tournamentId/entries', {
    isErrorInline: true,
    onSuccess: () => void requestNotificationPermission(),
  });
  const { id: tournamentId, sport, removedPlayers } = tournament;
  const wasRemoved = removedPlayers.some(({ id }) => id === userId);
  const entryLabel = hasFreeSpot(tournament) ? joinLabel : t('tournaments.entries.joinWaitlist');
  if (ineligibility?.code === 'rating_required')
    return <QuestionnaireAction sport={sport} variant={variant} />;
  return (
    <>
      <LimitNotice refusal={refusal} />
      <PrimaryAction
        refusal={refusal}
        variant={variant}
        label={teamId ? t('teams.entry.playWith', { name: formatTeam(teamId) }) : entryLabel}
        disabledReason={
          wasRemoved
            ? t('errors.invitation_required')
            : ineligibility && translateError(ineligibility)
        }
        isPending={entry.isPending}
        error={entry.error}
        onPress={() => entry.sendRequest({ params: { tournamentId }, body: { teamId } })}
      />
      {ineligibility?.code === 'verification_required' && <FindCoachButton />}
    </>
  );
}
