import { Fragment } from 'react';
import { View } from 'react-native';
import { Badge } from '../Badge';
import type { Option } from '../fields/Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { Touchable } from '../Touchable';

type Item<Value> = Option<Value> & {
  /** The number of pending items at that destination. */
  pendingCount?: number;
  /** A divider separates adjacent items of different groups. */
  group?: string;
};

export type NavigationItemsProps<Value> = {
  items: readonly Item<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type NavigationItemProps = Pick<Item<unknown>, 'label' | 'icon' | 'pendingCount'> & {
  isActive?: boolean;
  /** Shows only the icon. */
  isCollapsed?: boolean;
  onPress: () => void;
};

export function NavigationItem({
  label,
  icon,
  pendingCount,
  isActive,
  isCollapsed,
  onPress,
}: NavigationItemProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      aria-label={isCollapsed ? [label, pendingCount].filter(Boolean).join(' ') : undefined}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      {icon && <Icon icon={icon} color={isActive ? 'onCourt' : 'textMuted'} />}
      {!isCollapsed && (
        <Text variant="bodyStrong" color={isActive ? 'onCourt' : 'text'} isFlexible>
          {label}
        </Text>
      )}
      {pendingCount ? (
        <View style={isCollapsed && styles.pendingMarker}>
          {!isCollapsed && <Badge tone="warning" label={String(pendingCount)} />}
        </View>
      ) : null}
    </Touchable>
  );
}

/** The destinations of a sidebar or a menu. */
export function NavigationItems<Value extends string>({
  items,
  value,
  onChange,
  isCollapsed,
}: NavigationItemsProps<Value> & { isCollapsed?: boolean }) {
  const styles = useStyles();
  return items.map((item, index) => (
    <Fragment key={item.value}>
      {index > 0 && item.group !== items[index - 1]?.group && <View style={styles.divider} />}
      <NavigationItem
        {...item}
        isActive={item.value === value}
        isCollapsed={isCollapsed}
        onPress={() => onChange(item.value)}
      />
    </Fragment>
  ));
}

const useStyles = createStyles((colors) => ({
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  activeItem: { backgroundColor: colors.court },
  divider: { height: 1, margin: 8, backgroundColor: colors.border },
  pendingMarker: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warning,
  },
}));
