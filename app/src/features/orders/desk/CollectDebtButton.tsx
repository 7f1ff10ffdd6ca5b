import type { Customer } from '@padel/core/contract/customers.ts';
import type { DeskPayment } from '@padel/core/contract/orders.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useClubOrders } from '../../../api/useClubOrders';
import { formatCustomerName } from '../../../components/texts/customerText';
import { describeOrderSubject } from '../../../components/texts/orderText';
import { Button, type ButtonProps } from '../../../ui/Button';
import { QueryView } from '../../../ui/feedback/QueryView';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { DeskMethodField } from './DeskMethodField';
import { listPaymentMethods } from './deskTransfers';

type DebtProps = { clubId: string; customer: Customer };

function CollectDebtSheet({ clubId, customer, onClose }: DebtProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange, formatPrice } = useFormat();
  const { id: customerId, unpaidTetri, creditTetri } = customer;
  const [method, setMethod] = useState<DeskPayment['method']>('cash');
  const orders = useClubOrders(clubId, { customerId, balanceStatus: 'unpaid' });
  const payment = useApiMutation('POST /clubs/:clubId/customers/:customerId/debt-payments', {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const footer = (
    <>
      <DeskMethodField
        methods={listPaymentMethods(creditTetri >= unpaidTetri ? creditTetri : 0)}
        creditTetri={creditTetri}
        value={method}
        onChange={setMethod}
      />
      <PrimaryAction
        label={t(`desk.payment.${method}`, { amountTetri: unpaidTetri })}
        isPending={payment.isPending}
        error={payment.error}
        onPress={() =>
          payment.sendRequest({
            params: { clubId, customerId },
            body: { method, expectedAmountTetri: unpaidTetri },
          })
        }
      />
    </>
  );
  return (
    <Sheet title={formatCustomerName(t, customer)} footer={footer} onClose={onClose}>
      <QueryView query={orders} cardCount={1}>
        {({ items }) => (
          <ListCard>
            {items.map((order) => (
              <ListRow
                key={order.id}
                label={formatDayAndTimeRange(order)}
                description={describeOrderSubject(t, order)}
                trailing={<Text variant="bodyStrong">{formatPrice(order.dueTetri)}</Text>}
              />
            ))}
            <ShowMoreButton query={orders} />
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}

/** Takes everything that the customer has left unpaid, in one payment. */
export function CollectDebtButton({
  label,
  variant,
  ...debt
}: DebtProps & Pick<ButtonProps, 'label' | 'variant'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && <CollectDebtSheet {...debt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
