import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout/Layout';
import { Text } from './Text';
import { RADIUS, type Tone, TONES, useColors } from './theme';

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}) {
  const colors = useColors();
  const { color, background } = TONES[tone];
  return (
    <Row style={styles.container}>
      <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  badge: { flexShrink: 1, borderRadius: RADIUS.small, paddingHorizontal: 8, paddingVertical: 2 },
});
