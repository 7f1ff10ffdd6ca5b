import type { LedgerLine } from '@padel/core/contract/payouts.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { ReversalButton, ReversalSheet } from '../orders/desk/ReversalSheet';

type LineProps = { line: LedgerLine; label: string; detail?: string | null };

function LineContent({ line, label, detail }: LineProps) {
  const { t } = useTranslation();
  const { formatShortDay, formatPriceChange } = useFormat();
  const { order, occurredAt, amountTetri } = line;
  const formatDateAndTime = (timestamp: string) =>
    `${formatShortDay(timestamp)}, ${formatTime(timestamp)}`;
  return (
    <Stack gap={2}>
      <Row align="flex-start">
        <Text isFlexible>{label}</Text>
        <Text variant="bodyStrong">{formatPriceChange(amountTetri)}</Text>
      </Row>
      <Row align="flex-start">
        <Text variant="caption" color="textMuted" isFlexible selectable>
          {order
            ? joinDetails(
                t(`statement.orderKinds.${order.kind}`),
                formatDateAndTime(order.startsAt),
              )
            : joinDetails(detail, line.reason)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateAndTime(occurredAt)}
        </Text>
      </Row>
    </Stack>
  );
}

/** The payee of a payout, or the parties of a settlement. */
type ReversalParams = { payeeId: string } | { clubId: string; coachId: string };

type LineReversalSheetProps = {
  params: ReversalParams & { transferId: string };
  line: ReactNode;
  onClose: () => void;
};

function LineReversalSheet({ params, line, onClose }: LineReversalSheetProps) {
  const formArguments = [{ reason: '' as string }, { onSuccess: onClose }] as const;
  const payoutForm = useForm(
    'PUT /admin/payees/:payeeId/payouts/:transferId/reversal',
    ...formArguments,
  );
  const settlementForm = useForm(
    'PUT /clubs/:clubId/coach-balances/:coachId/settlements/:transferId/reversal',
    ...formArguments,
  );
  const isPayout = 'payeeId' in params;
  const form = isPayout ? payoutForm : settlementForm;
  const reverseLine = () =>
    isPayout
      ? payoutForm.submitForm({ params, body: form.values })
      : settlementForm.submitForm({ params, body: form.values });
  return (
    <ReversalSheet
      form={form}
      line={line}
      reasonField={form.bindField('reason')}
      reasonNames={['wrongAmount', isPayout ? 'wrongReference' : 'wrongMethod', 'wrongPayee']}
      onSubmit={reverseLine}
      onClose={onClose}
    />
  );
}

/** A viewer who may reverse a payout or a settlement passes `reversalParams`. */
export function LedgerLineRow({
  reversalParams,
  ...props
}: LineProps & { reversalParams?: ReversalParams }) {
  const styles = useStyles();
  const [isReversing, setIsReversing] = useState(false);
  const { reversibleTransferId: transferId, amountTetri } = props.line;
  const params = reversalParams && transferId !== null && { ...reversalParams, transferId };
  const content = <LineContent {...props} />;
  return (
    <Row role="listitem" gap={4} style={styles.line}>
      <Stack isFlexible>{content}</Stack>
      {params && <ReversalButton amountTetri={amountTetri} onPress={() => setIsReversing(true)} />}
      {params && isReversing && (
        <LineReversalSheet params={params} line={content} onClose={() => setIsReversing(false)} />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  line: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
}));
