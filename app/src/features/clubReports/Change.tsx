import { formatDecimal } from '@padel/core/i18n/format.ts';
import { useLanguage } from '../../state/language';
import { Text } from '../../ui/Text';

type ChangeProps = {
  value: number;
  previousValue: number | undefined;
  /** Shows the difference itself. A percentage needs a positive `previousValue`. */
  formatDifference?: (difference: number) => string;
};

/** A figure's rise or fall since the previous period. */
export function Change({ value, previousValue = value, formatDifference }: ChangeProps) {
  const language = useLanguage();
  const difference = Math.abs(value - previousValue);
  if (difference === 0 || (!formatDifference && previousValue <= 0)) return null;
  const text =
    formatDifference?.(difference) ??
    `${formatDecimal((100 * difference) / previousValue, 1, language)}%`;
  const isRise = value > previousValue;
  return (
    <Text variant="captionStrong" color={isRise ? 'success' : 'danger'}>
      {`${isRise ? '↑' : '↓'}\u00A0${text}`}
    </Text>
  );
}
