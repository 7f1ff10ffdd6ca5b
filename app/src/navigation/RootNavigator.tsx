import { APP_NAME } from '@padel/core/appName.ts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  type LinkingOptions,
  NavigationContainer,
  type NavigationState,
  StackActions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { incomingLinks } from '../platform/incomingLinks';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { getInitData } from '../platform/telegram';
import { dismissConfirmation } from '../state/overlays';
import { SidebarLayout } from '../ui/SidebarLayout';
import { useColors, useIsWide } from '../ui/theme';
import { DeferUntilFocus } from './DeferUntilFocus';
import { ScreenHost } from './ScreenHost';
import { type RootParams, screens, tabs } from './screens';
import { TabBar } from './TabBar';
import { useAppNavigation } from './useAppNavigation';

const RootStack = createNativeStackNavigator();
const TabStack = createBottomTabNavigator();

function mapPaths(definitions: typeof screens): Record<string, string> {
  return Object.fromEntries(Object.entries(definitions).map(([name, { path }]) => [name, path]));
}

const linking: LinkingOptions<RootParams> = {
  ...incomingLinks,
  prefixes: ['padel://', SERVER_ORIGIN],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPaths(tabs) }, ...mapPaths(screens) },
  },
};

/** Returns the tab under a linked screen: the one whose path begins the screen's, or the first. */
function findInitialTab({ routes }: NavigationState): string {
  const [pathSegment] = screens[routes[1]?.name ?? '']?.path.split('/') ?? [];
  return Object.keys(tabs).find((name) => tabs[name]?.path === pathSegment) ?? 'Courts';
}

function TabNavigator() {
  const [initialTab] = useState(findInitialTab(useAppNavigation().getState()));
  const isWide = useIsWide();
  // The Mini App has no anonymous visitors, so its home screen starts with onboarding.
  const accessOverride = getInitData() ? ({ access: 'user' } as const) : undefined;
  return (
    <TabStack.Navigator
      screenOptions={{ headerShown: false }}
      initialRouteName={initialTab}
      backBehavior="history"
      tabBar={({ state, navigation }) =>
        !isWide && (
          <TabBar
            activeName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
          />
        )
      }
    >
      {Object.entries(tabs).map(([name, definition]) => (
        <TabStack.Screen key={name} name={name}>
          {({ route }) => (
            <DeferUntilFocus>
              <ScreenHost definition={{ ...definition, ...accessOverride }} params={route.params} />
            </DeferUntilFocus>
          )}
        </TabStack.Screen>
      ))}
    </TabStack.Navigator>
  );
}

/** On a wide window the tabs become a sidebar that stays beside every player screen. */
function RootLayout({
  state,
  navigation,
  children,
}: Parameters<NonNullable<NativeStackNavigatorProps['layout']>>[0]) {
  const { t } = useTranslation();
  const tabsRoute = state.routes.findLast(({ name }) => name === 'Tabs');
  return (
    <SidebarLayout
      title={APP_NAME}
      isHidden={screens[state.routes[state.index]?.name ?? '']?.isFullWindow}
      items={Object.entries(tabs).map(([value, { icon, labelKey }]) => ({
        value,
        icon,
        label: t(labelKey),
      }))}
      value={(tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? findInitialTab(state)}
      onChange={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
    >
      {children}
    </SidebarLayout>
  );
}

export function RootNavigator() {
  const { background } = useColors();
  return (
    <NavigationContainer
      linking={linking}
      // A confirmation must not outlive the screen that asked for it.
      onStateChange={dismissConfirmation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        layout={(props) => <RootLayout {...props} />}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(screens).map(([name, definition]) => (
          <RootStack.Screen key={name} name={name}>
            {({ route }) => <ScreenHost definition={definition} params={route.params} />}
          </RootStack.Screen>
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
