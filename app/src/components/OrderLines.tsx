import type { Order, Transfer } from '@padel/core/contract/orders.ts';
import { CHARGE_KINDS, hasAmount, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { sumReturnsByRoute } from '@padel/core/i18n/cancellations.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';
import { useFormat } from '../ui/useFormat';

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
    <Row gap={12}>
      <Stack gap={0} isFlexible>
        <Text variant={isStrong ? 'bodyStrong' : 'body'} color={isStrong ? color : undefined}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {action}
      <Text variant="bodyStrong" color={color} style={styles.amount}>
        {formatPrice(amountTetri)}
      </Text>
    </Row>
  );
}

/** One line per kind of charge, and their total if there are several. */
function ChargeLines({ order }: { order: Order }) {
  const { t } = useTranslation();
  const lines = CHARGE_KINDS.map((kind) => ({
    kind: kind === 'reversal' && order.status !== 'cancelled' ? ('no_show' as const) : kind,
    amountTetri: sumAmounts(order.charges.filter((charge) => charge.kind === kind)),
  })).filter(hasAmount);
  return (
    <>
      {lines.map(({ kind, amountTetri }) => (
        <AmountLine key={kind} label={t(`orders.charges.${kind}`)} amountTetri={amountTetri} />
      ))}
      {lines.length !== 1 && (
        <AmountLine isStrong label={t('orders.total')} amountTetri={order.totalTetri} />
      )}
    </>
  );
}

export function TransferLine({ transfer, action }: { transfer: Transfer; action?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName } = useFormat();
  const { kind, method, receivedBy, actor, reason, isPending } = transfer;
  return (
    <AmountLine
      label={t(
        kind === 'reversal'
          ? 'orders.reversal'
          : `orders.${kind}.${receivedBy === 'coach' ? receivedBy : method}`,
      )}
      caption={joinDetails(
        isPending ? t('orders.refundPending') : undefined,
        formatDayAndTime(transfer.occurredAt),
        actor ? formatName(actor) : undefined,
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
  const { status, dueTetri, pendingReturns } = order;
  const isOverdue = status === 'completed' || status === 'cancelled';
  if (dueTetri > 0) {
    const label = t(isOverdue ? 'orders.unpaid' : 'orders.due');
    return (
      <AmountLine
        isStrong
        label={label}
        amountTetri={dueTetri}
        color={isOverdue ? 'danger' : undefined}
      />
    );
  }
  return sumReturnsByRoute(pendingReturns).map(({ route, amountTetri }) => (
    <AmountLine
      key={route}
      isStrong
      label={t(`orders.pendingReturn.${route}`)}
      caption={route === 'card' && !isOverdue ? t('orders.refundAfterEnd') : undefined}
      amountTetri={amountTetri}
      color="warning"
    />
  ));
}

/** What was charged, who paid what and how, and what is due or goes back: the same for every role. */
export function OrderLines({
  order,
  renderTransferAction,
}: {
  order: Order;
  renderTransferAction?: (transfer: Transfer) => ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Stack gap={8} role="group" aria-label={t('orders.title')}>
      <ChargeLines order={order} />
      {order.transfers.map((transfer) => (
        <TransferLine
          key={transfer.id}
          transfer={transfer}
          action={renderTransferAction?.(transfer)}
        />
      ))}
      <BalanceLines order={order} />
    </Stack>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0, minWidth: 68, textAlign: 'right' } });
