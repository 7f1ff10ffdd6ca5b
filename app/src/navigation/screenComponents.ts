import type { ComponentType } from 'react';
import type { ScreenProps } from '../screenPaths/screenParams';
import { type ScreenName, SCREENS } from '../screenPaths/screens';
import { createLazyChunk, createLazyComponent } from '../ui/feedback/LoadBoundary';
import * as startupScreens from './startupScreens';

type ScreenComponents = { [Name in ScreenName]: ComponentType<ScreenProps<Name>> };

/** Requires every screen that `Registered` lacks, and rejects every screen that it has. */
type RemainingScreens<Registered> = Omit<ScreenComponents, keyof Registered> &
  Partial<Record<keyof Registered, never>>;

/** Each of these screens is a chunk of its own. */
const ownChunkScreens = {
  Admin: createLazyComponent(() => import('./consoles/AdminScreen')),
  ClubConsole: createLazyComponent(() => import('./consoles/ClubConsoleScreen')),
  CoachConsole: createLazyComponent(() => import('./consoles/CoachConsoleScreen')),
  PrivacyPolicy: createLazyComponent(() => import('../features/legal/PrivacyPolicyScreen')),
  Terms: createLazyComponent(() => import('../features/legal/TermsScreen')),
} satisfies Partial<RemainingScreens<typeof startupScreens>>;

const screensOutsidePlayerChunk = {
  ...startupScreens,
  ...ownChunkScreens,
} satisfies Partial<ScreenComponents>;

/** The web app downloads this chunk after its first screen, so that a later one waits only for data. */
export const playerScreenChunk = createLazyChunk<
  RemainingScreens<typeof screensOutsidePlayerChunk>
>(() => import('./playerScreens'));

/** Without prop types, because the navigator passes each screen the params of its own route. */
export const screenComponents = Object.fromEntries([
  ...SCREENS.map(({ name }) => [name, playerScreenChunk.getComponent(name)]),
  ...Object.entries(screensOutsidePlayerChunk),
]) as Record<ScreenName, ComponentType>;
