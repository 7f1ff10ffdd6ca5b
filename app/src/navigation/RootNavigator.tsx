import { APP_NAME } from '@padel/core/appName.ts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
  StackActions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { browserBackListeners, connectBackButton } from '../platform/backButton';
import { getInitData } from '../platform/telegram';
import { linking } from '../screenPaths/linking';
import { findScreen, getParentTab, STACK_SCREENS, TAB_SCREENS } from '../screenPaths/screens';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { dismissConfirmation } from '../state/overlays';
import { NavigationItem } from '../ui/layout/NavigationItems';
import { SidebarLayout } from '../ui/layout/SidebarLayout';
import { useColors, useIsWide } from '../ui/theme';
import { DeferUntilFocus } from './DeferUntilFocus';
import { getSubjectId, preserveRouteOrder } from './routeIdentity';
import { ScreenHost } from './ScreenHost';
import { useConsoleRestoration, useStaffClub } from './staffConsole';
import { TabBar } from './TabBar';

const RootStack = createNativeStackNavigator();
const TabStack = createBottomTabNavigator();

/** Returns the tab under a linked screen. */
function findInitialTab({ routes }: NavigationState): string {
  return getParentTab(routes[1]?.name).name;
}

function TabNavigator() {
  const [initialTab] = useState(findInitialTab(useAppNavigation().getState()));
  const isWide = useIsWide();
  useConsoleRestoration();
  // The Mini App has no anonymous visitors, so its home screen starts with onboarding.
  const accessOverride = getInitData() ? ({ access: 'user' } as const) : undefined;
  return (
    <DeferUntilFocus>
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
        {TAB_SCREENS.map((screen) => (
          <TabStack.Screen key={screen.name} name={screen.name}>
            {({ route }) => (
              <ScreenHost screen={{ ...screen, ...accessOverride }} params={route.params} />
            )}
          </TabStack.Screen>
        ))}
      </TabStack.Navigator>
    </DeferUntilFocus>
  );
}

/** On a wide window the tabs become a sidebar that stays beside every player screen. */
function RootLayout({
  state,
  navigation,
  children,
}: Parameters<NonNullable<NativeStackNavigatorProps['layout']>>[0]) {
  const { t } = useTranslation();
  const club = useStaffClub();
  const tabsRoute = state.routes.findLast(({ name }) => name === 'Tabs');
  return (
    <SidebarLayout
      title={APP_NAME}
      isHidden={findScreen(state.routes[state.index]?.name)?.isFullWindow}
      items={TAB_SCREENS.map(({ name, icon, labelKey }) => ({
        value: name,
        icon,
        label: t(labelKey),
      }))}
      value={(tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? findInitialTab(state)}
      onChange={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
      renderFooter={(isCollapsed) =>
        club && (
          <NavigationItem
            icon={Store}
            label={t('common.clubConsole')}
            isCollapsed={isCollapsed}
            onPress={() => navigation.navigate('ClubConsole', { clubId: club.id })}
          />
        )
      }
    >
      {children}
    </SidebarLayout>
  );
}

export function RootNavigator() {
  const { background } = useColors();
  // Android calls the newest listener first, and this effect runs after that of the container.
  useEffect(connectBackButton, []);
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
        screenListeners={browserBackListeners}
        UNSTABLE_router={preserveRouteOrder}
        layout={(props) => <RootLayout {...props} />}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map((screen) => (
          <RootStack.Screen
            key={screen.name}
            name={screen.name}
            getId={({ params }) => getSubjectId(screen.path, params)}
          >
            {({ route }) => <ScreenHost screen={screen} params={route.params} />}
          </RootStack.Screen>
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
