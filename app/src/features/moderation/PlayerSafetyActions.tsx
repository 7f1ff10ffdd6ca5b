import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { confirmAction } from '../../state/overlays';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout/Layout';
import { ComplaintSheet } from './ComplaintSheet';

export function PlayerSafetyActions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const blockedPlayers = useApiList('GET /me/blocks', {}, { shouldLoadAll: true }).data?.items;
  const blocking = useApiMutation('PUT /me/blocks/:userId');
  const unblocking = useApiMutation('DELETE /me/blocks/:userId');
  const isBlocked = blockedPlayers?.some(({ id }) => id === userId);
  const input = { params: { userId } };

  async function confirmBlock() {
    const isConfirmed = await confirmAction({
      title: t('safety.blockTitle'),
      message: t('safety.blockMessage'),
      confirmLabel: t('safety.block'),
      isDestructive: true,
    });
    if (isConfirmed) await blocking.sendRequest(input);
  }
  return (
    <Row justify="center" isWrapping>
      <Button
        variant="plain"
        icon={Flag}
        label={t('safety.report')}
        onPress={() => setIsReporting(true)}
      />
      <Button
        variant="plain"
        icon={Ban}
        label={t(isBlocked ? 'safety.unblock' : 'safety.block')}
        isPending={blocking.isPending || unblocking.isPending}
        onPress={isBlocked ? () => unblocking.sendRequest(input) : confirmBlock}
      />
      {isReporting && <ComplaintSheet userId={userId} onClose={() => setIsReporting(false)} />}
    </Row>
  );
}
