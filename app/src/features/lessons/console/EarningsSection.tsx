import type { MonthlyEarnings } from '@padel/core/contract/lessons.ts';
import type { CoachBalance } from '@padel/core/contract/payouts.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../api/account';
import { useApiList } from '../../../api/useApiList';
import { buildPresetPeriods } from '../../../components/fields/PeriodField';
import { QueryView } from '../../../ui/feedback/QueryView';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Card, Row, Section } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Heading, Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import type { CoachSectionProps } from '../../coaches/console/CoachSectionProps';
import { CoachBalanceList } from '../../payouts/CoachBalanceList';
import { CoachBalancePanel } from '../../payouts/CoachBalancePanel';
import { StatementCard } from '../../payouts/StatementCard';
import { StatementPanel } from '../../payouts/StatementPanel';

const MONTHS_PER_PAGE = 3;
const COUNT_NAMES = ['lessonCount', 'enrollmentCount'] as const;
const AMOUNT_NAMES = [
  'cardTetri',
  'cashTetri',
  'unpaidTetri',
  'classCourtTetri',
  'classCourtDueTetri',
] as const;

function MonthCard({ earnings }: { earnings: MonthlyEarnings }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const { month, totalTetri } = earnings;
  return (
    <Card gap={4}>
      <Heading>{formatDate(month, 'monthYear')}</Heading>
      <Text variant="largeTitle">{formatPrice(totalTetri)}</Text>
      {COUNT_NAMES.filter((name) => earnings[name] > 0).map((name) => (
        <DetailRow
          key={name}
          label={t(`coachConsole.earnings.${name}`)}
          value={String(earnings[name])}
        />
      ))}
      {AMOUNT_NAMES.filter((name) => earnings[name] > 0).map((name) => (
        <DetailRow
          key={name}
          label={t(`coachConsole.earnings.${name}`)}
          value={formatPrice(earnings[name])}
        />
      ))}
    </Card>
  );
}

export function EarningsSection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const query = useApiList('GET /me/coach/earnings', { query: { limit: MONTHS_PER_PAGE } });
  const [panel, setPanel] = useState<'statement' | CoachBalance>();
  const closePanel = () => setPanel(undefined);
  const source = { viewer: 'coach', payeeId: coach.id } as const;
  const period = buildPresetPeriods(useToday()).last30Days;
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen title={t('coachConsole.earnings.title')}>
        <StatementCard source={source} period={period} onOpen={() => setPanel('statement')} />
        <CoachBalanceList onSelect={setPanel} />
        <Section title={t('coachConsole.earnings.byMonth')}>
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
        </Section>
      </ConsoleScreen>
      {panel === 'statement' ? (
        <StatementPanel source={source} initialPeriod={period} onClose={closePanel} />
      ) : (
        panel && <CoachBalancePanel viewer="coach" parties={panel} onClose={closePanel} />
      )}
    </Row>
  );
}
