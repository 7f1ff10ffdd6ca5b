import type { Interval } from '@padel/core/domain/intervals.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../Button';
import { Row, Stack } from '../layout/Layout';
import { IntervalField } from './IntervalField';

type IntervalListFieldProps = {
  value: readonly Interval[];
  onChange: (value: Interval[]) => void;
  defaultInterval: Interval;
};

/** Edits one day's hours. Each interval is bounded by its neighbors, so the list stays sorted and disjoint. */
export function IntervalListField({ value, onChange, defaultInterval }: IntervalListFieldProps) {
  const { t } = useTranslation();
  const lastInterval = value.at(-1);
  const nextInterval = lastInterval
    ? { start: lastInterval.end + 60, end: lastInterval.end + 120 }
    : defaultInterval;
  return (
    <Stack gap={8}>
      {value.map((interval, index) => (
        <Row key={index} align="flex-end" gap={0}>
          <Stack isFlexible>
            <IntervalField
              value={interval}
              bounds={{
                start: value[index - 1]?.end ?? 0,
                end: value[index + 1]?.start ?? LATEST_CLOSING_MINUTE,
              }}
              onChange={(changedInterval) =>
                onChange(value.map((item) => (item === interval ? changedInterval : item)))
              }
            />
          </Stack>
          <IconButton
            icon={X}
            label={t('common.remove')}
            onPress={() => onChange(value.filter((item) => item !== interval))}
          />
        </Row>
      ))}
      {nextInterval.end <= LATEST_CLOSING_MINUTE && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('common.addHours')}
          onPress={() => onChange([...value, nextInterval])}
        />
      )}
    </Stack>
  );
}
