import { formatTimeRange } from '@padel/core/i18n/format.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

export function SlotSummary({
  startsAt,
  endsAt,
  venue,
}: {
  startsAt: string;
  endsAt: string;
  venue: string;
}) {
  const { formatLongDay } = useFormat();
  return (
    <Card gap={4}>
      <Text variant="largeTitle">{formatTimeRange({ startsAt, endsAt })}</Text>
      <Text>{formatLongDay(startsAt)}</Text>
      <Row>
        <Icon icon={MapPin} color="textMuted" size={16} />
        <Text variant="caption" color="textMuted">
          {venue}
        </Text>
      </Row>
    </Card>
  );
}
