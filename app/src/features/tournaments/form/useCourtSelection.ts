import type { CourtOffer } from '@padel/core/contract/tournamentViews.ts';
import { buildTimestamp } from '@padel/core/domain/dates.ts';
import { countUsableCourts, findSetupViolation } from '@padel/core/domain/tournaments/formats.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError, translateError } from '../../../api/RequestError';
import { useApiQuery } from '../../../api/useApiQuery';
import type { FormValues } from './formValues';

/** The cheapest free courts replace any of `chosenCourtIds` that is unavailable. */
function selectCourts(offers: CourtOffer[], values: FormValues) {
  const { chosenCourtIds } = values;
  const getPriority = ({ id }: CourtOffer) => (chosenCourtIds?.includes(id) ? 0 : 1);
  return offers
    .filter(({ refusal }) => !refusal)
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || first.priceTetri - second.priceTetri,
    )
    .slice(0, chosenCourtIds?.length ?? countUsableCourts(values));
}

/** Quotes the form's club and time, live. The courts of `tournamentId` count as free. */
export function useCourtSelection(values: FormValues, sport: Sport, tournamentId?: string) {
  const { t } = useTranslation();
  const { clubId, date, startMinute, durationMinutes } = values;
  const clubQuery = useApiQuery('GET /clubs/:clubId', clubId ? { params: { clubId } } : null);
  const club = clubQuery.data;
  const startsAt = buildTimestamp(date, startMinute, club?.utcOffsetMinutes ?? 0);
  const quote = useApiQuery(
    'GET /clubs/:clubId/tournament-quote',
    club
      ? { params: { clubId: club.id }, query: { startsAt, durationMinutes, tournamentId } }
      : null,
  );
  // Kept in state, because `quote` has no data while another time loads.
  const [isExempt, setIsExempt] = useState(false);
  if (quote.data && quote.data.isExempt !== isExempt) setIsExempt(quote.data.isExempt);
  const offers = quote.data?.courts.filter((court) => court.sport === sport);
  const selectedCourts = selectCourts(offers ?? [], values);
  const error = clubQuery.error ?? quote.error;

  function findDisabledReason(): string | undefined {
    if (!clubId) return t('tournaments.form.chooseClub');
    if (!offers) return error ? translateError(error) : t('common.loading');
    if (offers.every(({ refusal }) => refusal)) return t('tournaments.form.noFreeCourts');
    if (selectedCourts.length === 0) return t('tournaments.form.chooseCourts');
    const violation = findSetupViolation(
      { ...values, courtCount: selectedCourts.length },
      isExempt,
    );
    return violation && translateError(new RequestError(violation.code, violation.details));
  }
  return {
    club,
    isExempt,
    selectedCourts,
    offers,
    refusal:
      quote.data?.refusals[
        selectedCourts.some(({ needsBooking }) => needsBooking) ? 'withCourts' : 'withoutCourts'
      ],
    disabledReason: findDisabledReason(),
    /** The request fields of the time and courts. */
    schedule: {
      startsAt,
      durationMinutes,
      courtIds: selectedCourts.map(({ id }) => id),
      expectedPriceTetri: selectedCourts.reduce(
        (totalTetri, { priceTetri }) => totalTetri + priceTetri,
        0,
      ),
    },
  };
}

export type CourtSelection = ReturnType<typeof useCourtSelection>;
