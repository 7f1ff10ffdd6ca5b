import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { SeriesScopeField } from '../../../components/fields/SeriesScopeField';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { QuoteFooter } from '../../../components/QuoteFooter';
import { formatEntryTitle } from '../../../components/texts/calendarEntryText';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { DetailRow } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { DurationField, SlotFields } from './SlotFields';
import { type MoveRequest, useMoveForm } from './useMoveForm';

type MoveBookingSheetProps = MoveRequest & { day: CalendarDay; onClose: () => void };

export function MoveBookingSheet({ day, onClose, ...request }: MoveBookingSheetProps) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const { booking, mode } = request;
  const { form, quote, addedMinutes, ...move } = useMoveForm(day.clubId, request, ({ date }) => {
    onClose();
    if (date !== day.date) updateParams({ date });
  });
  const { span, listPriceTetri, priceTetri = booking.priceTetri } = quote;
  const isSeries = move.scopeField.value === 'following';
  const title = t(`calendar.${mode}.title`);

  function describeOutcome(): string {
    if (!span) return title;
    if (isSeries) return t('series.change', { count: quote.freeWeekCount });
    return joinDetails(
      t(mode === 'move' ? 'calendar.move.submit' : 'calendar.extend.submit', {
        timeRange: formatTimeRange(span),
      }),
      priceTetri !== booking.priceTetri && formatPrice(priceTetri),
    );
  }
  const footer = (
    <QuoteFooter
      label={describeOutcome()}
      quote={quote}
      form={form}
      disabledReason={isSeries && move.isUnchanged ? t('series.unchanged') : undefined}
      onSubmit={move.saveMove}
    />
  );
  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {joinDetails(
          formatEntryTitle(t, booking),
          day.courts.find(({ id }) => id === booking.courtId)?.name,
          formatDay(booking.startsAt),
          formatTimeRange(booking),
          formatPrice(booking.priceTetri),
        )}
      </Text>
      {booking.seriesId && <SeriesScopeField {...move.scopeField} startsAt={booking.startsAt} />}
      {mode === 'move' && (
        <SlotFields
          courts={listSameSportCourts(day, booking.courtId)}
          value={move.slot}
          onChange={move.changeCell}
          courtError={form.bindField('courtId').error}
          startError={form.bindField('start').error}
        />
      )}
      <DurationField {...form.bindField('durationMinutes')} />
      {addedMinutes > 0 && (
        <MoneyField
          {...move.priceField}
          label={t('calendar.extend.price')}
          placeholderTetri={
            isSeries || listPriceTetri === undefined
              ? undefined
              : listPriceTetri - booking.priceTetri
          }
        />
      )}
      {isSeries && <OccurrenceList occurrences={quote.occurrences} />}
      {!isSeries && addedMinutes !== 0 && (
        <DetailRow
          label={t('calendar.newTotal')}
          value={quote.priceTetri === undefined ? '–' : formatPrice(quote.priceTetri)}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t(`calendar.${addedMinutes < 0 ? 'shorten' : mode}.hint`)}
      </Text>
    </Sheet>
  );
}

function listSameSportCourts({ courts }: CalendarDay, courtId: string) {
  const court = courts.find(({ id }) => id === courtId);
  return courts.filter(({ sport }) => sport === (court?.sport ?? sport));
}
