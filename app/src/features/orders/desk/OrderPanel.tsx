import type { Customer } from '@padel/core/contract/customers.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import { WALK_IN_NAME } from '@padel/core/domain/customers.ts';
import { isOrderClosed, isSaleKind } from '@padel/core/domain/orders.ts';
import { formatTime, formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../../api/useApiQuery';
import { useCustomer } from '../../../api/useCustomer';
import { PhoneLink } from '../../../components/PhoneLink';
import { describeOrderStatus } from '../../../components/texts/calendarEntryText';
import { formatCustomerName, getCustomerContact } from '../../../components/texts/customerText';
import { describeOrderSubject } from '../../../components/texts/orderText';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { QueryPlaceholder } from '../../../ui/feedback/QueryView';
import { InlineAction } from '../../../ui/InlineAction';
import { Row, Stack } from '../../../ui/layout/Layout';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { CancelSaleButton } from './CancelSaleButton';
import { CollectDebtButton } from './CollectDebtButton';
import { DebtNotice } from './DebtNotice';
import { DeskOrderLines } from './DeskOrderLines';
import { DeskTransferControls } from './DeskTransferControls';
import { listDeskTransfers } from './deskTransfers';
import { StaffNote } from './StaffNote';
import { usePayerSelection } from './usePayerSelection';

function OrderHeading({ order, caption }: { order: Order; caption: string | undefined }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { status, tone } = describeOrderStatus(t, order);
  return (
    <Stack gap={2}>
      <Row justify="space-between" gap={4} isWrapping>
        <Text variant="largeTitle">
          {isSaleKind(order.kind) ? formatTime(order.startsAt) : formatTimeRange(order)}
        </Text>
        <Badge label={status} tone={tone} />
      </Row>
      <Text color="textMuted">
        {joinDetails(formatDay(order.startsAt), caption ?? describeOrderSubject(t, order))}
      </Text>
    </Stack>
  );
}

function CustomerFacts({ order, customer }: { order: Order; customer: Customer | undefined }) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const { customerId, customerPhone, dueTetri } = order;
  const ownUnpaidTetri = isOrderClosed(order) ? Math.max(0, dueTetri) : 0;
  const otherUnpaidTetri = (customer?.unpaidTetri ?? 0) - ownUnpaidTetri;
  return (
    <>
      <Row justify="space-between" gap={24} isWrapping>
        {customerPhone ? <PhoneLink phone={customerPhone} /> : null}
        {customerId ? (
          <InlineAction
            label={t('customers.open')}
            onPress={() => updateParams({ section: 'customers', customerId, orderId: undefined })}
          />
        ) : null}
      </Row>
      <StaffNote note={customer?.note} />
      {customer && otherUnpaidTetri > 0 && (
        <DebtNotice
          clubId={order.clubId}
          customerId={customer.id}
          title={t('desk.otherDebt', { amountTetri: otherUnpaidTetri })}
          excludedOrderId={order.id}
          action={
            <CollectDebtButton
              clubId={order.clubId}
              customer={customer}
              label={t('debts.collect')}
            />
          }
        />
      )}
    </>
  );
}

type OrderPanelProps = {
  clubId: string;
  /** The result of `useOrder`. */
  query: Query<Order>;
  /** Follows the date. By default it is the order's kind and courts. */
  caption?: string;
  headerActions?: ReactNode;
  /** Above the order's lines. */
  details?: ReactNode;
  /** The actions on what the order reserves, below its lines. A sale has none. */
  children?: ReactNode;
  onClose: () => void;
};

/** An order at the desk: its customer, its lines and its desk transfers. */
export function OrderPanel({
  clubId,
  query,
  caption,
  headerActions,
  details,
  children,
  onClose,
}: OrderPanelProps) {
  const { t } = useTranslation();
  const order = query.data;
  const isWalkIn = order?.customerName === WALK_IN_NAME;
  const customer = useCustomer(clubId, isWalkIn ? null : order?.customerId).data;
  const selection = usePayerSelection(order);
  if (!order)
    return (
      <SidePanel title={t('orders.title')} onClose={onClose}>
        <QueryPlaceholder query={query} cardCount={2} />
      </SidePanel>
    );

  const deskTransfers = listDeskTransfers(order, customer?.creditTetri, selection?.payment);
  const attendance =
    customer &&
    joinDetails(
      t('customers.visitCount', { count: customer.visitCount }),
      customer.noShowCount > 0 && t('customers.noShowCount', { count: customer.noShowCount }),
      customer.isBanned && t('customers.banned'),
    );
  return (
    <SidePanel
      title={formatCustomerName(t, getCustomerContact(order))}
      subtitle={attendance}
      leading={
        !isWalkIn && <Avatar user={{ id: order.customerId, displayName: order.customerName }} />
      }
      actions={headerActions}
      footer={
        deskTransfers.length > 0 && (
          <DeskTransferControls
            key={deskTransfers[0]?.direction}
            order={order}
            deskTransfers={deskTransfers}
            creditTetri={customer?.creditTetri}
          />
        )
      }
      onClose={onClose}
    >
      <OrderHeading order={order} caption={caption} />
      {!isWalkIn && <CustomerFacts order={order} customer={customer} />}
      {details}
      <DeskOrderLines order={order} selection={selection} />
      {isSaleKind(order.kind) ? <CancelSaleButton order={order} /> : children}
    </SidePanel>
  );
}
