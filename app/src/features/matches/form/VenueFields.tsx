import { addDays } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { useEarliestDate, useToday } from '../../../api/account';
import { SportAndClubFields } from '../../../components/fields/ClubFields';
import { useDurationOptions } from '../../../components/fields/useDurationOptions';
import { ChipField } from '../../../ui/fields/Chip';
import { DayStrip } from '../../../ui/fields/DayStrip';
import { TimeField } from '../../../ui/fields/TimeField';
import { useVenueDraft, type VenueValues } from './useVenueDraft';

const OFFERED_DAY_COUNT = 28;

type VenueFieldsProps = { value: VenueValues; onChange: (change: Partial<VenueValues>) => void };

export function VenueFields({ value, onChange }: VenueFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const durationOptions = useDurationOptions();
  const startMinutes = useVenueDraft(value)?.startMinutes;
  const earliestDate = useEarliestDate();
  const [earliestStart] = useVenueDraft({ ...value, date: earliestDate })?.startMinutes ?? [];

  /** A start that has passed on the chosen date becomes that date's next one. */
  function changeDate(date: string) {
    const minStart = date === earliestDate ? (earliestStart ?? 0) : 0;
    onChange({ date, startMinute: Math.max(value.startMinute, minStart) });
  }
  return (
    <>
      <SportAndClubFields
        hint={t('matches.venueHint')}
        value={value.clubId}
        onChange={(clubId) => onChange({ clubId })}
      />
      <DayStrip
        today={today}
        firstDate={earliestStart === undefined ? today : earliestDate}
        lastDate={addDays(today, OFFERED_DAY_COUNT)}
        value={value.date}
        onChange={changeDate}
      />
      <TimeField
        label={t('matches.startTime')}
        date={value.date}
        min={startMinutes?.[0]}
        max={startMinutes?.at(-1)}
        value={value.startMinute}
        onChange={(startMinute) => onChange({ startMinute })}
      />
      <ChipField<number>
        label={t('common.duration')}
        options={durationOptions}
        value={value.durationMinutes}
        onChange={(durationMinutes) => onChange({ durationMinutes })}
      />
    </>
  );
}
