import type { ParseKeys } from 'i18next';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ComponentType, createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useParamsUpdater } from '../navigation/useAppNavigation';
import { Button, IconButton } from './Button';
import type { IconComponent } from './Icon';
import { LoadBoundary } from './LoadBoundary';
import { Screen, type ScreenProps } from './Screen';
import { SelectSheet } from './Select';
import { SidebarLayout } from './SidebarLayout';
import { ErrorState } from './StateViews';
import { useIsWide } from './theme';

/** `name` is the value of the `section` route param. `component` renders a `ConsoleScreen`. */
export type ConsoleSection<Props> = Readonly<{
  name: string;
  icon: IconComponent;
  labelKey: ParseKeys;
  component: ComponentType<Props>;
}>;

const MenuOpenerContext = createContext<(() => void) | undefined>(undefined);

type ConsoleLayoutProps<Props> = {
  title: string;
  sections: readonly ConsoleSection<Props>[];
  sectionName: string | undefined;
  sectionProps: Props;
};

/** Switches between a console's sections: in a sidebar on a wide window, and in a menu on a phone. */
export function ConsoleLayout<Props extends object>({
  title,
  sections,
  sectionName,
  sectionProps,
}: ConsoleLayoutProps<Props>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<{ section: string }>();
  const isWide = useIsWide();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const active = sections.find(({ name }) => name === sectionName) ?? sections[0];
  if (!active) return null;

  const options = sections.map(({ name, icon, labelKey }) => ({
    value: name,
    icon,
    label: t(labelKey),
  }));
  const selection = {
    value: active.name,
    onChange: (section: string) => updateParams({ section }),
  };
  const exitButton = (
    <Button
      variant="plain"
      icon={ArrowLeft}
      label={t('common.backToApp')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
    />
  );
  return (
    <SidebarLayout {...selection} title={title} items={options} footer={exitButton}>
      <MenuOpenerContext value={isWide ? undefined : () => setIsMenuOpen(true)}>
        <LoadBoundary
          key={active.name}

          renderFailure={(error, retry) => (
            <ConsoleScreen title={t(active.labelKey)}>
              <ErrorState error={error} onRetry={retry} />
            </ConsoleScreen>
          )}
        >
          <active.component {...sectionProps} />
        </LoadBoundary>
      </MenuOpenerContext>
      {isMenuOpen && (
        <SelectSheet
          {...selection}
          label={title}
          options={options}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </SidebarLayout>
  );
}

/** The `Screen` of one section inside a `ConsoleLayout`. */
export function ConsoleScreen({ actions, ...screen }: ScreenProps) {
  const { t } = useTranslation();
  const openMenu = useContext(MenuOpenerContext);
  return (
    <Screen
      onBack={openMenu ? undefined : null}
      {...screen}
      actions={
        <>
          {actions}
          {openMenu && <IconButton icon={Menu} label={t('common.menu')} onPress={openMenu} />}
        </>
      }
    />
  );
}
