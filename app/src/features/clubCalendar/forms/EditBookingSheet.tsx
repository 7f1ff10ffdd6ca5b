import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { SeriesScopeField } from '../../../components/fields/SeriesScopeField';
import { Button } from '../../../ui/Button';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import {
  CustomerFields,
  EMPTY_CUSTOMER_VALUES,
  toCustomerChoice,
} from '../../customers/CustomerFields';
import { describeConfirmation } from '../series/describeConfirmation';

type EditBookingSheetProps = { booking: ClubBookingDetails; order: Order; onClose: () => void };

export function EditBookingSheet({ booking, order, onClose }: EditBookingSheetProps) {
  const { t } = useTranslation();
  const [scope, setScope] = useState<SeriesScope>('single');
  const isSeries = scope === 'following';
  const savedValues = {
    ...EMPTY_CUSTOMER_VALUES,
    /** Null once staff have chosen to give the booking to another customer. */
    keptCustomerId: booking.customerId,
    priceTetri: booking.priceTetri as number | undefined,
    /** The weeks of a series may differ in price, so this field starts empty. */
    weeklyPriceTetri: undefined as number | undefined,
    note: booking.note,
  };
  const form = useEditForm('PATCH /clubs/:clubId/bookings/:bookingId', savedValues, {
    toBody: ({ keptCustomerId, customerId, priceTetri, note }) => ({
      customerId: keptCustomerId ?? customerId ?? null,
      priceTetri: isSeries ? undefined : priceTetri,
      note,
    }),
    onSuccess: onClose,
  });
  const { clubId } = order;
  const isChangingCustomer = form.values.keptCustomerId === null;
  const canChangeCustomer =
    order.paidTetri === 0 && !booking.history.some(({ action }) => action === 'bookedInApp');

  function saveBooking() {
    const body = {
      ...(isSeries && { scope, priceTetri: form.values.weeklyPriceTetri }),
      ...(isChangingCustomer && toCustomerChoice(form.values)),
    };
    const params = { clubId, bookingId: booking.id };
    return form.saveChanges({ params, body }, describeConfirmation(scope));
  }
  return (
    <FormSheet title={t('calendar.edit')} form={form} onSubmit={saveBooking} onClose={onClose}>
      {booking.seriesId && (
        <SeriesScopeField startsAt={booking.startsAt} value={scope} onChange={setScope} />
      )}
      {isChangingCustomer && <CustomerFields clubId={clubId} form={form} onSubmit={saveBooking} />}
      {canChangeCustomer && !isChangingCustomer && (
        <Button
          label={t('calendar.changeCustomer')}
          onPress={() => form.updateValues({ keptCustomerId: null })}
        />
      )}
      {isSeries ? (
        <MoneyField
          {...form.bindField('weeklyPriceTetri')}
          label={t('calendar.series.price')}
          hint={t('series.priceHint')}
        />
      ) : (
        <MoneyField
          {...form.bindField('priceTetri')}
          label={t('common.price')}
          placeholderTetri={booking.priceTetri}
        />
      )}
      <TextField {...form.bindField('note')} label={t('calendar.note')} multiline />
    </FormSheet>
  );
}
