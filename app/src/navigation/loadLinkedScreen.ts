import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { prefetchQuery } from '../api/useApiQuery';
import { linking } from '../screenPaths/linking';
import type { ScreenProps } from '../screenPaths/screenParams';
import { findScreen, type ScreenName } from '../screenPaths/screens';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { findScreenChunk, signedOutChunk } from './screenComponents';

/** Requests the subject of a shared link, where the page does not contain it. */
function prefetchSubject(name: ScreenName, params: object | undefined, isSignedIn: boolean): void {
  if (name === 'Match' && isSignedIn)
    void prefetchQuery('GET /matches/:matchId', { params: params as ScreenProps<'Match'> });
  if (name === 'Tournament')
    void prefetchQuery(
      isSignedIn ? 'GET /tournaments/:tournamentId' : 'GET /tournaments/:tournamentId/scoreboard',
      { params: params as ScreenProps<'Tournament'> },
    );
}

/** Starts to download the data and the code that `ScreenHost` will render for `path`. */
export function loadLinkedScreen(path: string): void {
  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  const screen = findScreen(route?.name);
  if (!screen) return;
  const isSignedIn = Boolean(store.get(sessionAtom));
  // The requests are first, so that they do not queue behind the screen's many small chunks.
  void prefetchQuery('GET /config', {});
  if (isSignedIn) void prefetchQuery('GET /me', {});
  prefetchSubject(screen.name, route?.params, isSignedIn);
  const needsSignIn = screen.access === 'user' && !isSignedIn;
  void (needsSignIn ? signedOutChunk : findScreenChunk(screen.name))?.loadModule();
}
