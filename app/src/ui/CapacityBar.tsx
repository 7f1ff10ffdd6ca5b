import { StyleSheet, View } from 'react-native';
import { Row } from './layout/Layout';
import { type ColorName, RADIUS, useColors } from './theme';

type CapacityBarProps = {
  value: number;
  max: number;
  color?: ColorName;
  /** Draws one segment per unit, for a small `max` such as shares or rounds. */
  isSegmented?: boolean;
};

/** Decorative: a text beside the bar states the same figures. */
export function CapacityBar({ value, max, color = 'primary', isSegmented }: CapacityBarProps) {
  const colors = useColors();
  const fractions = isSegmented
    ? Array.from({ length: max }, (_, index) => Number(index < value))
    : [Math.min(1, value / Math.max(1, max))];
  return (
    <Row aria-hidden gap={4}>
      {fractions.map((fraction, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.border }]}>
          <View
            style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: RADIUS.round },
  fill: { height: 6, borderRadius: RADIUS.round },
});
