import type { OwnClubs } from '@padel/core/contract/clubSettingsViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

export function InvitationCard({
  invitation: { clubId, clubName, inviter },
}: {
  invitation: OwnClubs['invitations'][number];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const answer = useApiMutation('PUT /me/club-invitations/:clubId');

  async function sendAnswer(isAccepted: boolean) {
    const isSent = await answer.sendRequest({ params: { clubId }, body: { isAccepted } });
    if (isSent && isAccepted) navigation.navigate('ClubConsole', { clubId });
  }
  return (
    <Card gap={8}>
      <Text variant="heading">{clubName}</Text>
      <Text color="textMuted">
        {t('clubSettings.invitations.message', { name: formatName(inviter) })}
      </Text>
      <Button
        variant="primary"
        label={t('clubSettings.invitations.accept')}
        isDisabled={answer.isPending}
        onPress={() => sendAnswer(true)}
      />
      <Button
        variant="plain"
        label={t('clubSettings.invitations.decline')}
        isDisabled={answer.isPending}
        onPress={() => sendAnswer(false)}
      />
    </Card>
  );
}
