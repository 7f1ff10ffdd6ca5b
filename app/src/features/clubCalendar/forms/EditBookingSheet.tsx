import type { ClubBookingDetails } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Order } from '@padel/core/contract/orders.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedValues } from '../../../api/pickChangedValues';
import { useForm } from '../../../api/useForm';
import { Button } from '../../../ui/Button';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import {
  CustomerFields,
  EMPTY_CUSTOMER_VALUES,
  toCustomerChoice,
} from '../../customers/CustomerFields';

type EditBookingSheetProps = { booking: ClubBookingDetails; order: Order; onClose: () => void };

export function EditBookingSheet({ booking, order, onClose }: EditBookingSheetProps) {
  const { t } = useTranslation();
  const [isChangingCustomer, setIsChangingCustomer] = useState(false);
  const [initialValues] = useState({
    ...EMPTY_CUSTOMER_VALUES,
    priceTetri: booking.priceTetri as number | undefined,
    note: booking.note,
  });
  const form = useForm('PATCH /clubs/:clubId/bookings/:bookingId', initialValues, {
    onSuccess: onClose,
  });
  const { clubId } = order;
  const canChangeCustomer =
    order.paidTetri === 0 && !booking.history.some(({ action }) => action === 'bookedInApp');

  function saveBooking() {
    const { priceTetri, note } = form.values;
    return form.submitForm({
      params: { clubId, bookingId: booking.id },
      body: {
        ...pickChangedValues({ priceTetri, note }, initialValues),
        ...(isChangingCustomer && {
          ...toCustomerChoice(form.values),
          customerId: form.values.customerId ?? null,
        }),
      },
    });
  }
  return (
    <FormSheet title={t('calendar.edit')} form={form} onSubmit={saveBooking} onClose={onClose}>
      {isChangingCustomer && <CustomerFields clubId={clubId} form={form} onSubmit={saveBooking} />}
      {canChangeCustomer && !isChangingCustomer && (
        <Button label={t('calendar.changeCustomer')} onPress={() => setIsChangingCustomer(true)} />
      )}
      <MoneyField
        {...form.bindField('priceTetri')}
        label={t('common.price')}
        placeholderTetri={booking.priceTetri}
      />
      <TextField {...form.bindField('note')} label={t('calendar.note')} multiline />
    </FormSheet>
  );
}
