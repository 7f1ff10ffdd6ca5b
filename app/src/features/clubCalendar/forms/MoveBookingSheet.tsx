import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedValues } from '../../../api/pickChangedValues';
import { useForm } from '../../../api/useForm';
import { formatEntryTitle } from '../../../components/calendarEntryText';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { DetailRow } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import type { Cell } from '../grid/gridLayout';
import { DurationField, type Slot, SlotFields } from './SlotFields';
import { useStaffQuote } from './useStaffQuote';

const INITIAL_ADDED_MINUTES = { extend: GRID_STEP_MINUTES, shorten: -GRID_STEP_MINUTES };

/** `extend` and `shorten` change only the duration. */
export type MoveMode = 'move' | keyof typeof INITIAL_ADDED_MINUTES;

type MoveBookingSheetProps = {
  day: CalendarDay;
  booking: BookingEntry;
  mode: MoveMode;
  target: Cell;
  onClose: () => void;
};

export function MoveBookingSheet({ day, booking, mode, target, onClose }: MoveBookingSheetProps) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const currentMinutes = (Date.parse(booking.endsAt) - Date.parse(booking.startsAt)) / MINUTE_MS;
  const isMove = mode === 'move';
  // A value that stays undefined follows the booking, which another staff member may change meanwhile.
  const [initialValues] = useState<Partial<Slot> & { extensionPriceTetri?: number }>({
    courtId: undefined,
    durationMinutes: isMove ? undefined : currentMinutes + INITIAL_ADDED_MINUTES[mode],
    extensionPriceTetri: undefined,
  });
  const form = useForm('PATCH /clubs/:clubId/bookings/:bookingId', initialValues, {
    onSuccess: (movedBooking) => {
      onClose();
      if (movedBooking.date !== day.date) updateParams({ date: movedBooking.date });
    },
  });

  const {
    courtId = target.courtId,
    date = target.date,
    startMinute = target.startMinute,
    durationMinutes = currentMinutes,
  } = form.values;
  const slot = { courtId, date, startMinute, durationMinutes };
  const isExtension = durationMinutes > currentMinutes;
  const extensionPriceTetri = isExtension ? form.values.extensionPriceTetri : undefined;
  const quote = useStaffQuote(day.clubId, {
    ...slot,
    priceTetri:
      extensionPriceTetri === undefined ? undefined : booking.priceTetri + extensionPriceTetri,
    movedBookingId: booking.id,
  });
  const { first, listPriceTetri, priceTetri = booking.priceTetri } = quote;

  async function saveBooking() {
    if (!first) return;
    const change = pickChangedValues(
      { courtId, startsAt: first.startsAt, durationMinutes },
      { ...booking, durationMinutes: currentMinutes },
    );
    await form.submitForm({
      params: { clubId: day.clubId, bookingId: booking.id },
      body: { ...change, extensionPriceTetri },
    });
  }
  const title = t(`calendar.${mode}.title`);
  const label = first
    ? joinDetails(
        t(isMove ? 'calendar.move.submit' : 'calendar.extend.submit', {
          timeRange: formatTimeRange(first),
        }),
        priceTetri !== booking.priceTetri && formatPrice(priceTetri),
      )
    : title;
  const footer = (
    <PrimaryAction
      label={label}
      disabledReason={quote.refusal}
      isPending={form.isPending || quote.isLoading}
      error={form.error ?? quote.error}
      onPress={saveBooking}
    />
  );
  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {joinDetails(
          formatEntryTitle(t, booking),
          day.courts.find(({ id }) => id === booking.courtId)?.name,
          formatDay(booking.startsAt),
          formatTimeRange(booking),
          formatPrice(booking.priceTetri),
        )}
      </Text>
      {isMove && (
        <SlotFields
          courts={listSameSportCourts(day, booking.courtId)}
          value={slot}
          onChange={form.updateValues}
          courtError={form.bindField('courtId').error}
        />
      )}
      <DurationField {...form.bindField('durationMinutes')} value={durationMinutes} />
      {isExtension && (
        <MoneyField
          {...form.bindField('extensionPriceTetri')}
          label={t('calendar.extend.price')}
          placeholderTetri={
            listPriceTetri === undefined ? undefined : listPriceTetri - booking.priceTetri
          }
        />
      )}
      {durationMinutes !== currentMinutes && (
        <DetailRow
          label={t('calendar.newTotal')}
          value={quote.priceTetri === undefined ? '–' : formatPrice(quote.priceTetri)}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t(`calendar.${durationMinutes < currentMinutes ? 'shorten' : mode}.hint`)}
      </Text>
    </Sheet>
  );
}

function listSameSportCourts({ courts }: CalendarDay, courtId: string) {
  const court = courts.find(({ id }) => id === courtId);
  return courts.filter(({ sport }) => sport === (court?.sport ?? sport));
}
