import { findEveningDate } from '@padel/core/domain/openingHours.ts';
import { formatTimeRange } from '@padel/core/i18n/format.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Card, Row } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { useFormat } from '../ui/useFormat';

/** `children` precede the time. */
export function SlotSummary({
  startsAt,
  endsAt,
  venue,
  children,
}: {
  startsAt: string;
  endsAt: string;
  venue: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { formatDate, formatLongDay } = useFormat();
  const eveningDate = findEveningDate(startsAt);
  return (
    <Card gap={4}>
      {children}
      <Text variant="largeTitle">{formatTimeRange({ startsAt, endsAt })}</Text>
      <Text>{formatLongDay(startsAt)}</Text>
      {eveningDate ? (
        <Badge
          icon={Moon}
          label={t('courts.night', {
            from: formatDate(eveningDate, 'shortWeekday'),
            to: formatDate(startsAt, 'shortWeekday'),
          })}
        />
      ) : null}
      <Row>
        <Icon icon={MapPin} color="textMuted" size={16} />
        <Text variant="caption" color="textMuted">
          {venue}
        </Text>
      </Row>
    </Card>
  );
}
