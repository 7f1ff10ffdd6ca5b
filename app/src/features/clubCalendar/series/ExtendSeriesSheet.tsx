import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { MAX_SERIES_WEEKS } from '@padel/core/domain/weeklySeries.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { QuoteFooter } from '../../../components/QuoteFooter';
import { formatEntryTitle } from '../../../components/texts/calendarEntryText';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { useStaffQuote } from '../forms/useStaffQuote';
import type { SeriesSheetProps } from './SeriesSheetProps';
import { WeekCountField } from './WeekCountField';

const INITIAL_VALUES = { weekCount: 4, priceTetri: undefined as number | undefined };

/** Adds weeks after the series' last one, with the customer, court, time and note of `booking`. */
export function ExtendSeriesSheet({ clubId, booking, series, onClose }: SeriesSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const form = useForm('POST /clubs/:clubId/bookings', INITIAL_VALUES, { onSuccess: onClose });
  const template = {
    courtId: booking.courtId,
    durationMinutes: booking.durationMinutes,
    customerId: booking.customerId ?? undefined,
    seriesId: booking.seriesId ?? undefined,
    note: booking.note,
    ...form.values,
  };
  const quote = useStaffQuote(clubId, {
    ...template,
    date: series.extensionDate,
    startMinute: getBusinessMinute(booking.date, booking.startsAt),
  });

  async function addWeeks() {
    if (!quote.span) return;
    const body = { ...template, startsAt: quote.span.startsAt, skippedDates: quote.conflictDates };
    await form.submitForm({ params: { clubId }, body });
  }
  const label = t('calendar.series.book', { count: quote.freeWeekCount });
  return (
    <Sheet
      title={t('series.extend')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<QuoteFooter label={label} quote={quote} form={form} onSubmit={addWeeks} />}
    >
      <Text color="textMuted">
        {joinDetails(
          formatEntryTitle(t, booking),
          booking.court.name,
          formatTimeRange(booking),
          formatPrice(booking.priceTetri),
        )}
      </Text>
      <FieldPair>
        <WeekCountField {...form.bindField('weekCount')} max={MAX_SERIES_WEEKS} />
        <MoneyField
          {...form.bindField('priceTetri')}
          label={t('calendar.series.price')}
          placeholderTetri={quote.listPriceTetri}
        />
      </FieldPair>
      <OccurrenceList occurrences={quote.occurrences} />
    </Sheet>
  );
}
