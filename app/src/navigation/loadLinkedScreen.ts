import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { linking } from '../screenPaths/linking';
import { findScreen } from '../screenPaths/screens';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { findScreenChunk, signedOutChunk } from './screenComponents';

/** Starts to download the code that `ScreenHost` will render for `path`. */
export function loadLinkedScreen(path: string): void {
  const state = getStateFromPath(path, linking.config);
  const screen = findScreen(state && findFocusedRoute(state)?.name);
  if (!screen) return;
  const needsSignIn = screen.access === 'user' && !store.get(sessionAtom);
  void (needsSignIn ? signedOutChunk : findScreenChunk(screen.name))?.loadModule();
}
