import { listDates } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { ScrollRow } from '../layout/Layout';
import { Text } from '../Text';
import { createStyles, RADIUS } from '../theme';
import { Touchable } from '../Touchable';
import { useFormat } from '../useFormat';

const DAY_WIDTH = 54;

type DayStripProps = {
  today: string;
  firstDate?: string;
  lastDate: string;
  value: string | undefined;
  onChange: (date: string) => void;
};

/** A `firstDate` before `today` is last night's business date, which is still open. */
export function DayStrip({ today, firstDate = today, lastDate, value, onChange }: DayStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const dates = listDates(firstDate, lastDate);

  function formatCaption(date: string): string {
    if (date > today) return formatDate(date, 'shortWeekday');
    return t(date === today ? 'common.today' : 'common.tonight');
  }
  return (
    <ScrollRow
      role="radiogroup"
      aria-label={t('common.date')}
      initialOffset={(dates.indexOf(value ?? '') - 3) * (DAY_WIDTH + 8)}
    >
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'long')}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
              {formatCaption(date)}
            </Text>
            <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
              {formatDate(date, 'day')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    minWidth: DAY_WIDTH,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
