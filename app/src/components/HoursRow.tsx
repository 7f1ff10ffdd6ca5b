import type { Interval } from '@padel/core/domain/intervals.ts';
import { formatIntervals } from '@padel/core/i18n/format.ts';
import { ListRow } from '../ui/layout/List';
import { Text } from '../ui/Text';

type HoursRowProps = {
  label: string;
  intervals: readonly Interval[];
  closedLabel: string;
  onPress: () => void;
};

/** One day's hours in a `ListCard`. */
export function HoursRow({ intervals, closedLabel, ...row }: HoursRowProps) {
  const text = intervals.map((interval) => formatIntervals([interval])).join('\n');
  return (
    <ListRow
      {...row}
      trailing={
        <Text variant="bodyStrong" color={text ? 'text' : 'textMuted'}>
          {text || closedLabel}
        </Text>
      }
    />
  );
}
