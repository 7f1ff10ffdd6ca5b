import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { MAX_STAFF_BOOKING_MINUTES } from '@padel/core/domain/staffBookings.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { MoveBookingSheet } from '../forms/MoveBookingSheet';
import type { MoveMode } from '../forms/useMoveForm';

/** Move, Extend and Shorten. */
export function RescheduleButtons({
  day,
  booking,
}: {
  day: CalendarDay;
  booking: ClubBookingDetails;
}) {
  const { t } = useTranslation();
  const [openMode, setOpenMode] = useState<MoveMode>();
  const { durationMinutes } = booking;
  const renderButton = (mode: MoveMode) => (
    <Button label={t(`calendar.${mode}.title`)} onPress={() => setOpenMode(mode)} />
  );
  return (
    <>
      <ButtonRow>
        {renderButton('move')}
        {durationMinutes < MAX_STAFF_BOOKING_MINUTES && renderButton('extend')}
        {durationMinutes > GRID_STEP_MINUTES && renderButton('shorten')}
      </ButtonRow>
      {openMode && (
        <MoveBookingSheet
          day={day}
          booking={booking}
          mode={openMode}
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </>
  );
}
