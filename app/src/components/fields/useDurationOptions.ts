import { BOOKING_DURATIONS_MINUTES } from '@padel/core/enums.ts';
import { useFormat } from '../../ui/useFormat';

export function useDurationOptions() {
  const { formatDuration } = useFormat();
  return BOOKING_DURATIONS_MINUTES.map((value) => ({ value, label: formatDuration(value) }));
}
