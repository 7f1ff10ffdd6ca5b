import type { NavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useMe } from '../api/account';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { usePreferences } from '../state/preferences';
import { useIsWide } from '../ui/theme';

/** Returns the user's club whose console this device opened last, or else their first. */
export function useStaffClub() {
  const { consoleClubId } = usePreferences();
  const clubs = useMe().data?.managedClubs;
  return clubs?.find(({ id }) => id === consoleClubId) ?? clubs?.[0];
}

/** Whether the app was launched without a link to a screen, a tab or a search. */
function isPlainLaunch({ routes }: NavigationState): boolean {
  const tabRoutes = routes[0]?.state?.routes ?? [];
  return routes.length === 1 && tabRoutes.every(({ name, params }) => name === 'Courts' && !params);
}

/** On a wide window, reopens the club console on which the app was closed. */
export function useConsoleRestoration(): void {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { isConsoleOpen } = usePreferences();
  const clubId = useStaffClub()?.id;
  const isPendingRef = useRef(isWide && isConsoleOpen && isPlainLaunch(navigation.getState()));
  useEffect(() => {
    if (!clubId || !isPendingRef.current) return;
    isPendingRef.current = false;
    if (navigation.isFocused()) navigation.navigate('ClubConsole', { clubId });
  }, [clubId, navigation]);
}
