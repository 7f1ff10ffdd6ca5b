import type { Interval } from '@padel/core/domain/intervals.ts';
import type { BoundField } from '../../ui/fields/Field';
import { IntervalListField } from '../../ui/fields/IntervalListField';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { ListCard } from '../../ui/layout/List';
import { Text } from '../../ui/Text';

type DayHoursFieldProps = BoundField<Interval[]> & {
  closedLabel: string;
  defaultInterval: Interval;
};

/** Edits one day's hours, with a switch that empties them. */
export function DayHoursField({
  value,
  onChange,
  hint,
  error,
  closedLabel,
  defaultInterval,
}: DayHoursFieldProps) {
  return (
    <>
      <ListCard>
        <SwitchRow
          label={closedLabel}
          value={value.length === 0}
          onChange={(isClosed) => onChange(isClosed ? [] : [defaultInterval])}
        />
      </ListCard>
      {value.length > 0 && (
        <IntervalListField value={value} onChange={onChange} defaultInterval={defaultInterval} />
      )}
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'textMuted'}
      >
        {error ?? hint}
      </Text>
    </>
  );
}
