import type { FailingRefund } from '@padel/core/contract/payouts.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { PhoneLink } from '../../components/PhoneLink';
import { showToast } from '../../state/overlays';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/layout/ButtonRow';
import { Card, Row } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

type RefundCardProps = { refund: FailingRefund; onClosed: () => void };

function RefundActions({ refund, onClosed }: RefundCardProps) {
  const { t } = useTranslation();
  const { id: paymentId, refundId, amountTetri, isClosable } = refund;
  const attempt = useApiMutation('POST /admin/failing-refunds/:paymentId/attempts', {
    onSuccess: ({ isCompleted }) =>
      showToast(t(isCompleted ? 'failingRefunds.completed' : 'failingRefunds.incomplete')),
  });
  const closure = useApiMutation('PUT /admin/refunds/:refundId/closure', { onSuccess: onClosed });

  function confirmClosure() {
    return closure.sendRequest(
      { params: { refundId } },
      {
        title: t('failingRefunds.closeTitle'),
        message: t('failingRefunds.closeMessage', { amountTetri }),
        confirmLabel: t('failingRefunds.confirmClose'),
        isDestructive: true,
      },
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          variant="subtle"
          label={t('failingRefunds.retry')}
          isPending={attempt.isPending}
          onPress={() => attempt.sendRequest({ params: { paymentId } })}
        />
        <Button
          label={t('failingRefunds.close')}
          isDisabled={!isClosable}
          isPending={closure.isPending}
          onPress={confirmClosure}
        />
      </ButtonRow>
      {!isClosable && (
        <Text variant="caption" color="textMuted">
          {t('failingRefunds.notClosable')}
        </Text>
      )}
    </>
  );
}

export function RefundCard({ refund, onClosed }: RefundCardProps) {
  const { t } = useTranslation();
  const { formatName, formatPrice } = useFormat();
  return (
    <Card gap={8}>
      <Row>
        <Avatar user={refund.payer} />
        <Text variant="bodyStrong" isFlexible>
          {formatName(refund.payer)}
        </Text>
        <Text variant="heading">{formatPrice(refund.amountTetri)}</Text>
      </Row>
      <Badge tone="danger" label={t(`failingRefunds.failures.${refund.lastFailure}`)} />
      {refund.payerPhone ? <PhoneLink phone={refund.payerPhone} /> : null}
      <DetailRow
        label={t('failingRefunds.since')}
        value={t('common.dateAndTime', { timestamp: refund.createdAt })}
      />
      <DetailRow label={t('failingRefunds.failureCount')} value={String(refund.failureCount)} />
      <Text variant="caption" color="textMuted" selectable>
        {t('failingRefunds.bankId', { id: refund.providerPaymentId })}
      </Text>
      {refund.closedBy ? (
        <DetailRow label={t('failingRefunds.closedBy')} value={formatName(refund.closedBy)} />
      ) : (
        <RefundActions refund={refund} onClosed={onClosed} />
      )}
    </Card>
  );
}
