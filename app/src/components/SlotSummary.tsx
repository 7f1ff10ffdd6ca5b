import { formatTimeRange } from '@padel/core/i18n/format.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Card, Row, Stack } from '../ui/layout/Layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { RADIUS } from '../ui/theme';
import { useFormat } from '../ui/useFormat';

/** `children` precede the time, and `footer` follows the venue. */
export function SlotSummary({
  startsAt,
  endsAt,
  venue,
  photoId,
  children,
  footer,
}: {
  startsAt: string;
  endsAt: string;
  venue: string;
  photoId?: string | null;
  children?: ReactNode;
  footer?: ReactNode;
}) {
  const { formatLongDay, formatNight } = useFormat();
  const night = formatNight(startsAt);
  return (
    <Card gap={4}>
      {children}
      <Row>
        <Stack gap={4} isFlexible>
          <Text variant="largeTitle">{formatTimeRange({ startsAt, endsAt })}</Text>
          <Text>{formatLongDay(startsAt)}</Text>
        </Stack>
        {photoId ? <Photo photoId={photoId} style={styles.photo} /> : null}
      </Row>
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

const styles = StyleSheet.create({
  photo: { width: 60, height: 60, borderRadius: RADIUS.control },
});
