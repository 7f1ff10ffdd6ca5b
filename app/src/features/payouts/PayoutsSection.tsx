import type { PayeeBalance } from '@padel/core/contract/payouts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { formatPayeeName } from '@padel/core/i18n/payouts.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { useApiList } from '../../api/useApiList';
import { buildPresetPeriods } from '../../components/fields/PeriodField';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { BalanceCard } from './BalanceCard';
import { BalanceRow } from './BalanceRow';
import { PayoutSheet } from './PayoutSheet';
import { StatementPanel } from './StatementPanel';

function PayeePanel({ payee, onClose }: { payee: PayeeBalance; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isRecording, setIsRecording] = useState(false);
  return (
    <StatementPanel
      title={formatPayeeName(t, payee)}
      source={{ viewer: 'admin', payeeId: payee.id }}
      initialPeriod={buildPresetPeriods(today).last30Days}
      onClose={onClose}
      footer={
        <>
          <PrimaryAction
            label={t('payouts.record')}
            disabledReason={payee.balanceTetri > 0 ? undefined : t('payouts.nothingDue')}
            onPress={() => setIsRecording(true)}
          />
          {isRecording && <PayoutSheet payee={payee} onClose={() => setIsRecording(false)} />}
        </>
      }
    />
  );
}

export function PayoutsSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /admin/payees', {});
  const [payeeId, setPayeeId] = useState<string>();
  const selectedPayee = query.data?.items.find(({ id }) => id === payeeId);
  const describePayee = ({ kind, lastPayoutDate: date }: PayeeBalance) =>
    joinDetails(
      t(kind === 'club' ? 'common.club' : 'coaches.coach'),
      date && t('payouts.lastPayout', { date }),
    );
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen title={t('payouts.title')}>
        <QueryView query={query}>
          {({ items, totalTetri }) =>
            items.length > 0 ? (
              <>
                <BalanceCard
                  title={t('payouts.total')}
                  amountTetri={totalTetri}
                  hint={t('payouts.totalHint')}
                />
                <ListCard>
                  {items.map((payee) => (
                    <BalanceRow
                      key={payee.id}
                      payee={payee}
                      description={describePayee(payee)}
                      amountTetri={payee.balanceTetri}
                      onPress={() => setPayeeId(payee.id)}
                    />
                  ))}
                </ListCard>
              </>
            ) : (
              <EmptyState
                icon={Wallet}
                title={t('payouts.empty')}
                message={t('payouts.emptyHint')}
              />
            )
          }
        </QueryView>
        <ShowMoreButton query={query} />
      </ConsoleScreen>
      {selectedPayee && <PayeePanel payee={selectedPayee} onClose={() => setPayeeId(undefined)} />}
    </Row>
  );
}
