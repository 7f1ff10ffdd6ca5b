require('../scripts/shareCompileCache.ts');

/** These need Expo's Babel preset, for Flow, worklets or native components. */
const BABEL_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', 'victory-native'];

/** These and the project's own code need only to become CommonJS, which SWC does far faster. */
const SWC_PACKAGES = [
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'd3-',
  'internmap',
  'jotai',
  'arktype',
  '@formatjs',
  'lucide-react-native',
  'react-native/Libraries/Renderer/implementations',
];

/** Android repeats only the tests of behaviour that differs between the platforms. */
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['*/*'],
  android: ['{bookings,device,notifications}/*', 'navigation/{back,overlays}'],
};

const buildSwcTransform = (moduleOptions) => [
  '@swc/jest',
  { jsc: { transform: { react: { runtime: 'automatic' } } }, module: moduleOptions },
];

module.exports = {
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 300_000,
  maxWorkers: 2,
  // A worker needs longer than the default 500 ms to free its heap on a busy machine.
  workerGracefulExitTimeout: 15_000,
  projects: Object.entries(TEST_PATTERNS_BY_PLATFORM).map(([platform, testPatterns]) => ({
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/${pattern}.test.tsx`),
    testEnvironment: '<rootDir>/test/support/environment.js',
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.(m?js|tsx?)$`]: buildSwcTransform(),
      // A module runs on its first use, as it does under Metro's `inlineRequires`.
      '^(?!.*/node_modules/).*/(app|core)/src/.*\\.tsx?$': buildSwcTransform({
        lazy: { patterns: ['.'] },
      }),
      '^(?!.*/node_modules/).*\\.tsx?$': buildSwcTransform(),
    },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/mockNativeModules.js',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
