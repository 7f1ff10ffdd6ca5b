import type { Statement } from '@padel/core/contract/payouts.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { DetailRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { BalanceBreakdown, BalanceCard } from './BalanceCard';
import { type StatementSource, useStatement } from './statementRequests';

type StatementTotalsProps = {
  statement: Statement;
  period: Period;
  action: ReactNode;
  isStretched?: boolean;
};

/** The current payout balance, and how `period` changed it. */
export function StatementTotals({ statement, period, action, isStretched }: StatementTotalsProps) {
  const { t } = useTranslation();
  const { formatPrice, formatPriceChange } = useFormat();
  const { payee, balanceTetri, closingTetri } = statement;
  return (
    <BalanceCard
      title={t('statement.balance')}
      amountTetri={balanceTetri}
      isStretched={isStretched}
      hint={t(`statement.balanceHints.${balanceTetri < 0 ? 'negative' : payee.kind}`)}
    >
      <BalanceBreakdown>
        <DetailRow
          label={t('statement.balanceOn', { date: addDays(period.firstDate, -1) })}
          value={formatPrice(statement.openingTetri)}
        />
        <DetailRow label={t('statement.paid')} value={formatPriceChange(statement.paidTetri)} />
        <DetailRow
          label={t('statement.refunded')}
          value={formatPriceChange(-statement.refundedTetri)}
        />
        <DetailRow label={t('payouts.title')} value={formatPriceChange(-statement.paidOutTetri)} />
        {closingTetri !== balanceTetri && (
          <DetailRow
            label={t('statement.balanceOn', { date: period.lastDate })}
            value={formatPrice(closingTetri)}
          />
        )}
      </BalanceBreakdown>
      {action}
    </BalanceCard>
  );
}

type StatementCardProps = {
  source: StatementSource;
  period: Period;
  isStretched?: boolean;
  onOpen: () => void;
};

export function StatementCard({ source, period, isStretched, onOpen }: StatementCardProps) {
  const { t } = useTranslation();
  const query = useStatement(source, period);
  return (
    <QueryView query={query} cardCount={1}>
      {(statement) => (
        <StatementTotals
          statement={statement}
          period={period}
          isStretched={isStretched}
          action={<Button icon={FileText} label={t('statement.open')} onPress={onOpen} />}
        />
      )}
    </QueryView>
  );
}
