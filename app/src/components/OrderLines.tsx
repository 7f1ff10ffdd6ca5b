import type { Order, Transfer } from '@padel/core/contract/orderViews.ts';
import {
  CHARGE_KINDS,
  returnsAutomatically,
  sumAmounts,
} from '@padel/core/domain/billing/ledger.ts';
import type { ProductLine } from '@padel/core/domain/billing/products.ts';
import { isOrderClosed } from '@padel/core/domain/orders.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';
import { useFormat } from '../ui/useFormat';
import { describeTransfer, formatProductLine } from './texts/orderText';
import { findHolderName } from './texts/shareText';

type AmountLineProps = {
  label: string;
  caption?: string;
  amountTetri: number;
  color?: ColorName;
  isStrong?: boolean;
  action?: ReactNode;
};

function AmountLine({ label, caption, amountTetri, color, isStrong, action }: AmountLineProps) {
  const { formatPrice } = useFormat();
  return (
    <Row gap={4} columnGap={12} justify="flex-end" isWrapping>
      <Stack gap={0} isFlexible style={styles.label}>
        <Text variant={isStrong ? 'bodyStrong' : 'body'} color={isStrong ? color : undefined}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      <Row gap={12}>
        {action}
        <Text variant="bodyStrong" color={color} style={styles.amount}>
          {formatPrice(amountTetri)}
        </Text>
      </Row>
    </Row>
  );
}

type ProductControlRenderer = (line: ProductLine) => ReactNode;

/** One line per product and per other kind of charge, and their total if there are several. */
function ChargeLines({
  order,
  renderProductControl,
}: {
  order: Order;
  renderProductControl?: ProductControlRenderer;
}) {
  const { t } = useTranslation();
  const { status, charges, products, bonusTetri } = order;
  const productLines = products.map((line) => (
    <AmountLine
      key={line.id}
      label={renderProductControl ? line.name : formatProductLine(line)}
      caption={t('products.unitPrice', { priceTetri: line.priceTetri })}
      amountTetri={line.priceTetri * line.quantity}
      action={renderProductControl?.(line)}
    />
  ));
  const lines = CHARGE_KINDS.flatMap((kind) => {
    if (kind === 'product') return productLines;
    const amountTetri = sumAmounts(charges.filter((charge) => charge.kind === kind));
    if (amountTetri === 0) return [];
    return (
      <AmountLine
        key={kind}
        label={t(
          `orders.charges.${kind === 'reversal' && status !== 'cancelled' ? 'no_show' : kind}`,
        )}
        caption={
          kind === 'credit' && bonusTetri > 0 ? t('credit.bonus', { bonusTetri }) : undefined
        }
        amountTetri={amountTetri}
      />
    );
  });
  return (
    <>
      {lines}
      {lines.length !== 1 && (
        <AmountLine isStrong label={t('orders.total')} amountTetri={order.totalTetri} />
      )}
    </>
  );
}

export function TransferLine({
  order,
  transfer,
  action,
}: {
  order: Order;
  transfer: Transfer;
  action?: ReactNode;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName } = useFormat();
  const { kind, actor, payer, shareId, reason, isPending } = transfer;
  const isActorHolder = kind === 'payment' && Boolean(shareId && payer);
  return (
    <AmountLine
      label={describeTransfer(t, transfer)}
      caption={joinDetails(
        findHolderName(t, order, shareId),
        isPending ? t('orders.refundPending') : undefined,
        formatDayAndTime(transfer.occurredAt),
        actor && !isActorHolder ? formatName(actor) : undefined,
        reason ?? undefined,
      )}
      amountTetri={transfer.amountTetri}
      color={kind === 'payment' ? 'success' : undefined}
      action={action}
    />
  );
}

function BalanceLines({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { dueTetri, pendingReturns } = order;
  const isOverdue = isOrderClosed(order);
  const shareIds = [...new Set(pendingReturns.map(({ shareId = null }) => shareId))];
  const returns = shareIds.flatMap((id) =>
    sumReturnsByRoute(pendingReturns.filter(({ shareId = null }) => shareId === id)).map(
      (line) => ({ ...line, shareId: id }),
    ),
  );
  return (
    <>
      {dueTetri > 0 && (
        <AmountLine
          isStrong
          label={t(isOverdue ? 'orders.unpaid' : 'orders.due')}
          amountTetri={dueTetri}
          color={isOverdue ? 'danger' : undefined}
        />
      )}
      {returns.map(({ route, shareId, amountTetri }) => (
        <AmountLine
          key={`${shareId} ${route}`}
          isStrong
          label={t(`orders.pendingReturn.${route}`)}
          caption={joinDetails(
            findHolderName(t, order, shareId),
            returnsAutomatically(route) && !isOverdue && t('orders.refundAfterEnd'),
          )}
          amountTetri={amountTetri}
          color="warning"
        />
      ))}
    </>
  );
}

/** What was charged, who paid what and how, and what is due or goes back: the same for every role. */
export function OrderLines({
  order,
  renderProductControl,
  payers,
  transferHeading,
  renderTransferAction,
}: {
  order: Order;
  /** Replaces a product's quantity. */
  renderProductControl?: ProductControlRenderer;
  /** Follows the charges. */
  payers?: ReactNode;
  transferHeading?: ReactNode;
  renderTransferAction?: (transfer: Transfer) => ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Stack gap={8} role="group" aria-label={t('orders.title')}>
      <ChargeLines order={order} renderProductControl={renderProductControl} />
      {payers}
      {order.transfers.length > 0 && transferHeading}
      {order.transfers.map((transfer) => (
        <TransferLine
          key={transfer.id}
          order={order}
          transfer={transfer}
          action={renderTransferAction?.(transfer)}
        />
      ))}
      <BalanceLines order={order} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 144 },
  amount: { flexShrink: 0, minWidth: 68, textAlign: 'right' },
});
