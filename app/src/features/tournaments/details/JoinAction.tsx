import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { findEntryRefusal } from '@padel/core/domain/commitments.ts';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../api/RequestError';
import { useApiMutation } from '../../../api/useApiMutation';
import { FindCoachButton } from '../../../components/FindCoachButton';
import { useIneligibility } from '../../../components/LevelRequirement';
import { LimitNotice } from '../../../components/LimitNotice';
import { useCommitments } from '../../../components/useCommitments';
import type { ButtonProps } from '../../../ui/Button';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';
import { QuestionnaireAction } from '../../ratings/QuestionnaireAction';

type JoinActionProps = Pick<ButtonProps, 'variant'> & { tournament: Tournament };

export function JoinAction({ tournament, variant = 'primary' }: JoinActionProps) {
  const { t } = useTranslation();
  const ineligibility = useIneligibility(tournament);
  const otherEntries =
    useCommitments()?.entries.filter(({ tournamentId }) => tournamentId !== tournament.id) ?? [];
  const refusal = findEntryRefusal(otherEntries, tournament);
  const entry = useApiMutation('POST /tournaments/:tournamentId/entries', {
    isErrorInline: true,
    onSuccess: () => void requestNotificationPermission(),
  });
  const { id: tournamentId, sport, entries, maxPlayers } = tournament;
  if (ineligibility?.code === 'rating_required')
    return <QuestionnaireAction sport={sport} variant={variant} />;
  return (
    <>
      <LimitNotice refusal={refusal} />
      <PrimaryAction
        refusal={refusal}
        variant={variant}
        label={t(
          entries.length < maxPlayers
            ? 'tournaments.entries.join'
            : 'tournaments.entries.joinWaitlist',
        )}
        disabledReason={ineligibility && translateError(ineligibility)}
        isPending={entry.isPending}
        error={entry.error}
        onPress={() => entry.sendRequest({ params: { tournamentId } })}
      />
      {ineligibility?.code === 'verification_required' && <FindCoachButton />}
    </>
  );
}
