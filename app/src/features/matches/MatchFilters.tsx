import { addDays, listDates } from '@padel/core/domain/dates.ts';
import { MATCH_TYPES, SEAT_COUNTS } from '@padel/core/domain/matches.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { parseEnum } from '@padel/core/enums.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSport, useToday } from '../../api/account';
import { useOwnRating } from '../../components/useOwnRating';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { Chip, ChipField } from '../../ui/fields/Chip';
import { DayStrip } from '../../ui/fields/DayStrip';
import { Field } from '../../ui/fields/Field';
import { FilterButton } from '../../ui/fields/FilterButton';
import { FilterCheckbox } from '../../ui/fields/FilterCheckbox';

const OWN_LEVEL = 'mine';
/** On a narrower window, the longest translations of the tabs and of "My level" do not fit one row. */
const LEVEL_LABEL_MIN_WIDTH = 385;
const FILTER_DAY_COUNT = 14;
const FILTER_STEP_MILLI = 500;
const LEVELS_MILLI = Array.from(
  { length: (MAX_RATING_MILLI - MIN_RATING_MILLI) / FILTER_STEP_MILLI + 1 },
  (_, index) => MIN_RATING_MILLI + index * FILTER_STEP_MILLI,
);

function useFilterDates(): string[] {
  const today = useToday();
  return listDates(today, addDays(today, FILTER_DAY_COUNT));
}

/** Returns the `GET /matches` filters that the screen's params select. An unknown value selects none. */
export function useMatchFilter({ date, level, type, seats }: ScreenProps<'Matches'>) {
  const ownRating = useOwnRating(useSport());
  return {
    date: parseEnum(useFilterDates(), date),
    ratingMilli: level === OWN_LEVEL ? ownRating?.ratingMilli : parseEnum(LEVELS_MILLI, level),
    matchType: parseEnum(MATCH_TYPES, type),
    seatCount: parseEnum(SEAT_COUNTS, seats),
  };
}

type MatchFiltersProps = {
  params: ScreenProps<'Matches'>;
  onChange: (change: ScreenProps<'Matches'>) => void;
};

function MatchFilterFields({ params, onChange }: MatchFiltersProps) {
  const { t } = useTranslation();
  const today = useToday();
  const filter = useMatchFilter(params);
  return (
    <>
      <Field label={t('common.date')}>
        <DayStrip
          today={today}
          lastDate={addDays(today, FILTER_DAY_COUNT)}
          value={filter.date}
          onChange={(date) => onChange({ date })}
        >
          <Chip
            label={t('matches.filters.anyDay')}
            isSelected={!filter.date}
            onPress={() => onChange({ date: undefined })}
          />
        </DayStrip>
      </Field>
      <ChipField
        label={t('matches.type')}
        options={[
          { value: undefined, label: t('matches.filters.anyType') },
          ...MATCH_TYPES.map((value) => ({ value, label: t(`matches.types.${value}`) })),
        ]}
        value={filter.matchType}
        onChange={(type) => onChange({ type })}
      />
      <ChipField
        label={t('matches.format')}
        options={[
          { value: undefined, label: t('matches.filters.anyFormat') },
          ...SEAT_COUNTS.map((value) => ({ value, label: t(`matches.formatOf${value}`) })),
        ]}
        value={filter.seatCount}
        onChange={(seatCount) => onChange({ seats: seatCount?.toString() })}
      />
      <ChipField
        label={t('matches.filters.level')}
        options={[
          { value: undefined, label: t('level.any') },
          ...LEVELS_MILLI.map((value) => ({ value, label: formatRating(value) })),
        ]}
        value={filter.ratingMilli}
        onChange={(level) => onChange({ level: level?.toString() })}
      />
    </>
  );
}

/** The controls at the end of the tab row. */
export function MatchFilters({ params, onChange }: MatchFiltersProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabel = width >= LEVEL_LABEL_MIN_WIDTH * fontScale;
  const { date, matchType, seatCount, ratingMilli } = useMatchFilter(params);
  const ownRating = useOwnRating(useSport());
  const isOwnLevel = params.level === OWN_LEVEL;
  return (
    <>
      {ownRating && (
        <FilterCheckbox
          label={t('matches.filters.myLevel')}
          value={isOwnLevel}
          onChange={(isChecked) => onChange({ level: isChecked ? OWN_LEVEL : undefined })}
          shortLabel={hasRoomForLabel ? undefined : formatRating(ownRating.ratingMilli)}
        />
      )}
      <FilterButton
        isMarked={[date, matchType, seatCount, !isOwnLevel && ratingMilli].some(Boolean)}
        onChange={onChange}
      >
        {(applyChange) => <MatchFilterFields params={params} onChange={applyChange} />}
      </FilterButton>
    </>
  );
}
