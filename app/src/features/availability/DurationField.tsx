import type { BookingDurationMinutes } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useDurationOptions } from '../../components/useDurationOptions';
import { ChipField } from '../../ui/fields/Chip';

type DurationFieldProps = {
  value: BookingDurationMinutes;
  onChange: (params: { duration: string }) => void;
};

export function DurationField({ value, onChange }: DurationFieldProps) {
  const { t } = useTranslation();
  return (
    <ChipField
      label={t('common.duration')}
      options={useDurationOptions()}
      value={value}
      onChange={(durationMinutes) => onChange({ duration: String(durationMinutes) })}
    />
  );
}
