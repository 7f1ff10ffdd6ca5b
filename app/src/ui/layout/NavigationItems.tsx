import { Badge } from '../Badge';
import type { Option } from '../fields/Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { Touchable } from '../Touchable';

export type NavigationItemsProps<Value> = {
  /** `pendingCount` is the number of pending items at that destination. */
  items: readonly (Option<Value> & { pendingCount?: number })[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The destinations of a sidebar or a menu. */
export function NavigationItems<Value extends string>({
  items,
  value,
  onChange,
}: NavigationItemsProps<Value>) {
  const styles = useStyles();
  return items.map((item) => {
    const isActive = item.value === value;
    const color = isActive ? 'primary' : 'text';
    return (
      <Touchable
        key={item.value}
        aria-current={isActive ? 'page' : undefined}
        onPress={() => onChange(item.value)}
        style={[styles.item, isActive && styles.activeItem]}
      >
        {item.icon && <Icon icon={item.icon} color={color} />}
        <Text variant={isActive ? 'bodyStrong' : 'body'} color={color} isFlexible>
          {item.label}
        </Text>
        {item.pendingCount ? <Badge tone="warning" label={String(item.pendingCount)} /> : null}
      </Touchable>
    );
  });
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
  activeItem: { backgroundColor: colors.primarySubtle },
}));
