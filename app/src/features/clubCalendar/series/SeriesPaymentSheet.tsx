import type { DeskPayment } from '@padel/core/contract/orders.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { listPayableWeeks } from '@padel/core/domain/weeklySeries.ts';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../../api/useCustomer';
import { useForm } from '../../../api/useForm';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { DeskMethodField } from '../../orders/desk/DeskMethodField';
import { listPaymentMethods } from '../../orders/desk/deskTransfers';
import type { SeriesSheetProps } from './SeriesSheetProps';
import { WeekCountField } from './WeekCountField';

const INITIAL_VALUES = { weekCount: Infinity, method: 'cash' as DeskPayment['method'] };

/** Takes what is due for the customer's next weeks: by default, for all of them. */
export function SeriesPaymentSheet({ clubId, booking, series, onClose }: SeriesSheetProps) {
  const { t } = useTranslation();
  const form = useForm('POST /clubs/:clubId/bookings/:bookingId/series-payments', INITIAL_VALUES, {
    onSuccess: onClose,
  });
  const { weekCount, method } = form.values;
  const creditTetri = useCustomer(clubId, booking.customerId).data?.creditTetri ?? 0;
  const payableWeeks = listPayableWeeks(series.weeks, booking.customerId);
  const weeks = payableWeeks.slice(0, weekCount);
  const amountTetri = sumAmounts(weeks);
  const takePayment = () =>
    form.submitForm({
      params: { clubId, bookingId: booking.id },
      body: { amountTetri, method, expectedDueTetri: sumAmounts(payableWeeks) },
    });

  function findDisabledReason() {
    if (amountTetri === 0) return t('errors.nothing_due');
    const isCreditTooLow = method === 'credit' && creditTetri < amountTetri;
    return isCreditTooLow ? t('errors.insufficient_credit', { creditTetri }) : undefined;
  }
  return (
    <FormSheet
      title={t('series.pay')}
      form={form}
      submitLabel={t(`desk.payment.${method}`, { amountTetri })}
      disabledReason={findDisabledReason()}
      onSubmit={takePayment}
      onClose={onClose}
    >
      <WeekCountField
        {...form.bindField('weekCount')}
        value={weeks.length}
        max={payableWeeks.length}
      />
      <DeskMethodField
        {...form.bindField('method')}
        methods={listPaymentMethods(creditTetri)}
        creditTetri={creditTetri}
      />
      <OccurrenceList
        occurrences={weeks.map((week) => ({ ...week, priceTetri: week.dueTetri, conflict: null }))}
      />
    </FormSheet>
  );
}
