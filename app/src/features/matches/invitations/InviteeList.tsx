import type { Match } from '@padel/core/contract/matchViews.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useIsOnline } from '../../../state/connection';
import { useUserId } from '../../../state/session';
import { Avatar } from '../../../ui/Avatar';
import { IconButton } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

/** Those who have yet to answer. The organiser can withdraw each invitation. */
export function InviteeList({ match: { id: matchId, organiserId, invitees } }: { match: Match }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const isOrganiser = useUserId() === organiserId;
  const isOnline = useIsOnline();
  const withdrawal = useApiMutation('DELETE /matches/:matchId/invitations/:userId');
  if (invitees.length === 0) return null;

  const names = formatDistinctNames(invitees.map(formatName));
  return (
    <Section title={t('invitations.invitees')}>
      <ListCard>
        {invitees.map((invitee, index) => (
          <ListRow
            key={invitee.id}
            label={names[index] ?? ''}
            leading={<Avatar user={invitee} />}
            trailing={
              isOrganiser && (
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t('invitations.withdraw', { name: names[index] })}
                  isDisabled={!isOnline || withdrawal.isPending}
                  onPress={() =>
                    withdrawal.sendRequest({ params: { matchId, userId: invitee.id } })
                  }
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
