import type { ComponentType } from 'react';
import type { ScreenProps } from '../screenPaths/screenParams';
import { findScreen, type ScreenName, SCREENS, type TabName } from '../screenPaths/screens';
import { createLazyChunk } from '../ui/feedback/LoadBoundary';
import * as startupScreens from './startupScreens';

type ScreenComponents = { [Name in ScreenName]: ComponentType<ScreenProps<Name>> };

/** Requires every screen that `Registered` lacks, and rejects every screen that it has. */
type RemainingScreens<Registered> = Omit<ScreenComponents, keyof Registered> &
  Partial<Record<keyof Registered, never>>;

type ScreenChunk<Screen> = ReturnType<typeof createLazyChunk<{ default: Screen }>>;

/** Each of these screens is the default export of a chunk of its own. */
const ownChunks = {
  Match: createLazyChunk(() => import('../features/matches/MatchScreen')),
  Tournament: createLazyChunk(() => import('../features/tournaments/TournamentScreen')),
  Admin: createLazyChunk(() => import('./consoles/AdminScreen')),
  ClubConsole: createLazyChunk(() => import('./consoles/ClubConsoleScreen')),
  CoachConsole: createLazyChunk(() => import('./consoles/CoachConsoleScreen')),
  PrivacyPolicy: createLazyChunk(() => import('../features/legal/PrivacyPolicyScreen')),
  Terms: createLazyChunk(() => import('../features/legal/TermsScreen')),
} satisfies {
  [Name in Exclude<ScreenName, keyof typeof startupScreens>]?: ScreenChunk<ScreenComponents[Name]>;
};

type TabScreens = Pick<ScreenComponents, Exclude<TabName, keyof typeof startupScreens>>;

const tabScreenChunk = createLazyChunk<TabScreens>(() => import('./tabScreens'));

const playerScreenChunk = createLazyChunk<
  RemainingScreens<typeof startupScreens & typeof ownChunks & TabScreens>
>(() => import('./playerScreens'));

export const signedOutChunk = createLazyChunk(() => import('./SignedOutScreen'));

/** Returns `undefined` for a screen of the startup bundle. */
export function findScreenChunk(name: ScreenName) {
  if (name in startupScreens) return undefined;
  if (name in ownChunks) return ownChunks[name as keyof typeof ownChunks];
  return findScreen(name)?.tab ? tabScreenChunk : playerScreenChunk;
}

/** The web app calls this after its first screen, so that a later one waits only for data. */
export async function loadPlayerScreens(waitForNetworkIdle: () => Promise<void>): Promise<void> {
  await tabScreenChunk.loadModule();
  // The many small chunks of the other screens would delay the requests of the first tap.
  await waitForNetworkIdle();
  const chunks = [playerScreenChunk, ownChunks.Match, ownChunks.Tournament];
  await Promise.all(chunks.map(({ loadModule }) => loadModule()));
}

/** Without prop types, because the navigator passes each screen the params of its own route. */
export const screenComponents = Object.fromEntries([
  ...SCREENS.map(({ name, tab }) => [
    name,
    tab
      ? tabScreenChunk.getComponent(name as keyof TabScreens)
      : playerScreenChunk.getComponent(name),
  ]),
  ...Object.entries<ScreenChunk<unknown>>(ownChunks).map(([name, chunk]) => [
    name,
    chunk.getComponent('default'),
  ]),
  ...Object.entries(startupScreens),
]) as Record<ScreenName, ComponentType>;
