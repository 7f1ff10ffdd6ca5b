// Adds the operator's own identifiers to app.json. docs/store-release.md describes the variables.
import { APP_LINK_PATH_PREFIXES } from '@padel/core/appLinks.ts';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import englishTexts from './locales/en.json';

const {
  APP_IDENTIFIER = 'com.example.padel',
  EAS_BUILD_PLATFORM,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_SERVER_URL,
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env;

/** A store build without these would install, then reach no server or crash on the map. */
function assertBuildVariables(): void {
  const missingNames = [
    'APP_IDENTIFIER',
    'EAS_PROJECT_ID',
    'EXPO_PUBLIC_SERVER_URL',
    ...(EAS_BUILD_PLATFORM === 'android' ? ['GOOGLE_MAPS_API_KEY', 'GOOGLE_SERVICES_JSON'] : []),
  ].filter((name) => !process.env[name]);
  if (missingNames.length > 0)
    throw new Error(`Set ${missingNames.join(', ')} in the EAS environment of this build.`);
}

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (EAS_BUILD_PLATFORM) assertBuildVariables();
  const linkHosts = EXPO_PUBLIC_SERVER_URL ? [new URL(EXPO_PUBLIC_SERVER_URL).hostname] : [];
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: APP_IDENTIFIER,
      infoPlist: { ...config.ios?.infoPlist, ...englishTexts.ios },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      ...config.android,
      package: APP_IDENTIFIER,
      googleServicesFile: GOOGLE_SERVICES_JSON,
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ],
    extra: { eas: { projectId: EAS_PROJECT_ID } },
  };
}
