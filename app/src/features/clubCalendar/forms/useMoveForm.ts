import type {
  BookingEntry,
  ClubBookingDetails,
} from '@padel/core/contract/clubCalendarBookings.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { useState } from 'react';
import { useEditForm } from '../../../api/useEditForm';
import type { Cell } from '../grid/gridLayout';
import { describeConfirmation } from '../series/describeConfirmation';
import { useStaffQuote } from './useStaffQuote';

const INITIAL_ADDED_MINUTES = { extend: GRID_STEP_MINUTES, shorten: -GRID_STEP_MINUTES };

/** `extend` and `shorten` change only the duration. */
export type MoveMode = 'move' | keyof typeof INITIAL_ADDED_MINUTES;

export type MoveRequest = {
  /** Comes from a mounted query. `date` is its business date. */
  booking: BookingEntry & { date: string };
  mode: MoveMode;
  /** Where the booking was dropped. */
  target?: Cell;
};

/** Only the saved start has `startsAt`. The quote resolves any other. */
type Start = Omit<Cell, 'courtId'> & { startsAt?: string };
type Values = { courtId: string; start: Start; durationMinutes: number };
type Body = Omit<Values, 'start'> & { startsAt: string | undefined };

function getInitialChange(saved: Values, { mode, target }: MoveRequest): Partial<Values> {
  if (mode !== 'move')
    return { durationMinutes: saved.durationMinutes + INITIAL_ADDED_MINUTES[mode] };
  if (!target) return {};
  const { courtId, ...start } = target;
  return {
    ...(courtId !== saved.courtId && { courtId }),
    ...(start.startMinute !== saved.start.startMinute && { start }),
  };
}

/** An edit of a booking's court, start and duration, with its live quote. */
export function useMoveForm(
  clubId: string,
  request: MoveRequest,
  onSuccess: (booking: ClubBookingDetails) => void,
) {
  const { id: bookingId, courtId, date, startsAt, endsAt, priceTetri } = request.booking;
  const [scope, setScope] = useState<SeriesScope>('single');
  const [typedPriceTetri, setTypedPriceTetri] = useState<number>();
  const savedValues: Values = {
    courtId,
    start: { date, startMinute: getBusinessMinute(date, startsAt), startsAt },
    durationMinutes: (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS,
  };
  const form = useEditForm('PATCH /clubs/:clubId/bookings/:bookingId', savedValues, {
    initialChange: getInitialChange(savedValues, request),
    toBody: ({ start, ...values }): Body => ({
      ...values,
      startsAt: start.startsAt ?? quote.span?.startsAt,
    }),
    onSuccess,
  });

  const slot = { ...form.values, ...form.values.start };
  const addedMinutes = slot.durationMinutes - savedValues.durationMinutes;
  const extensionPriceTetri = addedMinutes > 0 ? typedPriceTetri : undefined;
  const totalTetri =
    extensionPriceTetri === undefined ? undefined : priceTetri + extensionPriceTetri;
  const quote = useStaffQuote(clubId, {
    ...slot,
    movedBookingId: bookingId,
    ...(scope === 'single' ? { priceTetri: totalTetri } : { scope, extensionPriceTetri }),
  });

  async function saveMove() {
    const body = { scope, extensionPriceTetri, skippedDates: quote.conflictDates };
    if (quote.span)
      await form.saveChanges({ params: { clubId, bookingId }, body }, describeConfirmation(scope));
  }
  return {
    form,
    quote,
    slot,
    addedMinutes,
    isUnchanged:
      addedMinutes === 0 && slot.courtId === courtId && quote.span?.startsAt === startsAt,
    scopeField: { value: scope, onChange: setScope },
    priceField: { value: typedPriceTetri, onChange: setTypedPriceTetri },
    changeCell: ({ courtId: newCourtId, ...start }: Partial<Cell>) =>
      form.updateValues(
        newCourtId
          ? { courtId: newCourtId }
          : { start: { date: slot.date, startMinute: slot.startMinute, ...start } },
      ),
    saveMove,
  };
}
