import { joinDetails } from '@padel/core/i18n/format.ts';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { Button, IconButton } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ListCard, ListRow } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { Sheet } from '../../ui/overlays/Sheet';
import { StatusText } from '../../ui/StatusText';
import { useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { describeCashDifference } from './CashSummary';
import { PAGE_SIZE } from './useShiftLines';

type ClosedShiftsProps = { clubId: string; onSelect: (shiftId: string) => unknown };

function ClosedShiftList({ clubId, onSelect }: ClosedShiftsProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName, formatPrice } = useFormat();
  const query = useApiList('GET /clubs/:clubId/shifts', {
    params: { clubId },
    query: { limit: PAGE_SIZE },
  });
  if (query.data?.items.length === 0)
    return <EmptyState icon={Archive} title={t('shifts.noClosedShifts')} />;
  return (
    <QueryView query={query}>
      {({ items }) => (
        <ListCard>
          {items.map((shift) => {
            const { title, tone, icon } = describeCashDifference(t, shift);
            return (
              <ListRow
                key={shift.id}
                label={formatDayAndTime(shift.closedAt)}
                isStrong
                description={joinDetails(
                  formatName({ displayName: shift.closerName }),
                  formatPrice(shift.countedCashTetri),
                )}
                badge={<StatusText label={title} color={tone} icon={icon} />}
                onPress={() => onSelect(shift.id)}
              />
            );
          })}
          <ShowMoreButton query={query} />
        </ListCard>
      )}
    </QueryView>
  );
}

export function ClosedShiftsButton(props: ClosedShiftsProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const button = { icon: Archive, label: t('shifts.closedShifts'), onPress: () => setIsOpen(true) };
  return (
    <>
      {useIsWide() ? <Button {...button} /> : <IconButton {...button} />}
      {isOpen && (
        <Sheet title={button.label} onClose={() => setIsOpen(false)}>
          <ClosedShiftList {...props} />
        </Sheet>
      )}
    </>
  );
}
