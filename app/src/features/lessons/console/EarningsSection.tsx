import type { MonthlyEarnings } from '@padel/core/contract/lessons.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { QueryView } from '../../../ui/feedback/QueryView';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Card } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Heading, Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

const MONTHS_PER_PAGE = 3;
const AMOUNT_NAMES = ['cardTetri', 'cashTetri', 'unpaidTetri'] as const;

function MonthCard({ earnings }: { earnings: MonthlyEarnings }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const { month, totalTetri, lessonCount, cashCourtTetri } = earnings;
  return (
    <Card gap={4}>
      <Heading>{formatDate(month, 'monthYear')}</Heading>
      <Text variant="largeTitle">{formatPrice(totalTetri)}</Text>
      <DetailRow label={t('coachConsole.earnings.lessonCount')} value={String(lessonCount)} />
      {AMOUNT_NAMES.filter((name) => earnings[name] > 0).map((name) => (
        <DetailRow
          key={name}
          label={t(`coachConsole.earnings.${name}`)}
          value={formatPrice(earnings[name])}
        />
      ))}
      {cashCourtTetri > 0 && (
        <Text variant="caption" color="textMuted">
          {t('coachConsole.earnings.courtFees', { cashCourtTetri })}
        </Text>
      )}
    </Card>
  );
}

export function EarningsSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /me/coach/earnings', { query: { limit: MONTHS_PER_PAGE } });
  return (
    <ConsoleScreen title={t('coachConsole.earnings.title')}>
      <Text variant="caption" color="textMuted">
        {t('coachConsole.earnings.hint')}
      </Text>
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((earnings) => <MonthCard key={earnings.month} earnings={earnings} />)
          ) : (
            <EmptyState icon={Wallet} title={t('coachConsole.earnings.empty')} />
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </ConsoleScreen>
  );
}
