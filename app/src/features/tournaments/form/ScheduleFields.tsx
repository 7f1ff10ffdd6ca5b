import type { CourtOffer } from '@padel/core/contract/tournamentViews.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { getOpeningIntervals, GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { countByes, countUsableCourts } from '@padel/core/domain/tournaments/formats.ts';
import { getMaxDurationMinutes } from '@padel/core/domain/tournaments/setup.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useEarliestDate, useToday } from '../../../api/account';
import { Notice } from '../../../ui/feedback/Notice';
import { MultiChipField } from '../../../ui/fields/Chip';
import { DateField } from '../../../ui/fields/DateField';
import { Stepper } from '../../../ui/fields/Stepper';
import { TimeField } from '../../../ui/fields/TimeField';
import { Row, Stack } from '../../../ui/layout/Layout';
import { useFormat } from '../../../ui/useFormat';
import type { TournamentForm } from './formValues';
import { StartSuggestions } from './StartSuggestions';
import type { CourtSelection } from './useCourtSelection';

type ScheduleFieldsProps = { form: TournamentForm; selection: CourtSelection };

function CourtFields({ form, selection }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { club, offers, schedule, disabledReason } = selection;
  if (!offers) return null;
  const isManaged = club?.kind === 'managed';
  const courtCount = Math.min(offers.length, countUsableCourts(form.values));
  const hasEnoughCourts = offers.filter(({ refusal }) => !refusal).length >= courtCount;
  const byeCount = countByes(form.values, schedule.courtIds.length);

  function formatOffer({ name, refusal, priceTetri, hasOwnBooking }: CourtOffer): string {
    if (refusal) return joinDetails(name, t('bookings.unavailable'));
    return joinDetails(
      name,
      hasOwnBooking && t('tournaments.form.ownBooking'),
      isManaged && formatPrice(priceTetri),
    );
  }
  return (
    <>
      {isManaged && !hasEnoughCourts && (
        <StartSuggestions
          form={form}
          clubId={club.id}
          courtIds={offers.map(({ id }) => id)}
          courtCount={courtCount}
          startsAt={schedule.startsAt}
        />
      )}
      <MultiChipField
        label={t('courts.title')}
        options={offers.map((offer) => ({
          value: offer.id,
          label: formatOffer(offer),
          isDisabled: Boolean(offer.refusal),
        }))}
        value={schedule.courtIds}
        onChange={(chosenCourtIds) => form.updateValues({ chosenCourtIds })}
      />
      {!disabledReason && byeCount > 0 && (
        <Notice message={t('tournaments.form.byes', { byeCount })} />
      )}
      {!isManaged && <Notice tone="warning" message={t('tournaments.form.externalClub')} />}
    </>
  );
}

export function ScheduleFields({ form, selection }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const today = useToday();
  const earliestDate = useEarliestDate();
  const { club, isExempt } = selection;
  const openIntervals = club ? getOpeningIntervals(club, form.values.date) : [];
  const closingMinute = openIntervals.at(-1)?.end;
  return (
    <>
      <DateField
        {...form.bindField('date')}
        label={t('common.date')}
        minDate={earliestDate}
        maxDate={club && !isExempt ? addDays(today, club.bookingHorizonDays) : undefined}
      />
      <Row gap={16} align="flex-start">
        <Stack isFlexible>
          <TimeField
            {...form.bindField('startMinute')}
            label={t('tournaments.form.startTime')}
            date={form.values.date}
            min={openIntervals[0]?.start}
            max={closingMinute && closingMinute - GRID_STEP_MINUTES}
          />
        </Stack>
        <Stack style={{ flex: 2 }}>
          <Stepper
            {...form.bindField('durationMinutes')}
            label={t('common.duration')}
            min={GRID_STEP_MINUTES}
            max={getMaxDurationMinutes(isExempt)}
            step={GRID_STEP_MINUTES}
            formatValue={formatDuration}
          />
        </Stack>
      </Row>
      <CourtFields form={form} selection={selection} />
    </>
  );
}
