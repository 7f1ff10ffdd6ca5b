import type { CurrentShift } from '@padel/core/contract/shifts.ts';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListQuery, useApiList } from '../../api/useApiList';
import { useClubPermissions } from '../../api/useClubPermissions';
import { useOrder } from '../../api/useOrder';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { confirmDiscard } from '../../state/overlays';
import { Notice } from '../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row } from '../../ui/layout/Layout';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { OrderPanel } from '../orders/desk/OrderPanel';
import { CashColumn, useHasCashColumn } from './CashColumn';
import { ClosedShiftsButton } from './ClosedShiftsButton';
import { ClosedShiftView } from './ClosedShiftView';
import { ClosingAction, ClosingFields } from './ClosingFields';
import { PendingReturns } from './PendingReturns';
import { ShiftFigures } from './ShiftFigures';
import { ShiftLines } from './ShiftLines';
import { useClosingForm } from './useClosingForm';
import { buildShiftQuery } from './useShiftLines';

function HandoverNotice({ previousClosing }: Pick<CurrentShift, 'previousClosing'>) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  if (!previousClosing) return <Notice message={t('shifts.firstShift')} />;
  const { note, closerName: displayName } = previousClosing;
  if (!note) return null;
  return (
    <Notice
      icon={StickyNote}
      title={t('shifts.previousNote', { name: formatName({ displayName }) })}
      message={note}
    />
  );
}

type CurrentShiftViewProps = {
  clubId: string;
  shift: CurrentShift;
  query: ListQuery<CurrentShift>;
  onSelectShift: (shiftId: string) => void;
};

function CurrentShiftView({ clubId, shift, query, onSelectShift }: CurrentShiftViewProps) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const hasCashColumn = useHasCashColumn();
  const closing = useClosingForm(clubId, shift);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [orderId, setOrderId] = useState<string>();
  const orderQuery = useOrder(orderId, clubId);
  const closingFrame = {
    title: t('shifts.close'),
    footer: <ClosingAction closing={closing} />,
    children: <ClosingFields closing={closing} />,
  };

  async function selectShift(shiftId: string) {
    if (!closing.form.isDirty || (await confirmDiscard())) onSelectShift(shiftId);
  }
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen
        title={t('shifts.title')}
        actions={
          hasPermission('reviewShifts') && (
            <ClosedShiftsButton clubId={clubId} onSelect={selectShift} />
          )
        }
        footer={
          !hasCashColumn && (
            <PrimaryAction label={t('shifts.close')} onPress={() => setIsSheetOpen(true)} />
          )
        }
        isFullWidth={useIsWide()}
      >
        <Text color="textMuted">{t('shifts.since', { timestamp: shift.openedAt })}</Text>
        <ShiftFigures methodTotals={shift.methodTotals} />
        <HandoverNotice previousClosing={shift.previousClosing} />
        <PendingReturns clubId={clubId} onOpenOrder={setOrderId} />
        <ShiftLines clubId={clubId} query={query} onOpenOrder={setOrderId} />
      </ConsoleScreen>
      {orderId ? (
        <OrderPanel
          key={orderId}
          clubId={clubId}
          query={orderQuery}
          onClose={() => setOrderId(undefined)}
        />
      ) : null}
      {hasCashColumn && !orderId && <CashColumn {...closingFrame} />}
      {!hasCashColumn && isSheetOpen && (
        <Sheet {...closingFrame} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

export function ShiftSection({ clubId }: ScreenProps<'ClubConsole'>) {
  const { t } = useTranslation();
  const [shiftId, setShiftId] = useState<string>();
  const query = useApiList('GET /clubs/:clubId/shifts/current', {
    params: { clubId },
    query: buildShiftQuery(),
  });
  const shift = query.data;
  if (shiftId)
    return (
      <ClosedShiftView clubId={clubId} shiftId={shiftId} onBack={() => setShiftId(undefined)} />
    );
  if (!shift) {
    return (
      <ConsoleScreen title={t('shifts.title')}>
        <QueryPlaceholder query={query} />
      </ConsoleScreen>
    );
  }
  return (
    <CurrentShiftView
      key={shift.shiftNumber}
      clubId={clubId}
      shift={shift}
      query={query}
      onSelectShift={setShiftId}
    />
  );
}
