import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { listPayableWeeks } from '@padel/core/domain/weeklySeries.ts';
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { SegmentedControl } from '../../../ui/fields/SegmentedControl';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SeriesSheetProps } from './SeriesSheetProps';
import { WeekCountField } from './WeekCountField';

const INITIAL_VALUES = { weekCount: Infinity, method: 'cash' as DeskPaymentMethod };

/** Takes what is due for the customer's next weeks: by default, for all of them. */
export function SeriesPaymentSheet({ clubId, booking, series, onClose }: SeriesSheetProps) {
  const { t } = useTranslation();
  const form = useForm('POST /clubs/:clubId/bookings/:bookingId/series-payments', INITIAL_VALUES, {
    onSuccess: onClose,
  });
  const { weekCount, method } = form.values;
  const payableWeeks = listPayableWeeks(series.weeks, booking.customerId);
  const weeks = payableWeeks.slice(0, weekCount);
  const amountTetri = sumAmounts(weeks);
  const takePayment = () =>
    form.submitForm({
      params: { clubId, bookingId: booking.id },
      body: { amountTetri, method, expectedDueTetri: sumAmounts(payableWeeks) },
    });
  return (
    <FormSheet
      title={t('series.pay')}
      form={form}
      submitLabel={t(`desk.payment.${method}`, { amountTetri })}
      disabledReason={amountTetri > 0 ? undefined : t('errors.nothing_due')}
      onSubmit={takePayment}
      onClose={onClose}
    >
      <WeekCountField
        {...form.bindField('weekCount')}
        value={weeks.length}
        max={payableWeeks.length}
      />
      <SegmentedControl
        {...form.bindField('method')}
        label={t('desk.method')}
        options={DESK_PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`calendar.methods.${value}`),
        }))}
      />
      <OccurrenceList
        occurrences={weeks.map((week) => ({ ...week, priceTetri: week.dueTetri, conflict: null }))}
      />
    </FormSheet>
  );
}
