import { atom, useAtomValue } from 'jotai';
import { Appearance } from 'react-native';
import { store } from './store';
import { useTelegramAppearance } from './telegram';

// On the web, `useColorScheme` keeps a value per component, and they disagree after a missed event.
const systemSchemeAtom = atom(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => store.set(systemSchemeAtom, colorScheme));

/** Follows Telegram inside the Mini App, and the system elsewhere. */
export function useIsDarkScheme(): boolean {
  const systemScheme = useAtomValue(systemSchemeAtom);
  return (useTelegramAppearance()?.colorScheme ?? systemScheme) === 'dark';
}
