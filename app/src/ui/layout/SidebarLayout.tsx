import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { createStyles, useIsWide } from '../theme';
import { Row, Stack } from './Layout';
import { NavigationItems, type NavigationItemsProps } from './NavigationItems';

type SidebarLayoutProps<Value> = NavigationItemsProps<Value> & {
  title: string;
  isHidden?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** Puts a navigation sidebar beside `children` on a wide window. */
export function SidebarLayout<Value extends string>({
  title,
  isHidden,
  footer,
  children,
  ...navigation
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
            <NavigationItems {...navigation} />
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
    width: 264,
    paddingHorizontal: 12,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  title: { padding: 12, flexShrink: 0 },
}));
