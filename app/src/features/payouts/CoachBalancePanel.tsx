import type {
  CoachBalance,
  CoachBalanceDetails,
  CoachBalanceLine,
} from '@padel/core/contract/payouts.ts';
import type { Payee } from '@padel/core/domain/billing/ledger.ts';
import { isSettled } from '@padel/core/domain/billing/settlements.ts';
import { formatPayeeName } from '@padel/core/i18n/payouts.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section, Stack } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { SidePanel } from '../../ui/layout/SidePanel';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { BalanceBreakdown, BalanceCard } from './BalanceCard';
import { getBalanceStatus } from './balanceStatus';
import { LedgerLineRow } from './LedgerLineRow';
import { SettlementSheet } from './SettlementSheet';

/** The names of a line that raises the balance, and of one that lowers it. */
const LINE_NAMES = {
  payment: ['paidAtClub', 'paidToCoach'],
  return: ['returnedByCoach', 'returnedByClub'],
  settlement: ['coachPaid', 'clubPaid'],
} as const;

function getLineName({ kind, amountTetri }: CoachBalanceLine) {
  if (kind === 'reversal' || kind === 'opening') return kind;
  return amountTetri === 0 ? 'offset' : LINE_NAMES[kind][amountTetri > 0 ? 0 : 1];
}

function BalanceDetails({ balance, isStaff }: { balance: CoachBalanceDetails; isStaff: boolean }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const describeMethod = ({ kind, amountTetri, method }: CoachBalanceLine) =>
    kind === 'settlement' && amountTetri !== 0 ? t(`clubReport.methods.${method}`) : null;
  return (
    <>
      <BalanceCard
        title={t(`settlements.statuses.${getBalanceStatus(balance)}`)}
        amountTetri={Math.abs(balance.balanceTetri)}
        hint={t('settlements.hint')}
      >
        <BalanceBreakdown>
          <DetailRow
            label={t('settlements.heldByClub')}
            value={formatPrice(balance.heldByClubTetri)}
          />
          <DetailRow
            label={t('settlements.heldByCoach')}
            value={formatPrice(balance.heldByCoachTetri)}
          />
        </BalanceBreakdown>
      </BalanceCard>
      <Section title={t('statement.lines')}>
        <Text variant="caption" color="textMuted">
          {t('settlements.signHint')}
        </Text>
        <Stack role="list" tabIndex={0} gap={0}>
          {balance.items.map((line) => (
            <LedgerLineRow
              key={line.id}
              line={line}
              label={t(`settlements.lines.${getLineName(line)}`)}
              detail={describeMethod(line)}
              reversalParams={
                isStaff ? { clubId: balance.club.id, coachId: balance.coach.id } : undefined
              }
            />
          ))}
        </Stack>
      </Section>
    </>
  );
}

function SettlementAction({ balance }: { balance: CoachBalance }) {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);
  return (
    <>
      <PrimaryAction
        label={t('settlements.record')}
        disabledReason={isSettled(balance) ? t('errors.nothing_to_settle') : undefined}
        onPress={() => setIsRecording(true)}
      />
      {isRecording && <SettlementSheet balance={balance} onClose={() => setIsRecording(false)} />}
    </>
  );
}

type CoachBalancePanelProps = {
  viewer: Payee;
  parties: Pick<CoachBalance, 'club' | 'coach'>;
  onClose: () => void;
};

export function CoachBalancePanel({
  viewer,
  parties: { club, coach },
  onClose,
}: CoachBalancePanelProps) {
  const { t } = useTranslation();
  const isStaff = viewer === 'club';
  const params = { clubId: club.id, coachId: coach.id };
  const query = useApiList(
    isStaff ? 'GET /clubs/:clubId/coach-balances/:coachId' : 'GET /me/coach/club-balances/:clubId',
    { params },
  );
  return (
    <SidePanel
      title={formatPayeeName(t, isStaff ? coach : club)}
      onClose={onClose}
      footer={isStaff && query.data && <SettlementAction balance={query.data} />}
    >
      {!isStaff && <Notice message={t('settlements.coachHint')} />}
      <QueryView query={query} cardCount={2}>
        {(balance) => <BalanceDetails balance={balance} isStaff={isStaff} />}
      </QueryView>
      <ShowMoreButton query={query} />
    </SidePanel>
  );
}
