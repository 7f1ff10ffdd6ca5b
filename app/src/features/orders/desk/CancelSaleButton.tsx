import type { Order } from '@padel/core/contract/orderViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { Button } from '../../../ui/Button';

export function CancelSaleButton({
  order: { id: orderId, clubId, kind, status },
}: {
  order: Order;
}) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const cancellation = useApiMutation('POST /clubs/:clubId/sales/:orderId/cancellation');
  if (status === 'cancelled' || (kind === 'credit_purchase' && !hasPermission('correctCredit')))
    return null;
  return (
    <Button
      variant="secondaryDestructive"
      label={t('sales.cancel')}
      isPending={cancellation.isPending}
      onPress={() =>
        cancellation.sendRequest(
          { params: { clubId, orderId } },
          {
            title: t('sales.cancelTitle'),
            confirmLabel: t('sales.cancel'),
            dismissLabel: t('sales.keep'),
            isDestructive: true,
          },
        )
      }
    />
  );
}
