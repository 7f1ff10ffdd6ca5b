import { listDates } from '@padel/core/domain/dates.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEarliestDate } from '../../api/account';
import { Row, ScrollRow } from '../layout/Layout';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { Touchable } from '../Touchable';
import { useFormat } from '../useFormat';

type DayStripProps = {
  today: string;
  firstDate?: string;
  lastDate: string;
  value: string | undefined;
  onChange: (date: string) => void;
  /** Controls at the end of the row, which do not scroll. */
  children?: ReactNode;
};

/** A `firstDate` before `today` is last night's business date, or the date of stored data. */
export function DayStrip({
  today,
  firstDate = today,
  lastDate,
  value,
  onChange,
  children,
}: DayStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const earliestDate = useEarliestDate();
  const dates = listDates(firstDate, lastDate);

  function formatCaption(date: string): string {
    if (date === today) return t('common.today');
    const isTonight = date < today && date === earliestDate;
    return isTonight ? t('common.tonight') : formatDate(date, 'shortWeekday');
  }
  const days = (
    <ScrollRow
      gap={0}
      role="radiogroup"
      aria-label={t('common.date')}
      initialOffset={(dates.indexOf(value ?? '') - 1) * MIN_TOUCH_SIZE}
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
            <Text variant="caption" color={isSelected ? 'background' : 'textMuted'}>
              {formatCaption(date)}
            </Text>
            <Text variant="heading" color={isSelected ? 'background' : 'text'}>
              {formatDate(date, 'day')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
  if (!children) return days;
  return (
    <Row>
      <View style={styles.viewport}>{days}</View>
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    padding: 4,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.text },
  // Clips the part of the `ScrollRow` that extends under the controls.
  viewport: { flex: 1, marginLeft: -16, paddingLeft: 16, overflow: 'hidden' },
}));
