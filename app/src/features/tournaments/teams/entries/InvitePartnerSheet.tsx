import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { groupByTeam } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../api/useApiMutation';
import { CoPlayerPicker } from '../../../../components/fields/CoPlayerPicker';
import { ShareButton } from '../../../../components/ShareButton';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../../ui/PrimaryAction';
import { useTournamentText } from '../../useTournamentText';

type InvitePartnerSheetProps = { tournament: Tournament; teamId: string; onClose: () => void };

export function InvitePartnerSheet({ tournament, teamId, onClose }: InvitePartnerSheetProps) {
  const { t } = useTranslation();
  const { link } = useTournamentText(tournament);
  const [userId, setUserId] = useState<string>();
  const { sendRequest, isPending, error } = useApiMutation(
    'PUT /tournaments/:tournamentId/invitations/:userId',
    {
      isErrorInline: true,
      onSuccess: onClose,
    },
  );
  const pairedIds = groupByTeam([...tournament.entries, ...tournament.waitlist])
    .flatMap(({ members }) => (members.length > 1 ? members : []))
    .flatMap((entry) => entry.userId ?? []);
  return (
    <Sheet
      title={t('teams.entry.invite')}
      onClose={onClose}
      footer={
        userId ? (
          <PrimaryAction
            label={t('invitations.invite')}
            isPending={isPending}
            error={error}
            onPress={() => sendRequest({ params: { tournamentId: tournament.id, userId } })}
          />
        ) : (
          <ShareButton
            text={link.text}
            path={`${link.path}?team=${teamId}`}
            label={t('invitations.shareLink')}
            variant="secondary"
          />
        )
      }
    >
      <CoPlayerPicker
        value={userId ? [userId] : []}
        onChange={(userIds) => setUserId(userIds.at(-1))}
        maxCount={Infinity}
        excludedIds={pairedIds}
      />
    </Sheet>
  );
}
