import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../api/useApiMutation';
import { useUserId } from '../../../../state/session';
import { Button } from '../../../../ui/Button';
import { Notice } from '../../../../ui/feedback/Notice';
import { Row } from '../../../../ui/layout/Layout';
import { useFormat } from '../../../../ui/useFormat';
import { GuestSheet } from '../../details/GuestSheet';
import { useEntryNames } from '../../useEntryNames';
import { useViewer } from '../../useViewer';
import { InvitePartnerSheet } from './InvitePartnerSheet';

function EndInvitationButton({
  label,
  ...params
}: {
  label: string;
  tournamentId: string;
  userId: string;
}) {
  const { sendRequest, isPending } = useApiMutation(
    'DELETE /tournaments/:tournamentId/invitations/:userId',
  );
  return <Button label={label} isPending={isPending} onPress={() => sendRequest({ params })} />;
}

function OwnTeamNotice({ tournament, teamId }: { tournament: Tournament; teamId: string }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const viewerId = useUserId();
  const [sheet, setSheet] = useState<'invite' | 'guest'>();
  const guestRemoval = useApiMutation('DELETE /tournaments/:tournamentId/entries/:entryId');
  const { id: tournamentId, entries, waitlist, invitations, ownGuestEntryId } = tournament;
  const partner = [...entries, ...waitlist].find(
    (entry) => entry.teamId === teamId && entry.userId !== viewerId,
  );
  const invitee = invitations.find((invitation) => invitation.teamId === teamId)?.invitee;
  const sheetProps = { tournament, teamId, onClose: () => setSheet(undefined) };
  if (partner) {
    return (
      <Notice icon={Users} title={t('teams.entry.partner', { name: formatName(partner) })}>
        {ownGuestEntryId ? (
          <Button
            label={t('common.remove')}
            isPending={guestRemoval.isPending}
            onPress={() =>
              guestRemoval.sendRequest({ params: { tournamentId, entryId: ownGuestEntryId } })
            }
          />
        ) : null}
      </Notice>
    );
  }
  if (invitee) {
    return (
      <Notice icon={Users} title={t('teams.entry.awaiting', { name: formatName(invitee) })}>
        <EndInvitationButton
          label={t('teams.entry.cancelInvitation')}
          tournamentId={tournamentId}
          userId={invitee.id}
        />
      </Notice>
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        icon={Users}
        title={t('teams.entry.findPartner')}
        message={t('teams.entry.findPartnerHint')}
      >
        <Row isWrapping style={{ maxWidth: '100%' }}>
          <Button label={t('teams.entry.invite')} onPress={() => setSheet('invite')} />
          {!tournament.isVerifiedOnly && (
            <Button label={t('teams.entry.nameGuest')} onPress={() => setSheet('guest')} />
          )}
        </Row>
      </Notice>
      {sheet === 'invite' && <InvitePartnerSheet {...sheetProps} />}
      {sheet === 'guest' && <GuestSheet {...sheetProps} />}
    </>
  );
}

/** Before the start of a tournament for pairs: the viewer's invitation, and their team's second seat. */
export function PartnerNotices({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { formatTeam } = useEntryNames(tournament);
  const { teamId, invitingTeamId } = useViewer(tournament);
  return (
    <>
      {invitingTeamId && userId ? (
        <Notice
          icon={Users}
          title={t('messages.tournaments.invited.title', { actorName: formatTeam(invitingTeamId) })}
        >
          <EndInvitationButton
            label={t('invitations.decline')}
            tournamentId={tournament.id}
            userId={userId}
          />
        </Notice>
      ) : null}
      {teamId ? <OwnTeamNotice tournament={tournament} teamId={teamId} /> : null}
    </>
  );
}
