import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { useIsCompact } from '../theme';
import { Touchable } from '../Touchable';
import { Row } from './Layout';

type Action = { icon: IconComponent; label: string; onPress: () => unknown };

/** Up to four actions that share a row, each an icon over its label. `false` omits one. */
export function ActionBar({ actions }: { actions: readonly (Action | false)[] }) {
  const isCompact = useIsCompact();
  const shownActions = actions.filter((action) => action !== false);
  const variant = isCompact && shownActions.length > 3 ? 'tabLabel' : 'captionStrong';
  return (
    <Row gap={0} align="stretch">
      {shownActions.map(({ icon, label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Icon icon={icon} color="primary" />
          <Text variant={variant} isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 10 },
});
