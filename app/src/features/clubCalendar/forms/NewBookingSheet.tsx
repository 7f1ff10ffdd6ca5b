import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { Customer } from '@padel/core/contract/customers.ts';
import { MAX_SERIES_WEEKS } from '@padel/core/domain/weeklySeries.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { RepeatField } from '../../../components/fields/RepeatField';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { QuoteFooter } from '../../../components/QuoteFooter';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { showToast } from '../../../state/overlays';
import { useNow } from '../../../state/serverTime';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { TextField } from '../../../ui/fields/TextField';
import { Sheet } from '../../../ui/overlays/Sheet';
import {
  CustomerFields,
  EMPTY_CUSTOMER_VALUES,
  toCustomerChoice,
  toCustomerValues,
} from '../../customers/CustomerFields';
import { useCustomerByPhone } from '../../customers/useCustomerSuggestions';
import { type Cell, findFreeCell } from '../grid/gridLayout';
import { DurationField, SlotFields } from './SlotFields';
import { useStaffQuote } from './useStaffQuote';

const DEFAULT_VALUES = {
  durationMinutes: 60,
  weekCount: 1,
  ...EMPTY_CUSTOMER_VALUES,
  note: '',
  priceTetri: undefined as number | undefined,
};

type NewBookingSheetProps = {
  day: CalendarDay;
  cell: Cell | undefined;
  customer: Customer | undefined;
  onClose: () => void;
};

export function NewBookingSheet({ day, cell, customer, onClose }: NewBookingSheetProps) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const nowMs = useNow();
  const [initialValues] = useState(() => ({
    ...DEFAULT_VALUES,
    ...(customer && toCustomerValues(customer)),
    ...(cell ?? findFreeCell(day, nowMs, DEFAULT_VALUES.durationMinutes)),
  }));
  const form = useForm('POST /clubs/:clubId/bookings', initialValues, {
    onSuccess: ({ date, startsAt, court }) => {
      onClose();
      if (date !== day.date) updateParams({ date });
      showToast(t('calendar.booked', { courtName: court.name, startsAt }));
    },
  });
  const { values } = form;
  const phoneCustomer = useCustomerByPhone(day.clubId, values);
  const quote = useStaffQuote(day.clubId, {
    ...values,
    customerId: values.customerId ?? phoneCustomer?.id,
  });
  const { span, conflictDates } = quote;
  const isSeries = values.weekCount > 1;

  async function createBooking() {
    if (!span || quote.disabledReason) return;
    const { customerId, customerName, customerPhone, ...details } = values;
    await form.submitForm({
      params: { clubId: day.clubId },
      body: {
        ...details,
        ...toCustomerChoice(values),
        startsAt: span.startsAt,
        skippedDates: conflictDates,
      },
    });
  }

  function describeOutcome(): string {
    const { priceTetri } = quote;
    if (isSeries) return t('calendar.series.book', { count: quote.freeWeekCount });
    return priceTetri === undefined
      ? t('courts.sections.book')
      : t('bookings.bookFor', { priceTetri });
  }
  const footer = (
    <QuoteFooter label={describeOutcome()} quote={quote} form={form} onSubmit={createBooking} />
  );
  return (
    <Sheet
      title={t('calendar.newBooking')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <CustomerFields
        isQuoteLoading={quote.isLoading}
        clubId={day.clubId}
        form={form}
        onSubmit={createBooking}
      />
      <SlotFields
        courts={day.courts}
        value={values}
        onChange={form.updateValues}
        courtError={form.bindField('courtId').error}
      />
      <FieldPair>
        <DurationField {...form.bindField('durationMinutes')} />
        <RepeatField
          {...form.bindField('weekCount')}
          firstDate={values.date}
          maxWeeks={MAX_SERIES_WEEKS}
        />
      </FieldPair>
      <FieldPair>
        <MoneyField
          {...form.bindField('priceTetri')}
          label={t(isSeries ? 'calendar.series.price' : 'common.price')}
          placeholderTetri={quote.listPriceTetri}
        />
        <TextField
          {...form.bindField('note')}
          label={t('calendar.note')}
          onSubmitEditing={createBooking}
        />
      </FieldPair>
      {isSeries && <OccurrenceList occurrences={quote.occurrences} />}
    </Sheet>
  );
}
