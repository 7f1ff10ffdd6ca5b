import type { ActivityItem } from '@padel/core/contract/activity.ts';
import { isSaleKind } from '@padel/core/domain/orders.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { QueryView } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row, Stack } from '../../ui/layout/Layout';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { useIsWide } from '../../ui/theme';
import { ActivityButton } from '../activity/ActivityButton';
import { ActivityColumn } from '../activity/ActivityColumn';
import { SellButton } from '../products/sell/SellButton';
import { CalendarActions } from './CalendarActions';
import { DayNavigator } from './DayNavigator';
import { EntryDetails } from './details/EntryDetails';
import { CalendarForm, type FormRequest } from './forms/CalendarForm';
import { DayGrid } from './grid/DayGrid';
import { NoCalendarState } from './NoCalendarState';
import { useDateRollover } from './useDateRollover';
import { useRequestedBooking } from './useRequestedBooking';
import { useSelection } from './useSelection';

/** From these widths on, the activity fits beside the grid. */
const ACTIVITY_MIN_WINDOW_WIDTHS = { withoutPanel: 1200, withPanel: 1440 };

type Params = ScreenProps<'ClubConsole'>;

export function CalendarSection({ clubId, date, bookingId, newBookingCustomerId }: Params) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const updateParams = useParamsUpdater<Params>();
  const [selection, selectEntry] = useSelection(bookingId);
  const [formRequest, setFormRequest] = useState<FormRequest>();
  useRequestedBooking(clubId, newBookingCustomerId, (customer) =>
    setFormRequest({ name: 'newBooking', customer }),
  );
  const query = useApiQuery('GET /clubs/:clubId/calendar', { params: { clubId }, query: { date } });
  useDateRollover(date, query.data?.currentDate);
  const day =
    query.data?.clubKind === 'managed' && query.data.courts.length > 0 ? query.data : undefined;

  function openOrder({ id, kind, isCancelled, date: orderDate }: ActivityItem['order']) {
    const hasDetails = !isSaleKind(kind) && (kind === 'booking' || !isCancelled);
    updateParams({ date: orderDate === day?.currentDate ? undefined : orderDate });
    selectEntry({ kind: hasDetails ? kind : 'order', id });
  }
  const hasActivityColumn =
    useWindowDimensions().width >=
    ACTIVITY_MIN_WINDOW_WIDTHS[selection ? 'withPanel' : 'withoutPanel'];
  const activityButton = day && !hasActivityColumn && (
    <ActivityButton day={day} onOpenOrder={openOrder} />
  );
  const actions = day && (
    <CalendarActions clubId={clubId} isCompact={Boolean(selection)} onOpenForm={setFormRequest} />
  );
  const dayNavigator = (
    <DayNavigator
      date={date ?? query.data?.date}
      day={day}
      actions={
        isWide && (
          <>
            {activityButton}
            {actions}
          </>
        )
      }
      onChange={(newDate) => updateParams({ date: newDate, bookingId: undefined })}
    />
  );
  const footer = day && !isWide && (
    <Row>
      {activityButton}
      <SellButton clubId={clubId} isIconOnly />
      <Stack isFlexible>
        <PrimaryAction
          icon={Plus}
          label={t('calendar.newBooking')}
          onPress={() => setFormRequest({ name: 'newBooking' })}
        />
      </Stack>
    </Row>
  );
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen
        title={t('calendar.title')}
        header={isWide ? dayNavigator : undefined}
        actions={actions}
        footer={footer}
        isScrollable={false}
        isFullWidth
      >
        {!isWide && dayNavigator}
        {day ? (
          <Row gap={0} align="stretch" isFlexible>
            <DayGrid
              key={day.date}
              day={day}
              selectedId={selection?.id}
              onSelectEntry={selectEntry}
              onSelectCell={(cell) => setFormRequest({ name: 'newBooking', cell })}
              onDropBooking={(booking, target) => setFormRequest({ name: 'move', booking, target })}
            />
            {hasActivityColumn && <ActivityColumn day={day} onOpenOrder={openOrder} />}
          </Row>
        ) : (
          <Stack padding={16}>
            <QueryView query={query}>
              {({ clubKind }) => <NoCalendarState clubId={clubId} clubKind={clubKind} />}
            </QueryView>
          </Stack>
        )}
      </ConsoleScreen>
      {day && selection && (
        <EntryDetails
          key={selection.id}
          day={day}
          selection={selection}
          onClose={() => selectEntry(undefined)}
        />
      )}
      {day && formRequest && (
        <CalendarForm
          day={day}
          request={formRequest}
          onClose={() => setFormRequest(undefined)}
          onCourtBlockCreated={(id) => selectEntry({ kind: 'block', id })}
        />
      )}
    </Row>
  );
}
