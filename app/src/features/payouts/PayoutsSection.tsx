import type { Payout } from '@padel/core/contract/moderation.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { useApiList } from '../../api/useApiList';
import { buildPresetPeriods, PeriodField } from '../../components/PeriodField';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Card, Row } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

const PRESETS = ['thisMonth', 'lastMonth', 'last7Days'] as const;

function PayoutCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { formatName, formatPrice } = useFormat();
  const { kind, paidTetri, refundedTetri, owedTetri } = payout;
  return (
    <Card gap={4}>
      <Row>
        <Text variant="bodyStrong" isFlexible>
          {formatName(payout)}
        </Text>
        <Text variant="heading" color={owedTetri < 0 ? 'danger' : 'text'}>
          {formatPrice(owedTetri)}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {joinDetails(
          t(kind === 'club' ? 'common.club' : 'coaches.coach'),
          refundedTetri > 0 && t('moderation.payouts.breakdown', { paidTetri, refundedTetri }),
        )}
      </Text>
    </Card>
  );
}

function TotalCard({ payouts }: { payouts: readonly Payout[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Card gap={2}>
      <Text color="textMuted">{t('moderation.payouts.total')}</Text>
      <Text variant="title">
        {formatPrice(payouts.reduce((totalTetri, { owedTetri }) => totalTetri + owedTetri, 0))}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('moderation.payouts.hint')}
      </Text>
    </Card>
  );
}

export function PayoutsSection() {
  const { t } = useTranslation();
  const today = useToday();
  const [period = buildPresetPeriods(today).thisMonth, setPeriod] = useState<Period>();
  const query = useApiList('GET /admin/payouts', { query: period }, { shouldLoadAll: true });
  const payouts = query.data?.items ?? [];
  return (
    <ConsoleScreen title={t('moderation.payouts.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <PeriodField presets={PRESETS} value={period} onChange={setPeriod} />
            {payouts.length > 0 && <TotalCard payouts={payouts} />}
          </>
        }
        renderItem={(payout) => <PayoutCard payout={payout} />}
        emptyState={<EmptyState icon={Wallet} title={t('moderation.payouts.empty')} />}
      />
    </ConsoleScreen>
  );
}
