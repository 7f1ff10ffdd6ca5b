import type { PendingInvitation } from '@padel/core/contract/agenda.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api/RequestError';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { Avatar } from '../../ui/Avatar';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { AnswerButton, PendingActionRow } from './PendingActionRow';
import { useGameText } from './useGameText';

export function InvitationRow({ invitation }: { invitation: PendingInvitation }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kind, id, teamId, inviter, sport, startsAt } = invitation;
  const { timeAndClub, formatShortName } = useGameText(invitation);
  const openSubject = () =>
    kind === 'match'
      ? navigation.navigate('Match', { matchId: id })
      : navigation.navigate('Tournament', { tournamentId: id });
  const options = {
    onSuccess: () => void requestNotificationPermission(),
    // After a refusal, the subject's screen has the next step, such as the questionnaire or Decline.
    onError: ({ isTransient }: RequestError) => !isTransient && openSubject(),
  };
  const seating = useApiMutation('POST /matches/:matchId/players', options);
  const entry = useApiMutation('POST /tournaments/:tournamentId/entries', options);
  const acceptInvitation = () =>
    kind === 'match'
      ? seating.sendRequest({ params: { matchId: id } })
      : entry.sendRequest({ params: { tournamentId: id }, body: { teamId } });
  // A seat that is taken after the start cannot be left, which the match's screen explains.
  const hasStarted = Date.parse(startsAt) <= useNow() && kind === 'match';
  return (
    <PendingActionRow
      leading={<Avatar user={inviter} />}
      title={t('invitations.from', { name: formatShortName(inviter) })}
      description={joinDetails(
        t(`sports.${sport}`),
        kind === 'tournament' && t('tournaments.tournament'),
        timeAndClub,
      )}
      onOpen={openSubject}
    >
      <AnswerButton
        variant="primary"
        label={t(hasStarted ? 'matches.takeSeat' : 'agenda.accept')}
        isPending={seating.isPending || entry.isPending}
        onPress={hasStarted ? openSubject : acceptInvitation}
      />
    </PendingActionRow>
  );
}
