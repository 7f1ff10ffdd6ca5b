import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useIsWide } from './theme';
import { Touchable } from './Touchable';

type SidebarLayoutProps<Value> = {
  title: string;
  items: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isHidden?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** Puts a navigation sidebar beside `children` on a wide window. */
export function SidebarLayout<Value extends string>({
  title,
  items,
  value,
  onChange,
  isHidden,
  footer,
  children,
}: SidebarLayoutProps<Value>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useIsWide() && !isHidden;
  return (
    <Row gap={0} align="stretch" isFlexible>
      {isVisible && (
        <View
          role="navigation"
          aria-label={title}
          style={[
            styles.sidebar,
            { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 },
          ]}
        >
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView>
            {items.map((item) => {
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
                  <Text variant={isActive ? 'bodyStrong' : 'body'} color={color}>
                    {item.label}
                  </Text>
                </Touchable>
              );
            })}
          </ScrollView>
          {footer}
        </View>
      )}
      <Stack gap={0} isFlexible>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    width: 240,
    paddingHorizontal: 12,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  title: { padding: 12, flexShrink: 0 },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  activeItem: { backgroundColor: colors.primarySubtle },
}));
