import { addDays, listDates } from '@padel/core/domain/dates.ts';
import { MATCH_TYPES } from '@padel/core/domain/match.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { parseEnum } from '@padel/core/enums.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useSport, useToday } from '../../api/account';
import { useOwnRating } from '../../components/useOwnRating';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { Chip } from '../../ui/fields/Chip';
import { SelectChip } from '../../ui/fields/Select';
import { ScrollRow } from '../../ui/layout/Layout';
import { useFormat } from '../../ui/useFormat';

const OWN_LEVEL = 'mine';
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
export function useMatchFilter({ date, level, type }: ScreenProps<'Matches'>) {
  const ownRating = useOwnRating(useSport());
  return {
    date: parseEnum(useFilterDates(), date),
    ratingMilli: level === OWN_LEVEL ? ownRating?.ratingMilli : parseEnum(LEVELS_MILLI, level),
    matchType: parseEnum(MATCH_TYPES, type),
  };
}

type MatchFiltersProps = {
  params: ScreenProps<'Matches'>;
  onChange: (change: ScreenProps<'Matches'>) => void;
};

export function MatchFilters({ params, onChange }: MatchFiltersProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const dates = useFilterDates();
  const filter = useMatchFilter(params);
  const ownRating = useOwnRating(useSport());
  const isOwnLevel = Boolean(ownRating) && params.level === OWN_LEVEL;
  return (
    <ScrollRow>
      {ownRating && (
        <Chip
          role="checkbox"
          label={t('matches.filters.myLevel')}
          isSelected={isOwnLevel}
          onPress={() => onChange({ level: isOwnLevel ? undefined : OWN_LEVEL })}
        />
      )}
      <SelectChip
        icon={CalendarDays}
        label={t('common.date')}
        options={[
          { value: undefined, label: t('matches.filters.anyDay') },
          ...dates.map((value) => ({ value, label: formatDay(value) })),
        ]}
        value={filter.date}
        onChange={(date) => onChange({ date })}
      />
      {!isOwnLevel && (
        <SelectChip
          label={t('matches.filters.level')}
          options={[
            { value: undefined, label: t('level.any') },
            ...LEVELS_MILLI.map((value) => ({
              value,
              label: t('matches.filters.levelValue', { ratingMilli: value }),
            })),
          ]}
          value={filter.ratingMilli}
          onChange={(level) => onChange({ level: level?.toString() })}
        />
      )}
      <SelectChip
        label={t('matches.type')}
        options={[
          { value: undefined, label: t('matches.filters.anyType') },
          ...MATCH_TYPES.map((value) => ({ value, label: t(`matches.types.${value}`) })),
        ]}
        value={filter.matchType}
        onChange={(type) => onChange({ type })}
      />
    </ScrollRow>
  );
}
