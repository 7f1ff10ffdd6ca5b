import type { SlotAlert } from '@padel/core/contract/slotAlerts.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { SlotAlertCard } from './SlotAlertCard';

function SlotAlertRow({ alert }: { alert: SlotAlert }) {
  const { t } = useTranslation();
  const deletion = useApiMutation('DELETE /slot-alerts/:alertId');

  function deleteAlert() {
    return deletion.sendRequest(
      { params: { alertId: alert.id } },
      {
        title: t('slotAlerts.deleteTitle'),
        message: t('slotAlerts.deleteMessage'),
        confirmLabel: t('slotAlerts.delete'),
        isDestructive: true,
      },
    );
  }
  return (
    <SlotAlertCard
      alert={alert}
      action={
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('slotAlerts.delete')}
          isDisabled={deletion.isPending}
          onPress={deleteAlert}
        />
      }
    />
  );
}

export function SlotAlertsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiList('GET /slot-alerts', {});
  return (
    <Screen title={t('slotAlerts.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(alert) => <SlotAlertRow alert={alert} />}
        emptyState={
          <EmptyState
            icon={BellRing}
            title={t('slotAlerts.emptyTitle')}
            message={t('slotAlerts.emptyMessage')}
          >
            <Button
              label={t('bookings.findCourt')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Courts' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
