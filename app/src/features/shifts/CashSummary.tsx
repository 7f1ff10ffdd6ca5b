import type { Shift } from '@padel/core/contract/shifts.ts';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { BalanceBreakdown, BalanceCard } from '../payouts/BalanceCard';

type CashCount = { expectedCashTetri: number; countedCashTetri: number };

export function describeCashDifference(
  t: TFunction,
  { expectedCashTetri, countedCashTetri }: CashCount,
) {
  const amountTetri = Math.abs(countedCashTetri - expectedCashTetri);
  if (amountTetri === 0)
    return { title: t('shifts.differences.none'), tone: 'success', icon: CircleCheck } as const;
  return countedCashTetri < expectedCashTetri
    ? ({
        title: t('shifts.differences.shortage', { amountTetri }),
        tone: 'danger',
        icon: TriangleAlert,
      } as const)
    : ({
        title: t('shifts.differences.surplus', { amountTetri }),
        tone: 'warning',
        icon: TriangleAlert,
      } as const);
}

export function ExpectedCashCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { formatPrice, formatPriceChange } = useFormat();
  const { receivedTetri = 0, returnedTetri = 0 } =
    shift.methodTotals.find(({ method }) => method === 'cash') ?? {};
  return (
    <BalanceCard title={t('shifts.expected')} amountTetri={shift.expectedCashTetri}>
      <BalanceBreakdown>
        <DetailRow
          label={t(shift.shiftNumber > 1 ? 'shifts.leftByLastShift' : 'shifts.openingCash')}
          value={formatPrice(shift.openingCashTetri)}
        />
        <DetailRow label={t('shifts.cashTaken')} value={formatPriceChange(receivedTetri)} />
        <DetailRow label={t('shifts.cashReturned')} value={formatPriceChange(-returnedTetri)} />
      </BalanceBreakdown>
    </BalanceCard>
  );
}
