import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout/Layout';
import { ComplaintSheet } from './ComplaintSheet';

export function PlayerSafetyActions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const [isComplaintOpen, setIsComplaintOpen] = useState(false);
  const blockedPlayers = useApiList('GET /me/blocks', {}, { shouldLoadAll: true }).data?.items;
  const playerBlockCreation = useApiMutation('PUT /me/blocks/:userId');
  const playerBlockRemoval = useApiMutation('DELETE /me/blocks/:userId');
  const isPlayerBlocked = blockedPlayers?.some(({ id }) => id === userId);
  const input = { params: { userId } };

  function confirmPlayerBlock() {
    return playerBlockCreation.sendRequest(input, {
      title: t('safety.blockTitle'),
      message: t('safety.blockMessage'),
      confirmLabel: t('safety.block'),
      isDestructive: true,
    });
  }
  return (
    <Row justify="center" isWrapping>
      <Button
        variant="plain"
        icon={Flag}
        label={t('safety.report')}
        onPress={() => setIsComplaintOpen(true)}
      />
      <Button
        variant="plain"
        icon={Ban}
        label={t(isPlayerBlocked ? 'safety.unblock' : 'safety.block')}
        isPending={playerBlockCreation.isPending || playerBlockRemoval.isPending}
        onPress={isPlayerBlocked ? () => playerBlockRemoval.sendRequest(input) : confirmPlayerBlock}
      />
      {isComplaintOpen && (
        <ComplaintSheet userId={userId} onClose={() => setIsComplaintOpen(false)} />
      )}
    </Row>
  );
}
