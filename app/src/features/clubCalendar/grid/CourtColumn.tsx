import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { toIndexRange } from '@padel/core/design/gridWindow.ts';
import { getWallMinute } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createPressHandler } from '../../../ui/overlays/PressShield';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import {
  areRowsFree,
  type Cell,
  computeFrame,
  type EntryArea,
  getRowMinute,
  type Grid,
  ROW_HEIGHT,
} from './gridLayout';

type CourtCellProps = CalendarDay['rows'][number] & {
  styles: ReturnType<typeof useStyles>;
  rowIndex: number;
  /** `undefined` for a cell that cannot be booked. */
  actionLabel: string | undefined;
  onSelect: (rowIndex: number) => void;
};

const CourtCell = memo(function CourtCell({
  styles,
  rowIndex,
  startsAt,
  isOpen,
  actionLabel,
  onSelect,
}: CourtCellProps) {
  const style = [
    styles.cell,
    getWallMinute(startsAt) % 60 !== 0 && styles.endOfHour,
    !isOpen && styles.closed,
  ];
  if (!actionLabel) return <View style={style} />;
  return (
    <Pressable
      role="button"
      aria-label={`${actionLabel}, ${formatTime(startsAt)}`}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      onPress={createPressHandler(() => onSelect(rowIndex))}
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
});

type CourtColumnProps = Grid & {
  court: CalendarDay['courts'][number];
  renderedRows: Interval;
  entryAreas: readonly EntryArea[];
  onSelectCell: (cell: Cell) => void;
};

/** The cells behind a court's entries. They are out of the tab order: a keyboard uses "New booking". */
export function CourtColumn({
  court,
  renderedRows,
  entryAreas,
  onSelectCell,
  ...grid
}: CourtColumnProps) {
  const { day } = grid;
  const { t } = useTranslation();
  const styles = useStyles();
  const actionLabel = `${t('calendar.newBooking')}: ${court.name}`;
  const selectRow = useLatestCallback((rowIndex: number) =>
    onSelectCell({ courtId: court.id, date: day.date, startMinute: getRowMinute(day, rowIndex) }),
  );
  const isBookable = (rowIndex: number) =>
    !court.isArchived && areRowsFree(entryAreas, toIndexRange(rowIndex));
  return (
    <View style={[styles.column, computeFrame(grid, court.id, renderedRows)]}>
      {day.rows.slice(renderedRows.start, renderedRows.end).map((row, index) => {
        const rowIndex = renderedRows.start + index;
        return (
          <CourtCell
            key={row.startsAt}
            {...row}
            styles={styles}
            rowIndex={rowIndex}
            actionLabel={isBookable(rowIndex) ? actionLabel : undefined}
            onSelect={selectRow}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { position: 'absolute' },
  cell: { height: ROW_HEIGHT, borderLeftWidth: 1, borderColor: colors.border },
  endOfHour: { borderBottomWidth: 1 },
  closed: { backgroundColor: colors.background },
  highlighted: { justifyContent: 'center', paddingLeft: 12, backgroundColor: colors.primarySubtle },
}));
