import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import type { Slot } from './SlotFields';

type QuoteRequest = Slot & {
  priceTetri: number | undefined;
  weekCount?: number;
  movedBookingId?: string;
  customerId?: string;
};

/** Resolves a form's wall time on the server, and follows its price and conflicts live. */
export function useStaffQuote(clubId: string, request: QuoteRequest) {
  const { t } = useTranslation();
  const { courtId, date, startMinute, durationMinutes, weekCount, movedBookingId, customerId } =
    request;
  const { data, error } = useApiQuery(
    'GET /clubs/:clubId/booking-quote',
    {
      params: { clubId },
      query: { courtId, date, startMinute, durationMinutes, weekCount, movedBookingId, customerId },
    },
    { channel: `club:${clubId}` },
  );
  const occurrences = data?.occurrences ?? [];
  const firstFreeOccurrence = occurrences.find(({ conflict }) => !conflict);
  const listPriceTetri = firstFreeOccurrence?.priceTetri ?? undefined;
  const priceTetri = request.priceTetri ?? listPriceTetri;

  function findRefusal(): string | undefined {
    if (!firstFreeOccurrence) return t('bookings.slotUnavailable');
    if (priceTetri !== undefined) return undefined;
    return t(movedBookingId ? 'calendar.extend.priceRequired' : 'errors.booking_price_required');
  }
  return {
    first: occurrences[0],
    conflictDates: occurrences.flatMap((occurrence) =>
      occurrence.conflict ? occurrence.date : [],
    ),
    /** The typed price, or else the quoted one. */
    priceTetri,
    listPriceTetri,
    /** Why the form cannot be submitted. */
    refusal: data && findRefusal(),
    isLoading: !data && !error,
    error,
  };
}
