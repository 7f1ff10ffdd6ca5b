import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { createPressHandler } from '../../../ui/overlays/PressShield';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { areRowsFree, type Cell, getRowMinute, type Grid } from './gridLayout';

type CourtColumnProps = Grid & {
  court: CalendarDay['courts'][number];
  onSelectCell: (cell: Cell) => void;
};

/** The cells behind a court's entries. They are out of the tab order: a keyboard uses "New booking". */
export function CourtColumn({ day, cellSize, court, onSelectCell }: CourtColumnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actionLabel = t('calendar.newBooking');
  return (
    <View>
      {day.rows.map(({ startsAt, isOpen }, rowIndex) => {
        const startMinute = getRowMinute(day, rowIndex);
        const style = [
          styles.cell,
          cellSize,
          startMinute % 60 !== 0 && styles.endOfHour,
          !isOpen && styles.closed,
        ];
        if (court.isArchived || !areRowsFree(day, court.id, { start: rowIndex, end: rowIndex + 1 }))
          return <View key={startsAt} style={style} />;
        return (
          <Pressable
            key={startsAt}
            role="button"
            aria-label={`${actionLabel}: ${court.name}, ${formatTime(startsAt)}`}
            tabIndex={Platform.OS === 'web' ? -1 : undefined}
            onPress={createPressHandler(() =>
              onSelectCell({ courtId: court.id, date: day.date, startMinute }),
            )}
            style={({ pressed, hovered }) => [style, (pressed || hovered) && styles.highlighted]}
          >
            {({ hovered }) =>
              hovered && (
                <Text variant="captionStrong" color="primary">
                  {formatTime(startsAt)}
                </Text>
              )
            }
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { borderLeftWidth: 1, borderColor: colors.border },
  endOfHour: { borderBottomWidth: 1 },
  closed: { backgroundColor: colors.background },
  highlighted: { justifyContent: 'center', paddingLeft: 12, backgroundColor: colors.primarySubtle },
}));
