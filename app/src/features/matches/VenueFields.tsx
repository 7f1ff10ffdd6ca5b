import { addDays } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { ChipField } from '../../ui/Chip';
import { DayStrip } from '../../ui/DayStrip';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SelectField } from '../../ui/Select';
import { TimeField } from '../../ui/TimeField';
import { joinDetails, useFormat } from '../../ui/useFormat';
import { useClubSearch } from '../courts/useClubSearch';
import { useDurationOptions } from '../courts/useDurationOptions';
import { useSportChoice } from '../profiles/choices';
import { useVenueDraft, type VenueValues } from './useVenueDraft';

const OFFERED_DAY_COUNT = 28;

type VenueFieldsProps = { value: VenueValues; onChange: (change: Partial<VenueValues>) => void };

export function VenueFields({ value, onChange }: VenueFieldsProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const today = useToday();
  const sportChoice = useSportChoice();
  const durationOptions = useDurationOptions();
  const clubQuery = useClubSearch({});
  const startMinutes = useVenueDraft(value)?.startMinutes;
  return (
    <>
      <SegmentedControl
        {...sportChoice}
        onChange={(sport) => {
          sportChoice.onChange(sport);
          if (sport !== sportChoice.value) onChange({ clubId: undefined });
        }}
      />
      <QueryView query={clubQuery} cardCount={1}>
        {({ items: clubs }) =>
          clubs.length === 0 ? (
            <Notice tone="warning" title={t('courts.noClubs')} message={t('courts.noClubsHint')} />
          ) : (
            <SelectField
              label={t('common.club')}
              hint={t('matches.venueHint')}
              options={clubs.map((club) => ({
                value: club.id,
                label: club.name,
                description: joinDetails(formatDistance(club), club.address),
              }))}
              value={value.clubId}
              onChange={(clubId) => onChange({ clubId })}
            />
          )
        }
      </QueryView>
      <DayStrip
        today={today}
        lastDate={addDays(today, OFFERED_DAY_COUNT)}
        value={value.date}
        onChange={(date) => onChange({ date })}
      />
      <TimeField
        label={t('matches.startTime')}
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
