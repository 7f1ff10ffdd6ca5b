import type { EventArg, NavigationAction } from '@react-navigation/native';
import { BackHandler } from 'react-native';
import { runBackHandler } from './backHandlers';

/** Connects Android's or Telegram's button to `useBackHandler`, until the result is called. */
export function connectBackButton(): (() => void) | undefined {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => runBackHandler());
  return () => subscription.remove();
}

/** The stack's screen listeners, which connect a browser's back button to `useBackHandler`. */
export const browserBackListeners: {
  beforeRemove?: (event: EventArg<'beforeRemove', true, { action: NavigationAction }>) => void;
} = {};
