import { formatTimeRange } from '@padel/core/i18n/format.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Card, Row } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { useFormat } from '../ui/useFormat';

/** `children` precede the time, and `footer` follows the venue. */
export function SlotSummary({
  startsAt,
  endsAt,
  venue,
  children,
  footer,
}: {
  startsAt: string;
  endsAt: string;
  venue: string;
  children?: ReactNode;
  footer?: ReactNode;
}) {
  const { formatLongDay, formatNight } = useFormat();
  const night = formatNight(startsAt);
  return (
    <Card gap={4}>
      {children}
      <Text variant="largeTitle">{formatTimeRange({ startsAt, endsAt })}</Text>
      <Text>{formatLongDay(startsAt)}</Text>
      {night ? <Badge icon={Moon} label={night} /> : null}
      <Row>
        <Icon icon={MapPin} color="textMuted" size={16} />
        <Text variant="caption" color="textMuted">
          {venue}
        </Text>
      </Row>
      {footer}
    </Card>
  );
}
