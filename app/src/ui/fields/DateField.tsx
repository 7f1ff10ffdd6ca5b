import { addDays, getMonthStart, getWeekdayIndex, listDates } from '@padel/core/domain/dates.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { Row } from '../layout/Layout';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { Touchable } from '../Touchable';
import { useFormat, WEEKDAY_INDEXES } from '../useFormat';
import { type FieldProps, PickerField } from './Field';

type DateFieldProps = FieldProps<string> & { minDate?: string; maxDate?: string };

/** A month calendar in a sheet. */
export function DateSheet({
  label,
  value,
  onChange,
  onClose,
  minDate = '2000-01-01',
  maxDate = '2099-12-31',
}: DateFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWeekday } = useFormat();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));

  function selectDate(date: string) {
    onClose();
    onChange(date);
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          label={t('common.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <Text variant="bodyStrong" isCentered isFlexible>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          isRepeatable
          label={t('common.nextMonth')}
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAY_INDEXES.map((weekdayIndex) => (
          <View key={weekdayIndex} style={styles.cell}>
            <Text variant="caption" color="textMuted">
              {formatWeekday(weekdayIndex, 'shortWeekday')}
            </Text>
          </View>
        ))}
        {listDates(
          addDays(monthStart, -getWeekdayIndex(monthStart)),
          addDays(nextMonthStart, -1),
        ).map((date) => {
          if (date < monthStart) return <View key={date} style={styles.cell} />;
          const isDisabled = date < minDate || date > maxDate;
          return (
            <Touchable
              key={date}
              aria-label={formatDate(date, 'withYear')}
              disabled={isDisabled}
              onPress={() => selectDate(date)}
              style={[
                styles.cell,
                date === value && styles.selected,
                isDisabled && styles.disabled,
              ]}
            >
              <Text color={date === value ? 'onPrimary' : 'text'}>{formatDate(date, 'day')}</Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

export function DateField(props: DateFieldProps) {
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        valueText={formatDate(props.value, 'shortWithYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // Fits six weeks, so that the month buttons do not move.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 7 * MIN_TOUCH_SIZE,
    alignContent: 'flex-start',
  },
  cell: {
    width: '14.28%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
