import type { Interval } from '@padel/core/domain/intervals.ts';
import { formatIntervals } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/fields/Chip';
import { IntervalField } from '../../ui/fields/IntervalField';
import { Row, Stack } from '../../ui/layout/Layout';

const PRESETS = [
  { name: 'morning', start: 360, end: 720 },
  { name: 'afternoon', start: 720, end: 1080 },
  { name: 'evening', start: 1080, end: 1320 },
  { name: 'night', start: 1320, end: 1560 },
] as const;

type TimeWindowFieldsProps = {
  /** Undefined means today. */
  date: string | undefined;
  value: Interval | undefined;
  onChange: (value: Interval | undefined) => void;
  /** Receives each change of the custom interval before the user confirms it. */
  onEdit?: (value: Interval) => void;
};

export function TimeWindowFields({ date, value, onChange, onEdit }: TimeWindowFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [draft, setDraft] = useState<Interval>(value ?? PRESETS[2]);

  function editDraft(interval: Interval) {
    setDraft(interval);
    onEdit?.(interval);
  }
  return (
    <Stack gap={8}>
      <Row isWrapping>
        <Chip label={t('courts.anyTime')} isSelected={!value} onPress={() => onChange(undefined)} />
        {PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            label={t(`dayParts.${preset.name}`)}
            isSelected={preset.start === value?.start && preset.end === value.end}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <IntervalField
        date={date ?? today}
        value={draft}
        onChange={editDraft}
        bounds={{ start: 360, end: 1620 }}
      />
      <Button
        variant="subtle"
        label={t('courts.searchWindow', { window: formatIntervals([draft]) })}
        onPress={() => onChange(draft)}
      />
    </Stack>
  );
}
