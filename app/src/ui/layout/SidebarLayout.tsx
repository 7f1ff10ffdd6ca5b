import { SIDEBAR_WIDTH } from '@padel/core/design/tokens.ts';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useReducer,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BallIcon } from '../BallIcon';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, PaletteContext, useIsWide } from '../theme';
import { Row, Stack } from './Layout';
import { NavigationItems, type NavigationItemsProps } from './NavigationItems';

const PanelCountContext = createContext<Dispatch<number> | null>(null);

/** Collapses the enclosing sidebar to its icons while the calling component is mounted. */
export function useCollapsedSidebar(): void {
  const addToPanelCount = useContext(PanelCountContext);
  useLayoutEffect(() => {
    addToPanelCount?.(1);
    return () => addToPanelCount?.(-1);
  }, [addToPanelCount]);
}

type SidebarProps<Value> = NavigationItemsProps<Value> & {
  title: string;
  subtitle?: string;
  renderFooter?: (isCollapsed: boolean) => ReactNode;
};

function Sidebar<Value extends string>({
  title,
  subtitle,
  renderFooter,
  ...navigation
}: SidebarProps<Value> & { isCollapsed: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCollapsed } = navigation;
  return (
    <View
      role="navigation"
      aria-label={title}
      style={[
        styles.sidebar,
        isCollapsed && styles.collapsed,
        { paddingTop: insets.top + 4, paddingBottom: insets.bottom + 12 },
      ]}
    >
      <Row style={styles.header}>
        <BallIcon size={28} />
        {!isCollapsed && (
          <Stack gap={0} isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
        )}
      </Row>
      <ScrollView showsVerticalScrollIndicator={!isCollapsed}>
        <NavigationItems {...navigation} />
      </ScrollView>
      {renderFooter?.(isCollapsed)}
    </View>
  );
}

/** Puts a navigation sidebar beside `children` on a wide window. */
export function SidebarLayout<Value extends string>({
  isHidden,
  children,
  ...sidebar
}: SidebarProps<Value> & { isHidden?: boolean; children: ReactNode }) {
  const [panelCount, addToPanelCount] = useReducer(
    (previousCount, change: number) => previousCount + change,
    0,
  );
  const isVisible = useIsWide() && !isHidden;
  return (
    <Row gap={0} align="stretch" isFlexible>
      {isVisible && (
        <PaletteContext value="ink">
          <Sidebar {...sidebar} isCollapsed={panelCount > 0} />
        </PaletteContext>
      )}
      <Stack gap={0} isFlexible>
        <PanelCountContext value={addToPanelCount}>{children}</PanelCountContext>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { width: SIDEBAR_WIDTH, paddingHorizontal: 12, backgroundColor: colors.surface },
  collapsed: { width: MIN_TOUCH_SIZE + 24 },
  header: { minHeight: 64, padding: 8 },
}));
