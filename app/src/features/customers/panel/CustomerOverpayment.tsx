import type { Customer } from '@padel/core/contract/customers.ts';
import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useClubOrders } from '../../../api/useClubOrders';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

type CustomerOverpaymentProps = {
  clubId: string;
  customer: Customer;
  onOpenOrder: (order: OrderSummary) => void;
};

/** Opens the latest overpaid order, because money returns order by order, the way that it came. */
export function CustomerOverpayment({ clubId, customer, onOpenOrder }: CustomerOverpaymentProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { overpaidTetri, shareReturnTetri } = customer;
  const order = useClubOrders(clubId, {
    customerId: customer.id,
    balanceStatus: 'overpaid',
    limit: 1,
  }).data?.items[0];
  return (
    <ListCard>
      <ListRow
        icon={Undo2}
        color="warning"
        isStrong
        label={joinDetails(
          overpaidTetri > 0 && `${t('customers.filters.overpaid')}: ${formatPrice(overpaidTetri)}`,
          shareReturnTetri > 0 && t('shares.desk.toReturn', { amountTetri: shareReturnTetri }),
        )}
        onPress={order && (() => onOpenOrder(order))}
      />
    </ListCard>
  );
}
