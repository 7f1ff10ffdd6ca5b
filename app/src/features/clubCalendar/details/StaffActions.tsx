import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { isMovable } from '@padel/core/domain/staffBookings.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useNow } from '../../../state/serverTime';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { EditBookingSheet } from '../forms/EditBookingSheet';
import { MoveBookingSheet } from '../forms/MoveBookingSheet';
import { CancelBookingButton } from './CancelBookingButton';

export function StaffActions({ day, booking }: { day: CalendarDay; booking: ClubBooking }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [sheetName, setSheetName] = useState<'move' | 'extend' | 'edit'>();
  const noShow = useApiMutation('PUT /clubs/:clubId/bookings/:bookingId/no-show');
  const { clubId } = day;
  const { id: bookingId, courtId, date, startsAt, isNoShow } = booking;
  const isConfirmed = booking.status !== 'held';
  const sheet = { booking, onClose: () => setSheetName(undefined) };
  return (
    <>
      <ButtonRow>
        {isMovable(booking) &&
          (['move', 'extend'] as const).map((name) => (
            <Button
              key={name}
              label={t(`calendar.${name}.title`)}
              onPress={() => setSheetName(name)}
            />
          ))}
        {isConfirmed && <Button label={t('calendar.edit')} onPress={() => setSheetName('edit')} />}
        {isConfirmed && Date.parse(startsAt) <= nowMs && (
          <Button
            label={t(isNoShow ? 'calendar.clearNoShow' : 'calendar.noShow')}
            isPending={noShow.isPending}
            onPress={() =>
              noShow.sendRequest({ params: { clubId, bookingId }, body: { isNoShow: !isNoShow } })
            }
          />
        )}
        <CancelBookingButton clubId={clubId} booking={booking} scope="single" />
        {booking.seriesId && (
          <CancelBookingButton clubId={clubId} booking={booking} scope="following" />
        )}
      </ButtonRow>
      {sheetName === 'edit' && <EditBookingSheet {...sheet} clubId={clubId} />}
      {(sheetName === 'move' || sheetName === 'extend') && (
        <MoveBookingSheet
          {...sheet}
          day={day}
          mode={sheetName}
          target={{ courtId, date, startMinute: getBusinessMinute(date, startsAt) }}
        />
      )}
    </>
  );
}
