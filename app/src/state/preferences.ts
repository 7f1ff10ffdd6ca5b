import type { Sport } from '@padel/core/enums.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, useAtomValue } from 'jotai';
import { store } from './store';

const STORAGE_KEY = 'preferences';

/** The choices stored on this device, which need no account. */
type Preferences = Readonly<{
  cityId?: string;
  sport?: Sport;
  /** The court search's filters, as screen params. */
  courtFilters?: { from?: string; to?: string; duration?: string; indoor?: string };
  /** The club whose console was opened last. */
  consoleClubId?: string;
  /** Stays true if the app is closed on that console. */
  isConsoleOpen?: boolean;
}>;

const preferencesAtom = atom<Preferences>({});

export async function restorePreferences(): Promise<void> {
  store.set(
    preferencesAtom,
    JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as Preferences,
  );
}

export function updatePreferences(change: Preferences): void {
  store.set(preferencesAtom, (preferences) => ({ ...preferences, ...change }));
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(store.get(preferencesAtom)));
}

export function usePreferences(): Preferences {
  return useAtomValue(preferencesAtom);
}
