import type { Interval } from '@padel/core/domain/intervals.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../layout/Layout';
import { TimeField } from './TimeField';

type IntervalFieldProps = {
  value: Interval;
  onChange: (value: Interval) => void;
  bounds: Interval;
  date?: string;
};

/** Picks a non-empty interval within `bounds`. */
export function IntervalField({ value, onChange, bounds, date }: IntervalFieldProps) {
  const { t } = useTranslation();
  const changeStart = (start: number) =>
    onChange({
      start,
      end: start < value.end ? value.end : Math.min(start + value.end - value.start, bounds.end),
    });
  return (
    <Row align="flex-start">
      <Stack isFlexible>
        <TimeField
          label={t('common.from')}
          date={date}
          value={value.start}
          min={bounds.start}
          max={bounds.end - GRID_STEP_MINUTES}
          onChange={changeStart}
        />
      </Stack>
      <Stack isFlexible>
        <TimeField
          label={t('common.until')}
          date={date}
          value={value.end}
          min={value.start + GRID_STEP_MINUTES}
          max={bounds.end}
          onChange={(end) => onChange({ start: value.start, end })}
        />
      </Stack>
    </Row>
  );
}
