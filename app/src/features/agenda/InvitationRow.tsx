import type { PendingInvitation } from '@padel/core/contract/agenda.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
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
  const options = { onSuccess: () => void requestNotificationPermission() };
  const seating = useApiMutation('POST /matches/:matchId/players', options);
  const entry = useApiMutation('POST /tournaments/:tournamentId/entries', options);
  const { openSubject, acceptInvitation } = {
    match: {
      openSubject: () => navigation.navigate('Match', { matchId: id }),
      acceptInvitation: () => seating.sendRequest({ params: { matchId: id } }),
    },
    tournament: {
      openSubject: () => navigation.navigate('Tournament', { tournamentId: id }),
      acceptInvitation: () => entry.sendRequest({ params: { tournamentId: id }, body: { teamId } }),
    },
  }[kind];
  // A seat that is taken after the start cannot be left, which the match's screen explains.
  const hasStarted = Date.parse(startsAt) <= useNow();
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
        label={t('agenda.accept')}
        isPending={seating.isPending || entry.isPending}
        onPress={hasStarted ? openSubject : acceptInvitation}
      />
    </PendingActionRow>
  );
}
