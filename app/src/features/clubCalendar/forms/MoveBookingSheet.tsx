import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { describeCalendarEntry } from '../../../components/calendarEntryText';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import type { Cell } from '../grid/gridLayout';
import { DurationField, SlotFields } from './SlotFields';
import { useStaffQuote } from './useStaffQuote';

type MoveBookingSheetProps = {
  day: CalendarDay;
  booking: BookingEntry;
  /** `extend` shows only the duration, and starts half an hour longer. */
  mode: 'move' | 'extend';
  target: Cell;
  onClose: () => void;
};

export function MoveBookingSheet({ day, booking, mode, target, onClose }: MoveBookingSheetProps) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const currentMinutes = (Date.parse(booking.endsAt) - Date.parse(booking.startsAt)) / MINUTE_MS;
  const initialValues = {
    ...target,
    durationMinutes: currentMinutes + (mode === 'extend' ? GRID_STEP_MINUTES : 0),
    priceTetri: undefined as number | undefined,
  };
  const form = useForm('PATCH /clubs/:clubId/bookings/:bookingId', initialValues, {
    onSuccess: ({ date }) => {
      onClose();
      if (date !== day.date) updateParams({ date });
    },
  });
  const quote = useStaffQuote(day.clubId, { ...form.values, movedBookingId: booking.id });
  const { first, priceTetri = booking.priceTetri } = quote;
  const court = day.courts.find(({ id }) => id === booking.courtId);

  const label = first
    ? joinDetails(
        t(`calendar.${mode}.submit`, { timeRange: formatTimeRange(first) }),
        priceTetri !== booking.priceTetri && formatPrice(priceTetri),
      )
    : t(`calendar.${mode}.title`);
  const params = { clubId: day.clubId, bookingId: booking.id };
  const footer = (
    <PrimaryAction
      label={label}
      disabledReason={quote.refusal}
      isPending={form.isPending || quote.isLoading}
      error={form.error ?? quote.error}
      onPress={() =>
        first && form.submitForm({ params, body: { ...form.values, startsAt: first.startsAt } })
      }
    />
  );
  return (
    <Sheet
      title={t(`calendar.${mode}.title`)}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <Text color="textMuted">
        {joinDetails(
          describeCalendarEntry(t, booking).title,
          court?.name,
          formatDay(booking.startsAt),
          formatTimeRange(booking),
          formatPrice(booking.priceTetri),
        )}
      </Text>
      {mode === 'move' && (
        <SlotFields
          courts={day.courts.filter(({ sport }) => sport === (court?.sport ?? sport))}
          value={form.values}
          onChange={form.updateValues}
          courtError={form.bindField('courtId').error}
        />
      )}
      <FieldPair>
        <DurationField {...form.bindField('durationMinutes')} />
        <MoneyField
          {...form.bindField('priceTetri')}
          label={t('common.price')}
          placeholderTetri={quote.listPriceTetri}
        />
      </FieldPair>
      <Text variant="caption" color="textMuted">
        {t(`calendar.${mode}.hint`)}
      </Text>
    </Sheet>
  );
}
