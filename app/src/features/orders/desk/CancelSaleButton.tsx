import type { Order } from '@padel/core/contract/orderViews.ts';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { MutationButton } from '../../../components/MutationButton';

export function CancelSaleButton({
  order: { id: orderId, clubId, kind, status },
}: {
  order: Order;
}) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  if (status === 'cancelled' || (kind === 'credit_purchase' && !hasPermission('correctCredit')))
    return null;
  return (
    <MutationButton
      variant="secondaryDestructive"
      label={t('sales.cancel')}
      routeKey="POST /clubs/:clubId/sales/:orderId/cancellation"
      input={{ params: { clubId, orderId } }}
      confirmation={{
        title: t('sales.cancelTitle'),
        dismissLabel: t('sales.keep'),
        isDestructive: true,
      }}
    />
  );
}
