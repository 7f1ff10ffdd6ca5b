import type { FailingRefund } from '@padel/core/contract/moderation.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { showToast } from '../../state/overlays';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Card, Row } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

function RefundCard({ refund }: { refund: FailingRefund }) {
  const { t } = useTranslation();
  const { formatName, formatPrice } = useFormat();
  const attempt = useApiMutation('POST /admin/failing-refunds/:paymentId/attempts', {
    onSuccess: ({ isCompleted }) =>
      showToast(t(isCompleted ? 'failingRefunds.completed' : 'failingRefunds.incomplete')),
  });
  return (
    <Card gap={8}>
      <Row>
        <Text variant="bodyStrong" isFlexible>
          {formatName(refund.payer)}
        </Text>
        <Text variant="heading">{formatPrice(refund.amountTetri)}</Text>
      </Row>
      <Badge tone="danger" label={t(`failingRefunds.failures.${refund.lastFailure}`)} />
      <DetailRow
        label={t('failingRefunds.since')}
        value={t('common.dateAndTime', { timestamp: refund.createdAt })}
      />
      <DetailRow label={t('failingRefunds.failureCount')} value={String(refund.failureCount)} />
      <Text variant="caption" color="textMuted" selectable>
        {t('failingRefunds.bankId', { id: refund.providerPaymentId })}
      </Text>
      <Button
        label={t('failingRefunds.retry')}
        isPending={attempt.isPending}
        onPress={() => attempt.sendRequest({ params: { paymentId: refund.id } })}
      />
    </Card>
  );
}

export function RefundsSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /admin/failing-refunds', {});
  return (
    <ConsoleScreen title={t('failingRefunds.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(refund) => <RefundCard refund={refund} />}
        emptyState={
          <EmptyState
            icon={Undo2}
            title={t('failingRefunds.empty')}
            message={t('failingRefunds.emptyHint')}
          />
        }
      />
    </ConsoleScreen>
  );
}
