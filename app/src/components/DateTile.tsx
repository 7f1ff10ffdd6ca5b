import { getWallDate } from '@padel/core/domain/dates.ts';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { getTint, RADIUS } from '../ui/theme';
import { useFormat } from '../ui/useFormat';

/** The weekday and day of a date or timestamp. Tiles of one date share a tint. */
export function DateTile({ date }: { date: string }) {
  const { formatDate } = useFormat();
  const { fill, text: color } = getTint(getWallDate(date));
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: fill }]}>
      <Text variant="captionStrong" style={{ color }}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="largeTitle" style={[styles.day, { color }]}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 56, alignItems: 'center', padding: 6, borderRadius: RADIUS.control },
  day: { lineHeight: 30 },
});
