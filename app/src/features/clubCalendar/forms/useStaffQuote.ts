import type { RouteQueryInput } from '@padel/core/contract/types.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';

type QuoteRequest = RouteQueryInput<'GET /clubs/:clubId/booking-quote'> & {
  /** A typed price, which replaces each week's quoted one. */
  priceTetri?: number;
};

/** Resolves a form's wall time on the server, and follows its prices and conflicts live. */
export function useStaffQuote(clubId: string, request: QuoteRequest) {
  const { t } = useTranslation();
  const { courtId, date, startMinute, durationMinutes, weekCount, customerId } = request;
  const { movedBookingId, scope, extensionPriceTetri } = request;
  const move = { movedBookingId, scope, extensionPriceTetri };
  const { data, error } = useApiQuery('GET /clubs/:clubId/booking-quote', {
    params: { clubId },
    query: { courtId, date, startMinute, durationMinutes, weekCount, customerId, ...move },
  });
  const occurrences = data?.occurrences ?? [];
  const pricesTetri = occurrences.flatMap(({ conflict, priceTetri }) =>
    conflict ? [] : [priceTetri],
  );
  const listPriceTetri =
    new Set(pricesTetri).size === 1 ? (pricesTetri[0] ?? undefined) : undefined;

  function findDisabledReason(): string | undefined {
    if (occurrences.length === 0) return t('errors.series_ended');
    if (pricesTetri.length === 0) return t('bookings.slotUnavailable');
    if (request.priceTetri !== undefined || !pricesTetri.includes(null)) return undefined;
    return t(movedBookingId ? 'calendar.extend.priceRequired' : 'errors.booking_price_required');
  }
  return {
    /** The instants of the requested time. */
    span: data,
    occurrences: occurrences.map((occurrence) => ({
      ...occurrence,
      priceTetri: request.priceTetri ?? occurrence.priceTetri,
    })),
    freeWeekCount: data ? pricesTetri.length : (weekCount ?? 1),
    conflictDates: occurrences.flatMap((occurrence) =>
      occurrence.conflict ? occurrence.date : [],
    ),
    /** The typed price, or else `listPriceTetri`. */
    priceTetri: request.priceTetri ?? listPriceTetri,
    /** The quoted price, if all free weeks have the same. */
    listPriceTetri,
    disabledReason: data && findDisabledReason(),
    isLoading: !data && !error,
    error,
  };
}
