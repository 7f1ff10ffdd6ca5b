import type { LinkingOptions } from '@react-navigation/native';
import { incomingLinks } from '../platform/incomingLinks';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import type { RootParams } from './screenParams';
import { type NamedScreen, STACK_SCREENS, TAB_SCREENS } from './screens';

function mapPaths(screens: readonly NamedScreen[]) {
  return Object.fromEntries(
    screens.map(({ name, path, pathAliases = [] }) => [name, { path, alias: [...pathAliases] }]),
  );
}

export const linking: LinkingOptions<RootParams> = {
  ...incomingLinks,
  prefixes: ['padel://', SERVER_ORIGIN],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPaths(TAB_SCREENS) }, ...mapPaths(STACK_SCREENS) },
  },
};
