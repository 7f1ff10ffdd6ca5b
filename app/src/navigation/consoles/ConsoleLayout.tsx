import { useNavigationState } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button, IconButton } from '../../ui/Button';
import { LoadBoundary } from '../../ui/feedback/LoadBoundary';
import { ErrorState } from '../../ui/feedback/StateViews';
import type { IconComponent } from '../../ui/Icon';
import { ConsoleScreen, MenuButtonContext } from '../../ui/layout/ConsoleScreen';
import { ListCard } from '../../ui/layout/List';
import { NavigationItems } from '../../ui/layout/NavigationItems';
import { SidebarLayout } from '../../ui/layout/SidebarLayout';
import { Sheet } from '../../ui/overlays/Sheet';
import { createStyles, RADIUS, useIsWide } from '../../ui/theme';

/** `name` is the value of the `section` route param. `component` renders a `ConsoleScreen`. */
export type ConsoleSection<Props> = Readonly<{
  name: string;
  icon: IconComponent;
  labelKey: ParseKeys;
  component: ComponentType<Props>;
}>;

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

/** An administrator who opened a club's console returns to Administration. */
function ExitButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFromAdmin = useNavigationState(({ routes }) => routes.at(-2)?.name === 'Admin');
  return (
    <Button
      variant="plain"
      icon={ArrowLeft}
      label={t(isFromAdmin ? 'common.back' : 'common.backToApp')}
      onPress={() =>
        isFromAdmin ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Profile' })
      }
    />
  );
}

type ConsoleLayoutProps<Props> = {
  title: string;
  sections: readonly ConsoleSection<Props>[];
  sectionName: string | undefined;
  sectionProps: Props;
  /** The number of pending items, by section name. */
  pendingCounts?: Partial<Record<string, number>>;
};

/** Switches between a console's sections: in a sidebar on a wide window, and in a menu on a phone. */
export function ConsoleLayout<Props extends object>({
  title,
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

  const items = sections.map(({ name, icon, labelKey }) => ({
    value: name,
    icon,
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
    <SidebarLayout {...menu} title={title} footer={<ExitButton />}>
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
