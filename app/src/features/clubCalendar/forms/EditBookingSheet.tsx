import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { CustomerFields } from './CustomerFields';

type EditBookingSheetProps = { clubId: string; booking: BookingEntry; onClose: () => void };

export function EditBookingSheet({ clubId, booking, onClose }: EditBookingSheetProps) {
  const { t } = useTranslation();
  const initialValues = {
    customerName: booking.customerName ?? '',
    customerPhone: formatPhone(booking.customerPhone ?? ''),
    priceTetri: booking.priceTetri as number | undefined,
    note: booking.note,
  };
  const form = useForm('PATCH /clubs/:clubId/bookings/:bookingId', initialValues, {
    onSuccess: onClose,
  });
  const hasTypedCustomer = booking.customerId === null;

  function saveBooking() {
    const { customerName, customerPhone, ...details } = form.values;
    const customer = hasTypedCustomer && {
      customerName,
      customerPhone: customerPhone.trim() || null,
    };
    return form.submitForm({
      params: { clubId, bookingId: booking.id },
      body: { ...details, ...customer },
    });
  }
  return (
    <FormSheet title={t('calendar.edit')} form={form} onSubmit={saveBooking} onClose={onClose}>
      {hasTypedCustomer && (
        <CustomerFields
          name={form.bindField('customerName')}
          phone={form.bindField('customerPhone')}
          onSubmit={saveBooking}
        />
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
