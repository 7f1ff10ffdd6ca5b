import type { ClosedShift } from '@padel/core/contract/shifts.ts';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useOrder } from '../../api/useOrder';
import { Notice } from '../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row, Stack } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { OrderPanel } from '../orders/desk/OrderPanel';
import { CashColumn, useHasCashColumn } from './CashColumn';
import { describeCashDifference, ExpectedCashCard } from './CashSummary';
import { ShiftFigures } from './ShiftFigures';
import { ShiftLines } from './ShiftLines';
import { buildShiftQuery } from './useShiftLines';

function ClosingResult({ shift }: { shift: ClosedShift }) {
  const { t } = useTranslation();
  const { formatName, formatPrice } = useFormat();
  const { countedCashTetri, remainingCashTetri, note } = shift;
  return (
    <>
      <ExpectedCashCard shift={shift} />
      <Notice {...describeCashDifference(t, shift)} />
      <Stack gap={8}>
        <DetailRow label={t('shifts.counted')} value={formatPrice(countedCashTetri)} />
        <DetailRow label={t('shifts.left')} value={formatPrice(remainingCashTetri)} />
        <DetailRow
          label={t('shifts.takenOut')}
          value={formatPrice(countedCashTetri - remainingCashTetri)}
        />
        <DetailRow
          label={t('shifts.closedBy')}
          value={formatName({ displayName: shift.closerName })}
        />
      </Stack>
      {note ? <Notice icon={StickyNote} message={note} /> : null}
    </>
  );
}

type ClosedShiftViewProps = { clubId: string; shiftId: string; onBack: () => void };

export function ClosedShiftView({ onBack, ...params }: ClosedShiftViewProps) {
  const { t } = useTranslation();
  const hasCashColumn = useHasCashColumn();
  const [orderId, setOrderId] = useState<string>();
  const orderQuery = useOrder(orderId, params.clubId);
  const query = useApiList('GET /clubs/:clubId/shifts/:shiftId', {
    params,
    query: buildShiftQuery(),
  });
  const shift = query.data;
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen title={t('shifts.closedShift')} onBack={onBack} isFullWidth={useIsWide()}>
        {shift ? (
          <>
            <Text color="textMuted">
              {t('calendar.block.span', { startsAt: shift.openedAt, endsAt: shift.closedAt })}
            </Text>
            {!hasCashColumn && <ClosingResult shift={shift} />}
            <ShiftFigures methodTotals={shift.methodTotals} />
            <ShiftLines {...params} query={query} onOpenOrder={setOrderId} />
          </>
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ConsoleScreen>
      {orderId ? (
        <OrderPanel
          key={orderId}
          clubId={params.clubId}
          query={orderQuery}
          onClose={() => setOrderId(undefined)}
        />
      ) : null}
      {shift && hasCashColumn && !orderId && (
        <CashColumn title={t('calendar.methods.cash')}>
          <ClosingResult shift={shift} />
        </CashColumn>
      )}
    </Row>
  );
}
