import type { ParseKeys } from 'i18next';
import Menu from 'lucide-react-native/icons/menu';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { IconButton } from '../../ui/Button';
import { LoadBoundary } from '../../ui/feedback/LoadBoundary';
import { ErrorState } from '../../ui/feedback/StateViews';
import type { IconComponent } from '../../ui/Icon';
import { ConsoleScreen, MenuButtonContext } from '../../ui/layout/ConsoleScreen';
import { ListCard } from '../../ui/layout/List';
import { NavigationItems } from '../../ui/layout/NavigationItems';
import { SidebarLayout } from '../../ui/layout/SidebarLayout';
import { Sheet } from '../../ui/overlays/Sheet';
import { createStyles, RADIUS, useIsWide } from '../../ui/theme';
import { ConsoleFooter } from './ConsoleFooter';

/** `name` is the value of the `section` route param. `component` renders a `ConsoleScreen`. */
export type ConsoleSection<Props> = Readonly<{
  name: string;
  icon: IconComponent;
  labelKey: ParseKeys;
  component: ComponentType<Props>;
  /** The menu separates adjacent sections of different groups. */
  group?: string;
}>;

export function groupSections<Props>(
  group: string,
  sections: readonly ConsoleSection<Props>[],
): ConsoleSection<Props>[] {
  return sections.map((section) => ({ ...section, group }));
}

function MenuButton({ hasPendingWork, onPress }: { hasPendingWork: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <IconButton icon={Menu} label={t('common.menu')} onPress={onPress} />
      {hasPendingWork && <View style={styles.pendingMarker} />}
    </View>
  );
}

type ConsoleLayoutProps<Props> = {
  title: string;
  subtitle?: string;
  /** The signed-in user's role in this console. */
  roleName: string;
  sections: readonly ConsoleSection<Props>[];
  sectionName: string | undefined;
  sectionProps: Props;
  /** The number of pending items, by section name. */
  pendingCounts?: Partial<Record<string, number>>;
};

/** Switches between a console's sections: in a sidebar on a wide window, and in a menu on a phone. */
export function ConsoleLayout<Props extends object>({
  title,
  subtitle,
  roleName,
  sections,
  sectionName,
  sectionProps,
  pendingCounts,
}: ConsoleLayoutProps<Props>) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<{ section: string }>();
  const isWide = useIsWide();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const activeSection = sections.find(({ name }) => name === sectionName) ?? sections[0];
  if (!activeSection) return null;

  const items = sections.map(({ name, icon, labelKey, group }) => ({
    value: name,
    icon,
    group,
    label: t(labelKey),
    pendingCount: pendingCounts?.[name],
  }));
  const menu = {
    items,
    value: activeSection.name,
    onChange: (section: string) => {
      setIsMenuOpen(false);
      updateParams({ section });
    },
  };
  const menuButton = !isWide && (
    <MenuButton
      hasPendingWork={items.some(
        ({ value, pendingCount }) => pendingCount && value !== activeSection.name,
      )}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <SidebarLayout
      {...menu}
      title={title}
      subtitle={subtitle}
      renderFooter={(isCollapsed) => (
        <ConsoleFooter roleName={roleName} isCollapsed={isCollapsed} />
      )}
    >
      <MenuButtonContext value={menuButton}>
        <LoadBoundary
          key={activeSection.name}
          renderFailure={(error, retryLoad) => (
            <ConsoleScreen title={t(activeSection.labelKey)}>
              <ErrorState error={error} onRetry={retryLoad} />
            </ConsoleScreen>
          )}
        >
          <activeSection.component {...sectionProps} />
        </LoadBoundary>
      </MenuButtonContext>
      {isMenuOpen && (
        <Sheet title={title} onClose={() => setIsMenuOpen(false)}>
          <ListCard role="navigation" aria-label={title}>
            <NavigationItems {...menu} />
          </ListCard>
        </Sheet>
      )}
    </SidebarLayout>
  );
}

const useStyles = createStyles((colors) => ({
  pendingMarker: {
    position: 'absolute',
    top: 8,
    right: 6,
    width: 10,
    height: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
