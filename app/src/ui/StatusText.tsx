import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout/Layout';
import { Text } from './Text';
import type { ColorName } from './theme';

/** A status as colored words, for cards. */
export function StatusText({
  label,
  color,
  icon,
}: {
  label: string;
  color: ColorName;
  icon?: IconComponent;
}) {
  return (
    <Row gap={4} style={styles.row}>
      {icon && <Icon icon={icon} color={color} size={15} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, maxWidth: '100%' } });
